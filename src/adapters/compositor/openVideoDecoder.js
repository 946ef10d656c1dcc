import { Skia } from "@shopify/react-native-skia";
import { nativeVideo } from "./nativeVideo";

/**
 * Decoded on both sides of the requested range. Android drops the frame that is on screen at the
 * start of its range, and blocks forever when the range contains no frame.
 */
const RANGE_MARGIN_MS = 250;

/** iOS holds every frame between two decode calls in memory, at up to 11 MB each. */
const MAX_STEP_MS = 50;

/** Selects a frame whose timestamp was rounded up to just after the requested time. */
const TIMESTAMP_TOLERANCE_MS = 1;

/**
 * Opens the video at the absolute `path` for reading from `startMs` to `endMs`. On Android the
 * thread needs a current EGL context, which creating a GPU surface provides.
 */
export function openVideoDecoder(path, startMs, endMs) {
  "worklet";
  const originMs = Math.max(0, startMs - RANGE_MARGIN_MS);
  const duration = (endMs + RANGE_MARGIN_MS - originMs) / 1000;
  const extractor = nativeVideo.createVideoCompositionFramesExtractorSync({
    duration,
    items: [
      {
        id: "source",
        path,
        compositionStartTime: 0,
        startTime: originMs / 1000,
        duration,
      },
    ],
  });
  try {
    extractor.start();
  } catch (error) {
    extractor.dispose();
    throw error;
  }

  let positionMs = 0;
  return {
    /** Returns the `{ image, rotation }` on screen at `timeMs`, which must not decrease between calls. */
    decodeFrame(timeMs) {
      const targetMs = Math.max(0, timeMs - originMs) + TIMESTAMP_TOLERANCE_MS;
      let frame;
      do {
        positionMs = Math.min(positionMs + MAX_STEP_MS, targetMs);
        frame = extractor.decodeCompositionFrames(positionMs / 1000).source;
      } while (positionMs < targetMs);
      if (!frame) throw new Error(`No video frame at timeMs=${timeMs}`);

      const { texture, width, height, rotation } = frame;
      const image = Skia.Image.MakeImageFromNativeTextureUnstable(
        texture,
        width,
        height,
      );
      return { image, rotation };
    },
    dispose: () => extractor.dispose(),
  };
}
