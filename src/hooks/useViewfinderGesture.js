import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useServices } from "./useServices";

/** Returns the viewfinder's gesture: pinch to zoom, or tap to focus and call `onFocus({ x, y })`. */
export function useViewfinderGesture(onFocus) {
  const { camera } = useServices();

  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        camera.setZoom(camera.store.getState().zoom * scaleChange),
      );
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x, y }) => {
        if (!camera.isReady() || !camera.store.getState().capabilities.canFocus)
          return;
        camera.getView().focusAt({ x, y });
        onFocus({ x, y });
      });
    return Gesture.Race(pinch, tap);
  }, [camera, onFocus]);
}
