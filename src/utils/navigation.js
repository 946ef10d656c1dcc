import { router } from "expo-router";

let isBackQueued = false;

export function openCamera() {
  router.dismissTo("/");
}

export function openCapture(captureId) {
  router.navigate(`/gallery/${captureId}`);
}

/** Goes back one screen, also when a busy JavaScript thread receives several taps in one task. */
export function navigateBack() {
  if (isBackQueued) return;
  isBackQueued = true;
  queueMicrotask(() => {
    isBackQueued = false;
  });
  if (router.canGoBack()) router.back();
  else openCamera();
}
