import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const WAKE_LOCK_TAG = "pareido";

export function acquireWakeLock() {
  return activateKeepAwakeAsync(WAKE_LOCK_TAG);
}

export function releaseWakeLock() {
  return deactivateKeepAwake(WAKE_LOCK_TAG);
}
