import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { LOOKS } from "@/constants/captures";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import AppPressable from "./AppPressable";
import AppText from "./AppText";

const LOOK_IMAGES = {
  normal: require("../../../assets/images/look-normal.jpg"),
  thermal: require("../../../assets/images/look-thermal.jpg"),
  night: require("../../../assets/images/look-night.jpg"),
  crt: require("../../../assets/images/look-crt.jpg"),
};

export default function LookTiles({ value, onChange, style }) {
  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={translateMessage("camera.look")}
      style={[styles.group, style]}
    >
      {LOOKS.map((look) => (
        <AppPressable
          key={look}
          accessibilityRole="radio"
          aria-checked={look === value}
          onPress={() => onChange(look)}
          style={styles.tile}
        >
          <View style={styles.picture}>
            <Image
              alt=""
              source={LOOK_IMAGES[look]}
              style={StyleSheet.absoluteFill}
            />
            {look === value && (
              <View
                style={[StyleSheet.absoluteFill, commonStyles.selectionOutline]}
              />
            )}
          </View>
          <AppText
            variant="smallLabel"
            isCompact
            color={look === value ? colors.text : colors.textSecondary}
            style={commonStyles.centeredText}
          >
            {translateMessage(`looks.${look}`)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: sizes.sm },
  tile: { flex: 1, gap: 6 },
  picture: { aspectRatio: 1, borderRadius: sizes.radiusMd, overflow: "hidden" },
});
