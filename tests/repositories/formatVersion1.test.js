// These literals are the released storage format. Every later release must still read them.
import { readCaptureRows } from "@/repositories/captureRepository";
import { readSessionEvents } from "@/repositories/sessionLogRepository";
import { readOverlayState } from "@/repositories/trackRepository";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";

const ID = "01a2f7c4-5d80-7c1e-9b3a-5f0e2d4c6a88";
const ROW = {
  id: ID,
  kind: "video",
  title: "The coat again",
  createdAt: "2027-01-08T23:00:00.000Z",
  durationMs: 5000,
  filePath: `captures/${ID}/media.mp4`,
  thumbPath: `captures/${ID}/thumbnail.jpg`,
  look: "night",
  aspect: "9:16",
  peakForm: 0.42,
  status: "ready",
  savedToLibrary: false,
  failure: null,
  aspectRatio: 0.5625,
  sourcePath: null,
  sourceStartMs: 0,
  logOffsetMs: 200,
  overlayOverrides: {},
  mediaBytes: 1000,
  sourceBytes: 0,
};
const TRACK = `[[0,{"look":"night","threshold":0.3,"isOverlayVisible":true,"isReadingsVisible":true,"pose":null,"lockReason":null,"reading":[48.2,0.31,0.12,14],"word":null}],
[900,{"pose":[0.75,1,null,[[7,0,1,4200,[1000,2000,3000,4000],[${Array(17).fill("2500,5000,4200")}]]]]}]]`;

test("a capture row is read unchanged", async () => {
  const adapters = createFakeAdapters();
  await adapters.keyValueStore.setItem(`capture:v1:${ID}`, JSON.stringify(ROW));
  expect(await readCaptureRows(adapters, [ID])).toEqual([ROW]);
});

test.each([
  [
    "[0,500,4200,1,3000,[48.2,0.31,0.12,14]]",
    {
      kind: "reading",
      t: 300,
      form: 0.42,
      people: 1,
      threshold: 0.3,
      reading: {
        emfMicroTesla: 48.2,
        motion: 0.31,
        rotation: 0.12,
        energy: 14,
      },
    },
  ],
  [
    '[1,700,1,7,900,4100,0,11,3000,"torso",3900]',
    {
      kind: "lock",
      t: 500,
      lockId: 1,
      personId: 7,
      firedT: 700,
      people: 0,
      maxThreshold: 0.39,
      reason: "Lock: 11/17 joints ≥ 30%, shoulders+hips strongest, FORM 41%",
    },
  ],
  [
    "[2,2200,1,700,4200,4000]",
    {
      kind: "unlock",
      t: 2000,
      lockId: 1,
      startT: 500,
      form: 0.42,
      maxThreshold: 0.4,
    },
  ],
  ['[3,1200,"影","ja"]', { kind: "word", t: 1000, word: "影", language: "ja" }],
  ["[4,3200]", { kind: "mark", t: 3000 }],
])("the event tuple %s is read", async (tupleText, expectedEvent) => {
  const adapters = createFakeAdapters();
  await adapters.keyValueStore.setItem(`events:v1:${ID}:0`, `[${tupleText}]`);
  expect(await readSessionEvents(adapters, ROW)).toMatchObject([
    { captureId: ID, ...expectedEvent },
  ]);
});

test("a track chunk is read", async () => {
  const adapters = createFakeAdapters();
  await adapters.files.createDirectory(`captures/${ID}/track`);
  await adapters.files.writeText(`captures/${ID}/track/0.json`, TRACK);
  const expectedPerson = {
    id: 7,
    isCounted: false,
    isLocked: true,
    score: 0.42,
    box: { x: 0.1, y: 0.2, w: 0.3, h: 0.4 },
    joints: Array(17).fill({ x: 0.25, y: 0.5, confidence: 0.42 }),
  };
  expect(await readOverlayState(adapters, ID, 900)).toMatchObject({
    look: "night",
    reading: { energy: 14 },
    pose: { frameRatio: 0.75, peopleCount: 1, persons: [expectedPerson] },
  });
});
