import { Skia } from "@shopify/react-native-skia";
import { encodeOverlayFields } from "@/overlay/trackCodec";
import { FRAME } from "./fixtures";
import { BLACK, createImage, readSurfaceBitmap } from "./pixels";

/** Four frames, 100 ms apart. */
export const VIDEO_JOB = {
  width: FRAME.width,
  height: FRAME.height,
  frameRate: 10,
  durationMs: 400,
  sourceStartMs: 0,
  logOffsetMs: 0,
  look: "normal",
  overlayOverrides: {},
};

/**
 * Returns a codec that decodes black frames and appends each encoded frame to `bitmaps`.
 * `chunks` holds, for each chunk index, the `[t, fields]` entries of the overlay track.
 */
export function createFakeCodec(chunks = []) {
  const surface = Skia.Surface.Make(VIDEO_JOB.width, VIDEO_JOB.height);
  const chunkTexts = chunks.map((entries) =>
    JSON.stringify(
      entries.map(([t, fields]) => [t, encodeOverlayFields(fields)]),
    ),
  );
  const bitmaps = [];
  return {
    bitmaps,
    canvas: surface.getCanvas(),
    readTrackChunk: jest.fn((index) => chunkTexts[index] ?? null),
    decodeFrame: jest.fn(() => ({
      image: createImage(39, 70, () => BLACK),
      rotation: 0,
    })),
    encodeFrame: jest.fn(() => bitmaps.push(readSurfaceBitmap(surface))),
    isCancelled: jest.fn(() => false),
    reportProgress: jest.fn(),
  };
}

/** Resumes `generator` with each value that it yields, as a synchronous codec does, and returns its result. */
export function runGenerator(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next(step.value);
  return step.value;
}
