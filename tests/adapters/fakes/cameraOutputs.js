// The photo and video outputs of the fake VisionCamera view.
import { Platform } from "react-native";
import { createFakeMp4 } from "../../../dev/adapters/fakeMedia";
import { fakeDisk } from "./disk";

const IS_ANDROID = Platform.OS === "android";
const AUDIO_SETUP_MS = 300;

let fileCount = 0;

function createFilePath(directoryPath, extension) {
  if (!fakeDisk.isDirectory(directoryPath))
    throw new Error(`path is not a directory: ${directoryPath}`);
  fileCount += 1;
  return `${directoryPath}/camera-${fileCount}.${extension}`;
}

function formatResultPath(path) {
  return IS_ANDROID ? path : `file://${path}`;
}

export function writePhoto(directoryPath, bytes) {
  const path = createFilePath(directoryPath, "jpg");
  fakeDisk.writeFile(path, bytes);
  return { path: formatResultPath(path) };
}

export class Recorder {
  /** `{ path, hasAudio, startedAtMs, options }` of the native recording, or null. */
  recording = null;
  audioEnabledAtMs = null;
  /** The number of stop calls that arrive before the start, as they can on Android's thread pool. */
  earlyStopCount = 0;

  start(options) {
    if (this.recording) {
      options.onRecordingError({
        code: "capture/recording-in-progress",
        message: "Already recording",
      });
      return;
    }
    const path = createFilePath(options.path, options.fileType ?? "mov");
    fakeDisk.writeFile(path, []);
    const startedAtMs = Date.now();
    const hasAudio =
      startedAtMs - (this.audioEnabledAtMs ?? Infinity) >= AUDIO_SETUP_MS;
    this.recording = { path, hasAudio, startedAtMs, options };
  }

  async stop() {
    const { recording } = this;
    if (!recording || this.earlyStopCount > 0) {
      this.earlyStopCount -= 1;
      throw Object.assign(new Error("Not recording"), {
        code: "capture/no-recording-in-progress",
      });
    }
    this.recording = null;
    if (!recording.hasFailed) this.finalizeFile(recording);
  }

  async finalizeFile({ path, hasAudio, startedAtMs, options }) {
    const durationMs = Date.now() - startedAtMs;
    // The frames are small so that a test can composite them.
    const bytes = await createFakeMp4({
      durationMs,
      hasAudio,
      width: 320,
      height: 180,
      rotation: 90,
    });
    try {
      fakeDisk.writeFile(path, bytes);
    } catch ({ message }) {
      options.onRecordingError({
        code: "capture/insufficient-storage",
        message,
      });
      return;
    }
    options.onRecordingFinished({
      path: formatResultPath(path),
      duration: durationMs / 1000,
    });
  }

  /** Ends the recording with an error. Android retains it until the next stop. */
  failRecording(code) {
    const { options } = this.recording;
    this.recording = IS_ANDROID ? { hasFailed: true } : null;
    options.onRecordingError({ code, message: "Recording failed" });
  }
}
