const {
  getViewfinder,
  readViewfinderImage,
  takePhoto,
  waitForLock,
} = require("./support/camera");
const { getControl, pinchElement, tapButton } = require("./support/controls");
const { expect, test } = require("./support/fixtures");
const { decodeImage } = require("./support/media");
const {
  REGIONS,
  computeBrightness,
  computeDifference,
  countDrawnJoints,
  countPixels,
  isEmfColor,
  readSceneImage,
} = require("./support/pixels");

const BELOW_PANELS = { left: 0, top: 0.25, right: 1, bottom: 1 };
const BELOW_CAPTION = { left: 0, top: 0.82, right: 1, bottom: 1 };
const MAX_DIFFERENCE = 4;

async function expectZoomedView(page, zoom) {
  const expectedImage = await readSceneImage("hallway-one-person", { zoom });
  await expect(getControl(page, "button", `Zoom: ${zoom}×`)).toBeVisible();
  await expect
    .poll(async () =>
      computeDifference(
        await readViewfinderImage(page),
        expectedImage,
        BELOW_PANELS,
      ),
    )
    .toBeLessThan(MAX_DIFFERENCE);
}

test("the Too dark hint turns on the torch, which lights the picture", async ({
  app,
  page,
}) => {
  await app.open({ dark: true });
  await expect(page.getByText("Too dark")).toBeVisible();
  expect(computeBrightness(await readViewfinderImage(page))).toBeLessThan(15);

  await tapButton(page, "Turn on torch");

  await expect(getControl(page, "switch", "Torch")).toBeChecked();
  await expect(page.getByText("Too dark")).toBeHidden();
  expect(computeBrightness(await readViewfinderImage(page))).toBeGreaterThan(
    45,
  );
});

test("the zoom button magnifies the picture", async ({ app, page }) => {
  await app.open({ poses: "empty" });

  await tapButton(page, "Zoom: 1×");

  await expectZoomedView(page, 2);
});

test("a wide pinch magnifies the picture to the camera's limit", async ({
  app,
  page,
}) => {
  await app.open({ poses: "empty" });

  await pinchElement(getViewfinder(page), 20, 360);
  await pinchElement(getViewfinder(page), 20, 360);

  await expectZoomedView(page, 8);
});

test("a tap focuses the camera on that point", async ({ app, page }) => {
  await app.open({ poses: "empty" });

  await getViewfinder(page).tap({ position: { x: 120, y: 300 } });

  await expect.poll(app.listFocusPoints).toEqual([{ x: 120, y: 300 }]);
});

test("a front-camera photo mirrors the picture and the skeletons but not the text", async ({
  app,
  page,
}) => {
  await app.open({ scene: "room-two-people" });
  await waitForLock(page);
  const mirroredTorsoJoints = (await app.waitForPoseFrame()).persons
    .flatMap(({ joints }) =>
      joints.filter(({ name }) => /Shoulder|Hip/.test(name)),
    )
    .map(({ x, y }) => ({ x: 1 - x, y }));

  await tapButton(page, "Switch camera");
  await expect
    .poll(async () =>
      countDrawnJoints(await readViewfinderImage(page), mirroredTorsoJoints),
    )
    .toBe(8);
  const { filePath } = await takePhoto(app, page);

  const photo = await decodeImage(await app.readFile(filePath));
  const mirroredScene = await readSceneImage("room-two-people", {
    isMirrored: true,
  });
  expect(computeDifference(photo, mirroredScene, BELOW_CAPTION)).toBeLessThan(
    MAX_DIFFERENCE,
  );
  expect(countDrawnJoints(photo, mirroredTorsoJoints)).toBe(8);
  expect(countPixels(photo, REGIONS.emfValue, isEmfColor)).toBeGreaterThan(100);
  expect(countPixels(photo, REGIONS.emfLabel, isEmfColor)).toBe(0);
});
