const { expect } = require("@playwright/test");
const { tapButton } = require("./controls");
const { decodeImage } = require("./media");

const CANVASES_ONLY_STYLE =
  "body * { visibility: hidden !important; border-radius: 0 !important } body canvas { visibility: visible !important }";

/** The viewfinder's text equivalent, which the app refreshes once a second. */
const getViewfinder = (page) => page.getByRole("img", { name: /^Live view/ });

const waitForLock = (page) =>
  expect(getViewfinder(page)).toHaveAccessibleName(/Lock: /);

/** Resolves with the number that the viewfinder shows after `label`, or with NaN when it has none. */
async function readViewfinderValue(page, label) {
  const description = await getViewfinder(page).getAttribute("aria-label");
  return parseFloat(description.split(`. ${label} `)[1]);
}

/** Resolves with the viewfinder's pixels on screen, without the controls that cover it. */
async function readViewfinderImage(page) {
  const clip = await getViewfinder(page).boundingBox();
  return decodeImage(
    await page.screenshot({ clip, style: CANVASES_ONLY_STYLE }),
  );
}

async function readRecordingSeconds(page) {
  const [minutes, seconds] = (await page.getByRole("timer").textContent())
    .split(":")
    .map(Number);
  return minutes * 60 + seconds;
}

async function startRecording(page) {
  await tapButton(page, "Start recording");
  await expect(page.getByRole("timer")).toBeVisible();
}

function waitForRecordingTime(page, seconds) {
  return expect
    .poll(() => readRecordingSeconds(page), {
      intervals: [200],
      timeout: (seconds + 30) * 1000,
    })
    .toBeGreaterThanOrEqual(seconds);
}

/** Stops and resolves with the ready Capture. It opens the Gallery, as the viewfinder slows an export without a GPU. */
async function finishRecording(app, page) {
  await tapButton(page, "Stop recording");
  await tapButton(page, "Gallery");
  return app.waitForCapture();
}

/** Records for at least `seconds`, opens the Gallery and resolves with the ready Capture. */
async function recordVideo(app, page, seconds = 1) {
  await startRecording(page);
  await waitForRecordingTime(page, seconds);
  return finishRecording(app, page);
}

/** Takes a photo, opens the Gallery and resolves with the ready Capture. */
async function takePhoto(app, page) {
  await tapButton(page, "Take photo");
  await tapButton(page, "Gallery");
  return app.waitForCapture();
}

module.exports = {
  finishRecording,
  getViewfinder,
  readRecordingSeconds,
  readViewfinderImage,
  readViewfinderValue,
  recordVideo,
  startRecording,
  takePhoto,
  waitForLock,
  waitForRecordingTime,
};
