const { expect: baseExpect, test: baseTest } = require("@playwright/test");
const { createAppDriver } = require("./createAppDriver");

// blob: and data: URLs have an empty hostname.
const isExternal = (url) => !["", "localhost"].includes(url.hostname);

const expect = baseExpect.extend({
  toBeNear: (received, expected, tolerance) => ({
    pass: Math.abs(received - expected) <= tolerance,
    message: () => `expected ${expected} ± ${tolerance}, received ${received}`,
  }),
});

const test = baseTest.extend({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  /** Adds safe-area insets, and fails the test on an uncaught page error or a request beyond localhost. */
  async page({ context, page, safeAreaInsets }, runTest) {
    const pageErrors = [];
    const externalUrls = [];
    page.on("pageerror", (error) =>
      pageErrors.push(error.stack || String(error)),
    );
    await context.route(isExternal, (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    });
    await context.routeWebSocket(isExternal, (route) => {
      externalUrls.push(route.url());
    });
    const devTools = await context.newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", {
      insets: safeAreaInsets,
    });

    await runTest(page);

    expect(pageErrors, "uncaught page errors").toEqual([]);
    expect(externalUrls, "requests beyond localhost").toEqual([]);
  },

  app: ({ page }, runTest) => runTest(createAppDriver(page)),
});

module.exports = { expect, test };
