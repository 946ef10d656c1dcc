import { Worklets } from "react-native-worklets-core";
import { createDetectorState, detectPoses } from "@/detection/detectPoses";

const INFERENCE_INTERVAL_MS = 100;

/** The state holds typed arrays, which cannot cross runtimes, so it is a global of this runtime. */
function getDetectorState() {
  "worklet";
  if (globalThis.detectorState === undefined) {
    globalThis.detectorState = createDetectorState();
  }
  return globalThis.detectorState;
}

/**
 * One inference may start in each clock interval. Measuring from the previous start instead would
 * skip a 30 fps frame whenever jitter delivers it 99 ms later, and lower the rate to about 8.5 Hz.
 */
function getIntervalIndex(timeMs) {
  "worklet";
  return Math.floor(timeMs / INFERENCE_INTERVAL_MS);
}

/**
 * Returns the frame consumer that runs `detectPoses` on the inference thread and accepts no frame
 * while it runs. `threshold` and `aspectRatio` are shared values.
 */
export function createPoseConsumer({
  models,
  imageInfo,
  threshold,
  aspectRatio,
  onPoseFrame,
  emitError,
}) {
  const isBusy = Worklets.createSharedValue(false);
  const lastIntervalIndex = Worklets.createSharedValue(-1);
  // An object would arrive as a native proxy, so the PoseFrame crosses as JSON.
  const emitPoseFrame = Worklets.createRunOnJS((json) => {
    onPoseFrame(JSON.parse(json));
  });

  // A model must always run in one runtime, and defaultContext lasts as long as the process.
  const runInference = Worklets.defaultContext.createRunAsync((image, t) => {
    "worklet";
    try {
      const { width, height, colorType, alphaType } = imageInfo;
      const info = { width, height, colorType, alphaType };
      const pixels = image.readPixels(0, 0, info);
      const poseFrame = detectPoses(
        models,
        { pixels, width, height },
        getDetectorState(),
        {
          t,
          threshold: threshold.value,
          aspectRatio: aspectRatio.value,
        },
      );
      emitPoseFrame(JSON.stringify(poseFrame));
    } catch (error) {
      emitError(String(error));
    } finally {
      image.dispose();
      isBusy.value = false;
    }
  });

  return {
    isReady(timeMs) {
      "worklet";
      return (
        !isBusy.value && getIntervalIndex(timeMs) !== lastIntervalIndex.value
      );
    },
    consumeImage(image, timeMs) {
      "worklet";
      isBusy.value = true;
      lastIntervalIndex.value = getIntervalIndex(timeMs);
      runInference(image, timeMs);
    },
  };
}
