import { StyleSheet, View } from "react-native";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import IconRow from "./IconRow";

/** The whole row is the switch, so that it is one large target and one screen-reader element. */
export default function SwitchRow({
  title,
  hint,
  value,
  onChange,
  ...rowProps
}) {
  return (
    <IconRow
      accessibilityRole="switch"
      aria-label={title}
      accessibilityHint={hint}
      aria-checked={value}
      title={title}
      hint={hint}
      onPress={() => onChange(!value)}
      {...rowProps}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </IconRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: sizes.xxs,
    alignItems: "flex-start",
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.track,
  },
  checkedTrack: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.white,
  },
});
