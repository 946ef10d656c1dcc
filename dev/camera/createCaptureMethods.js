import { createContext, readImageData } from "../preview/pixels";
import { waitForTimeout } from "../preview/waitForTimeout";
import { openVideoEncoder } from "../preview/videoEncoder";

// Small enough that a browser without a GPU composites a clip in practical time.
const VIDEO_FORMAT = { width: 540, height: 720, frameRate: 10 };
const FRAME_INTERVAL_MS = 1000 / VIDEO_FORMAT.frameRate;
const JPEG_OPTIONS = { type: "image/jpeg", quality: 0.92 };

/** Returns CameraView's ref methods. `getCamera()` returns `{ scene, drawFeed, isAudioEnabled, onFocus }`. */
export function createCaptureMethods(files, getCamera) {
  let activeRecording = null;

  async function encodeRecording(recording) {
    const hasAudio = getCamera().isAudioEnabled;
    const encoder = await openVideoEncoder({ ...VIDEO_FORMAT, hasAudio });
    const context = createContext(VIDEO_FORMAT.width, VIDEO_FORMAT.height);
    let timeMs = 0;
    // After a delay the loop catches up, which keeps the frame rate constant.
    do {
      getCamera().drawFeed(context);
      await encoder.encodeFrame(readImageData(context).data, timeMs);
      timeMs += FRAME_INTERVAL_MS;
      const delayMs = recording.startedAtMs + timeMs - Date.now();
      if (delayMs > 0) await waitForTimeout(delayMs);
    } while (recording.startedAtMs + timeMs < recording.stoppedAtMs);
    return encoder.finalize();
  }

  return {
    async takePhoto(directoryPath) {
      const { scene, drawFeed } = getCamera();
      if (!scene) throw new Error("takePhoto requires a running camera");
      const context = createContext(scene.sensorWidth, scene.sensorHeight);
      drawFeed(context);
      const blob = await context.canvas.convertToBlob(JPEG_OPTIONS);
      const path = `${directoryPath}/${crypto.randomUUID()}.jpg`;
      files.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
      return path;
    },
    async recordVideo(directoryPath) {
      if (activeRecording)
        throw new Error("a recording is already in progress");
      const path = `${directoryPath}/${crypto.randomUUID()}.mp4`;
      files.writeBytes(path, new Uint8Array(0));
      const recording = { startedAtMs: Date.now(), stoppedAtMs: Infinity };
      activeRecording = recording;
      try {
        files.writeBytes(path, await encodeRecording(recording));
      } finally {
        activeRecording = null;
      }
      const { startedAtMs, stoppedAtMs } = recording;
      return { path, durationMs: stoppedAtMs - startedAtMs, stoppedAtMs };
    },
    async stopRecording() {
      if (activeRecording?.stoppedAtMs === Infinity) {
        activeRecording.stoppedAtMs = Date.now();
      }
    },
    async focusAt(point) {
      getCamera().onFocus(point);
    },
  };
}
