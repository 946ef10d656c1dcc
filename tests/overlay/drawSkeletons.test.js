import { drawSkeletons } from "@/overlay/drawSkeletons";
import {
  createPerson,
  createPose,
  createState,
  createTestResources,
  FRAME,
} from "./support/fixtures";
import {
  findDrawnBounds,
  getPixel,
  LOCK_COLOR,
  renderBitmap,
  SKELETON_COLOR,
  TRANSPARENT,
  WHITE,
} from "./support/pixels";

const resources = createTestResources();
const SHOULDER_BONE = [195, 280];
const LEFT_FOREARM = [312, 385];
const LEFT_WRIST = [312, 420];

function renderPerson(personFields, stateFields, frame = FRAME) {
  const state = createState({
    pose: createPose([createPerson(personFields)]),
    ...stateFields,
  });
  return renderBitmap(frame, (canvas) =>
    drawSkeletons(canvas, resources, state, frame),
  );
}

test("a skeleton without a lock is light blue", () => {
  expect(getPixel(renderPerson(), ...SHOULDER_BONE)).toEqual(SKELETON_COLOR);
});

test.each([
  ["normal", LOCK_COLOR],
  ["crt", LOCK_COLOR],
  ["thermal", WHITE],
  ["night", WHITE],
])("a locked skeleton on the %s look is %j", (look, expected) => {
  const bitmap = renderPerson({ isLocked: true }, { look });
  expect(getPixel(bitmap, ...SHOULDER_BONE)).toEqual(expected);
});

test("a bone is drawn to a joint exactly at the threshold", () => {
  const bitmap = renderPerson({ confidences: { leftWrist: 0.5 } });
  expect(getPixel(bitmap, ...LEFT_FOREARM)).toEqual(SKELETON_COLOR);
});

test("no bone is drawn to a joint below the threshold", () => {
  const bitmap = renderPerson({ confidences: { leftWrist: 0.499 } });
  expect(getPixel(bitmap, ...LEFT_FOREARM)).toEqual(TRANSPARENT);
});

test.each([
  [0.2, 51],
  [0.4, 102],
])("a joint of confidence %f has alpha %i", (leftWrist, alpha) => {
  const bitmap = renderPerson({ confidences: { leftWrist } });
  expect(getPixel(bitmap, ...LEFT_WRIST)).toEqual([255, 255, 255, alpha]);
});

test("a counted person is drawn below the threshold", () => {
  const bitmap = renderPerson({ isCounted: true, score: 0.2 });
  expect(getPixel(bitmap, ...LEFT_WRIST)).toEqual(WHITE);
});

test("an uncounted figure is drawn at the threshold", () => {
  const bitmap = renderPerson({ isCounted: false, score: 0.5 });
  expect(getPixel(bitmap, ...LEFT_WRIST)).toEqual(WHITE);
});

test("an uncounted figure is not drawn below the threshold", () => {
  expect(
    findDrawnBounds(renderPerson({ isCounted: false, score: 0.499 })),
  ).toBeNull();
});

test("a figure without a lock has no brackets", () => {
  expect(findDrawnBounds(renderPerson(), { bottom: 225 })).toBeNull();
});

test("a lock adds brackets around the figure", () => {
  expect(findDrawnBounds(renderPerson({ isLocked: true }))).toEqual({
    left: 57,
    top: 205,
    right: 333,
    bottom: 511,
  });
});

test("joints scale with the frame", () => {
  const bitmap = renderPerson({}, {}, { width: 780, height: 1400 });
  expect(getPixel(bitmap, 624 + 5, 840)).toEqual(WHITE);
});

test("joints follow the centre crop of a wider source", () => {
  const bitmap = renderPerson(
    {},
    {},
    { width: 526, height: 700, sourceRatio: 526 / 700 },
  );
  expect(getPixel(bitmap, 380, 420)).toEqual(WHITE);
});
