import Section from "@/components/common/Section";
import { translateMessage } from "@/i18n/translate";
import LinkRow from "./LinkRow";

export default function AboutSection() {
  return (
    <Section title={translateMessage("about.title")}>
      <LinkRow
        href="/settings/about"
        icon="shield-checkmark-outline"
        title={translateMessage("about.link")}
        hint={translateMessage("onboarding.privacyTitle")}
      />
      <LinkRow
        href="/settings/licences"
        icon="document-text-outline"
        title={translateMessage("about.licences")}
      />
    </Section>
  );
}
