import { useCallback } from "react";
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

/** Returns an animated style that is invisible, and a function that shows it and fades it out again. */
export function useFadeOut(durationMs) {
  const opacity = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ opacity: opacity.value }));
  const startFade = useCallback(() => {
    opacity.set(1);
    // A fade has no motion, and skipping it would remove the feedback altogether.
    opacity.set(
      withTiming(0, { duration: durationMs, reduceMotion: ReduceMotion.Never }),
    );
  }, [opacity, durationMs]);
  return [style, startFade];
}
