import { computeMaxThreshold } from "@/detection/qualification";
import { readSessionEvents } from "@/repositories/sessionLogRepository";
import {
  readOverlayState,
  readPhotoState,
} from "@/repositories/trackRepository";
import { getLogMinute, listLogMinutes } from "@/sessionLog/logTime";
import { deriveLocks } from "@/sessionLog/summarizeEvents";

// An Inspection is `{ pose, person, threshold, maxThreshold, lock }`, all from stored model output.

/** Reads the log from the start of a lock to its end, and returns that Lock. */
async function readLock(adapters, capture, { lockId, startT }) {
  const firstMinute = getLogMinute(capture.logOffsetMs + startT);
  const lockEvents = [];
  for (const minute of listLogMinutes(capture).filter(
    (candidate) => candidate >= firstMinute,
  )) {
    const events = await readSessionEvents(adapters, capture, [minute]);
    lockEvents.push(...events.filter((event) => event.lockId === lockId));
    if (lockEvents.some((event) => event.kind === "unlock")) break;
  }
  return deriveLocks(lockEvents, capture.durationMs)[0];
}

/** Returns the Inspection of the update in which the lock `{ lockId, startT }` fired. */
export async function inspectLock(adapters, capture, lockReference) {
  const lock = await readLock(adapters, capture, lockReference);
  const { pose } = await readOverlayState(adapters, capture.id, lock.firedLogT);
  const person = pose?.persons.find(({ id }) => id === lock.personId);
  if (!person)
    throw new Error(
      `track has no personId=${lock.personId} at log time ${lock.firedLogT}`,
    );
  return {
    pose,
    person,
    threshold: lock.reason.threshold,
    maxThreshold: lock.maxThreshold,
    lock,
  };
}

/** Returns the Inspection of a photo's strongest figure, preferring a locked one, or null if it has none. */
export async function inspectPhoto(adapters, capture) {
  const { pose, threshold } = await readPhotoState(adapters, capture);
  const [person] = [...(pose?.persons ?? [])].sort(
    (first, second) =>
      Number(second.isLocked) - Number(first.isLocked) ||
      second.score - first.score,
  );
  return person
    ? {
        pose,
        person,
        threshold,
        maxThreshold: computeMaxThreshold(person),
        lock: null,
      }
    : null;
}
