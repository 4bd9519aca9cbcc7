const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// A limit, not an allocation. An account at all of the server's record and text limits is about
// 60 MB of JSON, and a cache write holds two generations.
const DATABASE_SIZE_MB = 256;

/**
 * Raises Android's limit on the whole AsyncStorage database. At the default of 6 MB, the cache of a
 * long log would leave no space for queued edits.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return mod;
  });
};
