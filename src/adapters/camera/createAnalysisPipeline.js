import { Worklets } from "react-native-worklets-core";
import { getAnalysisImageInfo } from "./analysisFrame";
import { createFrameWorklet } from "./createFrameWorklet";
import { createLookConsumer } from "./createLookConsumer";
import { createPoseConsumer } from "./createPoseConsumer";

/**
 * Connects the camera, inference and JavaScript threads for one camera and format. `models` may be
 * null, which leaves only look images. Results that arrive without a subscriber are discarded.
 */
export function createAnalysisPipeline({ models, videoRatio, isFrontCamera }) {
  const imageInfo = getAnalysisImageInfo(videoRatio);
  const threshold = Worklets.createSharedValue(1);
  const aspectRatio = Worklets.createSharedValue(videoRatio);
  const isLookEnabled = Worklets.createSharedValue(false);
  let subscriber = null;
  let lastErrorMessage = null;

  // A persistent failure repeats on every frame; it is reported once.
  const emitError = Worklets.createRunOnJS((message) => {
    if (message === lastErrorMessage) return;
    lastErrorMessage = message;
    subscriber?.onError({ code: "frame", message });
  });

  function onPoseFrame(poseFrame) {
    lastErrorMessage = null;
    subscriber?.onPoseFrame(poseFrame);
  }

  function onLookImage(image) {
    if (subscriber && isLookEnabled.value) subscriber.onLookImage(image);
    else image.dispose();
  }

  const consumers = [
    createLookConsumer({ isEnabled: isLookEnabled, onLookImage }),
  ];
  if (models) {
    consumers.push(
      createPoseConsumer({
        models,
        imageInfo,
        threshold,
        aspectRatio,
        onPoseFrame,
        emitError,
      }),
    );
  }

  return {
    processFrame: createFrameWorklet({
      consumers,
      imageInfo,
      isFrontCamera,
      emitError,
    }),
    updateSettings(settings) {
      threshold.value = settings.threshold;
      aspectRatio.value = settings.aspectRatio;
      isLookEnabled.value = settings.isLookEnabled;
    },
    subscribe(nextSubscriber) {
      subscriber = nextSubscriber;
      lastErrorMessage = null;
      return () => {
        subscriber = null;
      };
    },
  };
}
