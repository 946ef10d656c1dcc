import { useEffect } from "react";
import { useServices } from "./useServices";
import { useStore } from "./useStore";

/** Requests camera access once per launch. Returns whether it is granted, or null while the prompt is open. */
export function useCameraAccess() {
  const { permissions } = useServices();
  const isGranted = useStore(permissions.store, (state) => state.camera);

  useEffect(() => {
    if (isGranted === null) permissions.requestAccess("camera");
  }, [isGranted, permissions]);

  return isGranted;
}
