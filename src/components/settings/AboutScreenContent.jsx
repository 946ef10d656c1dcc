import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import IconRow from "@/components/common/IconRow";
import ScrollScreen from "@/components/common/ScrollScreen";
import Section from "@/components/common/Section";
import BrandMark from "@/components/icons/BrandMark";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import appConfig from "../../../app.json";
import LinkRow from "./LinkRow";

const PRIVACY_TOPICS = [
  {
    key: "offline",
    icon: "cloud-offline-outline",
    color: colors.primaryOnDark,
  },
  { key: "faces", icon: "eye-off-outline", color: colors.primaryOnDark },
  {
    key: "backup",
    icon: "phone-portrait-outline",
    color: colors.primaryOnDark,
  },
];
const METHOD_TOPICS = [
  { key: "form", icon: "pulse-outline", color: colors.lock },
  { key: "locks", icon: "body-outline", color: colors.lock },
  { key: "search", icon: "scan-outline", color: colors.skeleton },
  { key: "energy", icon: "magnet-outline", color: colors.emf },
  { key: "looks", icon: "color-filter-outline", color: colors.destructiveText },
  { key: "words", icon: "chatbubble-ellipses-outline", color: colors.word },
];

function renderTopic({ key, icon, color }) {
  return (
    <IconRow
      key={key}
      icon={icon}
      iconColor={color}
      title={translateMessage(`about.${key}Title`)}
      hint={translateMessage(`about.${key}Body`)}
      style={styles.topic}
    />
  );
}

export default function AboutScreenContent() {
  return (
    <ScrollScreen title={translateMessage("about.title")}>
      <View style={styles.introduction}>
        <BrandMark size={64} />
        <AppText variant="heading">Pareido</AppText>
        <AppText variant="caption">
          {translateMessage("about.version", {
            version: appConfig.expo.version,
          })}
        </AppText>
        <AppText style={commonStyles.centeredText}>
          {translateMessage("about.summary")}
        </AppText>
      </View>
      <Section title={translateMessage("about.privacy")}>
        {PRIVACY_TOPICS.map(renderTopic)}
      </Section>
      <Section title={translateMessage("about.howItWorks")}>
        {METHOD_TOPICS.map(renderTopic)}
        <LinkRow
          href="/settings/licences"
          icon="document-text-outline"
          title={translateMessage("about.licences")}
        />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: 6, padding: sizes.md },
  topic: { alignItems: "flex-start" },
});
