// Runs the routine from its serialised code and closures, where a missing "worklet" directive throws.
import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { compositePhoto } from "@/overlay/compositePhoto";
import { compositeVideoFrames } from "@/overlay/compositeVideoFrames";
import {
  createOverlayResources,
  disposeOverlayResources,
} from "@/overlay/createOverlayResources";
import { drawCropGuide } from "@/overlay/drawCropGuide";
import { createRuntime, markAsHost } from "../adapters/fakes/workletRuntime";
import { loadTestFontData } from "../support/loadTestFontData";
import { createFakeCodec, runGenerator, VIDEO_JOB } from "./support/fakeCodec";
import {
  createCompleteState,
  createTestResources,
  LABELS,
  WORD,
} from "./support/fixtures";
import {
  computeDifference,
  createQuadrantImage,
  getPixel,
  LOCK_COLOR,
  readBitmap,
  renderBitmap,
} from "./support/pixels";

markAsHost(Skia);
const { importValue } = createRuntime("overlay");
const resources = importValue(createOverlayResources)(
  loadTestFontData(),
  LABELS,
);

test("compositePhoto gives the same pixels as on the JavaScript thread", () => {
  const photoData = Skia.Data.fromBytes(
    createQuadrantImage(120, 160).encodeToBytes(ImageFormat.JPEG, 90),
  );
  const word = {
    ...WORD,
    text: "somebody left the little kitchen window open again",
  };
  const job = {
    aspectRatio: 9 / 16,
    overlayState: createCompleteState({ look: "night", word }),
    timeMs: 100,
  };
  const expected = compositePhoto(
    photoData,
    createTestResources(),
    job,
    readBitmap,
  );

  const result = importValue(compositePhoto)(
    photoData,
    resources,
    job,
    readBitmap,
  );

  expect(computeDifference(result.photo, expected.photo)).toBe(0);
});

test("compositeVideoFrames draws the track", () => {
  const codec = createFakeCodec([[[0, createCompleteState()]]]);
  runGenerator(
    importValue(compositeVideoFrames)(
      { ...VIDEO_JOB, durationMs: 100 },
      resources,
      codec,
    ),
  );
  expect(getPixel(codec.bitmaps[0], 195, 280)).toEqual(LOCK_COLOR);
});

test("drawCropGuide shades the sides", () => {
  const frame = { width: 120, height: 160 };
  const bitmap = renderBitmap(frame, (canvas) =>
    importValue(drawCropGuide)(canvas, resources, frame),
  );
  expect(getPixel(bitmap, 0, 0)[3]).toBe(115);
});

test("disposeOverlayResources accepts paragraph builders without dispose, as on a phone", () => {
  const nativeResources = {
    ...createTestResources(),
    paragraphBuilders: { ltr: {}, rtl: {} },
  };
  expect(() =>
    importValue(disposeOverlayResources)(nativeResources),
  ).not.toThrow();
});
