import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "@/components/common/AppText";
import PillGroup from "@/components/common/PillGroup";
import ThresholdSlider from "@/components/common/ThresholdSlider";
import { LOOKS } from "@/constants/captures";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useSetting } from "@/hooks/useSetting";
import { formatPercent } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import CaptureButtons from "./CaptureButtons";
import ProcessingNotice from "./ProcessingNotice";

export default function CameraControls({ onLayout }) {
  const insets = useSafeAreaInsets();
  const [threshold] = useSetting("threshold");
  const [look, setLook] = useSetting("look");
  const lookOptions = LOOKS.map((value) => ({
    value,
    label: translateMessage(`looks.${value}`),
  }));

  return (
    <View
      onLayout={onLayout}
      style={{ paddingBottom: Math.max(insets.bottom + sizes.xs, sizes.sm) }}
    >
      <LinearGradient
        colors={[colors.scrimClear, colors.panel, colors.background]}
        locations={[0, 0.2, 0.62]}
        style={styles.scrim}
      />
      <ProcessingNotice />
      <View style={[commonStyles.row, styles.thresholdRow]}>
        <AppText variant="label" isCompact aria-hidden>
          {translateMessage("settings.threshold")}
        </AppText>
        <ThresholdSlider style={commonStyles.fill} />
        <AppText variant="measurement" isCompact aria-hidden>
          {formatPercent(threshold)}
        </AppText>
      </View>
      <PillGroup
        variant="plain"
        options={lookOptions}
        value={look}
        onChange={setLook}
        contentStyle={styles.looks}
      />
      <CaptureButtons />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    top: -sizes.md,
    right: 0,
    bottom: 0,
    left: 0,
  },
  thresholdRow: { gap: sizes.md, paddingHorizontal: sizes.xxl },
  looks: {
    justifyContent: "center",
    gap: sizes.xxs,
    paddingHorizontal: sizes.sm,
  },
});
