import { normalizeBox } from "@/detection/boxes";
import { clampNumber } from "@/utils/numbers";

function normalizeJoints(joints, image) {
  "worklet";
  // The model can locate a joint in the letterbox, outside the image.
  return joints.map(({ name, x, y, confidence }) => ({
    name,
    x: clampNumber(x / image.width, 0, 1),
    y: clampNumber(y / image.height, 0, 1),
    confidence,
  }));
}

/** Converts the result of one update, in pixels, to a PoseFrame normalised to `image`. */
export function createPoseFrame(image, result) {
  "worklet";
  const { t, peopleCount, poses, ids, face, brightness } = result;
  return {
    t,
    frameRatio: image.width / image.height,
    peopleCount,
    persons: poses.map((pose, index) => ({
      id: ids[index],
      isCounted: peopleCount > 0,
      score: pose.score,
      box: normalizeBox(pose.box, image),
      joints: normalizeJoints(pose.joints, image),
    })),
    face: face && normalizeBox(face, image),
    brightness,
  };
}
