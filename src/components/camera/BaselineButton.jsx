import { Pressable, StyleSheet } from "react-native";
import colors from "@/constants/colors";
import { PANEL_MARGIN, PANEL_RADIUS } from "@/constants/overlay";
import { useServices } from "@/hooks/useServices";
import { translateMessage } from "@/i18n/translate";
import { computePanelArea } from "@/overlay/geometry";

// In the overlay's design units. The drawn panel's width varies slightly with the language.
const TARGET_SIZE = { width: 150, height: 90 };

/** An invisible button over the readings panel that the canvas draws. */
export default function BaselineButton({ layout }) {
  const { liveOverlay, toasts } = useServices();
  const { left, top, scale } = computePanelArea({
    ...layout.frame,
    insets: layout.insets,
  });
  const bounds = {
    top,
    left: left + PANEL_MARGIN * scale,
    width: TARGET_SIZE.width * scale,
    height: TARGET_SIZE.height * scale,
  };

  function resetBaseline() {
    liveOverlay.resetBaseline();
    toasts.showToast("toasts.baselineReset");
  }

  return (
    <Pressable
      accessibilityRole="button"
      aria-label={translateMessage("camera.resetBaseline")}
      onPress={resetBaseline}
      style={({ pressed }) => [
        styles.target,
        bounds,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { position: "absolute", borderRadius: PANEL_RADIUS },
  pressed: { backgroundColor: colors.primaryHighlight },
});
