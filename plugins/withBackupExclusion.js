const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const SWIFT_CODE = `    var documentsUrl = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/**
 * Keeps the packs out of iOS backups, as Apple requires for data that can be downloaded again. expo-file-system has no
 * call for it.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: SWIFT_CODE,
      tag: "backup-exclusion",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return appDelegateConfig;
  });
