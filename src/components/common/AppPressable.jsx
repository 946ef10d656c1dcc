import { Pressable } from "react-native";
import commonStyles from "@/styles/common.styles";

/** A Pressable with the button role, and the app's pressed and disabled appearance. */
export default function AppPressable({
  style,
  pressedStyle = commonStyles.pressed,
  disabled = false,
  ...props
}) {
  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && commonStyles.disabled,
      ]}
      {...props}
    />
  );
}
