import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import IconRow from "@/components/common/IconRow";
import ScrollScreen from "@/components/common/ScrollScreen";
import Section from "@/components/common/Section";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { translateMessage } from "@/i18n/translate";
import { LEFT_TO_RIGHT_STYLE } from "@/styles/direction.styles";
import notices from "../../../assets/licences.json";

export default function LicenceList() {
  const [expandedName, setExpandedName] = useState(null);

  function renderNotice({ name, licence, text }) {
    const isExpanded = name === expandedName;
    return (
      <View key={name}>
        <IconRow
          title={name}
          hint={licence}
          aria-expanded={isExpanded}
          onPress={() => setExpandedName(isExpanded ? null : name)}
        >
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            size={20}
            color={colors.textSecondary}
          />
        </IconRow>
        {isExpanded && (
          <AppText
            variant="caption"
            selectable
            style={[styles.text, LEFT_TO_RIGHT_STYLE]}
          >
            {text}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <ScrollScreen title={translateMessage("about.licences")}>
      <Section>{notices.map(renderNotice)}</Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: sizes.lg, paddingBottom: sizes.lg },
});
