// An `image` is the result of decodeImage. A `region` is `{ left, top, right, bottom }` in fractions of it.
const sharp = require("sharp");
const { decodeImage } = require("./media");

const SENSOR_RATIO = 3 / 4;
const DESIGN_WIDTH = 390;
/** In design units. It includes the coloured ring of a joint. */
const JOINT_RADIUS = 5;
const GRID_SIZE = 24;

const WHOLE_IMAGE = { left: 0, top: 0, right: 1, bottom: 1 };
/** Parts of the overlay in a 9:16 frame. */
const REGIONS = {
  readingsPanel: { left: 0.05, top: 0.11, right: 0.41, bottom: 0.22 },
  emfLabel: { left: 0.05, top: 0.11, right: 0.23, bottom: 0.135 },
  emfValue: { left: 0.23, top: 0.11, right: 0.41, bottom: 0.135 },
  wordText: { left: 0, top: 0.665, right: 1, bottom: 0.71 },
};

// The ranges allow for anti-aliasing and chroma subsampling.
const isLockColor = ([red, green, blue]) =>
  green > 140 && green - red > 40 && green - blue > 20;
const isEmfColor = ([red, green, blue]) =>
  red > 140 && green > 100 && red - blue > 70;
const isWhite = (pixel) => Math.min(...pixel) > 200;

function listPixels(image, { left, top, right, bottom } = WHOLE_IMAGE) {
  const pixels = [];
  for (
    let y = Math.round(top * image.height);
    y < Math.round(bottom * image.height);
    y++
  ) {
    for (
      let x = Math.round(left * image.width);
      x < Math.round(right * image.width);
      x++
    ) {
      pixels.push(image.getPixel(x, y));
    }
  }
  return pixels;
}

const countPixels = (image, region, isMatch) =>
  listPixels(image, region).filter(isMatch).length;

const computeMean = (values) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

function computeMeanColor(image, region) {
  const pixels = listPixels(image, region);
  return [0, 1, 2].map((channel) =>
    computeMean(pixels.map((pixel) => pixel[channel])),
  );
}

const computeBrightness = (image, region) =>
  computeMean(computeMeanColor(image, region));

function listGridCells({ left, top, right, bottom }) {
  const getX = (column) => left + ((right - left) * column) / GRID_SIZE;
  const getY = (row) => top + ((bottom - top) * row) / GRID_SIZE;
  const indices = [...Array(GRID_SIZE).keys()];
  return indices.flatMap((row) =>
    indices.map((column) => ({
      left: getX(column),
      top: getY(row),
      right: getX(column + 1),
      bottom: getY(row + 1),
    })),
  );
}

/**
 * Returns the mean absolute difference, in [0, 255], between two images of any sizes. It compares the
 * mean colours of grid cells, which cancels grain and compression noise.
 */
function computeDifference(first, second, region = WHOLE_IMAGE) {
  const [firstValues, secondValues] = [first, second].map((image) =>
    listGridCells(region).flatMap((cell) => computeMeanColor(image, cell)),
  );
  return computeMean(
    firstValues.map((value, index) => Math.abs(value - secondValues[index])),
  );
}

/** Counts the `joints` that have a pixel of the skeleton's colour in `image`, a centre crop of the sensor. */
function countDrawnJoints(image, joints, isSkeletonColor = isLockColor) {
  const imageRatio = image.width / image.height;
  const radiusX = JOINT_RADIUS / DESIGN_WIDTH;
  const radiusY = radiusX * imageRatio;
  return joints.filter((joint) => {
    const x = 0.5 + ((joint.x - 0.5) * SENSOR_RATIO) / imageRatio;
    const region = {
      left: x - radiusX,
      top: joint.y - radiusY,
      right: x + radiusX,
      bottom: joint.y + radiusY,
    };
    return countPixels(image, region, isSkeletonColor) > 0;
  }).length;
}

/** Resolves with what the camera sees of a sample scene, computed without the app. */
async function readSceneImage(
  sceneName,
  { zoom = 1, aspectRatio = 9 / 16, isMirrored = false } = {},
) {
  const scene = sharp(require.resolve(`../../dev/scenes/${sceneName}.jpg`));
  const size = await scene.metadata();
  const height = Math.round(size.height / zoom);
  const width = Math.round(height * aspectRatio);
  const left = Math.round((size.width - width) / 2);
  const top = Math.round((size.height - height) / 2);
  return decodeImage(
    await scene
      .extract({ left, top, width, height })
      .flop(isMirrored)
      .toBuffer(),
  );
}

module.exports = {
  REGIONS,
  computeBrightness,
  computeDifference,
  computeMeanColor,
  countDrawnJoints,
  countPixels,
  isEmfColor,
  isLockColor,
  isWhite,
  readSceneImage,
};
