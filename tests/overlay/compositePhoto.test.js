import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { LOOKS } from "@/constants/captures";
import { compositePhoto } from "@/overlay/compositePhoto";
import { drawLook } from "@/overlay/drawLook";
import { drawOverlay } from "@/overlay/drawOverlay";
import { renderImage } from "@/overlay/renderImage";
import {
  createCompleteState,
  createState,
  createTestResources,
} from "./support/fixtures";
import {
  BLUE,
  computeDifference,
  createQuadrantImage,
  getCornerPixels,
  getPixel,
  GREEN,
  LOCK_COLOR,
  readBitmap,
  RED,
  renderBitmap,
  WHITE,
} from "./support/pixels";

const resources = createTestResources();
const PLAIN_JOB = {
  aspectRatio: 3 / 4,
  overlayState: createState({ isOverlayVisible: false }),
  timeMs: 1000,
};

/** Returns `image` as JPEG SkData with an EXIF segment that holds only `orientation`. */
function createJpegData(image, orientation = 1) {
  const bytes = image.encodeToBytes(ImageFormat.JPEG, 95);
  image.dispose();
  const segmentHeader = "ffe10022457869660000";
  const tiffHeader = "4d4d002a00000008";
  const directory = `00010112000300000001000${orientation}000000000000`;
  const segment = Buffer.from(segmentHeader + tiffHeader + directory, "hex");
  return Skia.Data.fromBytes(
    new Uint8Array(
      Buffer.concat([bytes.subarray(0, 2), segment, bytes.subarray(2)]),
    ),
  );
}

function createWhiteJpegData(width, height, orientation) {
  const image = renderImage(Skia.Surface.Make(width, height), (canvas) =>
    canvas.clear(resources.colors.white),
  );
  return createJpegData(image, orientation);
}

function renderPhoto(photoData, jobFields) {
  return compositePhoto(
    photoData,
    resources,
    { ...PLAIN_JOB, ...jobFields },
    readBitmap,
  );
}

/** Rounds each channel to 0 or 255, which removes JPEG error. */
function saturateColor(color) {
  return color.map((value) => (value < 128 ? 0 : 255));
}

afterEach(() => jest.restoreAllMocks());

describe("a 12 MP photo stored sideways, at 9:16", () => {
  let result;

  beforeAll(() => {
    result = renderPhoto(createWhiteJpegData(4032, 3024, 6), {
      aspectRatio: 9 / 16,
      overlayState: createCompleteState(),
    });
  });

  test("is 2268×4032", () => {
    expect([result.photo.width, result.photo.height]).toEqual([2268, 4032]);
  });

  test("has the skeleton in its pixels", () => {
    expect(getPixel(result.photo, 1134, 1613)).toEqual(LOCK_COLOR);
  });

  test("has the readings panel in its pixels", () => {
    expect(getPixel(result.photo, 300, 857)).toEqual([251, 191, 36, 255]);
  });

  test("has a 360×640 thumbnail", () => {
    expect([result.thumbnail.width, result.thumbnail.height]).toEqual([
      360, 640,
    ]);
  });
});

test.each([
  [1, [RED, GREEN, BLUE, WHITE]],
  [2, [GREEN, RED, WHITE, BLUE]],
  [3, [WHITE, BLUE, GREEN, RED]],
  [4, [BLUE, WHITE, RED, GREEN]],
  [5, [RED, BLUE, GREEN, WHITE]],
  [6, [BLUE, RED, WHITE, GREEN]],
  [7, [WHITE, GREEN, BLUE, RED]],
  [8, [GREEN, WHITE, RED, BLUE]],
])("EXIF orientation %i is applied", (orientation, expected) => {
  const { photo } = renderPhoto(
    createJpegData(createQuadrantImage(96, 128), orientation),
  );
  expect(getCornerPixels(photo).map(saturateColor)).toEqual(expected);
});

describe.each(LOOKS)("with the %s look", (look) => {
  test.each([
    ["9:16", 9 / 16, 90],
    ["3:4", 3 / 4, 120],
    ["full-screen", 390 / 844, 74],
  ])("a %s photo matches the viewfinder", (_, aspectRatio, width) => {
    const photoData = createJpegData(createQuadrantImage(120, 160));
    const source = {
      image: Skia.Image.MakeImageFromEncoded(photoData),
      rotation: 0,
    };
    const overlayState = createCompleteState({ look });
    overlayState.pose.frameRatio = 3 / 4;
    const frame = { width, height: 160, timeMs: PLAIN_JOB.timeMs };
    const viewfinder = renderBitmap(frame, (canvas) => {
      drawLook(canvas, resources, source, look, frame);
      drawOverlay(canvas, resources, overlayState, frame);
    });

    const { photo } = renderPhoto(photoData, { aspectRatio, overlayState });

    expect(computeDifference(photo, viewfinder)).toBe(0);
  });
});

test("the encoder is asked for JPEG", () => {
  const result = compositePhoto(
    createWhiteJpegData(30, 40),
    resources,
    PLAIN_JOB,
    (image, format) => format,
  );
  expect(result).toEqual({
    photo: ImageFormat.JPEG,
    thumbnail: ImageFormat.JPEG,
  });
});

test("a CPU surface is used when no GPU surface is available", () => {
  jest.spyOn(Skia.Surface, "MakeOffscreen").mockReturnValue(null);
  expect(
    getPixel(renderPhoto(createWhiteJpegData(30, 40)).photo, 15, 20),
  ).toEqual(WHITE);
});

test("no GPU surface is requested for a source over 8192 pixels long", () => {
  const makeOffscreen = jest.spyOn(Skia.Surface, "MakeOffscreen");
  renderPhoto(createWhiteJpegData(30, 8193));
  expect(makeOffscreen).not.toHaveBeenCalled();
});

test("createGpuSurface supplies the surface when given", () => {
  const createGpuSurface = jest.fn((width, height) =>
    Skia.Surface.Make(width, height),
  );
  compositePhoto(
    createWhiteJpegData(60, 40),
    resources,
    PLAIN_JOB,
    readBitmap,
    createGpuSurface,
  );
  expect(createGpuSurface.mock.calls).toEqual([[30, 40]]);
});

test("undecodable data is an error", () => {
  const photoData = Skia.Data.fromBytes(new Uint8Array([1, 2, 3]));
  expect(() => renderPhoto(photoData)).toThrow(
    "photoData is not a decodable image",
  );
});

test("an encoder that returns null is an error", () => {
  const photoData = createWhiteJpegData(30, 40);
  expect(() =>
    compositePhoto(photoData, resources, PLAIN_JOB, () => null),
  ).toThrow("encodeImage failed for a 30×40 image");
});
