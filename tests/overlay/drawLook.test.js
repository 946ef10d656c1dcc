import { drawLook } from "@/overlay/drawLook";
import { createTestResources } from "./support/fixtures";
import {
  BLACK,
  BLUE,
  computeDifference,
  createImage,
  createQuadrantImage,
  getCornerPixels,
  getPixel,
  GREEN,
  RED,
  renderBitmap,
  WHITE,
} from "./support/pixels";

const resources = createTestResources();
const SHADED_LOOKS = ["thermal", "night", "crt"];
const UNIX_TIME_MS = 1800000000000;

function createGrayImage(level) {
  return createImage(1, 1, () => [level, level, level, 255]);
}

function renderLook(
  image,
  look,
  { rotation = 0, width = 60, height = 80, timeMs = UNIX_TIME_MS } = {},
) {
  const frame = { width, height, timeMs };
  return renderBitmap(frame, (canvas) =>
    drawLook(canvas, resources, { image, rotation }, look, frame),
  );
}

/** Returns the green values of 12 rows, one design unit apart, from the centre of a square frame. */
function sampleCenterColumn(look, pixelsPerUnit) {
  const size = 390 * pixelsPerUnit;
  const source = { image: createGrayImage(100), rotation: 0 };
  const bitmap = renderBitmap(
    { width: pixelsPerUnit, height: 12 * pixelsPerUnit },
    (canvas) => {
      canvas.translate(-size / 2, -size / 2);
      drawLook(canvas, resources, source, look, {
        width: size,
        height: size,
        timeMs: 4000,
      });
    },
  );
  const offset = (pixelsPerUnit - 1) / 2;
  return Array.from(
    { length: 12 },
    (_, row) => getPixel(bitmap, offset, row * pixelsPerUnit + offset)[1],
  );
}

test.each([
  [0, [RED, GREEN, BLUE, WHITE]],
  [90, [BLUE, RED, WHITE, GREEN]],
  [180, [WHITE, BLUE, GREEN, RED]],
  [270, [GREEN, WHITE, RED, BLUE]],
])("a source is turned %i° clockwise", (rotation, expected) => {
  const bitmap = renderLook(createQuadrantImage(80, 60), "normal", {
    rotation,
  });
  expect(getCornerPixels(bitmap)).toEqual(expected);
});

test("a wide source is cropped to its centre", () => {
  const image = createImage(180, 80, (x) => (x >= 60 && x < 120 ? GREEN : RED));
  expect(getCornerPixels(renderLook(image, "normal"))).toEqual([
    GREEN,
    GREEN,
    GREEN,
    GREEN,
  ]);
});

test.each(SHADED_LOOKS)(
  "%s leaves an off-centre edge at its position",
  (look) => {
    const image = createImage(130, 130, (x) => (x < 25 ? BLACK : WHITE));
    const bitmap = renderLook(image, look, { width: 130, height: 130 });
    expect(getPixel(bitmap, 24, 40)[1]).toBeLessThan(60);
    expect(getPixel(bitmap, 25, 40)[1]).toBeGreaterThan(180);
  },
);

test.each(SHADED_LOOKS)(
  "%s has the same pattern at 390 and 2730 pixels wide",
  (look) => {
    const expected = sampleCenterColumn(look, 1).map((value) =>
      expect.closeTo(value, -0.5),
    );
    expect(sampleCenterColumn(look, 7)).toEqual(expected);
  },
);

test.each([
  [0, [3, 0, 23, 255]],
  [98, [229, 56, 51, 255]],
  [255, [255, 252, 219, 255]],
])("thermal maps brightness %i to %j", (level, expected) => {
  expect(
    getPixel(renderLook(createGrayImage(level), "thermal"), 30, 40),
  ).toEqual(expected);
});

test("night vision turns a red source green", () => {
  const [red, green, blue] = getPixel(
    renderLook(
      createImage(1, 1, () => RED),
      "night",
    ),
    30,
    40,
  );
  expect(green).toBeGreaterThan(red + blue);
});

test("night-vision grain changes between video frames at Unix times", () => {
  const image = createGrayImage(100);
  const first = renderLook(image, "night");
  const second = renderLook(image, "night", { timeMs: UNIX_TIME_MS + 50 });
  expect(computeDifference(first, second)).toBeGreaterThan(1);
});

test.each(["night", "crt"])("%s darkens the corners", (look) => {
  const bitmap = renderLook(createGrayImage(128), look, {
    width: 130,
    height: 130,
  });
  expect(getPixel(bitmap, 0, 0)[1]).toBeLessThan(
    getPixel(bitmap, 65, 65)[1] / 2,
  );
});

test("CRT darkens every third design unit", () => {
  const darkRows = sampleCenterColumn("crt", 1).flatMap((value, row) =>
    value < 105 ? [row] : [],
  );
  expect(darkRows).toEqual([0, 3, 6, 9]);
});
