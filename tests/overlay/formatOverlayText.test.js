import {
  formatLockCaption,
  formatPoseValues,
  formatReadingValues,
} from "@/overlay/formatOverlayText";
import {
  createPerson,
  createPose,
  LABELS,
  LOCK_REASON,
  READING,
} from "./support/fixtures";

test("readings carry their units", () => {
  expect(formatReadingValues(READING)).toEqual({
    emf: "48.2 µT",
    motion: "0.31 m/s²",
    rotation: "0.12 rad/s",
    energy: "50",
  });
});

test("EMF is a dash without a magnetometer", () => {
  expect(formatReadingValues({ ...READING, emfMicroTesla: null }).emf).toBe(
    "—",
  );
});

test("a reading of zero is not treated as missing", () => {
  expect(formatReadingValues({ ...READING, motion: 0 }).motion).toBe(
    "0.00 m/s²",
  );
});

test("every row is a dash before the first reading", () => {
  expect(formatReadingValues(null)).toEqual({
    emf: "—",
    motion: "—",
    rotation: "—",
    energy: "—",
  });
});

test("FORM is the highest score, rounded", () => {
  const pose = createPose([
    createPerson({ score: 0.41 }),
    createPerson({ score: 0.676 }),
  ]);
  expect(formatPoseValues(pose).form).toBe("68");
});

test("FORM and the people count are dashes without a pose", () => {
  expect(formatPoseValues(null)).toEqual({ form: "—", people: "—" });
});

test.each([
  [0, "0"],
  [5, "5"],
  [6, "6+"],
])("a people count of %i reads %s", (peopleCount, expected) => {
  expect(formatPoseValues(createPose([], { peopleCount })).people).toBe(
    expected,
  );
});

test("the caption states the lock's reason", () => {
  expect(formatLockCaption(LOCK_REASON, LABELS)).toEqual({
    headline: "Lock: 11/17 joints ≥ 40%",
    detail: "shoulders+hips strongest, FORM 63%",
  });
});
