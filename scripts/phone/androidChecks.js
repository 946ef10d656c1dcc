const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { AndroidConfig, XML } = require("expo/config-plugins");
const { EXPECTED_LANGUAGE_TAGS } = require("./expectedLanguages");
const { listAndroidLibraries } = require("./expoCli");

const RELEASE_PERMISSIONS = [
  // Gives no network access. expo-image declares it, and expo-video's ExoPlayer reads that state.
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "HIGH_SAMPLING_RATE_SENSORS",
  "RECORD_AUDIO",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const DEBUG_PERMISSIONS = [
  ...RELEASE_PERMISSIONS,
  "INTERNET",
  "SYSTEM_ALERT_WINDOW",
].sort();
const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function readLibraryManifests() {
  const manifestPaths = listAndroidLibraries()
    .flatMap((directory) =>
      [
        "main/AndroidManifest.xml",
        "main/AndroidManifestNew.xml",
        "release/AndroidManifest.xml",
      ].map((name) => path.join(directory, "src", name)),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(
    manifestPaths.map((manifestPath) =>
      XML.readXMLAsync({ path: manifestPath }),
    ),
  );
}

/** Returns the permissions that Gradle's manifest merger retains from `manifests`. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap(
    ({ manifest }) => manifest["uses-permission"] ?? [],
  );
  const getName = ({ $ }) =>
    $["android:name"].replace("android.permission.", "");
  const removedNames = elements
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(getName);
  return [...new Set(elements.map(getName))]
    .filter((name) => !removedNames.includes(name))
    .sort();
}

async function createAndroidChecks(projectDirectory) {
  const readText = (name) =>
    fs.readFileSync(path.join(projectDirectory, "android", name), "utf8");
  const readXml = (name) => XML.parseXMLAsync(readText(`app/src/${name}`));
  const main = await readXml("main/AndroidManifest.xml");
  const debug = await readXml("debug/AndroidManifest.xml");
  const release = await readXml("release/AndroidManifest.xml");
  const extractionRules = await readXml(
    "main/res/xml/data_extraction_rules.xml",
  );
  const localesConfig = await readXml("main/res/xml/locales_config.xml");
  const libraries = await readLibraryManifests();
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(main).$;
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(main).$;

  return {
    "release permissions, with those of the libraries, are exact and exclude INTERNET":
      () =>
        assert.deepEqual(
          mergePermissions([release, main, ...libraries]),
          RELEASE_PERMISSIONS,
        ),

    "debug permissions add only what Metro needs": () =>
      assert.deepEqual(
        mergePermissions([debug, main, ...libraries]),
        DEBUG_PERMISSIONS,
      ),

    "release does not start ML Kit": () => {
      const [{ $: provider }] = release.manifest.application[0].provider;
      assert.match(provider["android:name"], /MlKitInitProvider$/);
      assert.equal(provider["tools:node"], "remove");
    },

    "app data is excluded from backup and device transfer": () => {
      assert.equal(application["android:allowBackup"], "false");
      assert.equal(application["android:fullBackupContent"], "false");
      assert.equal(
        application["android:dataExtractionRules"],
        "@xml/data_extraction_rules",
      );
      for (const section of ["cloud-backup", "device-transfer"]) {
        const [{ exclude }] = extractionRules["data-extraction-rules"][section];
        assert.deepEqual(
          exclude.map(({ $ }) => $.domain),
          BACKUP_DOMAINS,
        );
      }
    },

    "the activity is locked to portrait": () =>
      assert.equal(activity["android:screenOrientation"], "portrait"),

    "AsyncStorage holds 256 MB": () =>
      assert.match(
        readText("gradle.properties"),
        /^AsyncStorage_db_size_in_MB=256$/m,
      ),

    "per-app language offers all 30 languages": () => {
      assert.equal(application["android:localeConfig"], "@xml/locales_config");
      const tags = localesConfig["locale-config"].locale.map(
        ({ $ }) => $["android:name"],
      );
      assert.deepEqual(tags.sort(), EXPECTED_LANGUAGE_TAGS);
    },

    "React Native's own RTL mode is off": () =>
      assert.match(
        readText("app/src/main/res/values/strings.xml"),
        /"ExpoLocalization_supportsRTL"[^>]*>false</,
      ),
  };
}

module.exports = { createAndroidChecks };
