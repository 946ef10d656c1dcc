import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "@/constants/colors";
import commonStyles from "@/styles/common.styles";
import { getDirectionStyle } from "@/styles/direction.styles";

/** A screen whose content starts below the status bar. An open `sheet` covers it, for screen readers too. */
export default function Screen({
  children,
  sheet = null,
  isFullBleed = false,
  onLayout,
}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, getDirectionStyle()]} onLayout={onLayout}>
      <View
        aria-hidden={sheet !== null}
        collapsable={false}
        style={[commonStyles.fill, !isFullBleed && { paddingTop: insets.top }]}
      >
        {children}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
});
