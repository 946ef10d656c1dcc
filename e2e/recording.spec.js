const {
  finishRecording,
  readRecordingSeconds,
  recordVideo,
  startRecording,
  waitForLock,
  waitForRecordingTime,
} = require("./support/camera");
const {
  readPlayerPositionMs,
  tapButton,
  tapRadio,
  tapSwitch,
} = require("./support/controls");
const { expect, test } = require("./support/fixtures");
const { probeVideo } = require("./support/media");
const {
  REGIONS,
  countDrawnJoints,
  countPixels,
  isEmfColor,
} = require("./support/pixels");

test("acceptance 11: with sound off there is no microphone prompt and no audio track", async ({
  app,
  page,
}) => {
  await app.open({ path: "/settings", poses: "lock" });
  await tapSwitch(page, "Sound");
  await tapButton(page, "Back");
  await waitForLock(page);
  const [{ joints }] = (await app.waitForPoseFrame()).persons;

  const capture = await recordVideo(app, page);

  expect(await app.listPermissionRequests()).not.toContain("microphone");
  expect(await probeVideo(await app.readFile(capture.filePath))).toMatchObject({
    width: 404,
    height: 720,
    videoCodec: "avc",
    audioCodec: null,
  });
  const frame = await app.readVideoFrame(capture, 500);
  expect(countDrawnJoints(frame, joints)).toBe(17);
  expect(countPixels(frame, REGIONS.emfValue, isEmfColor)).toBeGreaterThan(20);
});

test("going to the background stops and saves the recording", async ({
  app,
  page,
}) => {
  await app.open({ poses: "empty" });
  await startRecording(page);
  await waitForRecordingTime(page, 1);

  await app.setOptions({ background: true });
  await app.waitForCapture("processing");
  await app.setOptions({ background: false });

  await expect(page.getByRole("timer")).toBeHidden();
  await tapButton(page, "Gallery");
  const { filePath } = await app.waitForCapture();
  expect(
    (await probeVideo(await app.readFile(filePath))).durationMs,
  ).toBeGreaterThanOrEqual(1000);
});

test("Retry finishes a video whose processing a reload interrupted", async ({
  app,
  page,
}) => {
  await app.open({ poses: "lock", export: "paused" });
  await waitForLock(page);
  const [{ joints }] = (await app.waitForPoseFrame()).persons;
  await startRecording(page);
  await waitForRecordingTime(page, 1);
  await tapButton(page, "Stop recording");
  await expect(page.getByText("Processing…")).toBeVisible();
  await tapButton(page, "Gallery");
  await app.waitForCapture("processing");

  await app.reload();
  await expect(
    page.getByRole("link", { name: "Couldn’t finish" }),
  ).toBeVisible();
  await app.setOptions({ export: "working" });
  await tapButton(page, /^Retry/);

  const frame = await app.readVideoFrame(await app.waitForCapture(), 500);
  expect(countDrawnJoints(frame, joints)).toBe(17);
});

test("a mark is logged at the time of the tap, and its row seeks there", async ({
  app,
  page,
}) => {
  await app.open({ poses: "empty" });
  await startRecording(page);
  await waitForRecordingTime(page, 1);

  await tapButton(page, "Mark this moment");

  await waitForRecordingTime(page, (await readRecordingSeconds(page)) + 2);
  const capture = await finishRecording(app, page);
  const marks = await app.listEvents(capture, "mark");
  expect(marks).toHaveLength(1);
  expect(marks[0].t).toBeGreaterThanOrEqual(1000 - capture.logOffsetMs);
  expect(marks[0].t).toBeLessThan(capture.durationMs - 500);
  await page.getByRole("link", { name: capture.title }).click();
  await tapRadio(page, "Marks");
  await tapButton(page, /You marked this moment/);
  await expect.poll(() => readPlayerPositionMs(page)).toBe(marks[0].t);
});
