import Section from "@/components/common/Section";
import { translate } from "@/i18n/translate";
import SettingSwitch from "./SettingSwitch";

export default function ReadingsSection() {
  return (
    <Section title={translate("settings.readings")}>
      <SettingSwitch
        name="readingsOverlay"
        textKey="showReadings"
        icon="magnet-outline"
      />
    </Section>
  );
}
