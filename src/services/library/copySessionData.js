import { getTrackChunkIndex, parseTrackChunk } from "@/overlay/trackCodec";
import {
  readEventChunk,
  writeEventChunk,
} from "@/repositories/sessionLogRepository";
import {
  readOverlayState,
  readTrackChunk,
  writeTrackChunk,
} from "@/repositories/trackRepository";
import { createEventBuffer } from "@/sessionLog/createEventBuffer";
import {
  getLogMinute,
  listLogMinutes,
  selectVideoEvents,
} from "@/sessionLog/logTime";
import { listIntegers } from "@/utils/numbers";

// A derived capture keeps the log times of its parent; its `logOffsetMs` selects the range.

function listTrackChunkIndices({ logOffsetMs, durationMs }) {
  return listIntegers(
    getTrackChunkIndex(logOffsetMs),
    getTrackChunkIndex(logOffsetMs + (durationMs ?? 0)),
  );
}

export async function copyTrack(adapters, parent, derived) {
  for (const chunkIndex of listTrackChunkIndices(derived)) {
    const chunkText = await readTrackChunk(adapters, parent.id, chunkIndex);
    if (chunkText !== null)
      await writeTrackChunk(adapters, derived.id, chunkIndex, chunkText);
  }
}

export async function copyWholeLog(adapters, parent, derived) {
  for (const minute of listLogMinutes(parent)) {
    const events = await readEventChunk(adapters, parent.id, minute);
    if (events.length > 0)
      await writeEventChunk(adapters, derived.id, minute, events);
  }
}

/** Logs the locks again from the clip's track, so that a lock cut by the clip has only its visible peak. */
async function replayLocks(adapters, clip) {
  const endT = clip.logOffsetMs + clip.durationMs;
  const eventBuffer = createEventBuffer();
  const state = await readOverlayState(adapters, clip.id, clip.logOffsetMs);
  eventBuffer.appendFields(clip.logOffsetMs, { pose: state.pose }, state);
  for (const chunkIndex of listTrackChunkIndices(clip)) {
    const entries = parseTrackChunk(
      await readTrackChunk(adapters, clip.id, chunkIndex),
    );
    // The first entry of a chunk repeats the final state of the previous chunk.
    for (const { t, fields } of entries.slice(1)) {
      if (t <= clip.logOffsetMs || t > endT) continue;
      Object.assign(state, fields);
      eventBuffer.appendFields(t, { pose: fields.pose }, state);
    }
  }
  eventBuffer.appendFields(endT, { pose: null }, state);
  return {
    lockEvents: eventBuffer.takeChunks().flatMap((chunk) => chunk.events),
    peakForm: eventBuffer.getPeakForm(),
  };
}

/** Writes the clip's part of the parent's log. Call it after `copyTrack`. Returns the clip's peak FORM. */
export async function copyClipLog(adapters, parent, clip) {
  const { lockEvents, peakForm } = await replayLocks(adapters, clip);
  const minutes = listLogMinutes(clip);
  const events = [...lockEvents];
  // A word that is visible at the start of the clip may have been logged in the previous minute.
  for (const minute of [minutes[0] - 1, ...minutes]) {
    const parentEvents = await readEventChunk(adapters, parent.id, minute);
    events.push(
      ...selectVideoEvents(parentEvents, clip).filter(
        (event) => !("lockId" in event),
      ),
    );
  }
  for (const minute of minutes) {
    const chunkEvents = events.filter(
      (event) => Math.max(minutes[0], getLogMinute(event.t)) === minute,
    );
    if (chunkEvents.length > 0)
      await writeEventChunk(adapters, clip.id, minute, chunkEvents);
  }
  return peakForm;
}
