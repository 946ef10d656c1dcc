import Section from "@/components/common/Section";
import { translate } from "@/i18n/translate";
import LinkRow from "./LinkRow";

export default function AboutSection() {
  return (
    <Section title={translate("about.title")}>
      <LinkRow
        href="/settings/about"
        icon="shield-checkmark-outline"
        title={translate("about.link")}
        hint={translate("onboarding.privacyTitle")}
      />
      <LinkRow
        href="/settings/licences"
        icon="document-text-outline"
        title={translate("about.licences")}
      />
    </Section>
  );
}
