import { findSource } from "@/repositories/captureRepository";
import { getCapturePaths } from "@/repositories/paths";
import { hasSpaceToComposite, reportWriteFailure } from "@/services/diskSpace";
import { probeVideo } from "@/services/media/probeVideo";
import { createSessionWriter } from "./createSessionWriter";

const SPACE_CHECK_INTERVAL_MS = 2000;

/** Covers the video that is recorded between two space checks and while the recorder stops. */
export const SPACE_MARGIN_MS = 10000;

/**
 * Starts the camera's recorder and the session writer for `captureId`. `completion` resolves when the
 * recording has ended and has been queued or, if it holds no playable video, discarded.
 */
export function recordSession(services, { captureId, startT, stopRecording }) {
  const { adapters, camera, liveOverlay, library, processing, toasts } =
    services;
  const sessionWriter = createSessionWriter(adapters, {
    captureId,
    startT,
    initialState: liveOverlay.store.getState(),
    onError() {
      stopRecording();
      reportWriteFailure(services, "toasts.recordingStopped");
    },
  });

  async function stopIfSpaceIsLow() {
    const elapsedMs = adapters.system.getTimeMs() - startT;
    // A failed query is repeated at the next interval.
    if (
      await hasSpaceToComposite(adapters, elapsedMs + SPACE_MARGIN_MS).catch(
        () => true,
      )
    )
      return;
    stopRecording();
    toasts.showError("toasts.recordingStoppedForSpace");
  }

  /** Resolves with the timing fields of the Capture. */
  async function waitForRecorder() {
    const unsubscribeOverlay = liveOverlay.store.subscribe(
      sessionWriter.appendState,
    );
    const intervalId = setInterval(stopIfSpaceIsLow, SPACE_CHECK_INTERVAL_MS);
    try {
      const { durationMs, stoppedAtMs } = await camera
        .getView()
        .recordVideo(getCapturePaths(captureId).sourceDirectory);
      // The recorder emits no start event, so the first frame's time is derived from the last one's.
      return {
        durationMs: Math.round(durationMs),
        logOffsetMs: Math.max(0, Math.round(stoppedAtMs - durationMs - startT)),
      };
    } finally {
      clearInterval(intervalId);
      unsubscribeOverlay();
      await sessionWriter.finishSession();
    }
  }

  // A recorder that fails, for example on a full disk, often finalises its file first.
  async function hasPlayableSource() {
    const { sourcePath } = await findSource(adapters, captureId);
    try {
      await probeVideo(adapters, sourcePath);
      return true;
    } catch {
      return false;
    }
  }

  function enqueueRecording(timing) {
    const fields = { ...timing, peakForm: sessionWriter.getPeakForm() };
    processing.enqueueCapture(captureId, { fields, sessionWriter });
  }

  async function handleRecorderError({ code }) {
    // An unmounted camera may still finalise its file, and a source that cannot be listed may be playable.
    const shouldKeep =
      code === "system/view-not-found" ||
      (await hasPlayableSource().catch(() => true));
    if (shouldKeep) {
      await reportWriteFailure(services, "toasts.recordingStopped");
      enqueueRecording();
      return;
    }
    // A stop before the first frame is not a failure.
    if (code !== "capture/no-data")
      await reportWriteFailure(services, "toasts.recordingFailed");
    await library.discardCapture(captureId);
  }

  // Android stops JavaScript timers in the background, so nothing on this path may wait for one.
  const completion = waitForRecorder().then(
    enqueueRecording,
    handleRecorderError,
  );
  return { completion, appendMark: sessionWriter.appendMark };
}
