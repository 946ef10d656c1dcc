import { createSeededRandom } from "../../dev/createSeededRandom";

const BRIGHTNESS_FACTOR = 0.1;
const NOISE_AMPLITUDE = 5;

/** Returns a copy of `image` at 10% brightness with seeded uniform noise of ±5 in each channel. */
export function darkenImage(image, seed = 1) {
  const getRandom = createSeededRandom(seed);
  const pixels = new Uint8ClampedArray(image.pixels);
  for (let index = 0; index < pixels.length; index++) {
    const isAlpha = index % 4 === 3;
    if (isAlpha) continue;
    const noise = (2 * getRandom() - 1) * NOISE_AMPLITUDE;
    pixels[index] = pixels[index] * BRIGHTNESS_FACTOR + noise;
  }
  return { ...image, pixels: new Uint8Array(pixels.buffer) };
}
