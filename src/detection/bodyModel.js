import { JOINT_NAMES } from "@/constants/joints";
import {
  clipBox,
  computeBounds,
  expandToRatio,
  padBox,
} from "@/detection/boxes";
import { createTensor, fillTensor } from "@/detection/tensors";

const INPUT_SIZE = 192;

/** A joint with a confidence below this fraction of the score does not extend the pose's box. */
const BOX_CONFIDENCE_RATIO = 0.5;

/** Joints lie inside the outline of a figure: the head extends above the eyes. */
const BOX_PADDING = 0.08;

export function createBodyInput() {
  "worklet";
  return createTensor(INPUT_SIZE, INPUT_SIZE);
}

/**
 * Runs MoveNet Lightning on the box `region`, letterboxed so that nothing outside it is visible.
 * Returns the pose `{ score, box, joints }` in pixels. `score` is the mean joint confidence.
 */
export function estimatePose(model, input, frame, region) {
  "worklet";
  const square = expandToRatio(region, 1);
  fillTensor(input, frame, square, region);
  const output = model.runSync([input.data])[0];

  // MoveNet outputs (y, x, confidence) per joint.
  const joints = JOINT_NAMES.map((name, index) => ({
    name,
    x: square.x + output[index * 3 + 1] * square.w,
    y: square.y + output[index * 3] * square.h,
    confidence: output[index * 3 + 2],
  }));
  const score =
    joints.reduce((sum, joint) => sum + joint.confidence, 0) / joints.length;
  const bounds = computeBounds(
    joints.filter((joint) => joint.confidence >= score * BOX_CONFIDENCE_RATIO),
  );
  return {
    score,
    box: clipBox(padBox(bounds, BOX_PADDING), frame.crop),
    joints,
  };
}
