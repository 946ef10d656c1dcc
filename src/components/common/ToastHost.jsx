import { usePathname } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import commonStyles from "@/styles/common.styles";
import { TOP_BAR_HEIGHT } from "@/utils/viewfinderLayout";
import Toast from "./Toast";

const CAMERA_CONTROLS_CLEARANCE = 198;

/** Shows the current toast below the header or, on the Camera, above the controls and clear of the readings. */
export default function ToastHost() {
  const toast = useStore(useServices().toasts.store);
  const insets = useSafeAreaInsets();
  const isCamera = usePathname() === "/";
  const position = isCamera
    ? { bottom: insets.bottom + CAMERA_CONTROLS_CLEARANCE }
    : { top: insets.top + TOP_BAR_HEIGHT + sizes.xs };
  return (
    <View style={[commonStyles.passesTouches, styles.host, position]}>
      {toast && <Toast key={toast.id} toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: sizes.md, right: sizes.md },
});
