import { ActivityIndicator, StyleSheet } from "react-native";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import commonStyles from "@/styles/common.styles";
import AppPressable from "./AppPressable";
import AppText from "./AppText";

const VARIANT_COLORS = {
  primary: colors.primary,
  secondary: colors.control,
  destructive: colors.destructive,
};

export default function AppButton({
  title,
  icon,
  variant = "primary",
  isBusy = false,
  disabled = false,
  style,
  onPress,
}) {
  return (
    <AppPressable
      aria-label={title}
      disabled={disabled || isBusy}
      onPress={onPress}
      pressedStyle={variant === "primary" ? styles.pressedPrimary : undefined}
      style={[
        commonStyles.row,
        styles.button,
        { backgroundColor: VARIANT_COLORS[variant] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.white} />
      ) : (
        icon && <Icon name={icon} size={20} />
      )}
      <AppText
        variant="row"
        color={colors.white}
        style={[commonStyles.shrink, commonStyles.centeredText]}
      >
        {title}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.buttonHeight,
    justifyContent: "center",
    paddingHorizontal: sizes.xxl,
    paddingVertical: sizes.xs,
    borderRadius: sizes.radiusMd,
  },
  pressedPrimary: { backgroundColor: colors.primaryPressed },
});
