import { MAX_PEOPLE_COUNT } from "@/constants/locks";
import {
  clipBox,
  computeArea,
  denormalizeBox,
  expandToRatio,
} from "@/detection/boxes";
import { createTensor, fillTensor } from "@/detection/tensors";

const INPUT_WIDTH = 160;
const INPUT_HEIGHT = 256;

const MIN_COUNT_SCORE = 0.2;

// An output row is 17 × (y, x, confidence), then ymin, xmin, ymax, xmax, score.
const ROW_LENGTH = 56;
const BOX_OFFSET = 51;

export function createCounterInput() {
  "worklet";
  return createTensor(INPUT_WIDTH, INPUT_HEIGHT);
}

/** Returns `{ box, score }` detections in pixels, best first. */
function detectPeople(model, input, frame) {
  "worklet";
  const region = expandToRatio(frame.crop, INPUT_WIDTH / INPUT_HEIGHT);
  fillTensor(input, frame, region, frame.crop);
  const output = model.runSync([input.data])[0];

  const detections = [];
  for (let row = 0; row < MAX_PEOPLE_COUNT; row++) {
    const offset = row * ROW_LENGTH + BOX_OFFSET;
    const y = output[offset];
    const x = output[offset + 1];
    const h = output[offset + 2] - y;
    const w = output[offset + 3] - x;
    const box = clipBox(denormalizeBox({ x, y, w, h }, region), frame.crop);
    if (computeArea(box) > 0)
      detections.push({ box, score: output[offset + 4] });
  }
  return detections.sort((first, second) => second.score - first.score);
}

/**
 * Runs MoveNet MultiPose on the visible crop. Returns the counted people's `boxes`, best first, and
 * `bestDetection`, a `{ box, score }` of any score or null. Units are pixels.
 */
export function countPeople(model, input, frame) {
  "worklet";
  const detections = detectPeople(model, input, frame);
  return {
    boxes: detections
      .filter(({ score }) => score >= MIN_COUNT_SCORE)
      .map(({ box }) => box),
    bestDetection: detections[0] ?? null,
  };
}
