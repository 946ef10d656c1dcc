import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import colors from "@/constants/colors";
import { ANIMATION_DURATION_MS } from "@/constants/sizes";
import { useFadeOut } from "@/hooks/useFadeOut";
import { useServices } from "@/hooks/useServices";

/** Dims the frame for each photo. A white flash would dazzle in a dark room. */
export default function ShutterDimmer() {
  const { photos } = useServices();
  const [fadeStyle, startFade] = useFadeOut(ANIMATION_DURATION_MS);
  useEffect(
    () => photos.shutterCountStore.subscribe(startFade),
    [photos, startFade],
  );
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.dimmer, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dimmer: { pointerEvents: "none", backgroundColor: colors.backdrop },
});
