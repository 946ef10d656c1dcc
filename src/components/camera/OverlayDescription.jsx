import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { usePolledValue } from "@/hooks/usePolledValue";
import { useServices } from "@/hooks/useServices";
import { describeOverlay } from "@/i18n/describeOverlay";

const DESCRIPTION_INTERVAL_MS = 1000;

/** The canvas's text equivalent. It is polled, so that a pose update never causes a render. */
export default function OverlayDescription() {
  const { liveOverlay } = useServices();
  const getDescription = useCallback(
    () => describeOverlay(liveOverlay.store.getState()),
    [liveOverlay],
  );
  const description = usePolledValue(getDescription, DESCRIPTION_INTERVAL_MS);
  return (
    <View
      accessible
      accessibilityRole="image"
      aria-label={description}
      style={StyleSheet.absoluteFill}
    />
  );
}
