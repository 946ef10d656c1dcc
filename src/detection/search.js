import { LOCK_FRAME_COUNT } from "@/constants/locks";
import { denormalizeBox } from "@/detection/boxes";
import { getPersonRegion } from "@/detection/tracks";

/** The counter's best box is searched first at or above this score, and otherwise last. */
const MIN_PRIORITY_SCORE = 0.1;

/** Regions in fractions of the visible crop. Narrow strips are first because they yield the tallest figures. */
const TILES = [
  { x: 0.2, y: 0, w: 0.6, h: 1 },
  { x: 0, y: 0, w: 0.6, h: 1 },
  { x: 0.4, y: 0, w: 0.6, h: 1 },
  { x: 0.1, y: 0, w: 0.8, h: 1 },
  { x: 0, y: 0, w: 0.8, h: 1 },
  { x: 0.2, y: 0, w: 0.8, h: 1 },
  { x: 0, y: 0, w: 1, h: 1 },
  { x: 0, y: 0, w: 1, h: 0.75 },
  { x: 0, y: 0.25, w: 1, h: 0.75 },
];

/**
 * `queue` holds the remaining regions of the current sweep, in pixels.
 * `retryCount` is the number of failing updates that its first region may still have.
 */
export function createSearch() {
  "worklet";
  return { queue: [], retryCount: 0 };
}

function listSweepRegions(crop, bestDetection) {
  "worklet";
  const regions = TILES.map((tile) => denormalizeBox(tile, crop));
  if (bestDetection === null) return regions;

  const counterRegion = getPersonRegion(bestDetection.box);
  return bestDetection.score >= MIN_PRIORITY_SCORE
    ? [counterRegion, ...regions]
    : [...regions, counterRegion];
}

/** Returns this update's region. `bestDetection` is the counter's best `{ box, score }`, or null. */
export function selectSearchRegion(search, crop, bestDetection) {
  "worklet";
  if (search.queue.length === 0) {
    search.queue = listSweepRegions(crop, bestDetection);
  }
  return search.queue[0];
}

/** Records this update's result. After a hit, the search leaves the region only when a lock would close. */
export function advanceSearch(search, isHit) {
  "worklet";
  if (isHit) search.retryCount = LOCK_FRAME_COUNT - 1;
  else if (search.retryCount > 0) search.retryCount -= 1;
  else search.queue.shift();
}
