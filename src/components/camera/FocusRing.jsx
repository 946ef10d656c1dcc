import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import colors from "@/constants/colors";
import { useFadeOut } from "@/hooks/useFadeOut";

const RING_RADIUS = 32;
const FADE_DURATION_MS = 900;

export default function FocusRing({ point }) {
  const [fadeStyle, startFade] = useFadeOut(FADE_DURATION_MS);
  useEffect(startFade, [point, startFade]);
  return (
    <Animated.View
      style={[
        styles.ring,
        { left: point.x - RING_RADIUS, top: point.y - RING_RADIUS },
        fadeStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    pointerEvents: "none",
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderWidth: 2,
    borderColor: colors.emf,
    borderRadius: RING_RADIUS,
  },
});
