import { getOverlayLabels } from "@/i18n/translate";
import { computeCropSize } from "@/overlay/geometry";
import {
  computeSummary,
  writeSummary,
} from "@/repositories/sessionLogRepository";
import { copyAudioTrack } from "@/services/media/copyAudioTrack";
import { probeVideo } from "@/services/media/probeVideo";
import { getLockMidpoint } from "@/sessionLog/summarizeEvents";
import { clampNumber, floorToEven } from "@/utils/numbers";
import { exportFrames } from "./exportFrames";

const MIN_FRAME_RATE = 10;
const MAX_FRAME_RATE = 30;

function buildVideoJob(capture, source, outputPath) {
  const { width, height } = computeCropSize(source, capture.aspectRatio);
  const { sourcePath, sourceStartMs, logOffsetMs, look, overlayOverrides } =
    capture;
  return {
    sourcePath,
    outputPath,
    width: floorToEven(width),
    height: floorToEven(height),
    frameRate: clampNumber(
      Math.round(source.frameRate),
      MIN_FRAME_RATE,
      MAX_FRAME_RATE,
    ),
    // An interrupted recording has no stored duration, and a one-frame recording has 0.
    durationMs: Math.max(
      1,
      Math.min(
        capture.durationMs || Infinity,
        source.durationMs - sourceStartMs,
      ),
    ),
    sourceStartMs,
    logOffsetMs,
    look,
    overlayOverrides,
    labels: getOverlayLabels(),
  };
}

/** Composites a video into `outputPath` and `thumbnailPath`. Returns the Capture fields that changed. */
export async function renderVideo(
  adapters,
  capture,
  { workDirectory, outputPath, thumbnailPath, signal, onProgress },
) {
  const source = await probeVideo(adapters, capture.sourcePath);
  const job = buildVideoJob(
    capture,
    source,
    source.hasAudio ? `${workDirectory}/silent.mp4` : outputPath,
  );
  const { sourcePath, sourceStartMs, durationMs } = job;
  await exportFrames(adapters, {
    captureId: capture.id,
    job,
    signal,
    onProgress,
  });
  if (source.hasAudio) {
    await copyAudioTrack(adapters, {
      videoPath: job.outputPath,
      sourcePath,
      sourceStartMs,
      durationMs,
      outputPath,
      signal,
    });
  }

  const summary = await computeSummary(adapters, { ...capture, durationMs });
  await writeSummary(adapters, capture.id, summary);
  const [strongestLock] = summary.strongestLocks;
  await adapters.compositor.createVideoThumbnail({
    videoPath: outputPath,
    timeMs: strongestLock ? getLockMidpoint(strongestLock) : 0,
    outputPath: thumbnailPath,
  });
  return { durationMs, peakForm: Math.max(capture.peakForm, summary.peakForm) };
}
