import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { usePolledValue } from "@/hooks/usePolledValue";
import { useServices } from "@/hooks/useServices";
import { formatClock } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";

const TIMER_INTERVAL_MS = 200;

export default function RecordingTimer({ startT }) {
  const { system } = useServices().adapters;
  const getTime = useCallback(
    () => formatClock(system.getTimeMs() - startT).padStart(5, "0"),
    [system, startT],
  );
  const time = usePolledValue(getTime, TIMER_INTERVAL_MS);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        commonStyles.centered,
        commonStyles.passesTouches,
      ]}
    >
      <View
        accessible
        accessibilityRole="timer"
        aria-label={translateMessage("camera.recordingTime", { time })}
        style={[commonStyles.row, styles.timer]}
      >
        <View style={styles.dot} />
        <AppText
          variant="measurement"
          color={colors.white}
          maxFontSizeMultiplier={1}
          style={styles.time}
        >
          {time}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    height: 30,
    paddingHorizontal: sizes.md,
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.destructive,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.white,
  },
  time: { fontSize: 14 },
});
