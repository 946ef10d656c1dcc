import { useImperativeHandle, useLayoutEffect, useState } from "react";
import { createCameraController } from "./createCameraController";

/** Attaches the ref methods of CameraView to `ref` and returns them. */
export function useCameraMethods(ref, cameraRef, { isActive, isAudioEnabled }) {
  const [controller] = useState(() => createCameraController(cameraRef));

  useLayoutEffect(() => {
    controller.updateProps({ isActive, isAudioEnabled });
  }, [controller, isActive, isAudioEnabled]);
  useLayoutEffect(() => controller.handleUnmount, [controller]);
  useImperativeHandle(ref, () => controller.methods, [controller]);

  return controller.methods;
}
