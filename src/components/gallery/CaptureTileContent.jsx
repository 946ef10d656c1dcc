import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import ProcessingRing from "@/components/common/ProcessingRing";
import StoredImage from "@/components/common/StoredImage";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { formatCaptureStatus } from "@/i18n/describeCapture";
import { formatClock, formatPercent } from "@/i18n/formatValues";
import commonStyles from "@/styles/common.styles";

export default function CaptureTileContent({ capture }) {
  if (capture.status !== "ready") {
    const hasFailed = capture.status === "failed";
    return (
      <View
        style={[
          commonStyles.centered,
          styles.unfinished,
          hasFailed && styles.aboveRetry,
        ]}
      >
        {hasFailed ? (
          <Icon
            name="alert-circle-outline"
            size={26}
            color={colors.destructiveText}
          />
        ) : (
          <ProcessingRing captureId={capture.id} size={40} />
        )}
        <AppText
          variant="smallLabel"
          maxFontSizeMultiplier={1.1}
          numberOfLines={2}
          style={commonStyles.centeredText}
        >
          {formatCaptureStatus(capture)}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.ready}>
      <StoredImage path={capture.thumbPath} style={StyleSheet.absoluteFill} />
      {/* Dims the overlay's own panels and caption, which lie beneath the badges. */}
      <LinearGradient
        colors={[
          colors.panel,
          colors.scrimClear,
          colors.scrimClear,
          colors.panel,
        ]}
        locations={[0.08, 0.24, 0.72, 0.86]}
        style={StyleSheet.absoluteFill}
      />
      <View style={commonStyles.badge}>
        <AppText variant="smallMeasurement" isCompact color={colors.lock}>
          {formatPercent(capture.peakForm)}
        </AppText>
      </View>
      <View style={commonStyles.badge}>
        <Icon
          name={capture.kind === "video" ? "videocam" : "camera"}
          size={13}
        />
        {capture.kind === "video" && (
          <AppText variant="smallMeasurement" isCompact>
            {formatClock(capture.durationMs)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ready: {
    flex: 1,
    alignItems: "flex-start",
    justifyContent: "space-between",
    padding: 6,
  },
  unfinished: {
    flex: 1,
    gap: 6,
    padding: sizes.xs,
    backgroundColor: colors.control,
  },
  aboveRetry: { paddingBottom: 36 },
});
