const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's 6 MB limit on Android to `sizeMb`. The phone holds the whole logbook. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
