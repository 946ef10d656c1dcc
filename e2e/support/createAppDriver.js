const { expect } = require("@playwright/test");

const PROCESSING_TIMEOUT_MS = 300_000;

/** Returns functions that control the preview in `page` and read what it has stored. */
function createAppDriver(page) {
  const waitForPreview = () => page.waitForFunction(() => window.preview);
  const flushStorage = () =>
    page.evaluate(() => window.preview?.flushStorage());

  /** Resolves with the whole key-value store as an object of strings. */
  const readStoredValues = () =>
    page.evaluate(() =>
      Object.fromEntries(window.preview.adapters.keyValueStore.entries),
    );

  /** Resolves with the stored Capture rows, newest first. */
  async function listCaptures() {
    return Object.entries(await readStoredValues())
      .filter(([key]) => key.startsWith("capture:v1:"))
      .map(([, json]) => JSON.parse(json))
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  }

  return {
    listCaptures,
    readStoredValues,

    /** Opens `path` past the first-run notice. Other fields are the options in docs/preview.md. */
    async open({ path = "/", settings, ...options } = {}) {
      const query = new URLSearchParams({
        ...options,
        settings: JSON.stringify({ onboarded: true, ...settings }),
      });
      await flushStorage();
      await page.goto(`${path}?${query}`);
      await waitForPreview();
    },

    async reload() {
      await flushStorage();
      await page.reload();
      await waitForPreview();
    },

    setOptions: (changes) =>
      page.evaluate((options) => window.preview.setOptions(options), changes),

    /** Points the camera at the picture or video in `buffer`. */
    selectSceneFile: (buffer, mimeType) =>
      page.evaluate(
        ([bytes, type]) =>
          window.preview.selectSceneFile(new Blob([bytes], { type })),
        [new Uint8Array(buffer), mimeType],
      ),

    /** Resolves with a PoseFrame whose camera frame arrived after this call. */
    async waitForPoseFrame() {
      const startMs = await page.evaluate(() => Date.now());
      await page.waitForFunction(
        (timeMs) => window.preview.getPoseFrame()?.t > timeMs,
        startMs,
      );
      return page.evaluate(() => window.preview.getPoseFrame());
    },

    listPermissionRequests: () =>
      page.evaluate(() => window.preview.adapters.permissions.requests),

    listFilePaths: () =>
      page.evaluate(() => window.preview.adapters.files.listFilePaths()),

    /** Resolves with a Buffer. */
    async readFile(filePath) {
      const bytes = await page.evaluate(
        (path) => window.preview.adapters.files.readBytes(path),
        filePath,
      );
      return Buffer.from(bytes);
    },

    /** Resolves with the newest Capture once it has `status`. */
    async waitForCapture(status = "ready") {
      await expect
        .poll(async () => (await listCaptures())[0]?.status, {
          timeout: PROCESSING_TIMEOUT_MS,
        })
        .toBe(status);
      return (await listCaptures())[0];
    },
  };
}

module.exports = { createAppDriver };
