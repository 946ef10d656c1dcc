import {
  advanceTime,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

installFakeClock();

async function startPausedExport() {
  const app = await createServiceDriver();
  app.adapters.compositor.pauseExports();
  return { app, capture: await app.recordVideo() };
}

test("a 1080×1440 source is exported at 810×1440 for 9:16", async () => {
  const app = await createServiceDriver();
  await app.recordVideo();
  expect(app.adapters.compositor.videoJobs).toMatchObject([
    { width: 810, height: 1440, durationMs: 2000 },
  ]);
});

test("progress is published in percent", async () => {
  const { app, capture } = await startPausedExport();
  expect(app.processing.store.getState()).toEqual({ [capture.id]: 50 });
});

test("videos are exported one at a time", async () => {
  const { app } = await startPausedExport();
  await app.recordVideo();
  expect(app.adapters.compositor.videoJobs).toHaveLength(1);
});

test("an export without progress for 20 s fails", async () => {
  const { app } = await startPausedExport();
  await advanceTime(20000);
  expect(app.listCaptures()).toMatchObject([
    { status: "failed", failure: "error" },
  ]);
});

test("Retry finishes a failed capture", async () => {
  const { app, capture } = await startPausedExport();
  await advanceTime(20000);
  app.adapters.compositor.resumeExports();
  await app.processing.enqueueCapture(capture.id);
  expect(app.listCaptures()).toMatchObject([
    { status: "ready", failure: null },
  ]);
});

test("an export restarts after a long time in the background", async () => {
  const { app } = await startPausedExport();
  const { compositor, lifecycle } = app.adapters;
  lifecycle.setActive(false);
  compositor.resumeExports();
  await advanceTime(600000);
  lifecycle.setActive(true);
  await advanceTime();
  expect([compositor.videoJobs.length, app.listCaptures()[0].status]).toEqual([
    2,
    "ready",
  ]);
});

test("a finished recording without space to composite is kept as failed", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  await advanceTime(1000);
  app.adapters.files.setFreeBytes(1e6);
  expect(await app.stopRecording()).toMatchObject({
    status: "failed",
    failure: "noSpace",
    sourcePath: expect.stringContaining("/source/"),
  });
});

test("a kill during processing gives a failed capture with its raw clip", async () => {
  const { app, capture } = await startPausedExport();
  expect((await app.relaunchApp()).listCaptures()).toMatchObject([
    {
      status: "failed",
      failure: "interrupted",
      sourcePath: capture.sourcePath,
    },
  ]);
});

test("deleting a capture during its export leaves no file", async () => {
  const { app, capture } = await startPausedExport();
  await app.captureActions.deleteCaptures([capture.id]);
  app.adapters.compositor.resumeExports();
  await advanceTime();
  expect(app.adapters.files.listFilePaths()).toEqual([]);
});

test("deleting a queued capture does not wait for the export before it", async () => {
  const { app, capture } = await startPausedExport();
  const queuedCapture = await app.recordVideo();
  await app.captureActions.deleteCaptures([queuedCapture.id]);
  expect(app.listCaptures()).toMatchObject([
    { id: capture.id, status: "processing" },
  ]);
});

test("without Keep originals the raw source is deleted when the capture is ready", async () => {
  const app = await createServiceDriver({ settings: { keepOriginals: false } });
  await app.recordVideo();
  expect(
    app.adapters.files
      .listFilePaths()
      .filter((path) => path.includes("/source/")),
  ).toEqual([]);
});
