import { encodeOverlayFields, TRACK_CHUNK_MS } from "./trackCodec";

/** Collects OverlayState changes in log time and cuts them into self-contained chunks. */
export function createTrackBuffer(initialState) {
  let chunkIndex = 0;
  let entries = [[0, encodeOverlayFields(initialState)]];

  return {
    /** Entries may arrive out of order, because a pose carries the time of its camera frame. */
    appendFields(t, fields) {
      entries.push([
        Math.max(t, chunkIndex * TRACK_CHUNK_MS),
        encodeOverlayFields(fields),
      ]);
    },

    /** Removes and returns `{ chunkIndex, chunkText }` for every chunk before `endChunkIndex`. */
    takeChunks(endChunkIndex) {
      const chunks = [];
      for (; chunkIndex < endChunkIndex; chunkIndex++) {
        const endT = (chunkIndex + 1) * TRACK_CHUNK_MS;
        const chunkEntries = entries
          .filter(([t]) => t < endT)
          .sort(([firstT], [secondT]) => firstT - secondT);
        const finalState = Object.assign(
          {},
          ...chunkEntries.map(([, fields]) => fields),
        );
        entries = [[endT, finalState], ...entries.filter(([t]) => t >= endT)];
        chunks.push({ chunkIndex, chunkText: JSON.stringify(chunkEntries) });
      }
      return chunks;
    },
  };
}
