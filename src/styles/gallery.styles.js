import { StyleSheet } from "react-native";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";

const TILE_GAP = 6;

const galleryStyles = StyleSheet.create({
  tileRow: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1, aspectRatio: 3 / 4 },
  tile: {
    flex: 1,
    borderRadius: sizes.radiusMd,
    overflow: "hidden",
    backgroundColor: colors.card,
  },
});

export default galleryStyles;
