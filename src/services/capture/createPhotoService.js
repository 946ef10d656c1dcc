import { computeForm } from "@/detection/qualification";
import { createTrackBuffer } from "@/overlay/createTrackBuffer";
import { getCapturePaths } from "@/repositories/paths";
import { writeTrackChunk } from "@/repositories/trackRepository";
import { reportWriteFailure } from "@/services/diskSpace";
import { createStore } from "@/state/createStore";
import { rebaseWord } from "./createSessionWriter";
import { getFramingFields } from "./getFramingFields";

const PHOTO_ON_LOCK_INTERVAL_MS = 10000;

export function createPhotoService(services) {
  const { adapters, settings, camera, liveOverlay, library, processing } =
    services;
  const shutterCountStore = createStore(0);
  let lastAutomaticPhotoMs = -Infinity;

  /** Takes a photo with the OverlayState at the time of the call. Calls may overlap. */
  async function takePhoto() {
    if (!camera.canCapture()) return;
    const overlayState = rebaseWord(
      liveOverlay.store.getState(),
      adapters.system.getTimeMs(),
    );
    const [{ chunkText }] = createTrackBuffer(overlayState).takeChunks(1);
    shutterCountStore.setState(shutterCountStore.getState() + 1);

    const releaseHold = camera.acquireHold();
    let capture = null;
    try {
      const peakForm = computeForm(overlayState.pose?.persons ?? []);
      capture = await library.createCapture({
        kind: "photo",
        peakForm,
        ...getFramingFields(services),
      });
      await writeTrackChunk(adapters, capture.id, 0, chunkText);
      await camera
        .getView()
        .takePhoto(getCapturePaths(capture.id).sourceDirectory);
    } catch {
      await reportWriteFailure(services, "toasts.photoFailed");
      if (capture) await library.discardCapture(capture.id);
      return;
    } finally {
      releaseHold();
    }
    await processing.enqueueCapture(capture.id);
  }

  liveOverlay.lockCountStore.subscribe(() => {
    const nowMs = adapters.system.getTimeMs();
    if (
      !settings.store.getState().photoOnLock ||
      nowMs - lastAutomaticPhotoMs < PHOTO_ON_LOCK_INTERVAL_MS
    )
      return;
    lastAutomaticPhotoMs = nowMs;
    takePhoto();
  });

  return { shutterCountStore, takePhoto };
}
