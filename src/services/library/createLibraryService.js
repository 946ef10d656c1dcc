import {
  createCaptureDirectories,
  moveToTombstone,
  purgeCaptures,
  writeCapture,
} from "@/repositories/captureRepository";
import { buildCapture } from "@/repositories/captureSchema";
import { createStore } from "@/state/createStore";
import { createCaptureId } from "@/utils/createCaptureId";
import { createSerialQueue } from "@/utils/createSerialQueue";
import { createCaptureLoader } from "./createCaptureLoader";

/** Owns the list of loaded captures, newest first, and serialises every change to their rows. */
export function createLibraryService({ adapters }) {
  const store = createStore({
    captures: [],
    hasMore: true,
    hasLoadError: false,
  });
  const { prepareStorage, loadCapturesUntil, loadAllCaptures } =
    createCaptureLoader(adapters, store);
  const enqueueTask = createSerialQueue();

  function findCapture(captureId) {
    return store
      .getState()
      .captures.find((capture) => capture.id === captureId);
  }

  function publishCapture(updated) {
    const captures = store
      .getState()
      .captures.map((capture) =>
        capture.id === updated.id ? updated : capture,
      );
    store.mergeState({ captures });
  }

  function unlistCaptures(captureIds) {
    const captures = store
      .getState()
      .captures.filter(({ id }) => !captureIds.has(id));
    store.mergeState({ captures });
  }

  /** Rejects if a capture could not be moved to its tombstone; the ones before it are still deleted. */
  function removeCaptures(captureIds) {
    return enqueueTask(async () => {
      const removedIds = new Set();
      try {
        for (const captureId of captureIds) {
          await moveToTombstone(adapters, captureId);
          removedIds.add(captureId);
        }
      } finally {
        unlistCaptures(removedIds);
        await Promise.allSettled([purgeCaptures(adapters, [...removedIds])]);
      }
    });
  }

  /** Removes a capture that has no source. If that fails, launch recovery removes its files. */
  async function discardCapture(captureId) {
    await Promise.allSettled([removeCaptures([captureId])]);
    unlistCaptures(new Set([captureId]));
  }

  /** Stores a Capture with the status "recording", which screens do not list. */
  async function createCapture(fields) {
    const { getTimeMs, createId } = adapters.system;
    const capture = buildCapture({
      ...fields,
      id: createCaptureId(getTimeMs(), createId()),
    });
    await prepareStorage();
    try {
      await createCaptureDirectories(adapters, capture);
      await writeCapture(adapters, capture);
    } catch (error) {
      await discardCapture(capture.id);
      throw error;
    }
    store.mergeState({ captures: [capture, ...store.getState().captures] });
    return capture;
  }

  function changeCapture(captureId, fields, storeCapture) {
    return enqueueTask(async () => {
      const capture = findCapture(captureId);
      if (!capture) return;
      const updated = { ...capture, ...fields };
      await storeCapture(updated);
      publishCapture(updated);
    });
  }

  /** Applies `fields` only if they can be stored, and rejects otherwise. */
  function updateCapture(captureId, fields) {
    return changeCapture(captureId, fields, (capture) =>
      writeCapture(adapters, capture),
    );
  }

  /** Applies `fields` even on a full disk, because launch recovery derives a status from the files. */
  function updateStatus(captureId, fields) {
    return changeCapture(captureId, fields, (capture) =>
      Promise.allSettled([writeCapture(adapters, capture)]),
    );
  }

  return {
    store,
    loadCapturesUntil,
    loadAllCaptures,
    findCapture,
    createCapture,
    updateCapture,
    updateStatus,
    removeCaptures,
    discardCapture,
  };
}
