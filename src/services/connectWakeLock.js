/** Keeps the screen on while recording or processing: auto-lock would stop the one and restart the other. */
export function connectWakeLock({ adapters, recording, processing }) {
  let isHeld = false;

  function updateWakeLock() {
    const isNeeded =
      recording.store.getState().phase !== "idle" ||
      Object.keys(processing.store.getState()).length > 0;
    if (isNeeded === isHeld) return;
    isHeld = isNeeded;
    const request = isNeeded
      ? adapters.keepAwake.acquireWakeLock()
      : adapters.keepAwake.releaseWakeLock();
    // Android rejects while there is no activity, and therefore no window to keep on.
    request.catch(() => {});
  }

  recording.store.subscribe(updateWakeLock);
  processing.store.subscribe(updateWakeLock);
}
