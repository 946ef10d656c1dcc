/** Keeps the screen on while recording or processing: auto-lock would stop the one and restart the other. */
export function connectWakeLock({ adapters, recording, processing }) {
  let isHeld = false;

  function updateWakeLock() {
    const isNeeded =
      recording.store.getState().phase !== "idle" ||
      Object.keys(processing.store.getState()).length > 0;
    if (isNeeded === isHeld) return;
    isHeld = isNeeded;
    if (isNeeded) adapters.keepAwake.acquireWakeLock();
    else adapters.keepAwake.releaseWakeLock();
  }

  recording.store.subscribe(updateWakeLock);
  processing.store.subscribe(updateWakeLock);
}
