import { computeMean } from "./statistics";

/** COCO's per-joint standard deviations, relative to the object's scale. */
const JOINT_SIGMAS = [
  0.026, 0.025, 0.025, 0.035, 0.035, 0.079, 0.079, 0.072, 0.072, 0.062, 0.062,
  0.107, 0.107, 0.087, 0.087, 0.089, 0.089,
];

/**
 * Returns the COCO object keypoint similarity, in [0, 1], between 17 `{ x, y }` points and a label.
 * `keypoints` holds (x, y, visibility) triples, where visibility 0 means unlabelled. Units are pixels.
 */
export function computeOks(points, { keypoints, area }) {
  const similarities = points.flatMap((point, index) => {
    const [x, y, visibility] = keypoints.slice(index * 3, index * 3 + 3);
    if (visibility === 0) return [];
    const squaredDistance = (point.x - x) ** 2 + (point.y - y) ** 2;
    return Math.exp(
      -squaredDistance / (2 * area * (2 * JOINT_SIGMAS[index]) ** 2),
    );
  });
  return computeMean(similarities) ?? 0;
}
