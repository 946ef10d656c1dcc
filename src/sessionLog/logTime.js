import { WORD_DURATION_MS } from "@/constants/words";
import { clampNumber, listIntegers } from "@/utils/numbers";

// Stored times are log times. A video's first frame is at log time `capture.logOffsetMs`.
const MINUTE_MS = 60000;
const TIME_FIELDS = ["t", "startT", "firedT"];

export function getLogMinute(logTimeMs) {
  return Math.max(0, Math.floor(logTimeMs / MINUTE_MS));
}

/** Lists the chunks that can hold events of `capture`. Locks close after the last frame, hence one extra. */
export function listLogMinutes({ logOffsetMs, durationMs }) {
  return listIntegers(
    getLogMinute(logOffsetMs),
    getLogMinute(logOffsetMs + durationMs) + 1,
  );
}

/** Retains the `events` (in log time) that occur in, or overlap, the video of the capture. */
export function selectVideoEvents(events, { logOffsetMs, durationMs }) {
  const endT = logOffsetMs + durationMs;
  const expiredLockIds = events
    .filter((event) => event.kind === "unlock" && event.t <= logOffsetMs)
    .map((event) => event.lockId);

  return events.filter((event) => {
    if ((event.startT ?? event.t) > endT) return false;
    if ("lockId" in event) return !expiredLockIds.includes(event.lockId);
    if (event.kind === "word") return event.t + WORD_DURATION_MS > logOffsetMs;
    return event.t >= logOffsetMs;
  });
}

/** Converts the times of `event` from log time to milliseconds from the start of the video. */
export function convertToVideoTime(event, { logOffsetMs, durationMs }) {
  const converted = { ...event };
  for (const name of TIME_FIELDS.filter((field) => field in event)) {
    converted[name] = clampNumber(event[name] - logOffsetMs, 0, durationMs);
  }
  if (event.reading) converted.reading = { ...event.reading, t: converted.t };
  // The inspector looks the firing pose up in the track, even if it precedes the first frame.
  if (event.kind === "lock") converted.firedLogT = event.firedT;
  return converted;
}
