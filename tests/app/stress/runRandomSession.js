import { screen } from "@testing-library/react-native";
import { createSeededRandom } from "../../../dev/createSeededRandom";
import { cloneStorage } from "../../support/createServiceDriver";
import { listViolationsAfterRelaunch } from "../../support/listViolationsAfterRelaunch";
import { addPromptLatency } from "../support/addLatency";
import {
  pressButton,
  pressSystemBack,
  queryButton,
} from "../support/interactions";
import { advanceClock, performAction, renderApp } from "../support/renderApp";
import {
  captureFailedVideo,
  capturePhoto,
  captureVideo,
  storeCaptures,
} from "../support/storedCaptures";
import { createStepGenerator } from "./createStepGenerator";
import { injectStorageFaults } from "./injectStorageFaults";

const STEP_COUNT = 80;
const SETTLE_SECONDS = 5;
const MAX_BACK_PRESS_COUNT = 12;

/** Returns the live set of captures whose source the camera stored and whose deletion nobody confirmed. */
function trackProtectedIds({ services }) {
  const protectedIds = new Set();
  const view = services.camera.getView();
  for (const name of ["takePhoto", "recordVideo"]) {
    const captureSource = view[name];
    view[name] = async (directoryPath) => {
      const result = await captureSource(directoryPath);
      protectedIds.add(directoryPath.split("/")[1]);
      return result;
    };
  }
  const { deleteCaptures } = services.captureActions;
  services.captureActions.deleteCaptures = (captureIds) => {
    captureIds.forEach((id) => protectedIds.delete(id));
    return deleteCaptures(captureIds);
  };
  services.library.store
    .getState()
    .captures.forEach(({ id }) => protectedIds.add(id));
  return protectedIds;
}

/** Returns a function that tells whether the microphone was requested, or is open, with sound off. */
function trackMicrophoneMisuse({ services, permissions, camera }) {
  const isSoundOff = () => !services.settings.store.getState().soundEnabled;
  const { requestAccess } = permissions;
  let wasRequested = false;
  permissions.requestAccess = (name) => {
    wasRequested ||= name === "microphone" && isSoundOff();
    return requestAccess(name);
  };
  return function isMicrophoneMisused() {
    const isOpen =
      services.camera.getView() !== null && camera.getProps().isAudioEnabled;
    return wasRequested || (isOpen && isSoundOff());
  };
}

// React renders when an act() ends, so a load that depends on an earlier one needs a further act().
async function settlePendingWork() {
  for (let second = 0; second < SETTLE_SECONDS; second++)
    await advanceClock(1000);
}

/** Returns to an idle camera as a user would, and describes whatever does not come to rest. */
async function listStuckStates(app) {
  await settlePendingWork();
  const isLoading = screen.queryAllByLabelText("Loading…").length > 0;
  for (
    let count = 0;
    count < MAX_BACK_PRESS_COUNT && app.getPathname() !== "/";
    count++
  )
    await pressSystemBack();
  for (const name of ["Stop recording", "Retry"])
    if (queryButton(name)) await pressButton(name);
  await settlePendingWork();

  const { library, sharing } = app.services;
  const stuckStates = {
    "a screen is still loading": isLoading,
    "the camera cannot record": !screen.queryByRole("button", {
      name: "Start recording",
      disabled: false,
    }),
    "the recorder is running": app.camera.isRecording(),
    "the wake lock is held": app.keepAwake.isHeld,
    "sharing is busy": sharing.isBusyStore.getState(),
    "a capture is unfinished": library.store
      .getState()
      .captures.some(
        ({ status }) => status === "recording" || status === "processing",
      ),
  };
  return Object.keys(stuckStates).filter((name) => stuckStates[name]);
}

/**
 * Makes STEP_COUNT random inputs, each followed by one of `stepDelaysMs`, then removes every fault.
 * Returns the `steps` made and the `violations` found.
 */
export async function runRandomSession(seed, stepDelaysMs) {
  const getRandom = createSeededRandom(seed);
  const { adapters } = await storeCaptures([
    capturePhoto,
    captureVideo,
    captureFailedVideo,
  ]);
  const app = await renderApp("/", {
    adapters,
    settings: { soundEnabled: seed % 2 === 0 },
  });
  const setFailureRate = injectStorageFaults(adapters, getRandom);
  addPromptLatency(app, 300);
  const protectedIds = trackProtectedIds(app);
  const isMicrophoneMisused = trackMicrophoneMisuse(app);
  const performStep = createStepGenerator(app, { getRandom, setFailureRate });
  const takeSnapshot = () => ({
    adapters: cloneStorage(adapters),
    protectedIds: [...protectedIds],
  });

  const steps = [];
  const violations = [];
  while (steps.length < STEP_COUNT) {
    const delayMs = stepDelaysMs[Math.floor(getRandom() * stepDelaysMs.length)];
    await performAction(() => steps.push(performStep()), delayMs);
    if (isMicrophoneMisused())
      violations.push(`microphone use with sound off at step ${steps.length}`);
  }
  const interruptedSnapshot = takeSnapshot();

  await performAction(() => app.lifecycle.setActive(false));
  setFailureRate(0);
  app.files.setFreeBytes(1e10);
  app.permissions.setStatus("camera", "granted");
  await performAction(() => app.lifecycle.setActive(true));
  violations.push(...(await listStuckStates(app)));

  screen.unmount();
  for (const snapshot of [interruptedSnapshot, takeSnapshot()])
    violations.push(...(await listViolationsAfterRelaunch(snapshot)));
  return { steps, violations };
}
