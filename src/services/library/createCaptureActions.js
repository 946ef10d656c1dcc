import { deleteSource } from "@/repositories/captureRepository";
import { reportWriteFailure } from "@/services/diskSpace";
import { createDeduplicator } from "@/utils/createDeduplicator";
import { createSerialQueue } from "@/utils/createSerialQueue";
import { normalizeTitle, validateTitle } from "@/utils/titles";
import { createLockClip, createReexport } from "./deriveCapture";

/** The user's actions on stored captures. Each reports its own failure in a toast. */
export function createCaptureActions(services) {
  const { adapters, library, processing, toasts } = services;
  // Deleting a source waits until every earlier clip or export has copied it.
  const enqueueTask = createSerialQueue();
  // A double tap must not make two copies.
  const runOnce = createDeduplicator();

  /** Resolves with whether `action` succeeded. */
  async function attemptAction(failureMessageKey, action) {
    try {
      await action();
      return true;
    } catch {
      await reportWriteFailure(services, failureMessageKey);
      return false;
    }
  }

  async function deleteCaptures(captureIds) {
    await Promise.all(captureIds.map(processing.cancelCapture));
    if (captureIds.includes(toasts.store.getState()?.capture?.id))
      toasts.dismissToast();
    await library.removeCaptures(captureIds);
  }

  async function removeOriginals() {
    await library.loadAllCaptures();
    for (const capture of library.store
      .getState()
      .captures.filter(hasRemovableOriginal)) {
      await library.updateStatus(
        capture.id,
        await deleteSource(adapters, capture.id),
      );
    }
  }

  async function saveToPhotos(capture) {
    if (!(await adapters.permissions.requestAccess("photoLibrary"))) {
      toasts.showError("toasts.photoLibraryDenied", { linksToSettings: true });
      return;
    }
    await runOnce(`save:${capture.id}`, () =>
      adapters.photoLibrary.saveFile(capture.filePath),
    );
    await library.updateStatus(capture.id, { savedToLibrary: true });
    toasts.showToast("capture.savedToPhotos");
  }

  async function renameCapture(captureId, text) {
    const titleError = validateTitle(text);
    if (titleError) throw new Error(`title is invalid: ${titleError}`);
    await library.updateCapture(captureId, { title: normalizeTitle(text) });
  }

  return {
    deleteCaptures: (captureIds) =>
      attemptAction("toasts.deleteFailed", () =>
        enqueueTask(() => deleteCaptures(captureIds)),
      ),
    removeOriginals: () =>
      attemptAction("toasts.deleteFailed", () => enqueueTask(removeOriginals)),
    saveToPhotos: (capture) =>
      attemptAction("toasts.notSaved", () => saveToPhotos(capture)),
    renameCapture: (captureId, text) =>
      attemptAction("toasts.notSaved", () => renameCapture(captureId, text)),
    saveLockAsClip: (capture, lock) =>
      runOnce(`clip:${capture.id}:${lock.lockId}`, () =>
        enqueueTask(() => createLockClip(services, capture, lock)),
      ),
    exportAgain: (capture, options) =>
      runOnce(`export:${capture.id}:${JSON.stringify(options)}`, () =>
        enqueueTask(() => createReexport(services, capture, options)),
      ),
  };
}

/** The raw source of an unfinished or failed capture is its only copy, and is never removable. */
export function hasRemovableOriginal(capture) {
  return capture.status === "ready" && capture.sourcePath !== null;
}
