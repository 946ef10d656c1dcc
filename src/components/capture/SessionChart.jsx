import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { scheduleOnRN } from "react-native-worklets";
import AdjustableView from "@/components/common/AdjustableView";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useStore } from "@/hooks/useStore";
import { formatClock } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";
import { createScrubGesture } from "@/utils/createScrubGesture";
import { clampNumber } from "@/utils/numbers";
import ChartPlot from "./ChartPlot";

const CHART_HEIGHT = 62;
const PLAYHEAD_WIDTH = 2;
const ACCESSIBILITY_STEP_COUNT = 20;
export const CHART_BLOCK_HEIGHT = CHART_HEIGHT + 2 * sizes.sm;

export default function SessionChart({
  summary,
  durationMs,
  positionStore,
  onSeek,
}) {
  const [{ width }, handleLayout] = useLayoutSize();
  const positionMs = useStore(positionStore);

  const gesture = useMemo(
    () =>
      createScrubGesture((x) => {
        "worklet";
        scheduleOnRN(
          onSeek,
          Math.round(clampNumber(x / width, 0, 1) * durationMs),
        );
      }),
    [width, durationMs, onSeek],
  );
  // The playhead moves ten times a second; the plot does not.
  const plot = useMemo(
    () =>
      summary &&
      width > 0 && (
        <ChartPlot
          summary={summary}
          durationMs={durationMs}
          width={width}
          height={CHART_HEIGHT}
        />
      ),
    [summary, durationMs, width],
  );

  return (
    <AdjustableView
      label={translateMessage("capture.chart")}
      range={{
        min: 0,
        max: durationMs,
        step: Math.ceil(durationMs / ACCESSIBILITY_STEP_COUNT),
      }}
      value={positionMs}
      valueText={formatClock(positionMs)}
      onAdjust={onSeek}
      gesture={gesture}
      onLayout={handleLayout}
      style={styles.chart}
    >
      {plot}
      <View
        style={[
          styles.playhead,
          {
            left:
              Math.min(1, positionMs / durationMs) * (width - PLAYHEAD_WIDTH),
          },
        ]}
      />
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: CHART_HEIGHT,
    marginHorizontal: sizes.lg,
    marginVertical: sizes.sm,
    borderRadius: sizes.radiusSm,
    overflow: "hidden",
    backgroundColor: colors.card,
  },
  playhead: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: PLAYHEAD_WIDTH,
    backgroundColor: colors.white,
  },
});
