const fs = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome.exe",
];

/** Returns the executable in CHROMIUM_PATH or, when that is not set, the first one on PATH. */
function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (fs.existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH does not exist: ${configuredPath}`);
  }
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => fs.existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
  );
}

module.exports = { findChromium };
