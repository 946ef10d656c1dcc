import sharp from "sharp";

/**
 * Decodes an image file into the `image` argument of `detectPoses`.
 * `crop` is `[x, y, width, height]` in the file's pixels. The result is scaled to `height`. Both are optional.
 */
export async function loadImage(filePath, { crop, height } = {}) {
  let pipeline = sharp(filePath);
  if (crop) {
    const [left, top, cropWidth, cropHeight] = crop;
    pipeline = pipeline.extract({
      left,
      top,
      width: cropWidth,
      height: cropHeight,
    });
  }
  if (height) pipeline = pipeline.resize({ height });

  const { data, info } = await pipeline
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    pixels: new Uint8Array(data),
    width: info.width,
    height: info.height,
  };
}
