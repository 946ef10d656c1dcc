import { EMPTY_OVERLAY_STATE } from "@/overlay/overlayState";
import { getTrackChunkIndex, parseTrackChunk } from "@/overlay/trackCodec";
import { getCapturePaths } from "./paths";
import { writeTextAtomically } from "./temporaryFiles";

function getChunkPath(captureId, chunkIndex) {
  return `${getCapturePaths(captureId).trackDirectory}/${chunkIndex}.json`;
}

export function writeTrackChunk(adapters, captureId, chunkIndex, chunkText) {
  return writeTextAtomically(
    adapters,
    getChunkPath(captureId, chunkIndex),
    chunkText,
  );
}

/** Resolves with the text of a chunk, or null when it was never written. */
export function readTrackChunk({ files }, captureId, chunkIndex) {
  return files.readText(getChunkPath(captureId, chunkIndex));
}

/** Returns the OverlayState in force at `logTimeMs`. */
export async function readOverlayState(adapters, captureId, logTimeMs) {
  const chunkText = await readTrackChunk(
    adapters,
    captureId,
    getTrackChunkIndex(logTimeMs),
  );
  const entries = parseTrackChunk(chunkText).filter(
    (entry) => entry.t <= logTimeMs,
  );
  return Object.assign(
    {},
    EMPTY_OVERLAY_STATE,
    ...entries.map((entry) => entry.fields),
  );
}

export function readPhotoState(adapters, capture) {
  return readOverlayState(adapters, capture.id, 0);
}
