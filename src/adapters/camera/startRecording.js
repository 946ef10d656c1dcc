import { Platform } from "react-native";
import { getAbsolutePath, getCameraFilePath } from "../paths";

/** VisionCamera passes recording errors as plain `{ code, message }` objects. */
function createRecordingError({ code, message }) {
  return Object.assign(new Error(message), { code });
}

/**
 * Runs one recording. `result` settles as `recordVideo` does in docs/adapters.md.
 * Stopping uses no timer, because Android suspends timers in the background.
 */
export function startRecording(
  directoryPath,
  { cameraRef, getActiveCamera, getStartDelayMs },
) {
  let phase = "scheduled";
  let stoppedAtMs = null;
  let stopPromise = null;
  let resolveVideo;
  let rejectVideo;
  const videoPromise = new Promise((resolve, reject) => {
    resolveVideo = resolve;
    rejectVideo = reject;
  });

  // The first timeout lets React commit an isAudioEnabled prop that was set just before the call.
  let startTimer = setTimeout(startWhenReady, 0);

  function startWhenReady() {
    const delayMs = getStartDelayMs();
    if (delayMs > 0) {
      startTimer = setTimeout(startWhenReady, delayMs);
      return;
    }
    try {
      getActiveCamera().startRecording({
        path: getAbsolutePath(directoryPath),
        fileType: "mp4",
        videoCodec: "h264",
        onRecordingFinished: resolveVideo,
        onRecordingError: rejectVideo,
      });
      phase = "started";
    } catch (error) {
      rejectVideo(error);
    }
  }

  /**
   * Android runs start and stop on a thread pool and emits no start event, so a stop can arrive
   * first. It is repeated, one native round trip at a time, until it succeeds or the start fails.
   */
  async function stopNativeRecording() {
    while (phase === "started" && cameraRef.current) {
      try {
        stoppedAtMs = Date.now();
        await cameraRef.current.stopRecording();
        return;
      } catch (error) {
        if (error.code !== "capture/no-recording-in-progress") {
          rejectVideo(error);
          return;
        }
      }
    }
    rejectVideo({
      code: "capture/no-data",
      message: "The recording was stopped before it started",
    });
  }

  async function waitForResult() {
    try {
      const video = await videoPromise;
      return {
        path: getCameraFilePath(directoryPath, video.path),
        durationMs: Math.round(video.duration * 1000),
        stoppedAtMs: stoppedAtMs ?? Date.now(),
      };
    } catch (error) {
      throw createRecordingError(error);
    } finally {
      const hasEndedWithoutStop = phase === "started" && stopPromise === null;
      phase = "ended";
      // Android retains a recording that ended by itself, and rejects the next start until a stop.
      if (hasEndedWithoutStop && Platform.OS === "android") {
        await cameraRef.current?.stopRecording().catch(() => {});
      }
    }
  }

  return {
    result: waitForResult(),
    requestStop() {
      clearTimeout(startTimer);
      stopPromise ??= stopNativeRecording();
      return stopPromise;
    },
    /** A native call would now crash iOS. A stop that was already sent still delivers its file. */
    handleUnmount() {
      clearTimeout(startTimer);
      if (stopPromise !== null) return;
      rejectVideo({
        code: "system/view-not-found",
        message: "CameraView was unmounted while recording",
      });
    },
  };
}
