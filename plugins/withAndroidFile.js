const fs = require("node:fs");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Writes `contents` to `filePath`, which is relative to the generated android/ directory. */
module.exports = function withAndroidFile(config, { filePath, contents }) {
  return withDangerousMod(config, [
    "android",
    (mod) => {
      const outputPath = path.join(
        mod.modRequest.platformProjectRoot,
        filePath,
      );
      fs.mkdirSync(path.dirname(outputPath), { recursive: true });
      fs.writeFileSync(outputPath, contents);
      return mod;
    },
  ]);
};
