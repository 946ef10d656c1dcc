import { compositeVideoFrames } from "@/overlay/compositeVideoFrames";
import { drawLook } from "@/overlay/drawLook";
import { drawOverlay } from "@/overlay/drawOverlay";
import { createFakeCodec, runGenerator, VIDEO_JOB } from "./support/fakeCodec";
import {
  createCompleteState,
  createPerson,
  createPose,
  createState,
  createTestResources,
  FRAME,
} from "./support/fixtures";
import {
  BLACK,
  computeDifference,
  createImage,
  getPixel,
  renderBitmap,
  SKELETON_COLOR,
} from "./support/pixels";

const resources = createTestResources();
const pose = createPose([createPerson()]);
const THERMAL_BLACK = [3, 0, 23, 255];

function runExport(codec, jobFields) {
  return runGenerator(
    compositeVideoFrames({ ...VIDEO_JOB, ...jobFields }, resources, codec),
  );
}

/** Returns each encoded frame's pixel between the shoulders of `pose`. */
function getShoulderPixels(codec) {
  return codec.bitmaps.map((bitmap) => getPixel(bitmap, 195, 280));
}

describe("an export that starts 5 s into its source", () => {
  const codec = createFakeCodec();
  let result;

  beforeAll(() => {
    result = runExport(codec, { sourceStartMs: 5000 });
  });

  test("returns true", () => {
    expect(result).toBe(true);
  });

  test("decodes from that time", () => {
    expect(codec.decodeFrame.mock.calls.flat()).toEqual([
      5000, 5100, 5200, 5300,
    ]);
  });

  test("encodes from time zero", () => {
    expect(codec.encodeFrame.mock.calls.flat()).toEqual([0, 100, 200, 300]);
  });

  test("reports progress after each frame", () => {
    expect(codec.reportProgress.mock.calls.flat()).toEqual([
      0.25, 0.5, 0.75, 1,
    ]);
  });
});

test("a video frame matches the viewfinder", () => {
  const codec = createFakeCodec([[[0, createCompleteState()]]]);
  const viewfinder = renderBitmap(FRAME, (canvas) => {
    const source = { image: createImage(39, 70, () => BLACK), rotation: 0 };
    drawLook(canvas, resources, source, "normal", FRAME);
    drawOverlay(canvas, resources, createCompleteState(), FRAME);
  });
  runExport(codec, { logOffsetMs: FRAME.timeMs, durationMs: 100 });
  expect(computeDifference(codec.bitmaps[0], viewfinder)).toBe(0);
});

test("each frame shows the pose then in force", () => {
  const codec = createFakeCodec([
    [
      [0, createState()],
      [100, { pose }],
      [250, { pose: null }],
    ],
  ]);
  runExport(codec);
  expect(getShoulderPixels(codec)).toEqual([
    BLACK,
    SKELETON_COLOR,
    SKELETON_COLOR,
    BLACK,
  ]);
});

test("each frame uses the look then in force", () => {
  const codec = createFakeCodec([
    [
      [0, createState()],
      [200, { look: "thermal" }],
    ],
  ]);
  runExport(codec);
  expect(getShoulderPixels(codec)).toEqual([
    BLACK,
    BLACK,
    THERMAL_BLACK,
    THERMAL_BLACK,
  ]);
});

test("overlayOverrides take precedence over the track", () => {
  const codec = createFakeCodec([[[0, createState({ pose })]]]);
  runExport(codec, {
    durationMs: 100,
    overlayOverrides: { isOverlayVisible: false },
  });
  expect(getShoulderPixels(codec)).toEqual([BLACK]);
});

test("each chunk is read once", () => {
  const codec = createFakeCodec();
  runExport(codec, { logOffsetMs: 19800 });
  expect(codec.readTrackChunk.mock.calls.flat()).toEqual([1, 2]);
});

test("a missing chunk clears the previous chunk's pose", () => {
  const codec = createFakeCodec([[[0, createState({ pose })]]]);
  runExport(codec, { logOffsetMs: 9900, durationMs: 200 });
  expect(getShoulderPixels(codec)).toEqual([SKELETON_COLOR, BLACK]);
});

test("a clip shorter than one frame still has a frame", () => {
  const codec = createFakeCodec();
  runExport(codec, { durationMs: 1 });
  expect(codec.encodeFrame).toHaveBeenCalledTimes(1);
});

test("cancellation ends the export before the next frame", () => {
  const codec = createFakeCodec();
  codec.isCancelled.mockReturnValueOnce(false).mockReturnValue(true);
  expect(runExport(codec)).toBe(false);
  expect(codec.encodeFrame).toHaveBeenCalledTimes(1);
});

test("the decoded image is disposed when encoding fails", () => {
  const codec = createFakeCodec();
  const image = createImage(39, 70, () => BLACK);
  const dispose = jest.spyOn(image, "dispose");
  codec.decodeFrame.mockReturnValue({ image, rotation: 0 });
  codec.encodeFrame.mockImplementation(() => {
    throw new Error("disk is full");
  });
  expect(() => runExport(codec)).toThrow("disk is full");
  expect(dispose).toHaveBeenCalledTimes(1);
});
