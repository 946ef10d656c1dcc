const sharp = require("sharp");
const { expect, test } = require("./support/fixtures");
const { decodeImage, probeVideo, readVideoFrame } = require("./support/media");

const clickButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

async function takePhoto(app, page) {
  await app.waitForPoseFrame();
  await clickButton(page, "Take photo");
  return app.waitForCapture();
}

async function recordVideo(app, page) {
  await app.waitForPoseFrame();
  await clickButton(page, "Start recording");
  await expect(page.getByLabel(/^Recording, \d+:(?!0[01])/)).toBeVisible();
  await clickButton(page, "Stop recording");
  return app.waitForCapture();
}

test.describe("scenes", () => {
  test("the real models find the person in the default scene", async ({
    app,
  }) => {
    await app.open();

    const poseFrame = await app.waitForPoseFrame();

    expect(poseFrame.peopleCount).toBe(1);
    expect(poseFrame.persons[0].score).toBeGreaterThan(0.5);
  });

  test("the real face locator fires on the close-up", async ({ app }) => {
    await app.open({ scene: "close-up" });

    await expect
      .poll(async () => (await app.waitForPoseFrame()).face)
      .not.toBeNull();
  });

  test("the fake pose source replaces the models", async ({ app }) => {
    await app.open({ poses: "noLock" });

    expect((await app.waitForPoseFrame()).persons[0].score).toBe(0.42);
  });

  test("a photo of a picked picture has its full resolution", async ({
    app,
    page,
  }) => {
    const picture = await sharp(
      require.resolve("../dev/scenes/room-two-people.jpg"),
    )
      .resize(1512, 2016)
      .toBuffer();
    await app.open({ poses: "lock" });
    await app.selectSceneFile(picture, "image/jpeg");

    const capture = await takePhoto(app, page);

    const photo = await decodeImage(await app.readFile(capture.filePath));
    expect(photo).toMatchObject({ width: 1134, height: 2016 });
  });

  test("the models run on a picked video", async ({ app, page }) => {
    await app.open({ scene: "room-two-people", poses: "empty" });
    const { sourcePath } = await recordVideo(app, page);

    await app.selectSceneFile(await app.readFile(sourcePath), "video/mp4");
    await app.setOptions({ poses: "models" });

    await expect
      .poll(async () => (await app.waitForPoseFrame()).peopleCount)
      .toBe(2);
  });
});

test.describe("files", () => {
  test("a photo survives a reload", async ({ app, page }) => {
    await app.open({ poses: "lock" });
    const capture = await takePhoto(app, page);

    await app.reload();

    const photo = await decodeImage(await app.readFile(capture.filePath));
    expect(photo).toMatchObject({ width: 810, height: 1440 });
  });

  test("a video is decodable after a reload", async ({ app, page }) => {
    await app.open({ poses: "lock" });
    const capture = await recordVideo(app, page);

    await app.reload();

    const frame = await decodeImage(
      await readVideoFrame(page, capture.filePath, 1000),
    );
    expect(frame).toMatchObject({ width: 404, height: 720 });
  });

  test("a video with sound has H.264 and Opus tracks", async ({
    app,
    page,
  }) => {
    await app.open({ poses: "lock" });

    const capture = await recordVideo(app, page);

    const video = await probeVideo(await app.readFile(capture.filePath));
    expect(video).toMatchObject({ videoCodec: "avc", audioCodec: "opus" });
  });

  test("sharing downloads the file under its name", async ({ app, page }) => {
    await app.open({ poses: "empty" });
    const downloadPromise = page.waitForEvent("download");

    await page.evaluate(async () => {
      const { files, sharing } = window.preview.adapters;
      await files.writeText("Attic.csv", "t,kind");
      await sharing.shareFile("Attic.csv", "text/csv");
    });

    expect((await downloadPromise).suggestedFilename()).toBe("Attic.csv");
  });
});

test.describe("options", () => {
  test("a URL parameter survives navigation and a reload", async ({
    app,
    page,
  }) => {
    await app.open({ camera: "none" });
    await clickButton(page, "Settings");
    await expect(page).toHaveURL("/settings");

    await app.reload();
    await clickButton(page, "Back");

    await expect(page.getByText("No camera found")).toBeVisible();
  });

  test("opening the system settings grants a denied permission", async ({
    app,
    page,
  }) => {
    await app.open({ cameraPermission: "denied", poses: "empty" });

    await clickButton(page, "Open settings");

    await expect(
      page.getByRole("button", { name: "Take photo" }),
    ).toBeVisible();
  });

  test("the panel of a wide window controls the framed app", async ({
    page,
  }) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await page.goto('/?poses=empty&settings={"onboarded":true}');
    const appFrame = page.frameLocator("iframe");
    await expect(appFrame.getByLabel("Take photo")).toBeVisible();

    await page.getByLabel("Camera state").selectOption("none");

    await expect(appFrame.getByText("No camera found")).toBeVisible();
  });
});
