import { StyleSheet, View } from "react-native";
import AppPressable from "@/components/common/AppPressable";
import AppText from "@/components/common/AppText";
import StoredImage from "@/components/common/StoredImage";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useIsSmallScreen } from "@/hooks/useIsSmallScreen";
import { useCaptureData } from "@/hooks/useCaptureData";
import { useStore } from "@/hooks/useStore";
import {
  formatClock,
  formatDuration,
  formatPercent,
  translateLockReason,
} from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";
import { loadVideoThumbnail } from "@/services/library/videoFrames";
import { getLockMidpoint } from "@/sessionLog/summarizeEvents";
import commonStyles from "@/styles/common.styles";
import InspectButton from "./InspectButton";

export default function LockRow({
  captureId,
  lock,
  positionStore,
  onSeek,
  onInspect,
}) {
  const { lockId, startT, endT } = lock;
  const isCurrent = useStore(
    positionStore,
    (positionMs) => positionMs >= startT && positionMs < endT,
  );
  const hasThumbnail = !useIsSmallScreen();
  const thumbnail = useCaptureData(
    loadVideoThumbnail,
    hasThumbnail ? captureId : null,
    getLockMidpoint(lock),
  );
  const time = formatClock(startT);
  const duration = translateMessage("capture.lockDuration", {
    duration: formatDuration(endT - startT),
  });
  const reason = translateLockReason("capture.reasonChip", lock.reason);
  const form = formatPercent(lock.peakForm);
  const label = [
    translateMessage("capture.lockAt", { time }),
    duration,
    reason,
    translateMessage("gallery.peakForm", { form }),
  ].join(", ");

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <AppPressable
        aria-label={label}
        onPress={() => onSeek(startT)}
        style={styles.seekTarget}
      >
        {hasThumbnail && (
          <View style={styles.thumbnail}>
            {thumbnail.value && (
              <StoredImage path={thumbnail.value} style={commonStyles.fill} />
            )}
          </View>
        )}
        <View style={[commonStyles.textColumn, styles.description]}>
          <View style={styles.timeRow}>
            <AppText variant="measurement">{time}</AppText>
            <AppText variant="caption">{duration}</AppText>
          </View>
          <View style={styles.chip}>
            <AppText
              variant="caption"
              isCompact
              color={colors.textSoft}
              style={styles.chipText}
            >
              {reason}
            </AppText>
          </View>
        </View>
        <AppText variant="measurement" isCompact color={colors.lock}>
          {form}
        </AppText>
      </AppPressable>
      <InspectButton lockId={lockId} startT={startT} onInspect={onInspect} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: sizes.md,
    paddingEnd: sizes.xxs,
  },
  currentRow: { backgroundColor: colors.primaryHighlight },
  seekTarget: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 10,
  },
  thumbnail: {
    width: 40,
    height: 48,
    borderRadius: sizes.radiusSm,
    overflow: "hidden",
    backgroundColor: colors.control,
  },
  description: { gap: sizes.xs },
  timeRow: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: sizes.sm,
  },
  chip: {
    maxWidth: "100%",
    paddingHorizontal: sizes.sm,
    paddingVertical: sizes.xxs,
    borderRadius: 10,
    backgroundColor: colors.control,
  },
  chipText: { fontSize: 12, lineHeight: 17 },
});
