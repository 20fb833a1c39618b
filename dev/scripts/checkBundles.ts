/** Builds the production iOS and Android bundles and asserts that they hold nothing from dev/. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];

function listBundleSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

execSync('expo export --platform ios --platform android --source-maps --no-bytecode', {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com/api/v1' },
});

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} bundle lacks src/App.tsx.`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
