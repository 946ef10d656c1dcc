import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import IconRow from "@/components/common/IconRow";
import Section from "@/components/common/Section";
import ThresholdSlider from "@/components/common/ThresholdSlider";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useSetting } from "@/hooks/useSetting";
import { formatPercent } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";

export default function DetectionSection() {
  const [threshold] = useSetting("threshold");
  return (
    <Section title={translateMessage("settings.detection")}>
      <View>
        <IconRow
          icon="body-outline"
          title={translateMessage("settings.threshold")}
          hint={translateMessage("settings.thresholdHint")}
          style={styles.titleRow}
        >
          <AppText variant="measurement" color={colors.primaryOnDark}>
            {formatPercent(threshold)}
          </AppText>
        </IconRow>
        <ThresholdSlider style={styles.slider} />
        <View style={styles.scaleLabels}>
          <AppText variant="caption" isCompact>
            {translateMessage("settings.moreLocks")}
          </AppText>
          <AppText variant="caption" isCompact>
            {translateMessage("settings.fewerLocks")}
          </AppText>
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingBottom: 0 },
  slider: { marginHorizontal: sizes.lg },
  scaleLabels: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: -sizes.xs,
    paddingHorizontal: sizes.lg,
    paddingBottom: sizes.md,
  },
});
