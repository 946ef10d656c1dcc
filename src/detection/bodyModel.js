import { JOINT_NAMES } from "@/constants/joints";
import {
  clipBox,
  computeBounds,
  expandToRatio,
  padBox,
  resizeBox,
} from "@/detection/boxes";
import { createTensor, fillTensor } from "@/detection/tensors";

const INPUT_SIZE = 192;

/** Black border around the region, which keeps the figure away from the edges of the input. */
const INPUT_PADDING = 0.02;

/** A joint with a confidence below this fraction of the score does not extend the pose's box. */
const BOX_CONFIDENCE_RATIO = 0.5;

/** Distance from the outermost joints to the outline of a figure, in fractions of its longer side. */
const BOX_PADDING_X = 0.04;
const BOX_PADDING_Y = 0.08;

export function createBodyInput() {
  "worklet";
  return createTensor(INPUT_SIZE, INPUT_SIZE);
}

function computePoseBox(joints, score) {
  "worklet";
  const bounds = computeBounds(
    joints.filter((joint) => joint.confidence >= score * BOX_CONFIDENCE_RATIO),
  );
  const longerSide = Math.max(bounds.w, bounds.h);
  return resizeBox(
    bounds,
    bounds.w + 2 * BOX_PADDING_X * longerSide,
    bounds.h + 2 * BOX_PADDING_Y * longerSide,
  );
}

/**
 * Runs MoveNet Lightning on the box `region`, letterboxed so that nothing outside it is visible.
 * Returns the pose `{ score, box, joints }` in pixels. `score` is the mean joint confidence.
 */
export function estimatePose(model, input, frame, region) {
  "worklet";
  const square = padBox(expandToRatio(region, 1), INPUT_PADDING);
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
  const box = clipBox(computePoseBox(joints, score), frame.crop);
  return { score, box, joints };
}
