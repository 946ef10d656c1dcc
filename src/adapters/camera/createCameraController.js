import { getAbsolutePath, getCameraFilePath } from "../paths";
import { startRecording } from "./startRecording";

/** The audio prop is applied asynchronously, and a recording that starts earlier has no sound. */
const AUDIO_SETUP_MS = 500;

/** Returns the ref methods of CameraView, which act on the VisionCamera view in `cameraRef`. */
export function createCameraController(cameraRef) {
  let isActive = false;
  let audioReadyAtMs = null;
  let recording = null;

  /** iOS raises an uncatchable exception for a capture on a stopped session. */
  function getActiveCamera() {
    const isMounted = cameraRef.current !== null;
    if (isMounted && isActive) return cameraRef.current;
    throw new Error(
      `Camera is not running: isMounted=${isMounted}, isActive=${isActive}`,
    );
  }

  async function takePhoto(directoryPath) {
    const photo = await getActiveCamera().takePhoto({
      path: getAbsolutePath(directoryPath),
      flash: "off",
      enableShutterSound: false,
    });
    return getCameraFilePath(directoryPath, photo.path);
  }

  async function recordVideo(directoryPath) {
    if (recording) throw new Error("The previous recording has not ended");
    recording = startRecording(directoryPath, {
      cameraRef,
      getActiveCamera,
      getStartDelayMs: () => (audioReadyAtMs ?? 0) - performance.now(),
    });
    try {
      return await recording.result;
    } finally {
      recording = null;
    }
  }

  async function stopRecording() {
    await recording?.requestStop();
  }

  async function focusAt({ x, y }) {
    try {
      await getActiveCamera().focus({ x, y });
    } catch {
      // A newer tap cancels the request, and a fixed-focus camera rejects it.
    }
  }

  return {
    methods: { takePhoto, recordVideo, stopRecording, focusAt },
    updateProps(props) {
      isActive = props.isActive;
      if (props.isAudioEnabled)
        audioReadyAtMs ??= performance.now() + AUDIO_SETUP_MS;
      else audioReadyAtMs = null;
    },
    handleUnmount: () => recording?.handleUnmount(),
  };
}
