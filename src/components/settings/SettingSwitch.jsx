import SwitchRow from "@/components/common/SwitchRow";
import { useSetting } from "@/hooks/useSetting";
import { translate } from "@/i18n/translate";

/** A switch for the boolean setting `name`. Its texts are `settings.<textKey>` and `settings.<textKey>Hint`. */
export default function SettingSwitch({ name, icon, textKey = name }) {
  const [value, setValue] = useSetting(name);
  return (
    <SwitchRow
      icon={icon}
      title={translate(`settings.${textKey}`)}
      hint={translate(`settings.${textKey}Hint`)}
      value={value}
      onChange={setValue}
    />
  );
}
