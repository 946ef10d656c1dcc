import { Text } from "react-native";
import { SCRIPT_FONT_FAMILIES } from "@/constants/overlay";
import { getLanguage } from "@/i18n/translate";
import textStyles, { systemFontStyles } from "@/styles/text.styles";

const HEADER_VARIANTS = ["title", "heading", "section"];
const MAX_FONT_SCALE = 2;
const MAX_COMPACT_FONT_SCALE = 1.3;

/** `isCompact` limits text that sits in a fixed-size control to 130% of its size. */
export default function AppText({
  variant = "body",
  color,
  isCompact = false,
  style,
  ...props
}) {
  const needsSystemFont = getLanguage() in SCRIPT_FONT_FAMILIES;
  return (
    <Text
      accessibilityRole={
        HEADER_VARIANTS.includes(variant) ? "header" : undefined
      }
      maxFontSizeMultiplier={
        isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        textStyles[variant],
        needsSystemFont && systemFontStyles[variant],
        color && { color },
        style,
      ]}
      {...props}
    />
  );
}
