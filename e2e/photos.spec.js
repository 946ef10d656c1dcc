const sharp = require("sharp");
const { takePhoto, waitForLock } = require("./support/camera");
const { getControl, tapButton, tapSwitch } = require("./support/controls");
const { expect, test } = require("./support/fixtures");
const { decodeImage } = require("./support/media");
const {
  REGIONS,
  computeBrightness,
  countDrawnJoints,
  countPixels,
  isEmfColor,
  readSceneImage,
} = require("./support/pixels");

const SCENE_PATH = require.resolve("../dev/scenes/hallway-one-person.jpg");
const LOCATION_EXIF = {
  IFD0: { Make: "Test camera" },
  IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" },
};

test("acceptance 9: a photo has full resolution, with the skeleton and readings in its pixels", async ({
  app,
  page,
}) => {
  const picture = await sharp(SCENE_PATH).resize(3024, 4032).toBuffer();
  await app.open({ poses: "lock", camera: "starting" });
  await app.selectSceneFile(picture, "image/jpeg");
  await app.setOptions({ camera: "working" });
  await waitForLock(page);
  const [{ joints }] = (await app.waitForPoseFrame()).persons;

  const { filePath } = await takePhoto(app, page);

  const photo = await decodeImage(await app.readFile(filePath));
  const scene = await readSceneImage("hallway-one-person");
  expect(photo).toMatchObject({ width: 2268, height: 4032 });
  expect(countDrawnJoints(scene, joints)).toBe(0);
  expect(countDrawnJoints(photo, joints)).toBe(17);
  expect(computeBrightness(photo, REGIONS.readingsPanel)).toBeLessThan(
    0.7 * computeBrightness(scene, REGIONS.readingsPanel),
  );
  expect(countPixels(photo, REGIONS.emfValue, isEmfColor)).toBeGreaterThan(
    1000,
  );
});

test("each of five rapid taps gives a photo", async ({ app, page }) => {
  await app.open({ poses: "empty" });

  await getControl(page, "button", "Take photo").click({ clickCount: 5 });

  await tapButton(page, "Gallery");
  for (const { filePath } of await app.waitForCaptures(5)) {
    expect(await decodeImage(await app.readFile(filePath))).toMatchObject({
      width: 810,
      height: 1440,
    });
  }
});

test("a photo has none of the EXIF data of its original", async ({
  app,
  page,
}) => {
  // The preview's camera writes no EXIF data, so the original is replaced while the export has failed.
  const original = await sharp(SCENE_PATH).withExif(LOCATION_EXIF).toBuffer();
  await app.open({ poses: "empty", export: "failing" });
  await tapButton(page, "Take photo");
  await tapButton(page, "Gallery");
  const { id } = await app.waitForCapture("failed");
  const originalPath = (await app.listFilePaths()).find((path) =>
    path.includes(`${id}/source/`),
  );
  await app.writeFile(originalPath, original);
  await app.setOptions({ export: "working" });

  await tapButton(page, /^Retry/);

  const { filePath, sourcePath } = await app.waitForCapture();
  expect(await sharp(await app.readFile(sourcePath)).metadata()).toHaveProperty(
    "exif",
  );
  const { exif, xmp, iptc } = await sharp(
    await app.readFile(filePath),
  ).metadata();
  expect({ exif, xmp, iptc }).toEqual({});
});

test("Photo on lock photographs locks at least 10 s apart", async ({
  app,
  page,
}) => {
  await app.open({ path: "/settings", poses: "lockCycle" });

  await tapSwitch(page, "Photo on lock");
  await tapButton(page, "Back");

  const [{ joints }] = (await app.waitForPoseFrame()).persons;
  await expect.poll(app.listCaptures).toHaveLength(2);
  await tapButton(page, "Gallery");
  const [second, first] = await app.waitForCaptures(2);
  // Locks are 2.5 s apart, so the next shorter gap is 7.5 s. createdAt is slightly later than its lock.
  expect(
    Date.parse(second.createdAt) - Date.parse(first.createdAt),
  ).toBeGreaterThan(9000);
  expect(
    countDrawnJoints(
      await decodeImage(await app.readFile(first.filePath)),
      joints,
    ),
  ).toBe(17);
});
