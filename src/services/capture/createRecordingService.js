import { hasSpaceToComposite, reportWriteFailure } from "@/services/diskSpace";
import { createStore } from "@/state/createStore";
import { waitForState } from "@/state/waitForState";
import { getFramingFields } from "./getFramingFields";
import { recordSession, SPACE_MARGIN_MS } from "./recordSession";

/** `phase` moves idle → starting → recording → stopping → idle. */
const IDLE_STATE = { phase: "idle", startT: null, hasAudio: false };

export function createRecordingService(services) {
  const { adapters, settings, permissions, camera, library, toasts } = services;
  const store = createStore(IDLE_STATE);
  let session = null;

  function stopRecording() {
    if (store.getState().phase !== "recording") return;
    store.mergeState({ phase: "stopping" });
    camera.getView()?.stopRecording();
  }

  async function requestAudio() {
    if (!settings.store.getState().soundEnabled) return false;
    const isGranted = await permissions.requestAccess("microphone");
    if (!isGranted)
      toasts.showError("toasts.microphoneDenied", { linksToSettings: true });
    return isGranted;
  }

  async function runRecording() {
    if (!(await hasSpaceToComposite(adapters, 2 * SPACE_MARGIN_MS))) {
      toasts.showError("toasts.noSpace");
      return;
    }
    const hasAudio = await requestAudio();
    // The permission prompt deactivates the app, which stops the camera until the app returns.
    await waitForState(
      camera.store,
      ({ isFocused, status }) => !isFocused || status !== "starting",
    );

    const capture = await library.createCapture({
      kind: "video",
      ...getFramingFields(services),
    });
    if (!camera.canCapture()) {
      await library.discardCapture(capture.id);
      return;
    }
    const startT = adapters.system.getTimeMs();
    store.setState({ phase: "recording", startT, hasAudio });
    session = recordSession(services, {
      captureId: capture.id,
      startT,
      stopRecording,
    });
    await session.completion;
  }

  /** Resolves when the recording has ended and is queued for processing, or could not start. */
  async function startRecording() {
    if (store.getState().phase !== "idle" || !camera.canCapture()) return;
    store.mergeState({ phase: "starting" });
    try {
      await runRecording();
    } catch {
      await reportWriteFailure(services, "toasts.recordingFailed");
    } finally {
      session = null;
      store.setState(IDLE_STATE);
    }
  }

  function addMark() {
    if (store.getState().phase !== "recording") return;
    session.appendMark();
    toasts.showToast("toasts.marked");
  }

  camera.store.subscribe(() => {
    if (!camera.canCapture()) stopRecording();
  });

  return { store, startRecording, stopRecording, addMark };
}
