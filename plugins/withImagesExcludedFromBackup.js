const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/** The directory name must equal the one in src/services/images/deviceImageFiles.ts. */
const SWIFT_SOURCE = `    var imageDirectory = URL.documentsDirectory.appending(path: "images")
    var imageDirectoryValues = URLResourceValues()
    imageDirectoryValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: imageDirectory, withIntermediateDirectories: true)
    try? imageDirectory.setResourceValues(imageDirectoryValues)`;

/**
 * Excludes the directory of stored images from iOS backups at each launch. expo-file-system cannot
 * set this attribute, and its cache directory, which is not backed up, may be emptied by the system.
 */
module.exports = function withImagesExcludedFromBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: "images-excluded-from-backup",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
