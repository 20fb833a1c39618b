// Plugins are omitted: their paths are relative to the repository root, where native builds run.
const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  experiments: { reactCompiler: true },
};
