import { drawFrame } from "./drawFrame";
import { EMPTY_OVERLAY_STATE } from "./overlayState";
import { getTrackChunkIndex, parseTrackChunk } from "./trackCodec";

/**
 * The frame loop of a video export: decodes, draws and encodes every frame of the VideoJob `job`.
 * Returns false when cancelled and true when complete. docs/adapters.md describes `codec`.
 *
 * It is a generator so that synchronous and asynchronous codecs share it: the caller resumes it with
 * each yielded value, after awaiting that value if the codec is asynchronous.
 */
export function* compositeVideoFrames(job, resources, codec) {
  "worklet";
  const { width, height, frameRate } = job;
  const frameCount = Math.max(
    1,
    Math.round((job.durationMs / 1000) * frameRate),
  );
  const trackState = Object.assign({}, EMPTY_OVERLAY_STATE, { look: job.look });
  let chunkIndex = null;
  let entries = [];

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    if (codec.isCancelled()) return false;
    const outputTimeMs = (frameIndex * 1000) / frameRate;
    const timeMs = job.logOffsetMs + outputTimeMs;

    if (chunkIndex !== getTrackChunkIndex(timeMs)) {
      chunkIndex = getTrackChunkIndex(timeMs);
      entries = parseTrackChunk(yield codec.readTrackChunk(chunkIndex));
      // If the chunk was never written, the previous chunk's measurements must not remain on screen.
      Object.assign(trackState, {
        pose: null,
        lockReason: null,
        reading: null,
        word: null,
      });
    }
    while (entries.length > 0 && entries[0].t <= timeMs) {
      Object.assign(trackState, entries.shift().fields);
    }

    const source = yield codec.decodeFrame(job.sourceStartMs + outputTimeMs);
    try {
      const overlayState = Object.assign({}, trackState, job.overlayOverrides);
      drawFrame(codec.canvas, resources, source, overlayState, {
        width,
        height,
        timeMs,
      });
      yield codec.encodeFrame(outputTimeMs);
    } finally {
      source.image.dispose();
    }
    codec.reportProgress((frameIndex + 1) / frameCount);
  }
  return true;
}
