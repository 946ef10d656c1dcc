import * as fc from "fast-check";

import { computeGain, createFrame } from "@/detection/frame";
import { createTensor, fillTensor } from "@/detection/tensors";

/** Returns a frame from rows of pixels, each a grey value or an [r, g, b] array. */
function createTestFrame(rows, aspectRatio = rows[0].length / rows.length) {
  const bytes = rows
    .flat()
    .flatMap((value) =>
      Array.isArray(value) ? [...value, 255] : [value, value, value, 255],
    );
  const image = {
    pixels: new Uint8Array(bytes),
    width: rows[0].length,
    height: rows.length,
  };
  return createFrame(image, aspectRatio);
}

function sampleRow(frame, width, region, mask = region) {
  const tensor = createTensor(width, 1);
  fillTensor(tensor, frame, region, mask);
  return Array.from(tensor.data);
}

function listRedValues(bytes) {
  return bytes.filter((_, index) => index % 3 === 0);
}

describe("createFrame", () => {
  test.each([
    [720, 960, 9 / 16, { x: 90, y: 0, w: 540, h: 960 }],
    [540, 960, 3 / 4, { x: 0, y: 120, w: 540, h: 720 }],
    [640, 480, 9 / 16, { x: 185, y: 0, w: 270, h: 480 }],
  ])(
    "centres the crop of a %d×%d image at ratio %d",
    (width, height, aspectRatio, expectedCrop) => {
      const image = {
        pixels: new Uint8Array(width * height * 4),
        width,
        height,
      };
      expect(createFrame(image, aspectRatio).crop).toEqual(expectedCrop);
    },
  );

  test("measures brightness inside the crop only", () => {
    expect(createTestFrame([[255, 60, 80, 255]], 2).brightness).toBe(70);
  });

  test.each([
    [50, 1],
    [40, 2.5],
    [20, 5],
    [5, 8],
    [0, 8],
  ])("brightness %d has gain %d", (brightness, expectedGain) => {
    expect(computeGain(brightness)).toBe(expectedGain);
  });
});

describe("fillTensor", () => {
  test("copies RGB and drops alpha", () => {
    const frame = createTestFrame([[[200, 150, 100]]]);
    expect(sampleRow(frame, 1, frame.crop)).toEqual([200, 150, 100]);
  });

  test("downscales by nearest neighbour", () => {
    const frame = createTestFrame([[60, 70, 80, 90, 100, 110]]);
    expect(listRedValues(sampleRow(frame, 2, frame.crop))).toEqual([70, 100]);
  });

  test("letterboxes a region that exceeds the image", () => {
    const frame = createTestFrame([[60, 70]]);
    const region = { x: -1, y: 0, w: 4, h: 1 };
    expect(listRedValues(sampleRow(frame, 4, region))).toEqual([0, 60, 70, 0]);
  });

  test("writes black outside the mask", () => {
    const frame = createTestFrame([[60, 70, 80, 90]]);
    const mask = { x: 1, y: 0, w: 2, h: 1 };
    expect(listRedValues(sampleRow(frame, 4, frame.crop, mask))).toEqual([
      0, 70, 80, 0,
    ]);
  });

  test("clears the previous content of a reused tensor", () => {
    const frame = createTestFrame([[200]]);
    const tensor = createTensor(1, 1);
    const outside = { x: 5, y: 5, w: 1, h: 1 };
    fillTensor(tensor, frame, frame.crop, frame.crop);
    fillTensor(tensor, frame, outside, outside);
    expect(Array.from(tensor.data)).toEqual([0, 0, 0]);
  });

  test("amplifies the mean of a 2×2 block in low light", () => {
    const frame = createTestFrame([
      [[4, 8, 12], 0],
      [0, 4],
    ]);
    expect(sampleRow(frame, 1, frame.crop)).toEqual([16, 24, 32]);
  });

  test("saturates an amplified channel at 255", () => {
    const red = [60, 0, 0];
    const frame = createTestFrame([
      [red, red],
      [red, red],
    ]);
    expect(sampleRow(frame, 1, frame.crop)).toEqual([255, 0, 0]);
  });

  test("never samples outside the visible crop, in any light", () => {
    const position = fc.double({ min: -3, max: 6, noNaN: true });
    const size = fc.double({ min: 0.1, max: 12, noNaN: true });
    const regions = fc.record({
      x: position,
      y: fc.constant(0),
      w: size,
      h: fc.constant(2),
    });

    function checkRegion(region, value) {
      const row = [255, 255, value, value, 255, 255];
      const bytes = sampleRow(createTestFrame([row, row], 1), 8, region);
      // A value of 10 has gain 8.
      return bytes.every((byte) => byte === 0 || byte === 80);
    }

    fc.assert(fc.property(regions, fc.constantFrom(10, 80), checkRegion), {
      seed: 1,
    });
  });
});
