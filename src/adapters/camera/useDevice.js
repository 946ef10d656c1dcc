import { useEffect } from "react";
import { getCameraDevice, useCameraDevices } from "react-native-vision-camera";
import { useLatestRef } from "./useLatestRef";

/** Android reports an empty device list until CameraX has initialised. */
const DEVICE_LIST_TIMEOUT_MS = 3000;
const NO_CAMERA_ERROR = {
  code: "no-camera",
  message: "The device list has no back or front camera",
};

/** Returns the camera for `facing`, or the other one if the phone has only that. */
export function useDevice(facing, onError) {
  const devices = useCameraDevices().filter(
    ({ formats }) => formats.length > 0,
  );
  const back = getCameraDevice(devices, "back");
  const front = getCameraDevice(devices, "front");
  const device = facing === "front" ? (front ?? back) : (back ?? front);
  const hasDevice = device !== undefined;

  const onErrorRef = useLatestRef(onError);
  useEffect(() => {
    if (hasDevice) return undefined;
    const timer = setTimeout(
      () => onErrorRef.current(NO_CAMERA_ERROR),
      DEVICE_LIST_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasDevice, onErrorRef]);

  return { device, canFlip: back !== undefined && front !== undefined };
}
