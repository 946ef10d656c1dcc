import {
  advanceSearch,
  createSearch,
  selectSearchRegion,
} from "@/detection/search";

import { createTestDetector } from "./createTestDetector";

const CROP = { x: 50, y: 0, w: 100, h: 200 };

/** The third region of a sweep, the right strip, is the first that contains this figure. */
const EDGE_FIGURE = { x: 0.92, y: 0.3, w: 0.06, h: 0.4 };

/** Returns the region of each update, given whether each update is a hit. */
function listRegions(hits) {
  const search = createSearch();
  return hits.map((isHit) => {
    const region = selectSearchRegion(search, CROP, null);
    advanceSearch(search, isHit);
    return region;
  });
}

function listScores(overrides) {
  const poseFrames = createTestDetector().runUpdates(
    4,
    [EDGE_FIGURE],
    overrides,
  );
  return poseFrames.map(({ persons }) => persons[0].score);
}

test("starts with the centre strip of the crop", () => {
  expect(listRegions([false])).toEqual([{ x: 70, y: 0, w: 60, h: 200 }]);
});

test("includes the whole crop in a sweep", () => {
  expect(listRegions(Array(9).fill(false))).toContainEqual({
    x: 50,
    y: 0,
    w: 100,
    h: 200,
  });
});

test("starts a new sweep after the last region", () => {
  expect(listRegions(Array(10).fill(false))[9]).toEqual({
    x: 70,
    y: 0,
    w: 60,
    h: 200,
  });
});

test("leaves a region that had a hit after three consecutive failures", () => {
  const regions = listRegions([true, false, false, false, false]);
  expect(regions.map(({ x }) => x)).toEqual([70, 70, 70, 70, 50]);
});

test("stays on the region whose figure qualifies", () => {
  expect(listScores({ counterBoxes: [] })).toEqual([0, 0, 0.75, 0.75]);
});

test("moves on from a figure below the threshold", () => {
  expect(listScores({ counterBoxes: [], threshold: 0.9 })).toEqual([
    0, 0, 0.75, 0,
  ]);
});

test("searches the counter's box first when it is nearly counted", () => {
  expect(listScores({ counterScore: 0.15 })).toEqual([0.75, 0.75, 0.75, 0.75]);
});

test("searches the counter's box last when its score is low", () => {
  const search = createSearch();
  selectSearchRegion(search, CROP, {
    box: { x: 60, y: 10, w: 50, h: 100 },
    score: 0.05,
  });
  expect(search.queue.at(-1)).toEqual({ x: 56, y: 6, w: 58, h: 108 });
});

test("runs the body model once per update", () => {
  const { models, runUpdates } = createTestDetector();
  runUpdates(10, []);
  expect(models.body.runSync).toHaveBeenCalledTimes(10);
});
