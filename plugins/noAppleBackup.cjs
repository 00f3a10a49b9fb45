const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// expo-sqlite keeps its files in Documents/SQLite, which iOS backs up unless native code says not
// to. The mark is on the folder so that it covers the journal too, and it is renewed at each launch.
const EXCLUDE_DATABASE = `    do {
      var databaseFolder = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var folderValues = URLResourceValues()
      folderValues.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(folderValues)
    } catch {
      NSLog("The database could not be excluded from backups: %@", error.localizedDescription)
    }`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    // Throws when the anchor is gone, so a new template cannot drop this silently.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE,
      tag: "no-apple-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
