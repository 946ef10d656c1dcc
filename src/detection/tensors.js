import { clipBox } from "@/detection/boxes";

/** Allocates a reusable RGB model input. `clampedData` is a saturating view of `data`. */
export function createTensor(width, height) {
  "worklet";
  const data = new Uint8Array(width * height * 3);
  return {
    width,
    height,
    data,
    clampedData: new Uint8ClampedArray(data.buffer),
  };
}

/**
 * Maps `cellCount` tensor cells that span `length` pixels from `start` to their nearest pixels.
 * Returns the pixel `coordinates` inside [min, max) and the cell index of the first one.
 */
function mapAxis(start, length, cellCount, min, max) {
  "worklet";
  const coordinates = [];
  let firstIndex = 0;
  for (let index = 0; index < cellCount; index++) {
    const coordinate = Math.floor(start + ((index + 0.5) * length) / cellCount);
    if (coordinate < min) firstIndex = index + 1;
    else if (coordinate < max) coordinates.push(coordinate);
  }
  return { firstIndex, coordinates };
}

function copyPixels(frame, rows, columns, tensor) {
  "worklet";
  const { pixels, width } = frame;
  const { data } = tensor;
  const xValues = columns.coordinates;
  const columnCount = xValues.length;
  for (let row = 0; row < rows.coordinates.length; row++) {
    const rowOffset = rows.coordinates[row] * width;
    let index =
      ((rows.firstIndex + row) * tensor.width + columns.firstIndex) * 3;
    for (let column = 0; column < columnCount; column++, index += 3) {
      const pixel = pixels[rowOffset + xValues[column]];
      // A Uint8Array stores the low byte of the value.
      data[index] = pixel;
      data[index + 1] = pixel >> 8;
      data[index + 2] = pixel >> 16;
    }
  }
}

/** Writes the mean of a 2×2 pixel block times `frame.gain`. The mean halves the sensor noise. */
function amplifyPixels(frame, rows, columns, tensor) {
  "worklet";
  const { pixels, width, crop } = frame;
  const data = tensor.clampedData;
  const scale = frame.gain / 4;
  const xValues = columns.coordinates.map((x) =>
    Math.min(x, crop.x + crop.w - 2),
  );
  const columnCount = xValues.length;
  for (let row = 0; row < rows.coordinates.length; row++) {
    const rowOffset =
      Math.min(rows.coordinates[row], crop.y + crop.h - 2) * width;
    let index =
      ((rows.firstIndex + row) * tensor.width + columns.firstIndex) * 3;
    for (let column = 0; column < columnCount; column++, index += 3) {
      const offset = rowOffset + xValues[column];
      const topLeft = pixels[offset];
      const topRight = pixels[offset + 1];
      const bottomLeft = pixels[offset + width];
      const bottomRight = pixels[offset + width + 1];
      // Red and blue are summed together, in the low and high 16 bits.
      const redBlue =
        (topLeft & 0xff00ff) +
        (topRight & 0xff00ff) +
        (bottomLeft & 0xff00ff) +
        (bottomRight & 0xff00ff);
      const green =
        (topLeft & 0xff00) +
        (topRight & 0xff00) +
        (bottomLeft & 0xff00) +
        (bottomRight & 0xff00);
      data[index] = (redBlue & 0xffff) * scale;
      data[index + 1] = (green >> 8) * scale;
      data[index + 2] = (redBlue >> 16) * scale;
    }
  }
}

/**
 * Resamples the box `region` of `frame` into `tensor` by nearest neighbour.
 * Everything outside the box `mask` or the visible crop is black.
 */
export function fillTensor(tensor, frame, region, mask) {
  "worklet";
  const { x, y, w, h } = clipBox(mask, frame.crop);
  const rows = mapAxis(region.y, region.h, tensor.height, y, y + h);
  const columns = mapAxis(region.x, region.w, tensor.width, x, x + w);
  tensor.data.fill(0);
  if (frame.gain > 1) amplifyPixels(frame, rows, columns, tensor);
  else copyPixels(frame, rows, columns, tensor);
}
