/** Builds the bundles that no test loads, and asserts that production holds nothing from dev/. */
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

function exportBundles(projectRoot: string, options: string): void {
  execSync(`expo export ${options}`, {
    cwd: projectRoot,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com/api/v1',
    },
  });
}

// `npm run dev` serves a development bundle, which also resolves the other platforms' imports.
exportBundles('dev', '--platform web --dev');
exportBundles('.', '--platform ios --platform android --source-maps --no-bytecode');

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} bundle lacks src/App.tsx.`);
  assert.equal(
    sources.includes('/src/services/widgetServices.android.tsx'),
    platform === 'android',
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
