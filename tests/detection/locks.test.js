import {
  computeLockReason,
  findStrongestReason,
  listLockedIds,
  updateLocks,
} from "@/detection/locks";
import { computeMaxThreshold, isQualifying } from "@/detection/qualification";
import { createFakePerson } from "../../dev/adapters/fakePoseSource";

function createPerson(confidences) {
  const score =
    confidences.reduce((sum, value) => sum + value) / confidences.length;
  return {
    id: 1,
    score,
    joints: confidences.map((confidence) => ({ confidence })),
  };
}

/** Each frame lists the scores of persons 1, 2, and so on. */
function runFrames(frames) {
  return frames.reduce(
    (counters, scores) =>
      updateLocks(
        counters,
        scores.map((score, index) =>
          createFakePerson({ id: index + 1, score }),
        ),
        0.5,
      ),
    [],
  );
}

test.each([
  ["two qualifying frames do not lock", [[0.6], [0.6]], []],
  ["three qualifying frames lock", [[0.6], [0.6], [0.6]], [1]],
  ["a score equal to the threshold qualifies", [[0.5], [0.5], [0.5]], [1]],
  [
    "a score that only rounds to the threshold fails",
    [[0.499], [0.499], [0.499]],
    [],
  ],
  [
    "a failing frame restarts the count",
    [[0.6], [0.6], [0.1], [0.6], [0.6]],
    [],
  ],
  [
    "a lock survives two failing frames",
    [[0.6], [0.6], [0.6], [0.1], [0.1]],
    [1],
  ],
  [
    "three failing frames unlock",
    [[0.6], [0.6], [0.6], [0.1], [0.1], [0.1]],
    [],
  ],
  [
    "three frames without the person unlock",
    [[0.6], [0.6], [0.6], [], [], []],
    [],
  ],
  [
    "a qualifying frame restarts the failing count",
    [[0.6], [0.6], [0.6], [0.1], [0.1], [0.6], [0.1], [0.1]],
    [1],
  ],
  [
    "each person has their own count",
    [
      [0.1, 0.6],
      [0.6, 0.6],
      [0.6, 0.6],
    ],
    [2],
  ],
])("%s", (_, frames, expectedIds) => {
  expect(listLockedIds(runFrames(frames))).toEqual(expectedIds);
});

test.each([
  [7, false],
  [8, true],
])(
  "with %i joints above the threshold, qualifying is %s",
  (jointCount, expected) => {
    const person = createPerson([
      ...Array(jointCount).fill(1),
      ...Array(17 - jointCount).fill(0.4),
    ]);
    expect(isQualifying(person, 0.5)).toBe(expected);
  },
);

test("the caption's reason is that of the strongest open lock", () => {
  expect(findStrongestReason(runFrames(Array(3).fill([0.6, 0.8]))).form).toBe(
    0.8,
  );
});

test("a reason names the group with the highest mean confidence", () => {
  const person = createPerson([...Array(13).fill(0.3), ...Array(4).fill(0.9)]);
  expect(computeLockReason(person, 0.4)).toMatchObject({
    jointsAbove: 4,
    strongestGroup: "legs",
  });
});

test("the maximum threshold is limited by the eighth-best joint", () => {
  expect(
    computeMaxThreshold(
      createPerson([...Array(7).fill(1), ...Array(10).fill(0.3)]),
    ),
  ).toBe(0.3);
});
