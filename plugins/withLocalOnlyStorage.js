const fs = require("fs");
const path = require("path");
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withGradleProperties,
} = require("expo/config-plugins");

const DATABASE_SIZE_KEY = "AsyncStorage_db_size_in_MB";
const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const APP_DELEGATE_ANCHOR =
  "    return super.application(application, didFinishLaunchingWithOptions: launchOptions)";
const SWIFT_BACKUP_EXCLUSION = `    // Set isExcludedFromBackup on Documents/captures at every launch.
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

function createExtractionRules() {
  const exclusions = BACKUP_DOMAINS.map(
    (domain) => `    <exclude domain="${domain}" path="." />\n`,
  ).join("");
  const sections = ["cloud-backup", "device-transfer"]
    .map((tag) => `  <${tag}>\n${exclusions}  </${tag}>\n`)
    .join("");
  return `<?xml version="1.0" encoding="utf-8"?>\n<data-extraction-rules>\n${sections}</data-extraction-rules>\n`;
}

module.exports = function withLocalOnlyStorage(
  config,
  { databaseSizeMb = 64 } = {},
) {
  config = withGradleProperties(config, (mod) => {
    mod.modResults = mod.modResults.filter(
      (item) => item.key !== DATABASE_SIZE_KEY,
    );
    mod.modResults.push({
      type: "property",
      key: DATABASE_SIZE_KEY,
      value: String(databaseSizeMb),
    });
    return mod;
  });
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$["android:fullBackupContent"] = "false";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
  config = withDangerousMod(config, [
    "android",
    (mod) => {
      const outputDirectory = path.join(
        mod.modRequest.platformProjectRoot,
        "app/src/main/res/xml",
      );
      fs.mkdirSync(outputDirectory, { recursive: true });
      fs.writeFileSync(
        path.join(outputDirectory, "data_extraction_rules.xml"),
        createExtractionRules(),
      );
      return mod;
    },
  ]);
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(SWIFT_BACKUP_EXCLUSION)) return mod;
    if (!contents.includes(APP_DELEGATE_ANCHOR)) {
      throw new Error(
        `AppDelegate.swift does not contain APP_DELEGATE_ANCHOR: "${APP_DELEGATE_ANCHOR.trim()}"`,
      );
    }
    mod.modResults.contents = contents.replace(
      APP_DELEGATE_ANCHOR,
      () => SWIFT_BACKUP_EXCLUSION + APP_DELEGATE_ANCHOR,
    );
    return mod;
  });
};
