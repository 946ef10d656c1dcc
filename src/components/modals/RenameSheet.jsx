import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import AppButton from "@/components/common/AppButton";
import AppInput from "@/components/common/AppInput";
import AppText from "@/components/common/AppText";
import { MAX_TITLE_LENGTH } from "@/constants/captures";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import { countTitleLength, validateTitle } from "@/utils/titles";
import BottomSheet from "./BottomSheet";

export default function RenameSheet({ capture, onClose }) {
  const { captureActions } = useServices();
  const [text, setText] = useState(capture.title);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const titleError = validateTitle(text);
  const messageKey = titleError ?? (isConfirmingDiscard ? "unsaved" : null);

  async function saveTitle() {
    if (!titleError && (await captureActions.renameCapture(capture.id, text)))
      onClose();
  }

  // An accidental tap outside the sheet must not lose what was typed.
  function requestClose() {
    if (text === capture.title || isConfirmingDiscard) {
      onClose();
      return;
    }
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  const footer = (
    <View style={commonStyles.row}>
      <AppButton
        variant="secondary"
        title={translateMessage("common.cancel")}
        onPress={onClose}
        style={styles.button}
      />
      <AppButton
        title={translateMessage("rename.save")}
        disabled={titleError !== null}
        onPress={saveTitle}
        style={styles.button}
      />
    </View>
  );
  return (
    <BottomSheet
      title={translateMessage("capture.rename")}
      footer={footer}
      onClose={requestClose}
    >
      <View style={commonStyles.row}>
        <AppText variant="caption" style={commonStyles.fill}>
          {translateMessage("rename.label")}
        </AppText>
        <AppText
          variant="smallMeasurement"
          color={colors.textSecondary}
        >{`${countTitleLength(text)}/${MAX_TITLE_LENGTH}`}</AppText>
      </View>
      <AppInput
        label={translateMessage("rename.label")}
        value={text}
        hasError={titleError !== null}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveTitle}
      />
      {messageKey && (
        <AppText
          variant="caption"
          accessibilityRole="alert"
          color={titleError ? colors.destructiveText : colors.emf}
        >
          {translateMessage(`rename.${messageKey}`)}
        </AppText>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: sizes.sm },
});
