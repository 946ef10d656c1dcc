const {
  dragSlider,
  getControl,
  pinchElement,
  readPlayerPositionMs,
  tapButton,
} = require("./support/controls");
const { decodeImage } = require("./support/media");
const {
  computeDifference,
  countPixels,
  isLockColor,
  readSceneImage,
} = require("./support/pixels");
const { expect, getTile, test } = require("./support/recordedLibrary");

const FIGURE_REGION = { left: 0.35, top: 0.22, right: 0.7, bottom: 0.72 };

const readElementImage = async (locator) =>
  decodeImage(await locator.screenshot());
const countSkeletonPixels = async (locator, region) =>
  countPixels(await readElementImage(locator), region, isLockColor);

/** Asserts that the open inspector shows the sample scene, once without and once with a skeleton. */
async function expectFrameComparison(dialog) {
  const scene = await readSceneImage("hallway-one-person", {
    aspectRatio: 3 / 4,
  });
  const cleanFrame = getControl(dialog, "img", "What the camera saw");
  await expect
    .poll(async () =>
      computeDifference(await readElementImage(cleanFrame), scene, {
        ...FIGURE_REGION,
        left: 0,
        right: 1,
      }),
    )
    .toBeLessThan(5);
  expect(await countSkeletonPixels(cleanFrame, FIGURE_REGION)).toBe(0);
  await expect
    .poll(() =>
      countSkeletonPixels(
        getControl(dialog, "img", "What the model found"),
        FIGURE_REGION,
      ),
    )
    .toBeGreaterThan(200);
}

test.describe("a video", () => {
  test.beforeEach(({ page }) => getTile(page, "Video").click());

  test("acceptance 10: tapping the top strongest lock seeks the player to its start", async ({
    page,
    library,
  }) => {
    const lockRows = getControl(page, "button", /^Lock at /);
    await expect(lockRows).toHaveText([/88%$/, /79%$/, /71%$/, /63%$/, /58%$/]);
    expect(await readPlayerPositionMs(page)).toBe(0);

    await lockRows.first().click();

    await expect
      .poll(() => readPlayerPositionMs(page))
      .toBe(library.strongestLock.startT);
  });

  test("the chart seeks the player on a tap and on a drag", async ({
    page,
    library,
  }) => {
    const { durationMs } = library.video;
    const chart = getControl(page, "slider", "FORM and EMF over time");

    await chart.tap();
    await expect
      .poll(() => readPlayerPositionMs(page))
      .toBeNear(0.5 * durationMs, 100);

    await dragSlider(chart, 0.2, 0.8);
    await expect
      .poll(() => readPlayerPositionMs(page))
      .toBeNear(0.8 * durationMs, 100);
  });

  test("the inspector explains a lock from the stored model output", async ({
    page,
  }) => {
    await getControl(page, "button", /^Why it locked/)
      .first()
      .click();

    const dialog = page.getByRole("dialog");
    await expect(dialog).toContainText(
      "17 of 17 joints passed your 50% threshold, three updates in a row. Above 88% this lock would not have fired.",
    );
    await expect(dialog).toContainText("PEOPLE 1");
    await expect(dialog.getByLabel(/: 88%$/)).toHaveCount(17);
    await expectFrameComparison(dialog);
  });
});

test.describe("a photo", () => {
  test.beforeEach(({ page }) => getTile(page, "Photo").click());

  test("the inspector explains the lock at that moment", async ({ page }) => {
    await tapButton(page, /Why it locked/);

    const dialog = page.getByRole("dialog");
    await expect(dialog).toContainText(
      "17 of 17 joints passed your 50% threshold in this frame. Above 75% this figure can’t lock.",
    );
    await expect(dialog.getByLabel(/: 75%$/)).toHaveCount(17);
    await expectFrameComparison(dialog);
  });

  test("a pinch magnifies the picture", async ({ page, library }) => {
    const viewer = getControl(page, "img", library.photo.title);
    await expect.poll(() => countSkeletonPixels(viewer)).toBeGreaterThan(200);
    const initialPixelCount = await countSkeletonPixels(viewer);

    await pinchElement(viewer, 80, 240);

    await expect
      .poll(() => countSkeletonPixels(viewer))
      .toBeGreaterThan(2 * initialPixelCount);
  });
});
