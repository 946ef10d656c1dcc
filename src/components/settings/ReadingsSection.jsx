import Section from "@/components/common/Section";
import { translateMessage } from "@/i18n/translate";
import SettingSwitch from "./SettingSwitch";

export default function ReadingsSection() {
  return (
    <Section title={translateMessage("settings.readings")}>
      <SettingSwitch
        name="readingsOverlay"
        textKey="showReadings"
        icon="magnet-outline"
      />
    </Section>
  );
}
