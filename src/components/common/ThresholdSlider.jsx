import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import colors from "@/constants/colors";
import { MAX_THRESHOLD, MIN_THRESHOLD } from "@/constants/locks";
import sizes from "@/constants/sizes";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useSetting } from "@/hooks/useSetting";
import { formatPercent } from "@/i18n/formatValues";
import { isRightToLeft, translateMessage } from "@/i18n/translate";
import { createScrubGesture } from "@/utils/createScrubGesture";
import { clampNumber, toPercent } from "@/utils/numbers";
import AdjustableView from "./AdjustableView";

const MIN_PERCENT = toPercent(MIN_THRESHOLD);
const MAX_PERCENT = toPercent(MAX_THRESHOLD);
const ACCESSIBILITY_STEP = 5;
const THUMB_SIZE = 24;

export default function ThresholdSlider({ style }) {
  const [threshold, setThreshold] = useSetting("threshold");
  const [{ width }, handleLayout] = useLayoutSize();
  const percent = useSharedValue(toPercent(threshold));
  const isDragging = useSharedValue(false);
  const travelWidth = Math.max(1, width - THUMB_SIZE);
  const isMirrored = isRightToLeft();

  useEffect(() => {
    if (!isDragging.get()) percent.set(toPercent(threshold));
  }, [threshold, percent, isDragging]);

  const gesture = useMemo(() => {
    function moveThumb(x, isActive) {
      "worklet";
      const offset = clampNumber((x - THUMB_SIZE / 2) / travelWidth, 0, 1);
      const nextPercent = Math.round(
        MIN_PERCENT +
          (isMirrored ? 1 - offset : offset) * (MAX_PERCENT - MIN_PERCENT),
      );
      isDragging.set(isActive);
      if (nextPercent === percent.get()) return;
      percent.set(nextPercent);
      scheduleOnRN(setThreshold, nextPercent / 100);
    }
    return createScrubGesture(moveThumb);
  }, [travelWidth, isMirrored, percent, isDragging, setThreshold]);

  const fillStyle = useAnimatedStyle(() => ({
    width:
      ((percent.value - MIN_PERCENT) / (MAX_PERCENT - MIN_PERCENT)) *
      travelWidth,
  }));

  return (
    <AdjustableView
      label={translateMessage("settings.threshold")}
      range={{ min: MIN_PERCENT, max: MAX_PERCENT, step: ACCESSIBILITY_STEP }}
      value={toPercent(threshold)}
      valueText={formatPercent(threshold)}
      onAdjust={(nextPercent) => setThreshold(nextPercent / 100)}
      gesture={gesture}
      onLayout={handleLayout}
      style={[styles.slider, style]}
    >
      <Animated.View style={[styles.filledTrack, fillStyle]} />
      <View style={styles.thumb} />
      <View style={styles.emptyTrack} />
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
  },
  filledTrack: {
    height: 4,
    borderRadius: 1,
    backgroundColor: colors.primaryOnDark,
  },
  emptyTrack: {
    flex: 1,
    height: 4,
    borderRadius: 1,
    backgroundColor: colors.track,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.white,
  },
});
