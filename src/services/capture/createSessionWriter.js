import { createTrackBuffer } from "@/overlay/createTrackBuffer";
import { getTrackChunkIndex } from "@/overlay/trackCodec";
import { writeEventChunk } from "@/repositories/sessionLogRepository";
import { writeTrackChunk } from "@/repositories/trackRepository";
import { createEventBuffer } from "@/sessionLog/createEventBuffer";
import { createSerialQueue } from "@/utils/createSerialQueue";

// A chunk stays open for poses whose inference was still running when its interval ended.
const CHUNK_CLOSE_DELAY_MS = 1500;

function selectChangedFields(state, previousState) {
  return Object.fromEntries(
    Object.entries(state).filter(
      ([name, value]) => value !== previousState[name],
    ),
  );
}

/** Returns `fields` with the word's onset measured from the Unix time `startT`. */
export function rebaseWord(fields, startT) {
  if (!fields.word) return fields;
  return {
    ...fields,
    word: { ...fields.word, startT: Math.round(fields.word.startT - startT) },
  };
}

/**
 * Streams the overlay track and the session log of one recording to storage. Log time 0 is the Unix
 * time `startT`. A failed write is reported to `onError` and attempted again with the next chunk.
 */
export function createSessionWriter(
  adapters,
  { captureId, startT, initialState, onError },
) {
  const firstState = rebaseWord(initialState, startT);
  const trackBuffer = createTrackBuffer(firstState);
  const eventBuffer = createEventBuffer();
  const enqueueTask = createSerialQueue();
  const pendingWrites = [];
  let lastPoseT = 0;
  eventBuffer.appendFields(0, firstState, firstState);

  function getLogTime(unixTimeMs = adapters.system.getTimeMs()) {
    return Math.round(unixTimeMs - startT);
  }

  async function runPendingWrites() {
    while (pendingWrites.length > 0) {
      await pendingWrites[0]();
      pendingWrites.shift();
    }
  }

  function writeChunks(trackChunks) {
    for (const { chunkIndex, chunkText } of trackChunks) {
      pendingWrites.push(() =>
        writeTrackChunk(adapters, captureId, chunkIndex, chunkText),
      );
    }
    for (const { minute, events } of eventBuffer.takeChunks()) {
      pendingWrites.push(() =>
        writeEventChunk(adapters, captureId, minute, events),
      );
    }
    return enqueueTask(runPendingWrites);
  }

  return {
    appendState(state, previousState) {
      const fields = rebaseWord(
        selectChangedFields(state, previousState),
        startT,
      );
      const nowT = getLogTime();
      if ("pose" in fields)
        lastPoseT = Math.max(lastPoseT, getLogTime(fields.pose?.t));
      const t = "pose" in fields ? lastPoseT : nowT;
      trackBuffer.appendFields(t, fields);
      eventBuffer.appendFields(t, fields, state);

      const trackChunks = trackBuffer.takeChunks(
        getTrackChunkIndex(nowT - CHUNK_CLOSE_DELAY_MS),
      );
      if (trackChunks.length > 0) writeChunks(trackChunks).catch(onError);
    },

    appendMark() {
      eventBuffer.appendEvent({ kind: "mark", t: getLogTime() });
    },

    getPeakForm: eventBuffer.getPeakForm,

    /** Closes the open locks and writes the last chunks. */
    finishSession() {
      const t = getLogTime();
      eventBuffer.appendFields(t, { pose: null }, firstState);
      return writeChunks(
        trackBuffer.takeChunks(getTrackChunkIndex(t) + 1),
      ).catch(onError);
    },

    /** Resolves when every chunk is stored, attempting failed writes again. */
    flushWrites: () => enqueueTask(runPendingWrites),
  };
}
