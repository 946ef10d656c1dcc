import { createStore } from "@/state/createStore";
import { clampNumber } from "@/utils/numbers";

const HOLD_TIMEOUT_MS = 3000;

const INITIAL_STATE = {
  /** "starting", "ready", "no-camera" or "error". */
  status: "starting",
  isFocused: false,
  isRunning: false,
  /** Changes on Retry, which mounts a new CameraView. */
  mountCount: 0,
  /** "model" or "frame" while the preview runs without detection. */
  detectionError: null,
  capabilities: {
    hasTorch: false,
    minZoom: 1,
    maxZoom: 1,
    canFocus: false,
    canFlip: false,
  },
  facing: "back",
  isTorchOn: false,
  zoom: 1,
  /** The ratio of the visible crop, which the Camera screen reports. */
  aspectRatio: null,
};

/** Holds the state of the CameraView adapter. It runs only while focused or held, in the foreground and permitted. */
export function createCameraService({ adapters, permissions }) {
  const store = createStore(INITIAL_STATE);
  const holds = new Set();
  let view = null;

  function updateRunning() {
    const { isFocused, isRunning, status } = store.getState();
    const shouldRun =
      (isFocused || holds.size > 0) &&
      adapters.lifecycle.isActive() &&
      permissions.store.getState().camera === true;
    if (shouldRun === isRunning) return;
    store.mergeState({
      isRunning: shouldRun,
      status: status === "ready" ? "starting" : status,
    });
  }

  /**
   * Keeps the current camera running after a blur, because stopping or switching it aborts a photo.
   * Returns the function that releases the hold, which otherwise expires after HOLD_TIMEOUT_MS.
   */
  function acquireHold() {
    const timeoutId = setTimeout(releaseHold, HOLD_TIMEOUT_MS);
    function releaseHold() {
      clearTimeout(timeoutId);
      holds.delete(timeoutId);
      updateRunning();
    }
    holds.add(timeoutId);
    return releaseHold;
  }

  function restartCamera() {
    store.mergeState({
      status: "starting",
      detectionError: null,
      mountCount: store.getState().mountCount + 1,
    });
  }

  adapters.lifecycle.addListener(updateRunning);
  permissions.store.subscribe(updateRunning);

  return {
    store,
    acquireHold,
    restartCamera,
    getView: () => view,
    isReady: () => store.getState().status === "ready",

    canCapture() {
      const { status, isFocused } = store.getState();
      return status === "ready" && isFocused;
    },

    attachView(nextView) {
      view = nextView;
    },

    setFocused(isFocused) {
      store.mergeState({ isFocused });
      updateRunning();
    },

    setAspectRatio(aspectRatio) {
      store.mergeState({ aspectRatio });
    },

    handleReady(capabilities) {
      if (store.getState().isRunning)
        store.mergeState({ status: "ready", capabilities });
    },

    handleError({ code }) {
      if (code === "model" || code === "frame")
        store.mergeState({ detectionError: code });
      else
        store.mergeState({
          status: code === "no-camera" ? "no-camera" : "error",
        });
    },

    clearDetectionError() {
      if (store.getState().detectionError)
        store.mergeState({ detectionError: null });
    },

    flipCamera() {
      const { status } = store.getState();
      // Two flips before a render leave the props unchanged, so the view would never report ready.
      if (status === "starting" || holds.size > 0) return;
      const facing = store.getState().facing === "back" ? "front" : "back";
      store.mergeState({ facing, status: "starting", zoom: 1 });
      if (status !== "ready") restartCamera();
    },

    toggleTorch() {
      store.mergeState({ isTorchOn: !store.getState().isTorchOn });
    },

    setZoom(zoom) {
      const { minZoom, maxZoom } = store.getState().capabilities;
      store.mergeState({ zoom: clampNumber(zoom, minZoom, maxZoom) });
    },
  };
}
