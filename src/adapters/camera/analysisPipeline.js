// Connects the camera, inference and JavaScript threads. There is one pipeline per process, because
// worklets-core registers and unregisters worklets without a lock: collecting an old pipeline on one
// thread while a new one starts on another could corrupt memory.
import { Worklets } from "react-native-worklets-core";
import { getAnalysisImageInfo } from "./analysisFrame";
import { createFrameWorklet } from "./createFrameWorklet";
import { createLookConsumer } from "./createLookConsumer";
import { createPoseConsumer } from "./createPoseConsumer";

const threshold = Worklets.createSharedValue(1);
const aspectRatio = Worklets.createSharedValue(1);
const isLookEnabled = Worklets.createSharedValue(false);
const frameWorklets = new Map();
let subscriber = null;
let lastErrorMessage = null;

// A persistent failure repeats on every frame; it is reported once.
const emitError = Worklets.createRunOnJS((message) => {
  if (message === lastErrorMessage) return;
  lastErrorMessage = message;
  subscriber?.onError({ code: "frame", message });
});

const lookConsumer = createLookConsumer({
  isEnabled: isLookEnabled,
  onLookImage(image) {
    if (subscriber && isLookEnabled.value) subscriber.onLookImage(image);
    else image.dispose();
  },
});

const { poseConsumer, startDetector } = createPoseConsumer({
  threshold,
  aspectRatio,
  emitError,
  onPoseFrame(poseFrame) {
    lastErrorMessage = null;
    subscriber?.onPoseFrame(poseFrame);
  },
});

export { startDetector };

/** Returns the frame worklet for a camera. It is cached, because its resizer holds about 20 MB. */
export function getFrameWorklet(videoRatio, isFrontCamera) {
  const key = `${videoRatio}:${isFrontCamera}`;
  if (!frameWorklets.has(key)) {
    const imageInfo = getAnalysisImageInfo(videoRatio);
    const consumers = [lookConsumer, poseConsumer];
    frameWorklets.set(
      key,
      createFrameWorklet({ consumers, imageInfo, isFrontCamera, emitError }),
    );
  }
  return frameWorklets.get(key);
}

export function updateAnalysisSettings(settings) {
  threshold.value = settings.threshold;
  aspectRatio.value = settings.aspectRatio;
  isLookEnabled.value = settings.isLookEnabled;
}

/** Sets the one `{ onPoseFrame, onLookImage, onError }` subscriber. Without one, results are discarded. */
export function subscribeToAnalysis(nextSubscriber) {
  subscriber = nextSubscriber;
  lastErrorMessage = null;
  return () => {
    if (subscriber === nextSubscriber) subscriber = null;
  };
}
