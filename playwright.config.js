const path = require("node:path");
const { defineConfig } = require("@playwright/test");
const { findChromium } = require("./e2e/support/findChromium");

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const baseURL = `http://localhost:${port}`;

// Paths are absolute so that a configuration in another directory can extend this one.
module.exports = defineConfig({
  testDir: path.join(__dirname, "e2e"),
  testMatch: "e2e/*.spec.js",
  outputDir: path.join(__dirname, "test-results", String(port)),
  globalSetup: require.resolve("./e2e/support/buildBundles"),
  // One busy page occupies two cores. Tests tagged @long mostly wait, so they run beside the others.
  workers: 2,
  projects: [
    { name: "long", grep: /@long/, workers: 1 },
    { name: "short", grepInvert: /@long/, workers: 1 },
  ],
  timeout: 120_000,
  expect: { timeout: 30_000, toPass: { timeout: 30_000, intervals: [100] } },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: "dark",
    locale: "en-US",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        // Every test's window otherwise renders two hidden address-bar pages.
        "--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup",
      ],
    },
  },
  webServer: {
    command: `node dev/startPreview.js --no-dev --port ${port}`,
    cwd: __dirname,
    url: baseURL,
    // CI turns Metro's file watcher off, so an edit during a run does not change the bundles.
    env: { CI: "1" },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
