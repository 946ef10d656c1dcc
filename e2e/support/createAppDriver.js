const { expect } = require("@playwright/test");
const { decodeVideoFrame } = require("./media");
const { decodeSessionEvents } = require("./sessionEvents");

const PROCESSING_POLL = { intervals: [200], timeout: 300_000 };

/** Returns functions that control the preview in `page` and read what it has stored. */
function createAppDriver(page) {
  const waitForPreview = () => page.waitForFunction(() => window.preview);
  const flushStorage = () =>
    page.evaluate(() => window.preview?.flushStorage());

  const listFilePaths = () =>
    page.evaluate(() => window.preview.adapters.files.listFilePaths());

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

  /** Resolves with a Buffer. */
  async function readFile(filePath) {
    const bytes = await page.evaluate(
      (path) => window.preview.adapters.files.readBytes(path),
      filePath,
    );
    return Buffer.from(bytes);
  }

  return {
    listCaptures,
    listFilePaths,
    readFile,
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
        { polling: 20 },
      );
      return page.evaluate(() => window.preview.getPoseFrame());
    },

    /** Resolves with the stored events of `capture`: those of `kind`, or all of them. */
    async listEvents(capture, kind) {
      const events = decodeSessionEvents(await readStoredValues(), capture);
      return kind ? events.filter((event) => event.kind === kind) : events;
    },

    listFocusPoints: () =>
      page.evaluate(() => window.preview.adapters.camera.focusPoints),

    listPermissionRequests: () =>
      page.evaluate(() => window.preview.adapters.permissions.requests),

    /** Resolves with every file path and storage key that belongs to `capture`. */
    async listCaptureEntries({ id }) {
      const keys = Object.keys(await readStoredValues());
      return [...(await listFilePaths()), ...keys].filter((name) =>
        name.includes(id),
      );
    },

    /** Resolves with the decoded frame of the composited video `capture` at `timeMs`. */
    readVideoFrame: async (capture, timeMs) =>
      decodeVideoFrame(page, await readFile(capture.filePath), timeMs),

    writeFile: (filePath, buffer) =>
      page.evaluate(
        ([path, bytes]) =>
          window.preview.adapters.files.writeBytes(path, bytes),
        [filePath, new Uint8Array(buffer)],
      ),

    /** Resolves with the newest Capture once it has `status`. */
    async waitForCapture(status = "ready") {
      await expect
        .poll(async () => (await listCaptures())[0]?.status, PROCESSING_POLL)
        .toBe(status);
      return (await listCaptures())[0];
    },

    /** Resolves with the Captures, newest first, once there are exactly `count` and all are ready. */
    async waitForCaptures(count) {
      await expect
        .poll(
          async () => (await listCaptures()).map(({ status }) => status),
          PROCESSING_POLL,
        )
        .toEqual(Array(count).fill("ready"));
      return listCaptures();
    },
  };
}

module.exports = { createAppDriver };
