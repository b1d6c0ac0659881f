const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Config plugin that raises the 6 MB limit of AsyncStorage's database on Android. */
module.exports = function withAsyncStorageSize(appConfig, { sizeMb }) {
  return withGradleProperties(appConfig, (config) => ({
    ...config,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    ),
  }));
};
