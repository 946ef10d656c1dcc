import {
  advanceTime,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

installFakeClock();

async function launchWithFailedVideo() {
  const firstLaunch = await createServiceDriver();
  firstLaunch.adapters.compositor.pauseExports();
  const { id } = await firstLaunch.recordVideo();
  return { app: await firstLaunch.relaunchApp(), id };
}

/** Delays the next call of `adapter[name]` by `durationMs`. */
function delayNextCall(adapter, name, durationMs) {
  const callAdapter = adapter[name];
  jest.spyOn(adapter, name).mockImplementationOnce(async (...callArguments) => {
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    return callAdapter(...callArguments);
  });
}

test("a failed deletion just after Retry leaves a capture that can be retried", async () => {
  const { app, id } = await launchWithFailedVideo();
  delayNextCall(app.adapters.files, "getFileSize", 100);
  jest
    .spyOn(app.adapters.files, "moveEntry")
    .mockRejectedValue(new Error("EIO"));
  app.processing.enqueueCapture(id);
  app.captureActions.deleteCaptures([id]);
  await advanceTime(100);
  expect(app.listCaptures()).toMatchObject([{ status: "failed" }]);
});

test("Retry during a deletion reports no failure of the deleted capture", async () => {
  const { app, id } = await launchWithFailedVideo();
  delayNextCall(app.adapters.files, "moveEntry", 100);
  app.captureActions.deleteCaptures([id]);
  await advanceTime(50);
  app.processing.enqueueCapture(id);
  await advanceTime(50);
  expect(app.getToastKey()).toBeUndefined();
});

test("after leaving, the camera stops as soon as the photo in flight is stored", async () => {
  const app = await createServiceDriver();
  delayNextCall(app.adapters.camera, "takePhoto", 200);
  app.photos.takePhoto();
  app.camera.setFocused(false);
  await advanceTime(199);
  expect(app.camera.store.getState().isRunning).toBe(true);
  await advanceTime(1);
  expect(app.camera.store.getState().isRunning).toBe(false);
});

test("a photo that never settles keeps the camera running for at most 3 s", async () => {
  const app = await createServiceDriver();
  delayNextCall(app.adapters.camera, "takePhoto", 1e6);
  app.photos.takePhoto();
  app.camera.setFocused(false);
  await advanceTime(3000);
  expect(app.camera.store.getState().isRunning).toBe(false);
});

test("a photo in flight does not keep the camera running in the background", async () => {
  const app = await createServiceDriver();
  delayNextCall(app.adapters.camera, "takePhoto", 200);
  await app.takePhoto();
  app.adapters.lifecycle.setActive(false);
  expect(app.camera.store.getState().isRunning).toBe(false);
});
