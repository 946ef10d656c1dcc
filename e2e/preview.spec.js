// Features of the preview itself that no test of the app relies on.
const { recordVideo } = require("./support/camera");
const { expect, test } = require("./support/fixtures");

test("the models run on a picked video", async ({ app, page }) => {
  await app.open({ scene: "room-two-people", poses: "empty" });
  const { sourcePath } = await recordVideo(app, page);

  await app.selectSceneFile(await app.readFile(sourcePath), "video/mp4");
  await app.setOptions({ poses: "models" });
  await page.goBack();

  await expect
    .poll(async () => (await app.waitForPoseFrame()).peopleCount)
    .toBe(2);
});

test("the panel of a wide window controls the framed app", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?poses=empty&settings={"onboarded":true}');
  const appFrame = page.frameLocator("iframe");
  await expect(appFrame.getByLabel("Take photo")).toBeVisible();

  await page.getByLabel("Camera state").selectOption("none");

  await expect(appFrame.getByText("No camera found")).toBeVisible();
});
