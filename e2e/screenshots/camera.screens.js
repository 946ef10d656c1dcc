const { expect, test } = require("./fixtures");

const COAT_LOCK = {
  scene: "room-coat-stand",
  settings: { threshold: 0.3, look: "night" },
};

// Each state is [name, preview options, the message that identifies it].
const TEXT_STATES = [
  [
    "first-run-notice",
    { settings: { onboarded: false } },
    "onboarding.continue",
  ],
  ["first-run-denied", { cameraPermission: "denied" }, "camera.deniedTitle"],
  ["camera-starting", { camera: "starting" }, "camera.starting"],
  ["camera-missing", { camera: "none" }, "camera.missingTitle"],
  ["camera-error", { camera: "error" }, "camera.errorTitle"],
  ["camera-model-error", { camera: "modelError" }, "camera.modelError"],
  [
    "camera-frame-error",
    { camera: "frameError", settings: { look: "night" } },
    "camera.frameError",
  ],
  ["camera-too-dark", { dark: true }, "camera.tooDark"],
];
const LOCK_STATES = [
  ["camera-lock", {}],
  ["camera-two-people", { scene: "room-two-people" }],
  ["camera-face", { scene: "close-up", settings: { threshold: 0.3 } }],
  ["camera-look-night", COAT_LOCK],
  ["camera-look-crt", { settings: { look: "crt" } }],
  [
    "camera-look-thermal-3x4",
    { scene: "room-two-people", settings: { look: "thermal", aspect: "3:4" } },
  ],
  ["camera-full", { settings: { aspect: "full" } }],
  [
    "camera-minimal-hardware",
    {
      hasMagnetometer: false,
      hasTorch: false,
      hasZoom: false,
      hasFrontCamera: false,
    },
  ],
];
const NO_LOCK_STATES = [
  ["camera-nothing-found", { scene: "hallway-empty" }],
  ["camera-no-lock", { scene: "room-coat-stand" }],
];

for (const [name, options, key] of TEXT_STATES) {
  test(name, async ({ screens }) => {
    await screens.openApp(options);
    await screens.saveScreenshot(name, screens.findByText(key));
  });
}

for (const [name, options] of LOCK_STATES) {
  test(name, async ({ screens }) => {
    await screens.openApp(options);
    await screens.saveScreenshot(
      name,
      screens.findByRole("overlay.lockHeadline", "img"),
    );
  });
}

for (const [name, options] of NO_LOCK_STATES) {
  test(name, async ({ app, screens }) => {
    await screens.openApp(options);
    await app.waitForPoseFrame();
    await screens.saveScreenshot(
      name,
      screens.findByRole("camera.viewfinder", "img"),
    );
  });
}

for (const wordLanguage of ["en", "ja", "ar"]) {
  test(`camera-word-${wordLanguage}`, async ({ page, screens }) => {
    await page.clock.install();
    await screens.openApp({
      ...COAT_LOCK,
      settings: { ...COAT_LOCK.settings, wordsEnabled: true, wordLanguage },
    });
    const viewfinder = screens.findByRole("overlay.lockHeadline", "img");
    const countSentences = async () =>
      (await viewfinder.getAttribute("aria-label")).split(". ").length;
    const countWithoutWord = await countSentences();
    // A word lasts 3 s, so the clock is paused for the screenshot. If that is too late, the next word is used.
    await expect(async () => {
      await page.clock.resume();
      await expect
        .poll(countSentences, { intervals: [100] })
        .toBe(countWithoutWord + 1);
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 800);
      expect(await countSentences()).toBe(countWithoutWord + 1);
    }).toPass({ timeout: 120_000 });
    await screens.saveScreenshot(`camera-word-${wordLanguage}`, viewfinder);
  });
}

test("recording states", async ({ app, screens }) => {
  await screens.openApp({ microphonePermission: "denied", export: "paused" });
  await app.waitForPoseFrame();
  await screens.tapControl("camera.startRecording");
  await screens.saveScreenshot(
    "camera-microphone-denied",
    screens.findByText("toasts.microphoneDenied"),
  );
  await screens.tapControl("camera.mark");
  await screens.saveScreenshot(
    "camera-mark",
    screens.findByText("toasts.marked"),
  );
  await expect(screens.findByText("toasts.marked")).toBeHidden();
  await screens.saveScreenshot(
    "camera-recording",
    screens.findByRole("camera.stopRecording"),
  );
  await screens.tapControl("camera.stopRecording");
  await screens.saveScreenshot(
    "camera-processing",
    screens.findByText("common.processing"),
  );
});

test("photo states", async ({ app, screens }) => {
  await screens.openApp();
  await app.waitForPoseFrame();
  await screens.tapControl("camera.takePhoto");
  await screens.saveScreenshot(
    "camera-photo-toast",
    screens.findByText("toasts.photoSaved"),
  );
  await app.setOptions({ diskFull: true });
  await screens.tapControl("camera.takePhoto");
  await screens.saveScreenshot(
    "camera-not-enough-space",
    screens.findByText("toasts.noSpace"),
  );
});

test("torch, zoom and front camera", async ({ app, screens }) => {
  await screens.openApp({ dark: true });
  await screens.tapControl("camera.turnOnTorch");
  await screens.tapControl("camera.zoom");
  await screens.saveScreenshot(
    "camera-torch-zoom",
    screens.findByRole("overlay.lockHeadline", "img"),
  );
  await app.setOptions({ dark: false });
  await screens.tapControl("camera.flip");
  await app.waitForPoseFrame();
  await screens.saveScreenshot(
    "camera-front",
    screens.findByRole("overlay.lockHeadline", "img"),
  );
});
