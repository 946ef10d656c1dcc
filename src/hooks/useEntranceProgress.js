import { useEffect } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { ANIMATION_DURATION_MS } from "@/constants/sizes";

/** Returns a shared value that moves from 0 to 1 after mount. With reduced motion it jumps to 1. */
export function useEntranceProgress() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);
  return progress;
}
