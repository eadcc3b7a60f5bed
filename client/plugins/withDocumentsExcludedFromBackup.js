const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    if var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentDirectory.setResourceValues(resourceValues)
    }`;

/**
 * Photos must stay on the device, and iOS includes the document directory in iCloud backups by default.
 * `mergeContents` throws if the template loses the anchor line, so the exclusion cannot be dropped silently.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDocumentsExcludedFromBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'exclude-documents-from-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
