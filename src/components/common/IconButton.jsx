import { StyleSheet } from "react-native";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import commonStyles from "@/styles/common.styles";
import AppPressable from "./AppPressable";
import AppText from "./AppText";

/** A round button that shows either `icon` or a short `text`. */
export default function IconButton({
  label,
  icon,
  text,
  color,
  style,
  ...props
}) {
  return (
    <AppPressable
      aria-label={label}
      style={[commonStyles.centered, styles.button, style]}
      {...props}
    >
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <AppText variant="label" isCompact numberOfLines={1}>
          {text}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: 6,
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.control,
  },
});
