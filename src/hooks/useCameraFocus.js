import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useServices } from "./useServices";

/** Runs the camera, inference and sensors only while the calling screen has the navigation focus. */
export function useCameraFocus() {
  const { camera } = useServices();
  useFocusEffect(
    useCallback(() => {
      camera.setFocused(true);
      return () => camera.setFocused(false);
    }, [camera]),
  );
}
