import { StyleSheet } from "react-native";
import IconButton from "@/components/common/IconButton";
import colors from "@/constants/colors";
import { formatClock } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";

export default function InspectButton({ lockId, startT, onInspect }) {
  return (
    <IconButton
      icon="information-circle-outline"
      color={colors.textSecondary}
      label={`${translateMessage("inspector.lockTitle")}, ${formatClock(startT)}`}
      onPress={() => onInspect({ lockId, startT })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.scrimClear },
});
