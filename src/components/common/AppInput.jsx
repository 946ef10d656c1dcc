import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { isRightToLeft } from "@/i18n/translate";
import textStyles from "@/styles/text.styles";

export default function AppInput({ label, hasError = false, style, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      accessibilityLabel={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        textStyles.input,
        styles.input,
        isRightToLeft() && styles.rightAligned,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.buttonHeight,
    paddingHorizontal: sizes.lg,
    borderWidth: 2,
    borderColor: colors.control,
    borderRadius: sizes.radiusMd,
    backgroundColor: colors.control,
  },
  rightAligned: { textAlign: "right" },
  focused: { borderColor: colors.primaryOnDark },
  invalid: { borderColor: colors.destructiveText },
});
