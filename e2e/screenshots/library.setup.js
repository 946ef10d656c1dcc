const { expect, test } = require("./fixtures");

const PHOTOS = [
  ["room-coat-stand", "normal"],
  ["room-two-people", "crt"],
  ["hallway-one-person", "night"],
  ["room-coat-stand", "thermal"],
  ["hallway-one-person", "normal"],
  ["room-two-people", "thermal"],
];
const WALK_SCENES = [
  "room-coat-stand",
  "hallway-empty",
  "hallway-one-person",
  "hallway-empty",
  "room-two-people",
  "hallway-empty",
  "room-coat-stand",
];
const SCENE_DURATION_MS = 3500;

test("records the captures that the other screenshots show", async ({
  app,
  page,
  screens,
}) => {
  for (const [scene, look] of PHOTOS) {
    await screens.openApp({ scene, settings: { look, threshold: 0.3 } });
    await expect(
      screens.findByRole("overlay.lockHeadline", "img"),
    ).toBeVisible();
    await screens.tapControl("camera.takePhoto");
    await expect(screens.findByText("toasts.photoSaved")).toBeVisible();
  }

  for (const scenes of [["hallway-empty"], WALK_SCENES]) {
    const isWalk = scenes.length > 1;
    await screens.openApp({
      scene: scenes[0],
      settings: {
        look: isWalk ? "night" : "crt",
        threshold: isWalk ? 0.35 : 0.5,
        wordsEnabled: isWalk,
      },
    });
    await app.waitForPoseFrame();
    await screens.tapControl("camera.startRecording");
    for (const scene of scenes) {
      await app.setOptions({ scene, magnet: scene === "room-two-people" });
      await page.waitForTimeout(SCENE_DURATION_MS);
      if (scene === "hallway-one-person")
        await screens.tapControl("camera.mark");
    }
    await screens.tapControl("camera.stopRecording");
    await screens.tapControl("gallery.title");
    await app.waitForCapture();
  }
  await screens.saveLibrary();
});
