import {
  readSessionEvents,
  readSummary,
} from "@/repositories/sessionLogRepository";
import { probeVideo } from "@/services/media/probeVideo";
import {
  advanceTime,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

installFakeClock();

const NO_FIGURE = 0.1;
const EXPORT_OPTIONS = {
  look: null,
  hasOverlay: true,
  hasReadings: true,
  hasWords: true,
};

function repeatScore(score, durationMs) {
  return Array(durationMs / 100).fill(score);
}

/** Records 70 s with a lock from 58.5 s to 61.7 s and a mark at 61.4 s. */
async function recordParent(app) {
  await app.startRecording();
  await advanceTime(58400);
  await app.emitScores(repeatScore(0.7, 3000));
  app.recording.addMark();
  await app.emitScores(repeatScore(NO_FIGURE, 8600));
  return app.stopRecording();
}

async function readLocks(app, capture) {
  return (await readSummary(app.adapters, capture)).strongestLocks;
}

async function createClip(app, parent, lockIndex = 0) {
  await app.captureActions.saveLockAsClip(
    parent,
    (await readLocks(app, parent))[lockIndex],
  );
  await advanceTime(1);
  return app.listCaptures()[0];
}

test("a clip runs from 3 s before its lock to 3 s after, with sound", async () => {
  const app = await createServiceDriver();
  const clip = await createClip(app, await recordParent(app));
  expect(await probeVideo(app.adapters, clip.filePath)).toMatchObject({
    durationMs: 9200,
    hasAudio: true,
  });
});

test("a clip's source starts at the preceding key frame", async () => {
  const app = await createServiceDriver();
  const clip = await createClip(app, await recordParent(app));
  expect([
    clip.sourceStartMs,
    (await probeVideo(app.adapters, clip.sourcePath)).durationMs,
  ]).toEqual([500, 10000]);
});

test("a clip's log is its part of the parent's, from time 0", async () => {
  const app = await createServiceDriver();
  const events = await readSessionEvents(
    app.adapters,
    await createClip(app, await recordParent(app)),
  );
  expect(
    events
      .filter(({ kind }) => kind !== "reading")
      .map(({ kind, t }) => [kind, t]),
  ).toEqual([
    ["lock", 3000],
    ["mark", 5900],
    ["unlock", 6200],
  ]);
  expect(events.filter(({ kind }) => kind === "reading")).toHaveLength(19);
});

test("a clip of a clip has the same lock", async () => {
  const app = await createServiceDriver();
  const clip = await createClip(
    app,
    await createClip(app, await recordParent(app)),
  );
  expect(await readLocks(app, clip)).toMatchObject([
    { startT: 3000, endT: 6200 },
  ]);
});

test("a lock that a clip cuts has only its peak inside the clip", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  await app.emitScores(
    [
      repeatScore(0.9, 1000),
      repeatScore(0.6, 4000),
      repeatScore(NO_FIGURE, 1000),
      repeatScore(0.7, 1000),
    ].flat(),
  );
  const clip = await createClip(app, await app.stopRecording(), 1);
  expect((await readLocks(app, clip)).map((lock) => lock.peakForm)).toEqual([
    0.7, 0.6,
  ]);
});

test("a clip is completed when its parent is deleted immediately", async () => {
  const app = await createServiceDriver();
  const parent = await recordParent(app);
  app.captureActions.saveLockAsClip(parent, (await readLocks(app, parent))[0]);
  await app.captureActions.deleteCaptures([parent.id]);
  await advanceTime();
  expect(app.listCaptures()).toMatchObject([
    { status: "ready", durationMs: 9200 },
  ]);
});

test.each([
  [{ look: "crt" }, { look: "crt" }],
  [{ hasReadings: false }, { isReadingsVisible: false }],
  [{ hasWords: false }, { word: null }],
  [{ hasOverlay: false }, { isOverlayVisible: false }],
])(
  "exporting again with %j overrides %j",
  async (options, expectedOverrides) => {
    const app = await createServiceDriver();
    await app.captureActions.exportAgain(await app.recordVideo(), {
      ...EXPORT_OPTIONS,
      ...options,
    });
    await advanceTime();
    expect(app.adapters.compositor.videoJobs[1].overlayOverrides).toMatchObject(
      expectedOverrides,
    );
  },
);

test("exporting again does not change the log", async () => {
  const app = await createServiceDriver();
  const parent = await recordParent(app);
  await app.captureActions.exportAgain(parent, {
    ...EXPORT_OPTIONS,
    hasOverlay: false,
  });
  await advanceTime();
  const events = await readSessionEvents(app.adapters, app.listCaptures()[0]);
  expect(events.map((event) => ({ ...event, captureId: parent.id }))).toEqual(
    await readSessionEvents(app.adapters, parent),
  );
});
