import { AlphaType, ColorType } from "@shopify/react-native-skia";
import { scheduleOnRN } from "react-native-worklets";
import { compositeVideoFrames } from "@/overlay/compositeVideoFrames";
import {
  createOverlayResources,
  disposeOverlayResources,
} from "@/overlay/createOverlayResources";
import { createGpuSurface } from "./createGpuSurface";
import { nativeVideo } from "./nativeVideo";
import { openVideoDecoder } from "./openVideoDecoder";
import { selectEncoderOptions } from "./selectEncoderOptions";

const PROGRESS_INTERVAL_MS = 100;
const ONE_PIXEL_INFO = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

function createCodec({ surface, decoder, encoder, cancelFlag, onProgress }) {
  "worklet";
  const canvas = surface.getCanvas();
  let reportedAtMs = -Infinity;
  return {
    canvas,
    // The caller of renderVideo replaces this request with the text of the chunk.
    readTrackChunk: (chunkIndex) => ({ chunkIndex }),
    decodeFrame: decoder.decodeFrame,
    encodeFrame(timeMs) {
      surface.flush();
      // flush does not wait for the GPU; without this read-back some GPUs encode black frames.
      canvas.readPixels(0, 0, ONE_PIXEL_INFO);
      encoder.encodeFrame(surface.getNativeTextureUnstable(), timeMs / 1000);
    },
    isCancelled: () => cancelFlag.getBlocking(),
    reportProgress(fraction) {
      const nowMs = performance.now();
      if (fraction < 1 && nowMs - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = nowMs;
      scheduleOnRN(onProgress, fraction);
    },
  };
}

/**
 * Runs `compositeVideoFrames` on the native codec and owns every resource that it needs.
 * The paths of `job` are absolute. Yields `{ chunkIndex }` when it needs a track chunk.
 */
export function* renderVideo(job, { fontData, cancelFlag, onProgress }) {
  "worklet";
  const resources = createOverlayResources(fontData, job.labels);
  let surface = null;
  let encoder = null;
  let decoder = null;
  try {
    const options = selectEncoderOptions(job);
    const { width, height } = options;
    surface = createGpuSurface(width, height);
    encoder = nativeVideo.createVideoEncoder(
      Object.assign({ outPath: job.outputPath }, options),
    );
    encoder.prepare();
    decoder = openVideoDecoder(
      job.sourcePath,
      job.sourceStartMs,
      job.sourceStartMs + job.durationMs,
    );

    const isComplete = yield* compositeVideoFrames(
      Object.assign({}, job, { width, height }),
      resources,
      createCodec({ surface, decoder, encoder, cancelFlag, onProgress }),
    );
    if (isComplete) encoder.finishWriting();
    return isComplete;
  } finally {
    decoder?.dispose();
    disposeOverlayResources(resources);
    surface?.dispose();
    // This call is last because Android's can throw after a failed prepare.
    encoder?.dispose();
  }
}
