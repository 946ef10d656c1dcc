const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR =
  "    return super.application(application, didFinishLaunchingWithOptions: launchOptions)";

const BACKUP_EXCLUSION = `    // Set isExcludedFromBackup on Documents/captures at every launch.
    do {
      var capturesURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("captures", isDirectory: true)
      try FileManager.default.createDirectory(at: capturesURL, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try capturesURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/captures from backup: %@", error.localizedDescription)
    }

`;

/** Excludes Documents/captures from iCloud and computer backups. AsyncStorage excludes its own files. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(BACKUP_EXCLUSION)) return mod;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift does not contain "${ANCHOR.trim()}"`);
    }
    mod.modResults.contents = contents.replace(
      ANCHOR,
      BACKUP_EXCLUSION + ANCHOR,
    );
    return mod;
  });
};
