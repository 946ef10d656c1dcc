import { LOCK_FRAME_COUNT } from "@/constants/locks";
import { denormalizeBox } from "@/detection/boxes";

/** Regions in fractions of the visible crop, largest first. */
const TILES = [
  { x: 0, y: 0, w: 1, h: 1 },
  { x: 0, y: 0.2, w: 1, h: 0.6 },
  { x: 0, y: 0, w: 1, h: 0.6 },
  { x: 0, y: 0.4, w: 1, h: 0.6 },
  { x: 0, y: 0.1, w: 0.6, h: 0.5 },
  { x: 0.4, y: 0.1, w: 0.6, h: 0.5 },
  { x: 0, y: 0.4, w: 0.6, h: 0.5 },
  { x: 0.4, y: 0.4, w: 0.6, h: 0.5 },
];

/** `retryCount` is the number of failing updates after which the search still stays on `region`. */
export function createSearch() {
  "worklet";
  return { step: 0, region: null, retryCount: 0 };
}

/** Returns the region for this update. Step 0 is `candidateRegion`, or the whole crop when that is null. */
export function getSearchRegion(search, crop, candidateRegion) {
  "worklet";
  if (search.region) return search.region;
  if (search.step === 0) return candidateRegion ?? crop;
  return denormalizeBox(TILES[search.step - 1], crop);
}

/** Returns the search after an update on `region`. A qualifying region is retained for as long as its lock would be. */
export function advanceSearch(search, region, hasQualified) {
  "worklet";
  const { step, retryCount } = search;
  if (hasQualified) return { step, region, retryCount: LOCK_FRAME_COUNT - 1 };
  if (retryCount > 0) return { step, region, retryCount: retryCount - 1 };
  return { step: (step + 1) % (TILES.length + 1), region: null, retryCount: 0 };
}
