import { readSettings, writeSettings } from "@/repositories/settingsRepository";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import {
  advanceTime,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

// Jest also fails each of these tests on an unhandled rejection.

installFakeClock();

function rejectCalls(adapter, name) {
  return jest
    .spyOn(adapter, name)
    .mockRejectedValue(new Error(`injected failure of ${name}`));
}

test("a failed permission query on return keeps the camera running", async () => {
  const app = await createServiceDriver();
  rejectCalls(app.adapters.permissions, "isGranted");
  app.adapters.lifecycle.setActive(false);
  app.adapters.lifecycle.setActive(true);
  await advanceTime();
  expect(app.camera.isReady()).toBe(true);
});

test("a failed wake lock does not affect a recording", async () => {
  const app = await createServiceDriver();
  rejectCalls(app.adapters.keepAwake, "acquireWakeLock");
  rejectCalls(app.adapters.keepAwake, "releaseWakeLock");
  expect((await app.recordVideo()).status).toBe("ready");
});

test("a failed haptic tap does not affect a lock", async () => {
  const app = await createServiceDriver();
  rejectCalls(app.adapters.haptics, "playLockTap");
  await app.emitScores([0.7, 0.7, 0.7, 0.7]);
  expect(app.liveOverlay.lockCountStore.getState()).toBe(1);
});

test("after a failed read at launch, a change does not overwrite the other stored settings", async () => {
  const adapters = createFakeAdapters();
  await writeSettings(adapters, { soundEnabled: false, look: "night" });
  const getItem = rejectCalls(adapters.keyValueStore, "getItem");
  const app = await createServiceDriver({ adapters });
  getItem.mockRestore();
  await app.settings.updateSettings({ look: "crt" });
  expect(await readSettings(adapters)).toMatchObject({
    soundEnabled: false,
    look: "crt",
  });
});

test("settings that stay unreadable are replaced by the next change", async () => {
  const adapters = createFakeAdapters();
  const getItem = rejectCalls(adapters.keyValueStore, "getItem");
  await createServiceDriver({ adapters, settings: { look: "crt" } });
  getItem.mockRestore();
  expect((await readSettings(adapters)).look).toBe("crt");
});

test("switching from a failed camera mounts a new view", async () => {
  const app = await createServiceDriver();
  app.camera.handleError({ code: "camera" });
  app.camera.flipCamera();
  expect(app.camera.store.getState()).toMatchObject({
    facing: "front",
    mountCount: 1,
  });
});

test("a recording that cannot be queued is kept and reported", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  await advanceTime(2000);
  jest
    .spyOn(app.adapters.files, "listDirectory")
    .mockRejectedValueOnce(new Error("EIO"));
  expect(await app.stopRecording()).toMatchObject({
    status: "failed",
    durationMs: 2000,
  });
  expect(app.getToastKey()).toBe("toasts.processingFailed");
});

test("a failed photo is not listed even when its directory cannot be removed", async () => {
  const app = await createServiceDriver();
  rejectCalls(app.adapters.camera, "takePhoto");
  rejectCalls(app.adapters.files, "listDirectory");
  await app.takePhoto();
  expect(app.listCaptures()).toEqual([]);
});

test("after a recorder error, a file that could not be examined is kept", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  jest
    .spyOn(app.adapters.files, "listDirectory")
    .mockRejectedValueOnce(new Error("EIO"));
  app.adapters.camera.failRecording(new Error("capture/recorder-error"));
  await advanceTime(1);
  expect(app.listCaptures()).toMatchObject([
    { sourcePath: expect.stringMatching(/\/camera-1\.mp4$/) },
  ]);
});
