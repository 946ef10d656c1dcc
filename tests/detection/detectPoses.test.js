import * as fc from "fast-check";

import { createTestDetector } from "./createTestDetector";

const LEFT = { x: 0.1, y: 0.3, w: 0.2, h: 0.4 };
const RIGHT = { x: 0.7, y: 0.3, w: 0.2, h: 0.4 };

function listIds(poseFrame) {
  return poseFrame.persons.map((person) => person.id);
}

describe("PoseFrame", () => {
  test("describes the update and its image", () => {
    expect(createTestDetector().runUpdate([LEFT])).toMatchObject({
      t: 100,
      frameRatio: 0.625,
      peopleCount: 1,
      persons: [{ id: 1, isCounted: true, score: 0.75 }],
      face: null,
      brightness: expect.closeTo(113, 0),
    });
  });

  test("normalises joints to the whole image when the crop is narrower", () => {
    const figure = { x: 0.3, y: 0.2, w: 0.2, h: 0.4 };
    const { persons } = createTestDetector().runUpdate([figure], {
      aspectRatio: 0.3,
    });
    expect(persons[0].joints[0]).toEqual({
      name: "nose",
      x: expect.closeTo(0.3),
      y: expect.closeTo(0.2),
      confidence: 0.75,
    });
  });

  test("counts six people and returns five", () => {
    const figures = [0, 0.17, 0.34, 0.51, 0.68, 0.85].map((x) => ({
      x,
      y: 0.4,
      w: 0.1,
      h: 0.2,
    }));
    const { peopleCount, persons } = createTestDetector().runUpdate(figures);
    expect([peopleCount, persons.length]).toEqual([6, 5]);
  });

  test("includes an uncounted figure whatever its score", () => {
    expect(createTestDetector().runUpdate([])).toMatchObject({
      peopleCount: 0,
      persons: [{ isCounted: false, score: 0 }],
    });
  });

  test("has unique ids and coordinates in [0, 1] for any figures and crop", () => {
    const createFraction = (min, max) => fc.double({ min, max, noNaN: true });
    const position = createFraction(0, 0.5);
    const size = createFraction(0.01, 0.5);
    const figures = fc.array(
      fc.record({ x: position, y: position, w: size, h: size }),
      { maxLength: 6 },
    );

    function checkSequence(sequence, aspectRatio) {
      const { runUpdate } = createTestDetector();
      for (const boxes of sequence) {
        const poseFrame = runUpdate(boxes, { aspectRatio });
        const values = poseFrame.persons.flatMap(({ box, joints }) => [
          ...Object.values(box),
          ...joints.flatMap(({ x, y }) => [x, y]),
        ]);
        expect(values.every((value) => value >= 0 && value <= 1)).toBe(true);
        expect(new Set(listIds(poseFrame)).size).toBe(poseFrame.persons.length);
      }
    }

    fc.assert(
      fc.property(
        fc.array(figures, { maxLength: 3 }),
        createFraction(0.3, 2),
        checkSequence,
      ),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe("counter schedule", () => {
  test("runs the counter on one update in six at 10 Hz", () => {
    const { models, runUpdates } = createTestDetector();
    runUpdates(12, [LEFT]);
    expect(models.counter.runSync).toHaveBeenCalledTimes(2);
  });

  test("runs the body model for each person on every update", () => {
    const { models, runUpdates } = createTestDetector();
    runUpdates(12, [LEFT, RIGHT]);
    expect(models.body.runSync).toHaveBeenCalledTimes(24);
  });

  test.each([
    [600, 100],
    [532, 133],
    [500, 250],
    [500, 500],
  ])(
    "counts a newcomer after %d ms with an update every %d ms",
    (expectedDelayMs, intervalMs) => {
      const { runUpdate, runUpdates } = createTestDetector();
      const arrivalT = runUpdate([LEFT]).t;
      const poseFrames = runUpdates(7, [LEFT, RIGHT], { intervalMs });
      const { t } = poseFrames.find(({ peopleCount }) => peopleCount === 2);
      expect(t - arrivalT).toBe(expectedDelayMs);
    },
  );

  test("counts again in the update that loses a person", () => {
    const { runUpdate } = createTestDetector();
    runUpdate([LEFT, RIGHT]);
    expect(runUpdate([RIGHT]).peopleCount).toBe(1);
  });
});

describe("tracking", () => {
  test("follows a moving person without the counter", () => {
    const { models, runUpdate } = createTestDetector();
    const poseFrames = [0.1, 0.12, 0.14, 0.16, 0.18, 0.2].map((x) =>
      runUpdate([{ ...LEFT, x }]),
    );
    expect(poseFrames[5].persons[0].joints[16].x).toBeCloseTo(0.397);
    expect(models.counter.runSync).toHaveBeenCalledTimes(1);
  });

  test("hides a neighbour from the body model", () => {
    const neighbour = { ...LEFT, x: 0.35 };
    const { persons } = createTestDetector().runUpdate([LEFT, neighbour]);
    expect(persons[0].joints[16].x).toBeCloseTo(0.297);
  });

  test("retains ids when the counter's order changes", () => {
    const { runUpdate } = createTestDetector();
    runUpdate([LEFT, RIGHT]);
    expect(listIds(runUpdate([RIGHT, LEFT], { intervalMs: 500 }))).toEqual([
      2, 1,
    ]);
  });

  test("retains the id of a figure that passes between counted and searched", () => {
    const { runUpdate } = createTestDetector();
    const persons = [0.15, 0.25, 0.15].flatMap(
      (counterScore) =>
        runUpdate([LEFT], { counterScore, intervalMs: 500 }).persons,
    );
    expect(persons).toMatchObject([
      { id: 1, isCounted: false },
      { id: 1, isCounted: true },
      { id: 1, isCounted: false },
    ]);
  });

  test.each([
    [2, 2],
    [3, 3],
  ])(
    "a person missing for %d updates returns with id %d",
    (missCount, expectedId) => {
      const { runUpdate, runUpdates } = createTestDetector();
      runUpdate([LEFT, RIGHT]);
      runUpdates(missCount, [LEFT]);
      expect(listIds(runUpdate([LEFT, RIGHT], { intervalMs: 500 }))).toEqual([
        1,
        expectedId,
      ]);
    },
  );

  test.each([
    ["a pause", { intervalMs: 5000 }],
    ["a backward clock change", { intervalMs: -50 }],
    ["a crop change", { aspectRatio: 0.6 }],
  ])("restarts with a new id after %s", (_, overrides) => {
    const { runUpdate } = createTestDetector();
    runUpdate([LEFT]);
    expect(listIds(runUpdate([LEFT], overrides))).toEqual([2]);
  });
});
