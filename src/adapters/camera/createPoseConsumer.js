import { Worklets } from "react-native-worklets-core";
import { createDetectorState, detectPoses } from "@/detection/detectPoses";
import { readAnalysisImage } from "./analysisFrame";

const INFERENCE_INTERVAL_MS = 100;

/**
 * One inference may start in each clock interval. Measuring from the previous start instead would
 * skip a 30 fps frame whenever jitter delivers it 99 ms later.
 */
function getIntervalIndex(timeMs) {
  "worklet";
  return Math.floor(timeMs / INFERENCE_INTERVAL_MS);
}

/**
 * Returns the frame consumer that runs `detectPoses` on the inference thread. It accepts no frame
 * before `startDetector(models)` or while it runs. `threshold` and `aspectRatio` are shared values.
 */
export function createPoseConsumer({
  threshold,
  aspectRatio,
  onPoseFrame,
  emitError,
}) {
  // A model must always run in one runtime, and this one lasts as long as the process.
  const inferenceContext = Worklets.defaultContext;
  const isIdle = Worklets.createSharedValue(false);
  const lastIntervalIndex = Worklets.createSharedValue(-1);
  // An object would arrive as a native proxy, so the PoseFrame crosses as JSON.
  const emitPoseFrame = Worklets.createRunOnJS((json) => {
    onPoseFrame(JSON.parse(json));
  });

  const installDetector = inferenceContext.createRunAsync((models) => {
    "worklet";
    // The state holds typed arrays, which cannot cross runtimes, so it is a global of this one.
    globalThis.detector = { models, state: createDetectorState() };
    isIdle.value = true;
  });

  let hasStarted = false;
  function startDetector(models) {
    if (!hasStarted) installDetector(models);
    hasStarted = true;
  }

  const runInference = inferenceContext.createRunAsync((image, t) => {
    "worklet";
    try {
      const { models, state } = globalThis.detector;
      const poseFrame = detectPoses(models, readAnalysisImage(image), state, {
        t,
        threshold: threshold.value,
        aspectRatio: aspectRatio.value,
      });
      emitPoseFrame(JSON.stringify(poseFrame));
    } catch (error) {
      emitError(String(error));
    } finally {
      image.dispose();
      isIdle.value = true;
    }
  });

  const poseConsumer = {
    isReady(timeMs) {
      "worklet";
      return (
        isIdle.value && getIntervalIndex(timeMs) !== lastIntervalIndex.value
      );
    },
    consumeImage(image, timeMs) {
      "worklet";
      isIdle.value = false;
      lastIntervalIndex.value = getIntervalIndex(timeMs);
      runInference(image, timeMs);
    },
  };

  return { poseConsumer, startDetector };
}
