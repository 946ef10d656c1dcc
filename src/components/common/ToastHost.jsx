import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import commonStyles from "@/styles/common.styles";
import { TOP_BAR_HEIGHT } from "@/utils/viewfinderLayout";
import Toast from "./Toast";

/** Shows the current toast below the top bar of every screen, where it covers no button. */
export default function ToastHost() {
  const toast = useStore(useServices().toasts.store);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        commonStyles.passesTouches,
        styles.host,
        { top: insets.top + TOP_BAR_HEIGHT + sizes.xs },
      ]}
    >
      {toast && <Toast key={toast.id} toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: sizes.md, right: sizes.md },
});
