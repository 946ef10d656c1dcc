import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { ANIMATION_DURATION_MS } from "@/constants/sizes";
import { clampNumber } from "@/utils/numbers";

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/** Pinch, pan and double-tap zoom for a photo of `aspectRatio` that is contained in a `width` × `height` view. */
export function usePhotoZoom({ width, height }, aspectRatio) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const photoHeight = Math.min(height, width / aspectRatio);

  function clampTransform({ scale, x, y }) {
    "worklet";
    const maxX = Math.max(0, (photoHeight * aspectRatio * scale - width) / 2);
    const maxY = Math.max(0, (photoHeight * scale - height) / 2);
    return {
      scale,
      x: clampNumber(x, -maxX, maxX),
      y: clampNumber(y, -maxY, maxY),
    };
  }

  /** Returns the transform at `targetScale` that keeps the view point (`focalX`, `focalY`) in place. */
  function computeZoom(targetScale, focalX, focalY) {
    "worklet";
    const current = transform.get();
    const scale = clampNumber(targetScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return clampTransform({
      scale,
      x: current.x * ratio + (focalX - width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - height / 2) * (1 - ratio),
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(
      computeZoom(transform.get().scale * scaleChange, focalX, focalY),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const targetScale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(
        withTiming(computeZoom(targetScale, x, y), {
          duration: ANIMATION_DURATION_MS,
        }),
      );
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.value;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
