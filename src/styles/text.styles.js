import { StyleSheet } from "react-native";
import colors from "@/constants/colors";

// Each weight is its own family: Android ignores fontWeight for fonts that are loaded at run time.
const textStyles = StyleSheet.create({
  title: { fontFamily: "Inter_800ExtraBold", fontSize: 28, color: colors.text },
  heading: {
    fontFamily: "Inter_800ExtraBold",
    fontSize: 22,
    color: colors.text,
  },
  section: {
    fontFamily: "Inter_800ExtraBold",
    fontSize: 18,
    color: colors.text,
  },
  row: { fontFamily: "Inter_700Bold", fontSize: 16, color: colors.text },
  label: { fontFamily: "Inter_600SemiBold", fontSize: 14, color: colors.text },
  smallLabel: {
    fontFamily: "Inter_600SemiBold",
    fontSize: 12,
    color: colors.text,
  },
  body: {
    fontFamily: "Inter_400Regular",
    fontSize: 15,
    lineHeight: 22,
    color: colors.textSecondary,
  },
  caption: {
    fontFamily: "Inter_400Regular",
    fontSize: 13,
    lineHeight: 19,
    color: colors.textSecondary,
  },
  input: { fontFamily: "Inter_400Regular", fontSize: 16, color: colors.text },
  measurement: {
    fontFamily: "JetBrainsMono_700Bold",
    fontSize: 16,
    color: colors.text,
  },
  smallMeasurement: {
    fontFamily: "JetBrainsMono_700Bold",
    fontSize: 12,
    color: colors.text,
  },
});

/** Replaces Inter for the scripts that it lacks, whose fallback glyphs would otherwise never be bold. */
export const systemFontStyles = StyleSheet.create({
  title: { fontFamily: "System", fontWeight: "800" },
  heading: { fontFamily: "System", fontWeight: "800" },
  section: { fontFamily: "System", fontWeight: "800" },
  row: { fontFamily: "System", fontWeight: "700" },
  label: { fontFamily: "System", fontWeight: "600" },
  smallLabel: { fontFamily: "System", fontWeight: "600" },
});

export default textStyles;
