import { ActivityIndicator, StyleSheet } from "react-native";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { translateMessage } from "@/i18n/translate";

export default function LoadingIndicator() {
  return (
    <ActivityIndicator
      accessibilityLabel={translateMessage("common.loading")}
      color={colors.primaryOnDark}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: sizes.xxl },
});
