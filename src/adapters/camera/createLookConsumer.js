import { Worklets } from "react-native-worklets-core";

/**
 * Returns the frame consumer that sends images to `onLookImage` on the JavaScript thread while the
 * shared value `isEnabled` is true. At most one image is in transit, so none queue behind a render.
 */
export function createLookConsumer({ isEnabled, onLookImage }) {
  const isBusy = Worklets.createSharedValue(false);
  const emitImage = Worklets.createRunOnJS((image) => {
    isBusy.value = false;
    onLookImage(image);
  });

  return {
    isReady() {
      "worklet";
      return isEnabled.value && !isBusy.value;
    },
    consumeImage(image) {
      "worklet";
      isBusy.value = true;
      emitImage(image);
    },
  };
}
