import { padBox } from "@/detection/boxes";

/** Leaves room for one update of motion, and little enough to hide a neighbouring person. */
const REGION_PADDING = 0.04;

/** A person is lost when their score falls below this fraction of their score at the last count. */
const LOST_SCORE_RATIO = 0.6;

/** Returns the body model's region for a counter box. */
export function getPersonRegion(box) {
  "worklet";
  return padBox(box, REGION_PADDING);
}

/** A track follows one counted person until the next count. `pose` was estimated on `region`. */
export function createTrack(region, pose) {
  "worklet";
  return { initialRegion: region, initialPose: pose, pose };
}

/** Returns the confidence-weighted mean displacement of the joints between two poses. */
function computeDisplacement(startPose, endPose) {
  "worklet";
  let x = 0;
  let y = 0;
  let totalWeight = 0;
  startPose.joints.forEach((start, index) => {
    const end = endPose.joints[index];
    const weight = start.confidence * end.confidence;
    x += (end.x - start.x) * weight;
    y += (end.y - start.y) * weight;
    totalWeight += weight;
  });
  return totalWeight > 0
    ? { x: x / totalWeight, y: y / totalWeight }
    : { x: 0, y: 0 };
}

/** Returns the track's initial region, moved as far as its joints have moved since the count. */
export function getTrackRegion(track) {
  "worklet";
  const { x, y, w, h } = track.initialRegion;
  const displacement = computeDisplacement(track.initialPose, track.pose);
  return { x: x + displacement.x, y: y + displacement.y, w, h };
}

export function isTrackLost(track) {
  "worklet";
  return track.pose.score < track.initialPose.score * LOST_SCORE_RATIO;
}
