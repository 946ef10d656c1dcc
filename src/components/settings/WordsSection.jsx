import Section from "@/components/common/Section";
import { LANGUAGE_ENDONYMS } from "@/constants/languages";
import { useSetting } from "@/hooks/useSetting";
import { translateMessage } from "@/i18n/translate";
import LinkRow from "./LinkRow";
import SettingSwitch from "./SettingSwitch";

export default function WordsSection() {
  const [language] = useSetting("wordLanguage");
  return (
    <Section title={translateMessage("settings.words")}>
      <SettingSwitch
        name="wordsEnabled"
        textKey="showWords"
        icon="chatbubble-ellipses-outline"
      />
      <LinkRow
        href="/settings/language"
        icon="language-outline"
        title={translateMessage("settings.wordLanguage")}
        hint={LANGUAGE_ENDONYMS[language]}
      />
    </Section>
  );
}
