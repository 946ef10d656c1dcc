import { computeVisibleCrop } from "@/detection/boxes";
import { clampNumber } from "@/utils/numbers";

const BRIGHTNESS_GRID_SIZE = 24;
const LOW_LIGHT_BRIGHTNESS = 50;
const TARGET_BRIGHTNESS = 100;
const MAX_GAIN = 8;

/** Returns the mean RGB value, in [0, 255], of a grid of samples inside `crop`. */
function measureBrightness(pixels, width, crop) {
  "worklet";
  const stepX = crop.w / BRIGHTNESS_GRID_SIZE;
  const stepY = crop.h / BRIGHTNESS_GRID_SIZE;
  let sum = 0;
  for (let row = 0; row < BRIGHTNESS_GRID_SIZE; row++) {
    const rowOffset = Math.floor(crop.y + (row + 0.5) * stepY) * width;
    for (let column = 0; column < BRIGHTNESS_GRID_SIZE; column++) {
      const pixel =
        pixels[rowOffset + Math.floor(crop.x + (column + 0.5) * stepX)];
      sum += (pixel & 255) + ((pixel >> 8) & 255) + ((pixel >> 16) & 255);
    }
  }
  return sum / (3 * BRIGHTNESS_GRID_SIZE * BRIGHTNESS_GRID_SIZE);
}

/** Returns the exposure gain for the model inputs, which is 1 unless the light is low. */
export function computeGain(brightness) {
  "worklet";
  if (brightness >= LOW_LIGHT_BRIGHTNESS) return 1;
  return clampNumber(TARGET_BRIGHTNESS / brightness, 1, MAX_GAIN);
}

/**
 * Returns what every stage reads from one image: `{ pixels, width, crop, brightness, gain }`.
 * `pixels` is a view with one little-endian RGBA word per pixel, and `crop` is the visible box.
 */
export function createFrame(image, aspectRatio) {
  "worklet";
  const { width, height } = image;
  const pixels = new Int32Array(
    image.pixels.buffer,
    image.pixels.byteOffset,
    width * height,
  );
  const crop = computeVisibleCrop(image, aspectRatio);
  const brightness = measureBrightness(pixels, width, crop);
  return { pixels, width, crop, brightness, gain: computeGain(brightness) };
}
