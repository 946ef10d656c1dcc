// Writes assets/licences.json, which the Licences screen shows.
const fs = require("node:fs");
const path = require("node:path");
const { dependencies } = require("../package.json");

const OUTPUT_PATH = "assets/licences.json";
const APACHE_LICENCE_PATH = "assets/models/LICENSE";
const FONT_PACKAGES = {
  Inter: "inter",
  "JetBrains Mono": "jetbrains-mono",
  "Noto Sans": "noto-sans",
  "Noto Sans Arabic": "noto-sans-arabic",
  "Noto Sans Devanagari": "noto-sans-devanagari",
  "Noto Sans Hebrew": "noto-sans-hebrew",
  "Noto Sans JP": "noto-sans-jp",
  "Noto Sans KR": "noto-sans-kr",
  "Noto Sans SC": "noto-sans-sc",
  "Noto Sans Thai": "noto-sans-thai",
};

/** Reads a licence with each paragraph on one line, so that it wraps at any screen width. */
function readLicenceText(filePath) {
  const paragraphs = fs
    .readFileSync(filePath, "utf8")
    .replace(/^\/\//gm, "")
    .trim()
    .split(/\n\s*\n/);
  return paragraphs
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

function createFileNotice(name, licence, filePath) {
  return { name, licence, text: readLicenceText(filePath) };
}

function createPackageNotice(name) {
  const directory = path.join("node_modules", name);
  const { license, author } = JSON.parse(
    fs.readFileSync(path.join(directory, "package.json"), "utf8"),
  );
  const fileName = fs
    .readdirSync(directory)
    .find((entry) => /^LICENSE(\.md)?$/.test(entry));
  if (fileName)
    return createFileNotice(name, license, path.join(directory, fileName));

  if (license !== "MIT")
    throw new Error(
      `package ${name} has license=${license} and no LICENSE file`,
    );
  const mitText = readLicenceText("node_modules/react/LICENSE");
  return {
    name,
    licence: license,
    text: mitText.replace(
      /^Copyright .*$/m,
      `Copyright (c) ${author.split(" <")[0]}`,
    ),
  };
}

const notices = [
  createFileNotice(
    "MoveNet and BlazeFace models, by Google",
    "Apache-2.0",
    APACHE_LICENCE_PATH,
  ),
  createFileNotice(
    "TensorFlow Lite, by Google",
    "Apache-2.0",
    APACHE_LICENCE_PATH,
  ),
  createFileNotice(
    "Skia, by Google",
    "BSD-3-Clause",
    "node_modules/canvaskit-wasm/LICENSE",
  ),
  ...Object.entries(FONT_PACKAGES).map(([name, packageName]) =>
    createFileNotice(
      name,
      "OFL-1.1",
      `node_modules/@expo-google-fonts/${packageName}/LICENSE_FONT`,
    ),
  ),
  ...Object.keys(dependencies).map(createPackageNotice),
];
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
