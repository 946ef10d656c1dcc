const fs = require("node:fs");
const path = require("node:path");
const {
  finishRecording,
  getViewfinder,
  startRecording,
  waitForLock,
  waitForRecordingTime,
} = require("./camera");
const { tapButton, tapSwitch } = require("./controls");
const { createAppDriver } = require("./createAppDriver");
const { expect, test: baseTest } = require("./fixtures");

/** The peak FORM of the strongest lock of the lockCycle replay, as the session log stores it. */
const STRONGEST_FORM = 8800;

/** Runs in the page, so that a slow test runner cannot let a second cycle start. */
async function replayOneLockCycle() {
  const { getPoseFrame, setOptions } = window.preview;
  setOptions({ poses: "lockCycle" });
  for (const score of [0.58, 0.12]) {
    while (getPoseFrame().persons[0].score !== score) {
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
  setOptions({ poses: "empty" });
}

/** Takes a photo of a lock, then records a video with sound, six locks and an Arabic word. */
async function recordLibrary(page) {
  const app = createAppDriver(page);
  await app.open({
    poses: "lock",
    seededWords: true,
    settings: { wordLanguage: "ar" },
  });
  await waitForLock(page);
  await tapButton(page, "Take photo");
  await app.setOptions({ poses: "empty" });
  await app.waitForCapture();
  await expect(getViewfinder(page)).not.toHaveAccessibleName(/Lock: /);

  await startRecording(page);
  await tapSwitch(page, "Words");
  await waitForRecordingTime(page, 1);
  await Promise.all([
    page.evaluate(replayOneLockCycle),
    expect(getViewfinder(page)).toHaveAccessibleName(/\p{Script=Arabic}/u),
  ]);
  await finishRecording(app, page);
  await page.evaluate(() => window.preview.flushStorage());
}

/** Each test starts with its own copy of the captures of recordLibrary, which runs once. */
const test = baseTest.extend({
  async storageState({ browser, baseURL, viewport }, runTest, { project }) {
    const statePath = path.join(project.outputDir, "recordedLibrary.json");
    if (!fs.existsSync(statePath)) {
      const page = await browser.newPage({ baseURL, viewport });
      await recordLibrary(page);
      await page.context().storageState({ path: statePath, indexedDB: true });
      await page.close();
    }
    await runTest(statePath);
  },

  /** The Capture rows `video` and `photo`, and `strongestLock`, the video's `{ startT, endT }`. Opens the Gallery. */
  library: [
    async ({ app }, runTest) => {
      await app.open({ path: "/gallery", poses: "empty" });
      const [video, photo] = await app.listCaptures();
      const lock = (await app.listEvents(video, "lock")).find(
        ({ form }) => form === STRONGEST_FORM,
      );
      const unlock = (await app.listEvents(video, "unlock")).find(
        ({ lockId }) => lockId === lock.lockId,
      );
      await runTest({
        video,
        photo,
        strongestLock: { startT: lock.t, endT: unlock.t },
      });
    },
    { auto: true },
  ],
});

const getTile = (page, kindLabel) =>
  page.getByRole("link", { name: `, ${kindLabel}, ` });

module.exports = { expect, getTile, test };
