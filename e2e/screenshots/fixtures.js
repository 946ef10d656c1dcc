const fs = require("node:fs");
const path = require("node:path");
const v8 = require("node:v8");
const { expect, test: baseTest } = require("../support/fixtures");

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const LIBRARY_PATH = path.join(OUTPUT_DIRECTORY, "library.bin");
// Longer than the app's animations and the preview's look interval.
const SETTLE_MS = 600;

/** Runs in the page. Text styles are CSS rules and icons are sized inline, so this scales only text. */
function scaleTextRules(textScale) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_, name, size) => `${name}:${size * textScale}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };
}

/** Returns a pattern that matches the message `key` of `language` with any placeholder values. */
function createMessagePattern(language, key) {
  const locale = require(`../../src/i18n/locales/${language}.json`);
  const message = key
    .split(".")
    .reduce((section, name) => section[name], locale);
  return new RegExp(
    message.replace(/[.*+?()]/g, "\\$&").replace(/%\{\w+\}/g, ".*"),
  );
}

function createScreenDriver({ page, app, language }, variantName) {
  const getPattern = (key) => createMessagePattern(language, key);
  const findByRole = (key, role = "button") =>
    page.getByRole(role, { name: getPattern(key) }).first();

  return {
    findByRole,
    findByText: (key) =>
      page.getByText(getPattern(key)).filter({ visible: true }).first(),
    openApp: (options) => app.open({ language, ...options }),
    tapControl: (key, role) => findByRole(key, role).click(),

    /** Saves the screen once `expectedLocator`, which identifies the state, is visible. */
    async saveScreenshot(name, expectedLocator) {
      await expect(expectedLocator).toBeVisible();
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`),
      });
    },

    async saveLibrary() {
      const entries = await page.evaluate(() => [
        ...window.preview.adapters.files.entries,
      ]);
      fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
      fs.writeFileSync(
        LIBRARY_PATH,
        v8.serialize({ entries, captures: await app.listCaptures() }),
      );
    },

    /** Writes the files of `saveLibrary`, which the next launch indexes. Resolves with the captures, newest first. */
    async restoreLibrary() {
      const { entries, captures } = v8.deserialize(
        fs.readFileSync(LIBRARY_PATH),
      );
      await app.open({ path: "/settings", poses: "lock" });
      await page.evaluate(async (fileEntries) => {
        const { files } = window.preview.adapters;
        for (const [entryPath, entry] of fileEntries) {
          if (entry === "directory") await files.createDirectory(entryPath);
          else files.writeBytes(entryPath, entry);
        }
      }, entries);
      return captures;
    },
  };
}

const test = baseTest.extend({
  language: ["en", { option: true }],
  textScale: [1, { option: true }],

  async screens({ page, app, language, textScale }, runTest, testInfo) {
    await page.addInitScript(scaleTextRules, textScale);
    await runTest(
      createScreenDriver({ page, app, language }, testInfo.project.name),
    );
  },
});

module.exports = { expect, test };
