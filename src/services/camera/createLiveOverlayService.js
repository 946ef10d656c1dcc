import { POSE_TIMEOUT_MS } from "@/constants/locks";
import {
  findStrongestReason,
  listLockedIds,
  updateLocks,
} from "@/detection/locks";
import { EMPTY_OVERLAY_STATE } from "@/overlay/overlayState";
import { startReadings } from "@/readings/startReadings";
import { createStore } from "@/state/createStore";

// Mean pixel values (0–255). The gap between them prevents the hint from flickering.
const DARK_BRIGHTNESS = 22;
const LIT_BRIGHTNESS = 32;

/** Combines poses, readings and settings into the live OverlayState. */
export function createLiveOverlayService({ adapters, settings, camera }) {
  const store = createStore(EMPTY_OVERLAY_STATE);
  const lockCountStore = createStore(0);
  const isDarkStore = createStore(false);
  let lockCounters = [];
  let poseTimeoutId;
  let readings = null;

  function clearPose() {
    clearTimeout(poseTimeoutId);
    lockCounters = [];
    isDarkStore.setState(false);
    store.mergeState({ pose: null, lockReason: null });
  }

  function handlePoseFrame(poseFrame) {
    // An inference that was running when the camera stopped still delivers its result.
    if (!camera.isReady()) return;
    camera.clearDetectionError();
    clearTimeout(poseTimeoutId);
    poseTimeoutId = setTimeout(clearPose, POSE_TIMEOUT_MS);

    const previousIds = listLockedIds(lockCounters);
    lockCounters = updateLocks(
      lockCounters,
      poseFrame.persons,
      store.getState().threshold,
    );
    const lockedIds = listLockedIds(lockCounters);
    const persons = poseFrame.persons.map((person) => ({
      ...person,
      isLocked: lockedIds.includes(person.id),
    }));
    store.mergeState({
      pose: { ...poseFrame, persons },
      lockReason: findStrongestReason(lockCounters),
    });
    isDarkStore.setState(
      poseFrame.brightness <
        (isDarkStore.getState() ? LIT_BRIGHTNESS : DARK_BRIGHTNESS),
    );

    if (lockedIds.some((id) => !previousIds.includes(id))) {
      // The tap is optional feedback, so its failure is not reported.
      adapters.haptics.playLockTap().catch(() => {});
      lockCountStore.setState(lockCountStore.getState() + 1);
    }
  }

  settings.store.subscribe(({ look, threshold, readingsOverlay }) => {
    store.mergeState({ look, threshold, isReadingsVisible: readingsOverlay });
  });

  camera.store.subscribe(({ isRunning, status }, previous) => {
    if (status !== "ready" && previous.status === "ready") clearPose();
    if (isRunning === previous.isRunning) return;
    if (isRunning) {
      readings = startReadings({
        sensors: adapters.sensors,
        getTimeMs: adapters.system.getTimeMs,
        onReading: (reading) => store.mergeState({ reading }),
      });
    } else {
      readings.stopReadings();
      store.mergeState({ reading: null });
    }
  });

  return {
    store,
    lockCountStore,
    isDarkStore,
    handlePoseFrame,
    resetBaseline: () => readings?.resetBaseline(),
  };
}
