// Generates both native projects and exports both Hermes bundles into a temporary directory, then
// checks them. It needs no network and no platform SDK, and compiles no native code.
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { createAndroidChecks } = require("./phone/androidChecks");
const { createBundleChecks } = require("./phone/bundleChecks");
const { exportBundles, prebuildProjects } = require("./phone/expoCli");
const { createIosChecks } = require("./phone/iosChecks");

/** Runs and prints `checks`, which maps each description to a function that throws on failure. */
function runChecks(title, checks) {
  console.log(`\n${title}`);
  for (const [description, runCheck] of Object.entries(checks)) {
    try {
      runCheck();
      console.log(`  ok    ${description}`);
    } catch (error) {
      console.log(`  FAIL  ${description}\n${error.message}`);
      process.exitCode = 1;
    }
  }
}

async function checkPhone() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "pareido-phone-"));
  try {
    const projectDirectory = path.join(directory, "project");
    prebuildProjects(projectDirectory);
    runChecks("Android project", await createAndroidChecks(projectDirectory));
    runChecks("iOS project", createIosChecks(projectDirectory));

    const exportDirectory = path.join(directory, "export");
    exportBundles(exportDirectory);
    runChecks("Android bundle", createBundleChecks(exportDirectory, "android"));
    runChecks("iOS bundle", createBundleChecks(exportDirectory, "ios"));
  } finally {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}

checkPhone().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
