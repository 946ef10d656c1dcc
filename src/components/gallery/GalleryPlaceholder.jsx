import { StyleSheet, View } from "react-native";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { translateMessage } from "@/i18n/translate";
import galleryStyles from "@/styles/gallery.styles";
import { GALLERY_COLUMN_COUNT } from "@/utils/buildGalleryRows";
import { listIntegers } from "@/utils/numbers";

const ROW_OPACITIES = [1, 0.7, 0.4];

export default function GalleryPlaceholder() {
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={translateMessage("common.loading")}
      style={styles.placeholder}
    >
      <View style={styles.heading} />
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[galleryStyles.tileRow, { opacity }]}>
          {listIntegers(1, GALLERY_COLUMN_COUNT).map((column) => (
            <View
              key={column}
              style={[galleryStyles.cell, galleryStyles.tile]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: sizes.lg },
  heading: {
    width: 96,
    height: 20,
    marginBottom: sizes.md,
    borderRadius: sizes.radiusSm,
    backgroundColor: colors.control,
  },
});
