import SwitchRow from "@/components/common/SwitchRow";
import { useSetting } from "@/hooks/useSetting";
import { translateMessage } from "@/i18n/translate";

/** A switch for the boolean setting `name`. Its texts are `settings.<textKey>` and `settings.<textKey>Hint`. */
export default function SettingSwitch({ name, icon, textKey = name }) {
  const [value, setValue] = useSetting(name);
  return (
    <SwitchRow
      icon={icon}
      title={translateMessage(`settings.${textKey}`)}
      hint={translateMessage(`settings.${textKey}Hint`)}
      value={value}
      onChange={setValue}
    />
  );
}
