import { readCaptureRows } from "@/repositories/captureRepository";
import { recoverCapture } from "./recoverCapture";
import { recoverStorage } from "./recoverStorage";

const PAGE_SIZE = 48;
const BULK_PAGE_SIZE = 250;

/** Pages the captures of earlier launches into `store`, newest first, and recovers unfinished ones. */
export function createCaptureLoader(adapters, store) {
  let recovery = null;
  let pendingPage = null;

  /** Runs launch recovery once. Resolves with the mutable list of ids that are not loaded yet. */
  function prepareStorage() {
    recovery ??= recoverStorage(adapters).catch((error) => {
      recovery = null;
      throw error;
    });
    return recovery;
  }

  async function readCaptures(captureIds) {
    const rows =
      captureIds.length > 0 ? await readCaptureRows(adapters, captureIds) : [];
    const captures = [];
    for (const [index, row] of rows.entries()) {
      captures.push(
        row?.status === "ready"
          ? row
          : await recoverCapture(adapters, captureIds[index], row),
      );
    }
    return captures.filter(Boolean);
  }

  async function appendPage(pageSize) {
    try {
      const unloadedIds = await prepareStorage();
      const page = await readCaptures(unloadedIds.slice(0, pageSize));
      unloadedIds.splice(0, pageSize);
      store.setState({
        captures: [...store.getState().captures, ...page],
        hasMore: unloadedIds.length > 0,
        hasLoadError: false,
      });
    } catch {
      store.mergeState({ hasLoadError: true });
    }
  }

  function loadPage(pageSize) {
    pendingPage ??= appendPage(pageSize).finally(() => {
      pendingPage = null;
    });
    return pendingPage;
  }

  /** Loads pages until `isSatisfied(captures)` holds, none is left, or one fails. */
  async function loadCapturesUntil(isSatisfied, pageSize = PAGE_SIZE) {
    while (
      store.getState().hasMore &&
      !isSatisfied(store.getState().captures)
    ) {
      await loadPage(pageSize);
      if (store.getState().hasLoadError) return;
    }
  }

  return {
    prepareStorage,
    loadCapturesUntil,
    loadAllCaptures: () => loadCapturesUntil(() => false, BULK_PAGE_SIZE),
  };
}
