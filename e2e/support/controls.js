const fs = require("node:fs/promises");

const GESTURE_STEP_COUNT = 8;

/** `scope` is a page or a locator. A string `name` must match the whole accessible name. */
const getControl = (scope, role, name) =>
  scope.getByRole(role, { name, exact: true });

const tapButton = (scope, name) => getControl(scope, "button", name).click();
const tapRadio = (scope, name) => getControl(scope, "radio", name).click();
const tapSwitch = (scope, name) => getControl(scope, "switch", name).click();

/** Drags between two fractions of the width of `slider`. */
async function dragSlider(slider, startFraction, endFraction) {
  await slider.hover();
  const { mouse } = slider.page();
  const { x, y, width, height } = await slider.boundingBox();
  await mouse.move(x + width * startFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * endFraction, y + height / 2, {
    steps: GESTURE_STEP_COUNT,
  });
  await mouse.up();
}

/** Moves two touches apart about the centre of `locator`. Distances are in CSS pixels. */
async function pinchElement(locator, startDistance, endDistance) {
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouches = (type, distance) =>
    devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [-distance, distance].map((offset) => ({
        x: x + (width + offset) / 2,
        y: y + height / 2,
      })),
    });

  await dispatchTouches("touchStart", startDistance);
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
    const fraction = step / GESTURE_STEP_COUNT;
    await dispatchTouches(
      "touchMove",
      startDistance + (endDistance - startDistance) * fraction,
    );
  }
  await dispatchTouches("touchEnd", endDistance);
}

/** Taps a button that shares or saves a file, which the preview downloads. Resolves with `{ name, bytes }`. */
async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await fs.readFile(await download.path()),
  };
}

/** Deletes the capture that Capture detail shows. */
async function deleteOpenCapture(page) {
  await tapButton(page, "Delete");
  await tapButton(page.getByRole("dialog"), "Delete");
}

/** Resolves with the position of the video element, or with NaN during a seek. */
const readPlayerPositionMs = (page) =>
  page
    .locator("video")
    .evaluate((video) =>
      video.seeking ? NaN : Math.round(video.currentTime * 1000),
    );

module.exports = {
  deleteOpenCapture,
  downloadFile,
  dragSlider,
  getControl,
  pinchElement,
  readPlayerPositionMs,
  tapButton,
  tapRadio,
  tapSwitch,
};
