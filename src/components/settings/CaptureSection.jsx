import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import LookTiles from "@/components/common/LookTiles";
import PillGroup from "@/components/common/PillGroup";
import Section from "@/components/common/Section";
import IconCircle from "@/components/icons/IconCircle";
import { ASPECTS } from "@/constants/captures";
import sizes from "@/constants/sizes";
import { useSetting } from "@/hooks/useSetting";
import { formatAspect } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";
import SettingSwitch from "./SettingSwitch";

export default function CaptureSection() {
  const [aspect, setAspect] = useSetting("aspect");
  const [look, setLook] = useSetting("look");
  const aspectOptions = ASPECTS.map((value) => ({
    value,
    label: formatAspect(value),
  }));
  return (
    <Section title={translateMessage("settings.capture")}>
      <SettingSwitch name="soundEnabled" textKey="sound" icon="mic-outline" />
      <View style={styles.aspectRow}>
        <IconCircle name="crop-outline" />
        <AppText variant="row" style={styles.aspectTitle}>
          {translateMessage("settings.aspect")}
        </AppText>
        <PillGroup
          options={aspectOptions}
          value={aspect}
          onChange={setAspect}
        />
      </View>
      <LookTiles value={look} onChange={setLook} style={styles.looks} />
      <SettingSwitch name="cropGuide" icon="scan-outline" />
      <SettingSwitch name="photoOnLock" icon="aperture-outline" />
    </Section>
  );
}

const styles = StyleSheet.create({
  aspectRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: sizes.md,
    paddingHorizontal: sizes.lg,
    paddingVertical: 10,
  },
  aspectTitle: { flexGrow: 1 },
  looks: { paddingHorizontal: sizes.lg, paddingVertical: sizes.md },
});
