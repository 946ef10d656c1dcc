const {
  deleteOpenCapture,
  getControl,
  tapButton,
  tapRadio,
  tapSwitch,
} = require("./support/controls");
const { decodeImage, probeVideo } = require("./support/media");
const {
  REGIONS,
  computeDifference,
  computeMeanColor,
  countPixels,
  isEmfColor,
  isLockColor,
  readSceneImage,
} = require("./support/pixels");
const { expect, getTile, test } = require("./support/recordedLibrary");

const CLIP_MARGIN_MS = 3000;
const FIGURE_REGION = { left: 0.35, top: 0.25, right: 0.72, bottom: 0.65 };

async function saveStrongestLockAsClip(page) {
  await getControl(page, "button", /^Why it locked/)
    .first()
    .click();
  await tapButton(page, "Save this lock as a clip");
}

async function openExportSheet(page) {
  await tapButton(page, "More actions");
  await tapButton(page, /Export again/);
}

test("a clip holds the picture, sound and log from 3 s before its lock to 3 s after", async ({
  app,
  page,
  library,
}) => {
  const { startT, endT } = library.strongestLock;
  await getTile(page, "Video").click();

  await saveStrongestLockAsClip(page);

  const [clip] = await app.waitForCaptures(3);
  const { durationMs, audioDurationMs } = await probeVideo(
    await app.readFile(clip.filePath),
  );
  expect(durationMs).toBeNear(endT - startT + 2 * CLIP_MARGIN_MS, 100);
  expect(audioDurationMs).toBeNear(durationMs, 100);
  const locks = await app.listEvents(clip, "lock");
  expect(locks.map(({ form }) => form)).toEqual([6300, 8800, 5500]);
  expect(locks[1].t).toBe(CLIP_MARGIN_MS);
  const frameBeforeLock = await app.readVideoFrame(clip, CLIP_MARGIN_MS - 50);
  const frameDuringLock = await app.readVideoFrame(clip, durationMs / 2);
  expect(countPixels(frameBeforeLock, FIGURE_REGION, isLockColor)).toBe(0);
  expect(
    countPixels(frameDuringLock, FIGURE_REGION, isLockColor),
  ).toBeGreaterThan(1000);
});

test("Export again without the overlay gives a clean video with the same log", async ({
  app,
  page,
  library,
}) => {
  const timeMs = library.strongestLock.startT + 1000;
  await getTile(page, "Video").click();
  await openExportSheet(page);

  await tapSwitch(page, "Overlay");
  await tapButton(page, "Export");

  const [copy] = await app.waitForCaptures(3);
  const frame = await app.readVideoFrame(copy, timeMs);
  expect(
    countPixels(
      await app.readVideoFrame(library.video, timeMs),
      FIGURE_REGION,
      isLockColor,
    ),
  ).toBeGreaterThan(1000);
  expect(countPixels(frame, FIGURE_REGION, isLockColor)).toBe(0);
  expect(
    computeDifference(frame, await readSceneImage("hallway-one-person")),
  ).toBeLessThan(3);
  expect(await app.listEvents(copy)).toEqual(
    await app.listEvents(library.video),
  );
});

test("Export again gives a photo another look without the readings", async ({
  app,
  page,
  library,
}) => {
  await getTile(page, "Photo").click();
  await openExportSheet(page);

  await tapRadio(page, "Night");
  await tapSwitch(page, "Readings");
  await tapButton(page, "Export");

  const [{ filePath }] = await app.waitForCaptures(3);
  const source = await decodeImage(await app.readFile(library.photo.filePath));
  const copy = await decodeImage(await app.readFile(filePath));
  const [red, green, blue] = computeMeanColor(copy);
  expect(green).toBeGreaterThan(2 * Math.max(red, blue));
  expect(countPixels(source, REGIONS.emfValue, isEmfColor)).toBeGreaterThan(
    100,
  );
  expect(countPixels(copy, REGIONS.emfValue, isEmfColor)).toBe(0);
});

test("deleting a video leaves its clip whole", async ({
  app,
  page,
  library,
}) => {
  await getTile(page, "Video").click();
  await saveStrongestLockAsClip(page);
  const [clip] = await app.waitForCaptures(3);
  const readClip = async () => ({
    media: await probeVideo(await app.readFile(clip.filePath)),
    original: await probeVideo(await app.readFile(clip.sourcePath)),
    events: await app.listEvents(clip),
  });
  const expectedClip = await readClip();

  await deleteOpenCapture(page);
  await expect.poll(() => app.listCaptureEntries(library.video)).toEqual([]);
  await app.reload();

  expect(await readClip()).toEqual(expectedClip);
  await getTile(page, "Video").click();
  await getControl(page, "button", /^Why it locked/)
    .first()
    .click();
  await expect(page.getByRole("dialog").getByLabel(/: 88%$/)).toHaveCount(17);
});
