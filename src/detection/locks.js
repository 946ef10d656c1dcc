import { JOINT_GROUPS } from "@/constants/joints";
import { LOCK_FRAME_COUNT } from "@/constants/locks";
import { countJointsAbove, isQualifying } from "./qualification";

function findStrongestGroup(person) {
  const groups = Object.entries(JOINT_GROUPS).map(([name, indices]) => ({
    name,
    meanConfidence:
      indices.reduce((sum, index) => sum + person.joints[index].confidence, 0) /
      indices.length,
  }));
  return groups.sort(
    (first, second) => second.meanConfidence - first.meanConfidence,
  )[0].name;
}

export function computeLockReason(person, threshold) {
  return {
    jointsAbove: countJointsAbove(person, threshold),
    threshold,
    strongestGroup: findStrongestGroup(person),
    form: person.score,
  };
}

function advanceQualifyingCounter(counter, person, threshold) {
  const qualifyingFrameCount = (counter?.qualifyingFrameCount ?? 0) + 1;
  return {
    personId: person.id,
    qualifyingFrameCount,
    failingFrameCount: 0,
    isLocked:
      Boolean(counter?.isLocked) || qualifyingFrameCount >= LOCK_FRAME_COUNT,
    reason: computeLockReason(person, threshold),
  };
}

/**
 * Advances the per-person `counters` (initially empty) by one inference result.
 * A person who is absent from `persons` fails that frame.
 */
export function updateLocks(counters, persons, threshold) {
  const qualifyingCounters = persons
    .filter((person) => isQualifying(person, threshold))
    .map((person) =>
      advanceQualifyingCounter(
        counters.find((counter) => counter.personId === person.id),
        person,
        threshold,
      ),
    );
  const qualifyingIds = qualifyingCounters.map((counter) => counter.personId);
  const failingCounters = counters
    .filter(
      (counter) =>
        counter.isLocked && !qualifyingIds.includes(counter.personId),
    )
    .map((counter) => ({
      ...counter,
      qualifyingFrameCount: 0,
      failingFrameCount: counter.failingFrameCount + 1,
    }))
    .filter((counter) => counter.failingFrameCount < LOCK_FRAME_COUNT);
  return [...qualifyingCounters, ...failingCounters];
}

export function listLockedIds(counters) {
  return counters
    .filter((counter) => counter.isLocked)
    .map((counter) => counter.personId);
}

/** Returns the LockReason of the strongest open lock, from its latest qualifying frame, or null. */
export function findStrongestReason(counters) {
  const reasons = counters
    .filter((counter) => counter.isLocked)
    .map((counter) => counter.reason);
  return reasons.sort((first, second) => second.form - first.form)[0] ?? null;
}
