// Operations on RGBA images of the form `{ pixels, width, height }`.

/** Returns an image whose pixel (x, y) is the pixel of `image` at `getSourceIndex(x, y)`. */
function remapImage(image, width, height, getSourceIndex) {
  const source = new Uint32Array(image.pixels.buffer);
  const target = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      target[y * width + x] = source[getSourceIndex(x, y)];
  }
  return { pixels: new Uint8Array(target.buffer), width, height };
}

export function mirrorImage(image) {
  const { width, height } = image;
  return remapImage(image, width, height, (x, y) => y * width + width - 1 - x);
}

export function rotateImage(image, clockwiseDegrees) {
  if (clockwiseDegrees % 360 === 0) return image;
  const { width, height } = image;
  const rotated = remapImage(
    image,
    height,
    width,
    (x, y) => (height - 1 - x) * width + y,
  );
  return rotateImage(rotated, clockwiseDegrees - 90);
}

export function cropAndScaleImage(image, crop, size) {
  const { floor } = Math;
  return remapImage(image, size.width, size.height, (x, y) => {
    const sourceX = crop.x + floor(((x + 0.5) * crop.width) / size.width);
    const sourceY = crop.y + floor(((y + 0.5) * crop.height) / size.height);
    return sourceY * image.width + sourceX;
  });
}

/** Returns `[red, green, blue]` at a position given as fractions of the width and height. */
export function getColor({ pixels, width, height }, x, y) {
  const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return Array.from(pixels.subarray(offset, offset + 3));
}

export function readSkiaImage(image) {
  return {
    pixels: image.readPixels(),
    width: image.width(),
    height: image.height(),
  };
}
