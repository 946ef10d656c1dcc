const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFile = require("./withAndroidFile");

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** Excludes all app data from backup. From Android 12, allowBackup=false still permits device transfer. */
module.exports = function withAndroidBackupExclusion(config) {
  const configWithRules = withAndroidFile(config, {
    filePath: "app/src/main/res/xml/data_extraction_rules.xml",
    contents: EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$["android:fullBackupContent"] = "false";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
};
