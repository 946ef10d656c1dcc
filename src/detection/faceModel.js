import {
  clipBox,
  computeArea,
  denormalizeBox,
  expandToRatio,
} from "@/detection/boxes";
import { createTensor, fillTensor } from "@/detection/tensors";

const INPUT_SIZE = 128;
const REGRESSOR_LENGTH = 16;
const MIN_FACE_SCORE = 0.5;

// Anchors are cell centres: all of the fine grid, then all of the coarse grid.
const FINE_GRID = { firstIndex: 0, size: 16, anchorsPerCell: 2 };
const COARSE_GRID = { firstIndex: 512, size: 8, anchorsPerCell: 6 };

export function createFaceInput() {
  "worklet";
  const tensor = createTensor(INPUT_SIZE, INPUT_SIZE);
  return { tensor, floatData: new Float32Array(tensor.data.length) };
}

/** Maps `bytes` from [0, 255] to [-1, 1] in `floatData`. */
function normalizeBytes(bytes, floatData) {
  "worklet";
  const { length } = bytes;
  for (let index = 0; index < length; index++) {
    floatData[index] = bytes[index] / 127.5 - 1;
  }
}

function findMaxIndex(values) {
  "worklet";
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) maxIndex = index;
  }
  return maxIndex;
}

/** Returns the box of one anchor in fractions of the input. The facial landmarks after it are not read. */
function decodeBox(regressors, anchorIndex) {
  "worklet";
  const grid = anchorIndex < COARSE_GRID.firstIndex ? FINE_GRID : COARSE_GRID;
  const cell = Math.floor(
    (anchorIndex - grid.firstIndex) / grid.anchorsPerCell,
  );
  const anchorX = ((cell % grid.size) + 0.5) / grid.size;
  const anchorY = (Math.floor(cell / grid.size) + 0.5) / grid.size;
  const offset = anchorIndex * REGRESSOR_LENGTH;
  const w = regressors[offset + 2] / INPUT_SIZE;
  const h = regressors[offset + 3] / INPUT_SIZE;
  return {
    x: anchorX + regressors[offset] / INPUT_SIZE - w / 2,
    y: anchorY + regressors[offset + 1] / INPUT_SIZE - h / 2,
    w,
    h,
  };
}

/** Runs BlazeFace on the visible crop. Returns the box of the best face in pixels, or null. */
export function locateFace(model, input, frame) {
  "worklet";
  const square = expandToRatio(frame.crop, 1);
  fillTensor(input.tensor, frame, square, frame.crop);
  normalizeBytes(input.tensor.data, input.floatData);
  const [regressors, logits] = model.runSync([input.floatData]);

  const anchorIndex = findMaxIndex(logits);
  const score = 1 / (1 + Math.exp(-logits[anchorIndex]));
  if (score < MIN_FACE_SCORE) return null;

  const box = clipBox(
    denormalizeBox(decodeBox(regressors, anchorIndex), square),
    frame.crop,
  );
  return computeArea(box) > 0 ? box : null;
}
