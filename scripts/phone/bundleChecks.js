const assert = require("node:assert/strict");
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const { HAS_HERMES_COMPILER, PROJECT_ROOT } = require("./expoCli");

const HERMES_MAGIC = "c61fbc03c103191f";
const MODEL_NAMES = [
  "blazeface-short-range",
  "movenet-lightning",
  "movenet-multipose",
];
// Node has WritableStream and Buffer, so the tests pass without these modules. Hermes has neither.
const HERMES_SUPPORT_SOURCES = [
  "/node_modules/expo/virtual/streams.js",
  "/node_modules/truncate-utf8-bytes/browser.js",
];
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|scripts|tests)\/|\/node_modules\/(@litertjs|canvaskit-wasm|idb-keyval|react-native-web)\//;

function hashFile(...segments) {
  return createHash("sha256")
    .update(fs.readFileSync(path.join(...segments)))
    .digest("hex");
}

function createBundleChecks(exportDirectory, platform) {
  const readFile = (name) => fs.readFileSync(path.join(exportDirectory, name));
  const { bundle, assets } = JSON.parse(readFile("metadata.json")).fileMetadata[
    platform
  ];
  const { sources } = JSON.parse(readFile(`${bundle}.map`));

  return {
    ...(HAS_HERMES_COMPILER && {
      "is Hermes bytecode": () =>
        assert.equal(readFile(bundle).toString("hex", 0, 8), HERMES_MAGIC),
    }),

    "has exactly the three models": () => {
      const hashes = assets
        .filter((asset) => asset.ext === "tflite")
        .map((asset) => hashFile(exportDirectory, asset.path));
      const expectedHashes = MODEL_NAMES.map((name) =>
        hashFile(PROJECT_ROOT, `assets/models/${name}.tflite`),
      );
      assert.deepEqual(hashes.sort(), expectedHashes.sort());
    },

    "has the native adapters and the routes": () => {
      for (const prefix of ["/src/adapters/nativeAdapters.js", "/src/app/"]) {
        assert.ok(
          sources.some((source) => source.startsWith(prefix)),
          `No source starts with ${prefix}`,
        );
      }
    },

    "has WritableStream, and a file name sanitizer without Buffer": () =>
      assert.deepEqual(
        HERMES_SUPPORT_SOURCES.filter((source) => !sources.includes(source)),
        [],
      ),

    "has nothing from dev/, the tests or the preview's packages": () =>
      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
        [],
      ),
  };
}

module.exports = { createBundleChecks };
