import { Skia } from "@shopify/react-native-skia";
import { createResizePlugin } from "vision-camera-resize-plugin";
import { getResizeOptions } from "./analysisFrame";

/**
 * Returns the worklet that runs on the camera thread. It resizes a frame once and gives each ready
 * consumer its own raster SkImage, because ArrayBuffers cannot cross runtimes.
 *
 * A consumer has the worklets `isReady(timeMs)` and `consumeImage(image, timeMs)`. It must not
 * block, and it disposes the image.
 */
export function createFrameWorklet({
  consumers,
  imageInfo,
  isFrontCamera,
  emitError,
}) {
  const { resize } = createResizePlugin();
  const { width, height, colorType, alphaType } = imageInfo;
  // Skia host objects cache methods per runtime without a lock, so they are resolved on this thread.
  const createData = Skia.Data.fromBytes;
  const createImage = Skia.Image.MakeImage;

  return (frame) => {
    "worklet";
    let data = null;
    try {
      // frame.timestamp has another origin, and other units on each platform.
      const timeMs = Date.now();
      const readyConsumers = consumers.filter(({ isReady }) => isReady(timeMs));
      if (readyConsumers.length === 0) return;

      // A captured object is a native proxy, which Skia would mistake for one of its host objects.
      const info = { width, height, colorType, alphaType };
      // createData copies the bytes, which the next resize call overwrites.
      data = createData(
        resize(frame, getResizeOptions(frame, info, isFrontCamera)),
      );
      readyConsumers.forEach(({ consumeImage }) =>
        consumeImage(createImage(info, data, width * 4), timeMs),
      );
    } catch (error) {
      // VisionCamera reports an uncaught error as fatal.
      emitError(String(error));
    } finally {
      data?.dispose();
    }
  };
}
