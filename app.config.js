// Adds to app.json the settings that derive from the permission prompts in src/i18n/prompts.
const fs = require("node:fs");
const path = require("node:path");

const PROMPTS_DIRECTORY = path.join(__dirname, "src/i18n/prompts");

/** Language codes for which both systems use a more specific tag. */
const NATIVE_LANGUAGE_TAGS = { no: "nb", zh: "zh-Hans" };

/** Returns the prompts of each language, by native language tag. */
function readPrompts() {
  const entries = fs
    .readdirSync(PROMPTS_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => {
      const code = path.basename(fileName, ".json");
      const prompts = require(path.join(PROMPTS_DIRECTORY, fileName));
      return [NATIVE_LANGUAGE_TAGS[code] ?? code, prompts];
    });
  return Object.fromEntries(entries);
}

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );
}

/** Expo writes each value between quotes in InfoPlist.strings without escaping it. */
function escapeStringsValue(text) {
  return text.replace(/["\\]/g, "\\$&");
}

module.exports = function createConfig({ config }) {
  const promptsByTag = readPrompts();
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios.infoPlist, ...promptsByTag.en },
    },
    // Outside the ios key the prompts would also become Android strings, which fail its release lint.
    locales: mapValues(promptsByTag, (prompts) => ({
      ios: mapValues(prompts, escapeStringsValue),
    })),
    plugins: [
      ...config.plugins,
      [
        "expo-localization",
        // Do not add forcesRTL: on iOS any value of it, even false, overrides supportsRTL.
        { supportedLocales: Object.keys(promptsByTag), supportsRTL: false },
      ],
    ],
  };
};
