import { formatLockReason } from "@/i18n/formatValues";
import { decodeEvent, encodeEvent } from "@/sessionLog/eventCodec";
import {
  convertToVideoTime,
  listLogMinutes,
  selectVideoEvents,
} from "@/sessionLog/logTime";
import { summarizeEvents } from "@/sessionLog/summarizeEvents";
import { parseJson } from "@/utils/parseJson";
import { getCapturePaths } from "./paths";
import { getEventsKey } from "./storageKeys";
import { writeTextAtomically } from "./temporaryFiles";

function getChunkPath(captureId, minute) {
  return `${getCapturePaths(captureId).eventsDirectory}/${minute}.json`;
}

function compareEventTimes(first, second) {
  return first.t - second.t;
}

/** Stores `events` (in log time) as one chunk. The file copy survives the loss of the database. */
export async function writeEventChunk(adapters, captureId, minute, events) {
  const text = JSON.stringify(events.map(encodeEvent));
  await writeTextAtomically(adapters, getChunkPath(captureId, minute), text);
  await adapters.keyValueStore.setItem(getEventsKey(captureId, minute), text);
}

/** Returns the events of one chunk in log time. */
export async function readEventChunk(
  { keyValueStore, files },
  captureId,
  minute,
) {
  const tuples =
    parseJson(await keyValueStore.getItem(getEventsKey(captureId, minute))) ??
    parseJson(await files.readText(getChunkPath(captureId, minute)));
  return (tuples ?? []).map(decodeEvent);
}

/** Returns the SessionEvents in the chunks `minutes` (by default all), ordered by video time. */
export async function readSessionEvents(
  adapters,
  capture,
  minutes = listLogMinutes(capture),
) {
  const sessionEvents = [];
  for (const minute of minutes) {
    const events = await readEventChunk(adapters, capture.id, minute);
    for (const event of selectVideoEvents(events, capture)) {
      const reason = event.kind === "lock" ? formatLockReason(event) : null;
      sessionEvents.push({
        ...convertToVideoTime(event, capture),
        captureId: capture.id,
        reason,
      });
    }
  }
  return sessionEvents.sort(compareEventTimes);
}

export async function computeSummary(adapters, capture) {
  return summarizeEvents(
    await readSessionEvents(adapters, capture),
    capture.durationMs,
  );
}

export function writeSummary(adapters, captureId, summary) {
  return writeTextAtomically(
    adapters,
    getCapturePaths(captureId).summary,
    JSON.stringify(summary),
  );
}

export async function readSummary(adapters, capture) {
  const text = await adapters.files.readText(
    getCapturePaths(capture.id).summary,
  );
  return parseJson(text) ?? computeSummary(adapters, capture);
}
