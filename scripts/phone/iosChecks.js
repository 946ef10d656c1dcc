const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { default: plist } = require("@expo/plist");
const englishPrompts = require("../../src/i18n/prompts/en.json");
const { EXPECTED_LANGUAGE_TAGS } = require("./expectedLanguages");

const USAGE_DESCRIPTION_KEYS = [
  "NSCameraUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_ONLY_KEY = "NSLocalNetworkUsageDescription";

/** Returns the keys of the well-formed, non-empty entries of a .strings file. */
function parseStringsKeys(text) {
  return [...text.matchAll(/^(\w+) = "(?:[^"\\]|\\.)+";$/gm)].map(
    (match) => match[1],
  );
}

function createIosChecks(projectDirectory) {
  const readText = (name) =>
    fs.readFileSync(path.join(projectDirectory, "ios", name), "utf8");
  const info = plist.parse(readText("Pareido/Info.plist"));
  const xcodeProject = readText("Pareido.xcodeproj/project.pbxproj");

  return {
    "release usage descriptions are exactly those of src/i18n/prompts/en.json":
      () => {
        const keys = Object.keys(info).filter(
          (key) => key.endsWith("UsageDescription") && key !== DEBUG_ONLY_KEY,
        );
        assert.deepEqual(keys.sort(), USAGE_DESCRIPTION_KEYS);
        keys.forEach((key) => assert.equal(info[key], englishPrompts[key]));
        assert.ok(
          xcodeProject.includes(`Delete :${DEBUG_ONLY_KEY}`),
          `No build phase removes ${DEBUG_ONLY_KEY}`,
        );
      },

    "all 30 languages are declared and have every usage description": () => {
      assert.deepEqual(
        [...info.CFBundleLocalizations].sort(),
        EXPECTED_LANGUAGE_TAGS,
      );
      for (const tag of EXPECTED_LANGUAGE_TAGS) {
        const keys = parseStringsKeys(
          readText(`Pareido/Supporting/${tag}.lproj/InfoPlist.strings`),
        );
        assert.deepEqual(
          { [tag]: keys.sort() },
          { [tag]: USAGE_DESCRIPTION_KEYS },
        );
      }
    },

    "there are no background modes or entitlements": () => {
      assert.equal(info.UIBackgroundModes, undefined);
      assert.deepEqual(
        Object.keys(plist.parse(readText("Pareido/Pareido.entitlements"))),
        [],
      );
    },

    "VisionCamera is built without location support": () =>
      assert.match(readText("Podfile"), /\$VCEnableLocation\s*=\s*false/),

    "captures are excluded from backup": () =>
      assert.match(
        readText("Pareido/AppDelegate.swift"),
        /"captures"[^]*isExcludedFromBackup = true/,
      ),

    "the app is locked to portrait": () =>
      assert.deepEqual(info.UISupportedInterfaceOrientations, [
        "UIInterfaceOrientationPortrait",
      ]),

    "the app is dark and for iPhone only": () => {
      assert.equal(info.UIUserInterfaceStyle, "Dark");
      const settings = new Set(
        xcodeProject.match(/TARGETED_DEVICE_FAMILY = [^;]+/g),
      );
      assert.deepEqual([...settings], ['TARGETED_DEVICE_FAMILY = "1"']);
    },

    "React Native's own RTL mode is off": () => {
      assert.equal(info.ExpoLocalization_supportsRTL, false);
      assert.equal(info.ExpoLocalization_forcesRTL, undefined);
    },
  };
}

module.exports = { createIosChecks };
