const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const METADATA_NAME = 'android.app.shortcuts';

function declareShortcuts(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  activity['meta-data'] = [
    ...(activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== METADATA_NAME),
    { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
  ];
  return config;
}

async function copyResources(config) {
  const { projectRoot } = config.modRequest;
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  await fs.cp(path.join(projectRoot, 'native/shortcuts'), resourceDirectory, { recursive: true });

  // Gradle substitutes placeholders in the manifest only.
  const shortcutsPath = path.join(resourceDirectory, 'xml/shortcuts.xml');
  const template = await fs.readFile(shortcutsPath, 'utf8');
  await fs.writeFile(
    shortcutsPath,
    template.replaceAll('${applicationId}', config.android.package),
  );
  return config;
}

/** Adds the App Actions and launcher shortcuts in native/shortcuts. */
module.exports = function withAndroidShortcuts(config) {
  return withDangerousMod(withAndroidManifest(config, declareShortcuts), [
    'android',
    copyResources,
  ]);
};
