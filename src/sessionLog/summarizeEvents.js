import { findRange } from "@/utils/numbers";

const STRONGEST_LOCK_COUNT = 5;
const CHART_RESOLUTION = 180;

/** Pairs `lock` and `unlock` events into Locks. A lock without an `unlock` ends at `durationMs`. */
export function deriveLocks(events, durationMs) {
  const unlockEvents = new Map(
    events
      .filter((event) => event.kind === "unlock")
      .map((event) => [event.lockId, event]),
  );
  return events
    .filter((event) => event.kind === "lock")
    .map((event) => {
      const unlockEvent = unlockEvents.get(event.lockId) ?? {
        ...event,
        t: durationMs,
      };
      const {
        captureId,
        lockId,
        personId,
        firedT,
        firedLogT,
        jointsAbove,
        threshold,
        strongestGroup,
        form,
      } = event;
      return {
        captureId,
        lockId,
        personId,
        firedT,
        firedLogT,
        startT: event.t,
        endT: unlockEvent.t,
        peakForm: unlockEvent.form,
        maxThreshold: unlockEvent.maxThreshold,
        reason: { jointsAbove, threshold, strongestGroup, form },
      };
    });
}

/** Returns the video time that represents `lock` in a thumbnail. */
export function getLockMidpoint(lock) {
  return Math.floor((lock.firedT + lock.endT) / 2);
}

/** Splits the time-ordered events of one `kind` into groups that share an interval of `bucketMs`. */
function groupByBucket(events, kind, bucketMs) {
  const buckets = new Map();
  for (const event of events.filter((candidate) => candidate.kind === kind)) {
    const bucketIndex = Math.floor(event.t / bucketMs);
    if (!buckets.has(bucketIndex)) buckets.set(bucketIndex, []);
    buckets.get(bucketIndex).push(event);
  }
  return [...buckets.values()];
}

function findMaximum(values) {
  return findRange(values)?.maximum ?? null;
}

function mergeLockBands(locks, bucketMs) {
  const bands = [];
  for (const { startT, endT } of locks) {
    const lastBand = bands.at(-1);
    if (lastBand && startT - lastBand.endT < bucketMs)
      lastBand.endT = Math.max(lastBand.endT, endT);
    else bands.push({ startT, endT });
  }
  return bands;
}

/** Reduces a whole session log to what Capture detail shows first. The size is independent of the duration. */
export function summarizeEvents(events, durationMs) {
  const bucketMs = durationMs / CHART_RESOLUTION;
  const locks = deriveLocks(events, durationMs);
  return {
    peakForm: findMaximum(events.map((event) => event.form)) ?? 0,
    lockCount: locks.length,
    strongestLocks: [...locks]
      .sort((first, second) => second.peakForm - first.peakForm)
      .slice(0, STRONGEST_LOCK_COUNT),
    lockBands: mergeLockBands(locks, bucketMs),
    samples: groupByBucket(events, "reading", bucketMs).map((bucket) => ({
      t: bucket[0].t,
      threshold: bucket[0].threshold,
      form: findMaximum(bucket.map((event) => event.form)),
      emfMicroTesla: findMaximum(
        bucket.map((event) => event.reading.emfMicroTesla),
      ),
    })),
    wordTimes: groupByBucket(events, "word", bucketMs).map(
      ([event]) => event.t,
    ),
    markTimes: groupByBucket(events, "mark", bucketMs).map(
      ([event]) => event.t,
    ),
  };
}
