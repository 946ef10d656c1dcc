import { useState } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import AppInput from "@/components/common/AppInput";
import IconRow from "@/components/common/IconRow";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import Section from "@/components/common/Section";
import StatusPanel from "@/components/common/StatusPanel";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import { LANGUAGE_ENDONYMS } from "@/constants/languages";
import sizes from "@/constants/sizes";
import { useListPadding } from "@/hooks/useListPadding";
import { useSetting } from "@/hooks/useSetting";
import { searchLanguages } from "@/i18n/searchLanguages";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import { navigateBack } from "@/utils/navigation";

export default function LanguagePicker() {
  const [selectedCode, setSelectedCode] = useSetting("wordLanguage");
  const [query, setQuery] = useState("");
  const listPadding = useListPadding();
  const codes = searchLanguages(query);

  function selectLanguage(code) {
    setSelectedCode(code);
    navigateBack();
  }

  function renderLanguage(code) {
    return (
      <IconRow
        key={code}
        accessibilityRole="radio"
        aria-checked={code === selectedCode}
        title={LANGUAGE_ENDONYMS[code]}
        hint={translateMessage(`languages.${code}`)}
        onPress={() => selectLanguage(code)}
      >
        {code === selectedCode && (
          <Icon name="checkmark-circle" color={colors.primaryOnDark} />
        )}
      </IconRow>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={translateMessage("settings.wordLanguage")} />
      <AppInput
        label={translateMessage("settings.searchLanguages")}
        placeholder={translateMessage("settings.searchLanguages")}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        style={styles.search}
      />
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        {codes.length === 0 ? (
          <StatusPanel
            icon="search-outline"
            title={translateMessage("settings.noLanguagesTitle")}
            body={translateMessage("settings.noLanguagesBody")}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={listPadding}
          >
            <Section>{codes.map(renderLanguage)}</Section>
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: sizes.lg,
    marginTop: sizes.xs,
    marginBottom: sizes.md,
  },
});
