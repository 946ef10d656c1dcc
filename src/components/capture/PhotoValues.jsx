import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import IconRow from "@/components/common/IconRow";
import Section from "@/components/common/Section";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { formatWordDetail } from "@/i18n/describeLogRow";
import { listOverlayValues } from "@/i18n/describeOverlay";
import { translateLockReason } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";

const VALUE_COLORS = { form: colors.lock, emf: colors.emf };

export default function PhotoValues({ overlayState, onInspect }) {
  const { pose, lockReason, word } = overlayState;
  return (
    <Section title={translateMessage("capture.photoValues")}>
      <View style={styles.grid}>
        {listOverlayValues(overlayState).map(({ name, label, text }) => (
          <View key={name} accessible style={styles.cell}>
            <AppText
              variant="smallLabel"
              isCompact
              color={colors.textSecondary}
            >
              {label}
            </AppText>
            <AppText variant="measurement" isCompact color={VALUE_COLORS[name]}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      {pose?.persons.length > 0 && (
        <IconRow
          icon="body"
          iconColor={lockReason ? colors.lock : colors.skeleton}
          title={translateMessage(
            lockReason ? "inspector.lockTitle" : "inspector.figureTitle",
          )}
          hint={
            lockReason
              ? translateLockReason("log.lockDetail", lockReason)
              : translateMessage("capture.noLock")
          }
          onPress={onInspect}
        >
          <Icon name="chevron-forward" color={colors.textSecondary} />
        </IconRow>
      )}
      {word && (
        <IconRow
          icon="chatbubble-ellipses"
          iconColor={colors.word}
          title={word.text}
          hint={formatWordDetail(word.language)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: sizes.md,
    columnGap: sizes.sm,
    padding: sizes.lg,
  },
  cell: {
    flexGrow: 1,
    flexBasis: 100,
    alignItems: "flex-start",
    gap: sizes.xxs,
  },
});
