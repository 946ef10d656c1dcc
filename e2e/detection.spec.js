// These tests run the real models.
const {
  getViewfinder,
  readViewfinderImage,
  readViewfinderValue,
} = require("./support/camera");
const { dragSlider, getControl } = require("./support/controls");
const { expect, test } = require("./support/fixtures");
const { countDrawnJoints } = require("./support/pixels");

/** Resolves with the number of lock-coloured joints on screen for each person of the models' next result. */
async function countJointsOnScreen(app, page) {
  const { persons } = await app.waitForPoseFrame();
  const image = await readViewfinderImage(page);
  return persons.map(({ joints }) => countDrawnJoints(image, joints));
}

async function dragThreshold(page, percent) {
  const slider = getControl(page, "slider", "Threshold");
  await dragSlider(slider, 0.5, (percent - 10) / 80);
  await expect(slider).toHaveAttribute("aria-valuenow", String(percent));
}

// Every lock gives a haptic tap, even one too short to reach the text equivalent.
const countLocks = (page) =>
  page.evaluate(() => window.preview.adapters.haptics.tapCount);

test("acceptance 3: a person gets a 17-joint skeleton, FORM of at least 50 and a lock caption", async ({
  app,
  page,
}) => {
  await app.open({ scene: "hallway-one-person" });

  await expect(getViewfinder(page)).toHaveAccessibleName(
    /Lock: \d+\/17 joints ≥ 50%, (head|shoulders\+hips|arms|legs) strongest, FORM \d+%/,
  );
  expect(await readViewfinderValue(page, "FORM")).toBeGreaterThanOrEqual(50);
  await expect.poll(() => countJointsOnScreen(app, page)).toEqual([17]);
});

test("acceptance 4: at 10% an empty room gets a skeleton whose FORM is the raw score", async ({
  app,
  page,
}) => {
  await app.open({ scene: "room-coat-stand" });
  expect(await countJointsOnScreen(app, page)).toEqual([0]);

  await dragThreshold(page, 10);

  await expect(getViewfinder(page)).toHaveAccessibleName(
    /Lock: \d+\/17 joints ≥ 10%/,
  );
  await expect.poll(() => countJointsOnScreen(app, page)).toEqual([17]);
  // The text equivalent can be a second older than the latest result.
  await expect(async () => {
    const [{ joints }] = (await app.waitForPoseFrame()).persons;
    const rawScore =
      joints.reduce((sum, joint) => sum + joint.confidence, 0) / 17;
    expect(await readViewfinderValue(page, "FORM")).toBe(
      Math.round(rawScore * 100),
    );
  }).toPass();
});

test("acceptance 5: at 90% an empty room gives no lock within 30 s @long", async ({
  app,
  page,
}) => {
  await app.open({ scene: "room-coat-stand" });
  await dragThreshold(page, 90);
  await app.waitForPoseFrame();

  await page.waitForTimeout(30_000);

  expect(await countLocks(page)).toBe(0);
  expect(await countJointsOnScreen(app, page)).toEqual([0]);
  await expect(getViewfinder(page)).toHaveAccessibleName(
    /^Live view\. FORM \d+%/,
  );
});

test("acceptance 6: two people are counted and get separate skeletons", async ({
  app,
  page,
}) => {
  await app.open({ scene: "room-two-people" });

  await expect(getViewfinder(page)).toHaveAccessibleName(/Lock: .*PEOPLE 2\./);
  await expect.poll(() => countJointsOnScreen(app, page)).toEqual([17, 17]);
  const { persons } = await app.waitForPoseFrame();
  const leftHalfCounts = persons.map(
    ({ joints }) => joints.filter(({ x }) => x < 0.5).length,
  );
  expect(leftHalfCounts.sort()).toEqual([0, 17]);
});

test("a close-up gets a face box", async ({ app }) => {
  await app.open({ scene: "close-up" });

  await expect
    .poll(async () => (await app.waitForPoseFrame()).face)
    .not.toBeNull();
});
