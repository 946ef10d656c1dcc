// The image has the ratio of the counter's input, so that counter output coordinates equal PoseFrame coordinates.
const IMAGE_WIDTH = 320;
const IMAGE_HEIGHT = 512;
const BODY_INPUT_SIZE = 192;
const BACKGROUND_VALUE = 100;
const FIGURE_VALUE = 255;

/** Returns a grey image with one white rectangle for each normalised box. */
export function createImage(boxes = []) {
  const pixels = new Uint8Array(IMAGE_WIDTH * IMAGE_HEIGHT * 4).fill(
    BACKGROUND_VALUE,
  );
  for (const { x, y, w, h } of boxes) {
    const left = Math.round(x * IMAGE_WIDTH);
    const right = Math.round((x + w) * IMAGE_WIDTH);
    const bottom = Math.round((y + h) * IMAGE_HEIGHT);
    for (let row = Math.round(y * IMAGE_HEIGHT); row < bottom; row++) {
      const offset = row * IMAGE_WIDTH;
      pixels.fill(FIGURE_VALUE, (offset + left) * 4, (offset + right) * 4);
    }
  }
  return { pixels, width: IMAGE_WIDTH, height: IMAGE_HEIGHT };
}

function getInputPoint(byteIndex) {
  const pixelIndex = Math.floor(byteIndex / 3);
  return {
    x: (pixelIndex % BODY_INPUT_SIZE) / BODY_INPUT_SIZE,
    y: Math.floor(pixelIndex / BODY_INPUT_SIZE) / BODY_INPUT_SIZE,
  };
}

/** Spreads the joints from the first to the last white input pixel. Without one, every output is 0. */
function runFakeBody(input, confidence) {
  const output = new Float32Array(17 * 3);
  if (!input.includes(FIGURE_VALUE)) return output;
  const start = getInputPoint(input.indexOf(FIGURE_VALUE));
  const end = getInputPoint(input.lastIndexOf(FIGURE_VALUE));
  for (let index = 0; index < 17; index++) {
    const x = start.x + ((end.x - start.x) * index) / 16;
    const y = start.y + ((end.y - start.y) * index) / 16;
    output.set([y, x, confidence], index * 3);
  }
  return output;
}

function runFakeCounter(boxes, score) {
  const output = new Float32Array(6 * 56);
  boxes.forEach(({ x, y, w, h }, row) =>
    output.set([y, x, y + h, x + w, score], row * 56 + 51),
  );
  return output;
}

function runFakeFace(face) {
  const regressors = new Float32Array(896 * 16);
  const logits = new Float32Array(896).fill(-10);
  if (face) {
    regressors.set(face.regressor, face.anchorIndex * 16);
    logits[face.anchorIndex] = face.logit;
  }
  return [regressors, logits];
}

/** Returns fake models with mock `runSync` functions. They read `outputs` on every call, so a test may mutate it. */
export function createFakeModels(outputs) {
  return {
    body: {
      runSync: jest.fn(([input]) => [
        runFakeBody(input, outputs.confidence ?? 0.75),
      ]),
    },
    counter: {
      runSync: jest.fn(() => [
        runFakeCounter(
          outputs.counterBoxes ?? [],
          outputs.counterScore ?? 0.75,
        ),
      ]),
    },
    face: { runSync: jest.fn(() => runFakeFace(outputs.face)) },
  };
}
