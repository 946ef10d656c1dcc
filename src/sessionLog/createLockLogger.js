import { LOCK_FRAME_COUNT } from "@/constants/locks";
import { computeLockReason } from "@/detection/locks";
import { computeMaxThreshold, isQualifying } from "@/detection/qualification";

/** Returns the highest threshold at which the person qualifies in every one of `frames`. */
function computeWindowThreshold(frames, personId) {
  const thresholds = frames.map(({ persons }) => {
    const person = persons.find(({ id }) => id === personId);
    return person ? computeMaxThreshold(person) : 0;
  });
  return Math.min(...thresholds);
}

/**
 * Returns `logPose(t, pose, threshold)`, which converts consecutive poses into `lock` and `unlock`
 * events. A null `pose` closes every open lock. An `unlock` carries the peak values of its lock.
 */
export function createLockLogger() {
  const openLocks = new Map();
  let recentFrames = [];
  let nextLockId = 1;

  function closeLocks(t, lockedPersons) {
    const closedIds = [...openLocks.keys()].filter(
      (personId) => !lockedPersons.some(({ id }) => id === personId),
    );
    const events = closedIds.map((personId) => ({
      kind: "unlock",
      t,
      ...openLocks.get(personId),
    }));
    closedIds.forEach((personId) => openLocks.delete(personId));
    return events;
  }

  return function logPose(t, pose, threshold) {
    const persons = pose?.persons ?? [];
    const lockedPersons = persons.filter((person) => person.isLocked);
    recentFrames = [...recentFrames, { t, persons }].slice(-LOCK_FRAME_COUNT);
    const events = closeLocks(t, lockedPersons);

    for (const person of lockedPersons) {
      const maxThreshold = computeWindowThreshold(recentFrames, person.id);
      const openLock = openLocks.get(person.id);
      if (openLock) {
        openLock.form = Math.max(openLock.form, person.score);
        openLock.maxThreshold = Math.max(openLock.maxThreshold, maxThreshold);
      } else if (isQualifying(person, threshold)) {
        const lockId = nextLockId++;
        const startT = recentFrames[0].t;
        openLocks.set(person.id, {
          lockId,
          startT,
          form: person.score,
          maxThreshold,
        });
        events.push({
          kind: "lock",
          t: startT,
          firedT: t,
          lockId,
          personId: person.id,
          people: pose.peopleCount,
          maxThreshold,
          ...computeLockReason(person, threshold),
        });
      }
    }
    return events;
  };
}
