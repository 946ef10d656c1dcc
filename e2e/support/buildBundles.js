const { chromium } = require("@playwright/test");

const BUILD_TIMEOUT_MS = 600_000;

/** Metro builds each bundle on its first request. Loading the app once keeps that out of test timeouts. */
module.exports = async function buildBundles(config) {
  const { baseURL, launchOptions, viewport } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL, viewport });
    page.setDefaultTimeout(BUILD_TIMEOUT_MS);
    await new Promise((resolve, reject) => {
      page.on("pageerror", reject);
      page.on("response", async (response) => {
        if (response.status() >= 500) reject(new Error(await response.text()));
      });
      page
        .goto('/?settings={"onboarded":true}')
        .then(() => page.waitForFunction(() => window.preview?.getPoseFrame()))
        .then(resolve, reject);
    });
  } finally {
    await browser.close();
  }
};
