const { defineConfig } = require("@playwright/test");
const baseConfig = require("../../playwright.config");

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};
const MEDIUM_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  safeAreaInsets: { top: 59, bottom: 34 },
};

const VARIANTS = {
  "390x844": MEDIUM_PHONE,
  "320x568": SMALL_PHONE,
  "430x932": LARGE_PHONE,
  "large-text": { ...MEDIUM_PHONE, textScale: 1.3 },
  german: { ...SMALL_PHONE, language: "de", textScale: 1.3 },
  arabic: { ...MEDIUM_PHONE, language: "ar" },
};

module.exports = defineConfig({
  ...baseConfig,
  testDir: __dirname,
  workers: 1,
  timeout: 300_000,
  projects: [
    { name: "library", testMatch: "library.setup.js", use: MEDIUM_PHONE },
    ...Object.entries(VARIANTS).map(([name, use]) => ({
      name,
      use,
      testMatch: "*.screens.js",
      dependencies: ["library"],
    })),
  ],
});
