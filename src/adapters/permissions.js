import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-media-library";
import { Linking } from "react-native";
import { Camera } from "react-native-vision-camera";

const IS_WRITE_ONLY = true;

const PERMISSIONS = {
  camera: {
    getStatus: () => Camera.getCameraPermissionStatus(),
    requestStatus: () => Camera.requestCameraPermission(),
  },
  microphone: {
    getStatus: () => Camera.getMicrophonePermissionStatus(),
    requestStatus: () => Camera.requestMicrophonePermission(),
  },
  photoLibrary: {
    getStatus: async () => (await getPermissionsAsync(IS_WRITE_ONLY)).status,
    requestStatus: async () =>
      (await requestPermissionsAsync(IS_WRITE_ONLY)).status,
  },
};

export async function isGranted(name) {
  return (await PERMISSIONS[name].getStatus()) === "granted";
}

export async function requestAccess(name) {
  // On Android every request pauses the activity, even when the permission is already granted.
  if (await isGranted(name)) return true;
  return (await PERMISSIONS[name].requestStatus()) === "granted";
}

export function openSettings() {
  return Linking.openSettings();
}
