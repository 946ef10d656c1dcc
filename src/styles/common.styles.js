import { StyleSheet } from "react-native";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";

const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: sizes.sm },
  wrappingRow: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: sizes.md,
    rowGap: sizes.xs,
  },
  centered: { alignItems: "center", justifyContent: "center" },
  centeredText: { textAlign: "center" },
  /** A flexible column whose text starts at the leading edge, whatever its script. */
  textColumn: { flex: 1, alignItems: "flex-start" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
  ignoresTouches: { pointerEvents: "none" },
  passesTouches: { pointerEvents: "box-none" },
  card: {
    borderRadius: sizes.radiusLg,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  flushRow: { paddingHorizontal: 0, paddingVertical: sizes.sm },
  emptyText: { padding: sizes.xl, textAlign: "center" },
  selectionOutline: {
    borderWidth: 3,
    borderColor: colors.primaryOnDark,
    borderRadius: sizes.radiusMd,
  },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.xs,
    minHeight: 22,
    paddingHorizontal: sizes.sm,
    borderRadius: sizes.radiusMd,
    backgroundColor: colors.scrim,
  },
});

export default commonStyles;
