import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";

export const BLACK = [0, 0, 0, 255];
export const WHITE = [255, 255, 255, 255];
export const RED = [255, 0, 0, 255];
export const GREEN = [0, 255, 0, 255];
export const BLUE = [0, 0, 255, 255];
export const TRANSPARENT = [0, 0, 0, 0];
export const LOCK_COLOR = [74, 222, 128, 255];
export const SKELETON_COLOR = [125, 211, 252, 255];

function createImageInfo(width, height) {
  return {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
}

/** Returns `image` as a bitmap: `{ width, height, bytes }` with RGBA bytes. */
export function readBitmap(image) {
  const width = image.width();
  const height = image.height();
  return {
    width,
    height,
    bytes: image.readPixels(0, 0, createImageInfo(width, height)),
  };
}

export function readSurfaceBitmap(surface) {
  const image = surface.makeImageSnapshot();
  const bitmap = readBitmap(image);
  image.dispose();
  return bitmap;
}

/** Returns the bitmap of what `drawContent(canvas)` draws on a transparent surface. */
export function renderBitmap({ width, height }, drawContent) {
  const surface = Skia.Surface.Make(width, height);
  drawContent(surface.getCanvas());
  const bitmap = readSurfaceBitmap(surface);
  surface.dispose();
  return bitmap;
}

/** Returns an SkImage whose RGBA colour at each pixel is `getColor(x, y)`. */
export function createImage(width, height, getColor) {
  const bytes = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      bytes.set(getColor(x, y), (y * width + x) * 4);
  }
  return Skia.Image.MakeImage(
    createImageInfo(width, height),
    Skia.Data.fromBytes(bytes),
    width * 4,
  );
}

/** Returns an SkImage whose quadrants are, in reading order, RED, GREEN, BLUE and WHITE. */
export function createQuadrantImage(width, height) {
  return createImage(width, height, (x, y) => {
    const [leftColor, rightColor] =
      y < height / 2 ? [RED, GREEN] : [BLUE, WHITE];
    return x < width / 2 ? leftColor : rightColor;
  });
}

export function getPixel({ width, bytes }, x, y) {
  const offset = (y * width + x) * 4;
  return Array.from(bytes.subarray(offset, offset + 4));
}

/** Returns the four corner pixels in reading order. */
export function getCornerPixels(bitmap) {
  return [0, bitmap.height - 1].flatMap((y) =>
    [0, bitmap.width - 1].map((x) => getPixel(bitmap, x, y)),
  );
}

/** Returns the bounds of the pixels in `region` that are over a third opaque, or null. `right` and `bottom` are exclusive. */
export function findDrawnBounds({ width, height, bytes }, region = {}) {
  const { left = 0, top = 0, right = width, bottom = height } = region;
  let bounds = null;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      if (bytes[(y * width + x) * 4 + 3] <= 85) continue;
      bounds ??= { left: x, top: y, right: x + 1 };
      if (x < bounds.left) bounds.left = x;
      if (x >= bounds.right) bounds.right = x + 1;
      bounds.bottom = y + 1;
    }
  }
  return bounds;
}

/** Returns the mean absolute difference, in [0, 255], between the bytes of two bitmaps of one size. */
export function computeDifference(first, second) {
  // Jest's sandbox makes each access to a global slow.
  const { abs } = Math;
  const total = first.bytes.reduce(
    (sum, value, index) => sum + abs(value - second.bytes[index]),
    0,
  );
  return total / first.bytes.length;
}
