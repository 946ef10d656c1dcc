import { StyleSheet, View } from "react-native";
import AppPressable from "@/components/common/AppPressable";
import AppText from "@/components/common/AppText";
import IconCircle from "@/components/icons/IconCircle";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { describeLogRow } from "@/i18n/describeLogRow";
import { formatClock } from "@/i18n/formatValues";
import commonStyles from "@/styles/common.styles";
import InspectButton from "./InspectButton";

const KIND_ICONS = {
  lock: { name: "body", color: colors.lock },
  unlock: { name: "body-outline", color: colors.textSecondary },
  word: { name: "chatbubble-ellipses", color: colors.word },
  reading: { name: "magnet", color: colors.emf },
  mark: { name: "flag", color: colors.primaryOnDark },
};

export default function LogRow({ events, onSeek, onInspect }) {
  const [{ kind, t, lockId }] = events;
  const { title, detail } = describeLogRow(events);
  return (
    <View style={styles.row}>
      <AppPressable onPress={() => onSeek(t)} style={styles.seekTarget}>
        <AppText variant="smallMeasurement" color={colors.textSecondary}>
          {formatClock(t)}
        </AppText>
        <IconCircle {...KIND_ICONS[kind]} diameter={32} />
        <View style={commonStyles.textColumn}>
          <AppText variant="row">{title}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
      </AppPressable>
      {kind === "lock" && (
        <InspectButton lockId={lockId} startT={t} onInspect={onInspect} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: sizes.lg,
  },
  seekTarget: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.md,
    paddingVertical: 7,
  },
});
