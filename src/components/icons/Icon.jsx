import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { isRightToLeft } from "@/i18n/translate";

const DIRECTIONAL_NAMES = ["chevron-back", "chevron-forward"];

export default function Icon({ name, size = sizes.icon, color = colors.text }) {
  const isMirrored = isRightToLeft() && DIRECTIONAL_NAMES.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
