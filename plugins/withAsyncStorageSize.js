const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_NAME = "AsyncStorage_db_size_in_MB";

/** Android's default of 6 MB fills after about 18,000 attempts. The database grows only as needed. */
const MAX_DATABASE_MB = 1024;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== PROPERTY_NAME);
    gradleConfig.modResults = [
      ...otherProperties,
      { type: "property", key: PROPERTY_NAME, value: String(MAX_DATABASE_MB) },
    ];
    return gradleConfig;
  });
