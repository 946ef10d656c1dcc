import { computeOks } from "../../scripts/detection/computeOks";
import { readDataset } from "../../scripts/detection/readDataset";
import { computeMean, computeMedian } from "../../scripts/detection/statistics";

describe("computeOks", () => {
  const noseLabel = {
    area: 10000,
    keypoints: [50, 50, 2, ...Array(48).fill(0)],
  };

  test("ignores unlabelled joints", () => {
    expect(computeOks(Array(17).fill({ x: 50, y: 50 }), noseLabel)).toBe(1);
  });

  test("is exp(-0.5) at twice the joint's sigma times the object's scale", () => {
    expect(
      computeOks(Array(17).fill({ x: 55.2, y: 50 }), noseLabel),
    ).toBeCloseTo(0.6065, 4);
  });
});

test("the mean of booleans is their rate", () => {
  expect(computeMean([true, false, false, false])).toBe(0.25);
});

test.each([
  [[10, 2, 3], 3],
  [[10, 2, 3, 4], 3.5],
  [[], null],
])("the median of %j is %p", (values, expectedMedian) => {
  expect(computeMedian(values)).toBe(expectedMedian);
});

test("a missing manifest is reported with its path", () => {
  expect(() => readDataset("missing-dataset")).toThrow(
    "Cannot read the manifest missing-dataset/manifest.json",
  );
});
