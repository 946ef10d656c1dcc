import * as fc from "fast-check";
import { EMPTY_BASELINE, updateBaseline } from "@/readings/baseline";
import { computeEnergy, computeReading } from "@/readings/computeReading";

function computeBaseline(samples) {
  return samples.reduce(
    (baseline, [t, value]) => updateBaseline(baseline, value, t),
    EMPTY_BASELINE,
  ).microTesla;
}

test.each([
  ["weights EMF by 0.5", { emfMicroTesla: 73, motion: 0, rotation: 0 }, 25],
  [
    "counts a field below the baseline",
    { emfMicroTesla: 23, motion: 0, rotation: 0 },
    25,
  ],
  [
    "weights motion by 0.3",
    { emfMicroTesla: 48, motion: 2.5, rotation: 0 },
    15,
  ],
  [
    "weights rotation by 0.2",
    { emfMicroTesla: 48, motion: 0, rotation: 1.5 },
    10,
  ],
  ["saturates each term", { emfMicroTesla: 900, motion: 0, rotation: 0 }, 50],
  [
    "redistributes a missing magnetometer's weight",
    { emfMicroTesla: null, motion: 5, rotation: 0 },
    60,
  ],
  [
    "redistributes a missing gyroscope's weight",
    { emfMicroTesla: 98, motion: 0, rotation: null },
    62.5,
  ],
])("energy %s", (_, values, expectedEnergy) => {
  expect(computeEnergy(values, 48)).toBeCloseTo(expectedEnergy);
});

test("energy is null without any sensor", () => {
  expect(
    computeEnergy({ emfMicroTesla: null, motion: null, rotation: null }, null),
  ).toBeNull();
});

test("energy stays within [0, 100]", () => {
  const magnitude = fc.double({ min: 0, max: 5000, noNaN: true });
  const values = fc.record({
    emfMicroTesla: fc.option(magnitude),
    motion: magnitude,
    rotation: fc.option(magnitude),
  });
  fc.assert(
    fc.property(values, magnitude, (reading, baseline) => {
      expect(computeEnergy(reading, baseline)).toBeGreaterThanOrEqual(0);
      expect(computeEnergy(reading, baseline)).toBeLessThanOrEqual(100);
    }),
    { seed: 1 },
  );
});

test("motion is the deviation from gravity in m/s²", () => {
  expect(
    computeReading(
      { magnetometer: null, accelerometer: 1.5, gyroscope: 0 },
      null,
      0,
    ).motion,
  ).toBeCloseTo(4.903);
});

test("the baseline is the median of the first two seconds", () => {
  expect(
    computeBaseline([
      [0, 40],
      [500, 300],
      [1900, 44],
      [2000, 900],
      [2100, 900],
    ]),
  ).toBe(44);
});

test("the baseline window starts at the first valid sample", () => {
  expect(
    computeBaseline([
      [0, null],
      [5000, 40],
      [6000, 50],
    ]),
  ).toBe(45);
});
