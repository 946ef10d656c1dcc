import { probeVideo } from "@/services/media/probeVideo";
import { createFakeMp4 } from "../../dev/adapters/fakeMedia";
import {
  advanceTime,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

installFakeClock();

test("with sound off the microphone is never requested", async () => {
  const app = await createServiceDriver({ settings: { soundEnabled: false } });
  await app.recordVideo();
  expect(app.adapters.permissions.requests).toEqual([]);
});

test("with sound on the microphone is requested once, for the first video", async () => {
  const app = await createServiceDriver();
  await app.recordVideo();
  await app.recordVideo();
  expect(app.adapters.permissions.requests).toEqual(["microphone"]);
});

test.each([true, false])(
  "with soundEnabled=%s the finished file's audio track matches",
  async (soundEnabled) => {
    const app = await createServiceDriver({ settings: { soundEnabled } });
    const capture = await app.recordVideo();
    expect((await probeVideo(app.adapters, capture.filePath)).hasAudio).toBe(
      soundEnabled,
    );
  },
);

test("a denied microphone shows a notice and records anyway", async () => {
  const app = await createServiceDriver();
  app.adapters.permissions.setStatus("microphone", "denied");
  await app.startRecording();
  expect([app.getToastKey(), app.adapters.camera.isRecording()]).toEqual([
    "toasts.microphoneDenied",
    true,
  ]);
});

test("recording starts only when the app returns from the permission prompt", async () => {
  const app = await createServiceDriver();
  const { camera, lifecycle, permissions } = app.adapters;
  jest.spyOn(permissions, "requestAccess").mockImplementation(async () => {
    lifecycle.setActive(false);
    return true;
  });
  await app.startRecording();
  expect(camera.isRecording()).toBe(false);
  lifecycle.setActive(true);
  await advanceTime();
  expect(camera.isRecording()).toBe(true);
});

test("backgrounding stops the recording and stores it without a timer", async () => {
  const app = await createServiceDriver();
  const completion = app.recording.startRecording();
  await advanceTime(3000);
  app.adapters.lifecycle.setActive(false);
  await completion;
  await advanceTime();
  expect(app.listCaptures()).toMatchObject([
    { status: "processing", durationMs: 3000 },
  ]);
});

test("leaving the screen stops and saves the recording", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  await advanceTime(3000);
  app.camera.setFocused(false);
  await advanceTime();
  expect(app.listCaptures()).toMatchObject([
    { status: "ready", durationMs: 3000 },
  ]);
});

test("a second tap while starting does not start a second recording", async () => {
  const app = await createServiceDriver();
  app.recording.startRecording();
  await app.recordVideo();
  expect(app.listCaptures()).toHaveLength(1);
});

test("recording stops while there is still room to composite it", async () => {
  const app = await createServiceDriver();
  app.adapters.files.setFreeBytes(200e6);
  await app.startRecording();
  await advanceTime(60000);
  expect(app.listCaptures()).toMatchObject([
    { status: "ready", durationMs: 20000 },
  ]);
});

test("recording is refused on a nearly full disk", async () => {
  const app = await createServiceDriver();
  app.adapters.files.setFreeBytes(60e6);
  await app.startRecording();
  expect([app.getToastKey(), app.listCaptures()]).toEqual([
    "toasts.noSpace",
    [],
  ]);
});

test.each(["capture/insufficient-storage", "capture/no-data"])(
  "the recorder error %s keeps a file that is playable",
  async (code) => {
    const app = await createServiceDriver();
    await app.startRecording();
    const sourcePath = app.adapters.files
      .listFilePaths()
      .find((path) => path.includes("/source/"));
    app.adapters.files.writeBytes(
      sourcePath,
      await createFakeMp4({ durationMs: 4000 }),
    );
    app.adapters.camera.failRecording({ code });
    await advanceTime();
    expect(app.listCaptures()).toMatchObject([
      { status: "ready", durationMs: 4000 },
    ]);
  },
);

test("a recorder error leaves nothing of an unplayable file", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  app.adapters.camera.failRecording(new Error("capture/encoder-error"));
  await advanceTime();
  expect([
    ...app.listCaptures(),
    ...app.adapters.files.listFilePaths(),
  ]).toEqual([]);
});

test("a stop before the first frame leaves no capture and no error", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  app.adapters.camera.failRecording({ code: "capture/no-data" });
  await advanceTime();
  expect([app.getToastKey(), app.listCaptures()]).toEqual([undefined, []]);
});

test("a camera that unmounts while recording leaves its file for Retry", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  app.adapters.camera.failRecording({ code: "system/view-not-found" });
  await advanceTime();
  expect(app.listCaptures()).toMatchObject([
    { status: "failed", sourcePath: expect.stringContaining("/source/") },
  ]);
});

test("a one-frame recording, which the camera reports as 0 ms, lasts one frame", async () => {
  const app = await createServiceDriver();
  expect(await app.recordVideo(0)).toMatchObject({
    status: "ready",
    durationMs: 100,
  });
});

test("the wake lock is held from recording until processing ends", async () => {
  const app = await createServiceDriver();
  const { compositor, keepAwake } = app.adapters;
  compositor.pauseExports();
  await app.startRecording();
  expect(keepAwake.isHeld).toBe(true);
  await app.stopRecording();
  expect(keepAwake.isHeld).toBe(true);
  compositor.resumeExports();
  await advanceTime();
  expect(keepAwake.isHeld).toBe(false);
});
