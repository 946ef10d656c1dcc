import {
  readSessionEvents,
  readSummary,
} from "@/repositories/sessionLogRepository";
import { readOverlayState } from "@/repositories/trackRepository";
import { inspectLock } from "@/services/library/inspectCapture";
import { createFakePerson } from "../../dev/adapters/fakePoseSource";
import {
  advanceTime,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

installFakeClock();

async function readEvents(app, capture, kind) {
  return (await readSessionEvents(app.adapters, capture)).filter(
    (event) => event.kind === kind,
  );
}

async function recordLocks(app, scores) {
  await app.startRecording();
  await app.emitScores(scores);
  const capture = await app.stopRecording();
  return (await readSummary(app.adapters, capture)).strongestLocks;
}

test("readings are logged at 2 Hz", async () => {
  const app = await createServiceDriver();
  const events = await readEvents(app, await app.recordVideo(2000), "reading");
  expect(events.map((event) => event.t)).toEqual([100, 500, 1000, 1500, 2000]);
});

test("a lock starts at the first of its three frames and carries its peak", async () => {
  const app = await createServiceDriver();
  const locks = await recordLocks(
    app,
    [0.1, 0.6, 0.6, 0.6, 0.9, 0.1, 0.1, 0.1, 0.1],
  );
  expect(locks).toMatchObject([{ startT: 200, endT: 800, peakForm: 0.9 }]);
});

test("a lock's peak includes the frames before it fired", async () => {
  const app = await createServiceDriver();
  expect(await recordLocks(app, [0.9, 0.6, 0.6, 0.6])).toMatchObject([
    { peakForm: 0.9 },
  ]);
});

test("a lock that spans the whole recording runs from 0 to the duration", async () => {
  const app = await createServiceDriver();
  await app.emitScores([0.9, 0.6, 0.6]);
  expect(await recordLocks(app, Array(10).fill(0.6))).toMatchObject([
    { startT: 0, endT: 1000, peakForm: 0.6 },
  ]);
});

test("overlapping locks have different ids", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  for (let index = 0; index < 4; index++)
    await app.emitPersons([
      createFakePerson({ id: 1 }),
      createFakePerson({ id: 2 }),
    ]);
  const events = await readEvents(app, await app.stopRecording(), "lock");
  expect(events.map((event) => event.lockId)).toEqual([1, 2]);
});

test("a mark is logged at its time", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  await advanceTime(1250);
  app.recording.addMark();
  await advanceTime(750);
  expect(
    await readEvents(app, await app.stopRecording(), "mark"),
  ).toMatchObject([{ t: 1250 }]);
});

test("times are measured from the first frame when the recorder starts late", async () => {
  const app = await createServiceDriver();
  const { recordVideo } = app.adapters.camera;
  jest
    .spyOn(app.adapters.camera, "recordVideo")
    .mockImplementation(async (directoryPath) => {
      await new Promise((resolve) => setTimeout(resolve, 400));
      return recordVideo(directoryPath);
    });
  expect(
    await recordLocks(app, [...Array(9).fill(0.1), ...Array(5).fill(0.6)]),
  ).toMatchObject([{ startT: 600, endT: 1000 }]);
});

test("the track holds the look that was in force at each time", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  await advanceTime(4000);
  app.settings.updateSettings({ look: "thermal" });
  await advanceTime(21000);
  const { id } = await app.stopRecording();
  const states = await Promise.all(
    [3999, 4000, 24000].map((t) => readOverlayState(app.adapters, id, t)),
  );
  expect(states.map((state) => state.look)).toEqual([
    "normal",
    "thermal",
    "thermal",
  ]);
});

test("a slow inference result is tracked at the time of its camera frame, across a chunk boundary", async () => {
  const app = await createServiceDriver();
  await app.startRecording();
  await advanceTime(10200);
  await app.emitPersons([createFakePerson({ score: 0.25 })], {
    t: Date.now() - 400,
  });
  const { id } = await app.stopRecording();
  expect(
    (await readOverlayState(app.adapters, id, 9800)).pose.persons[0].score,
  ).toBe(0.25);
});

test("the inspector's limit is the highest threshold that three consecutive frames pass", async () => {
  const app = await createServiceDriver();
  const [lock] = await recordLocks(app, [0.55, 0.55, 0.57, 0.9, 0.7, 0.8, 0.6]);
  expect(
    await inspectLock(app.adapters, app.listCaptures()[0], lock),
  ).toMatchObject({
    maxThreshold: 0.7,
    threshold: 0.5,
    person: { score: 0.57 },
  });
});

test("a timer runs while the CSV is being formatted", async () => {
  const app = await createServiceDriver();
  const capture = await app.recordVideo(2000);
  const { sharedFiles } = app.adapters.sharing;
  let sharedCountAtTimer;
  setTimeout(() => (sharedCountAtTimer = sharedFiles.length), 0);
  app.sharing.shareSessionLog(capture);
  await advanceTime(10);
  expect([sharedCountAtTimer, sharedFiles.length]).toEqual([0, 1]);
});
