import { router } from "expo-router";

export function openCamera() {
  router.dismissTo("/");
}

export function openCapture(captureId) {
  router.navigate(`/gallery/${captureId}`);
}

export function navigateBack() {
  if (router.canGoBack()) router.back();
  else openCamera();
}
