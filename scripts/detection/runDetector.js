import { createDetectorState, detectPoses } from "@/detection/detectPoses";

/** Height of the analysis frame on a phone. */
export const ANALYSIS_HEIGHT = 960;
export const UPDATE_INTERVAL_MS = 100;
export const DEFAULT_THRESHOLD = 0.5;

/** Feeds `images` to a fresh detector at 10 Hz and returns one PoseFrame each. By default nothing is cropped. */
export function runDetector(
  models,
  images,
  { threshold = DEFAULT_THRESHOLD, aspectRatio } = {},
) {
  const state = createDetectorState();
  return images.map((image, index) =>
    detectPoses(models, image, state, {
      t: index * UPDATE_INTERVAL_MS,
      threshold,
      aspectRatio: aspectRatio ?? image.width / image.height,
    }),
  );
}
