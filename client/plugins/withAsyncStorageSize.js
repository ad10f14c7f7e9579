const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";

/** Android limits AsyncStorage to 6 MB by default, which the cache of a few thousand records exceeds. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(sizeInMegabytes) },
    ];
    return gradleConfig;
  });
};
