import {
  advanceTime,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

installFakeClock();

const LOCK_CYCLE = [0.7, 0.7, 0.7, 0.1, 0.1, 0.1];

test("a photo is composited with the overlay state at the tap", async () => {
  const app = await createServiceDriver({ settings: { look: "crt" } });
  await app.emitScores([0.7, 0.7, 0.7]);
  app.photos.takePhoto();
  app.settings.updateSettings({ look: "night" });
  await advanceTime();
  expect(app.adapters.compositor.photoJobs[0].overlayState).toMatchObject({
    look: "crt",
    lockReason: { form: 0.7 },
  });
});

test("five rapid taps give five photos", async () => {
  const app = await createServiceDriver();
  await Promise.all([1, 2, 3, 4, 5].map(app.photos.takePhoto));
  expect(app.listCaptures().map((capture) => capture.status)).toEqual(
    Array(5).fill("ready"),
  );
});

test("a photo can be taken while recording", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  expect(await app.takePhoto()).toMatchObject({
    kind: "photo",
    status: "ready",
  });
});

test("a photo does not wait for a video export", async () => {
  const app = await createServiceDriver();
  app.adapters.compositor.pauseExports();
  await app.recordVideo();
  expect(await app.takePhoto()).toMatchObject({
    kind: "photo",
    status: "ready",
  });
});

test("a photo on a full disk reports Not enough space", async () => {
  const app = await createServiceDriver();
  app.adapters.files.setFreeBytes(0);
  await app.takePhoto();
  expect(app.getToastKey()).toBe("toasts.noSpace");
});

test("a photo whose source cannot be saved leaves no record", async () => {
  const app = await createServiceDriver();
  jest
    .spyOn(app.adapters.camera, "takePhoto")
    .mockRejectedValue(new Error("capture/file-io-error"));
  await app.takePhoto();
  expect([
    ...app.listCaptures(),
    ...app.adapters.files.listFilePaths(),
    ...app.adapters.keyValueStore.entries.keys(),
  ]).toEqual([]);
});

test("a lock takes no photo by default", async () => {
  const app = await createServiceDriver();
  await app.emitScores(LOCK_CYCLE);
  expect(app.listCaptures()).toEqual([]);
});

test("photo on lock takes two photos for twenty locks in 12 s", async () => {
  const app = await createServiceDriver({ settings: { photoOnLock: true } });
  await app.emitScores(Array(20).fill(LOCK_CYCLE).flat());
  expect(app.listCaptures()).toHaveLength(2);
});
