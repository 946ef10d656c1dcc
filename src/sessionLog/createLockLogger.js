import { LOCK_FRAME_COUNT } from "@/constants/locks";
import { computeLockReason } from "@/detection/locks";
import { computeMaxThreshold, isQualifying } from "@/detection/qualification";

/** Returns the person's peak score in `frames`, and the highest threshold at which they qualify in all of them. */
function measureWindow(frames, personId) {
  const samples = frames.map(({ persons }) =>
    persons.find(({ id }) => id === personId),
  );
  return {
    peakScore: Math.max(...samples.map((person) => person?.score ?? 0)),
    maxThreshold: Math.min(
      ...samples.map((person) => (person ? computeMaxThreshold(person) : 0)),
    ),
  };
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
      const { peakScore, maxThreshold } = measureWindow(
        recentFrames,
        person.id,
      );
      const openLock = openLocks.get(person.id);
      if (openLock) {
        openLock.form = Math.max(openLock.form, peakScore);
        openLock.maxThreshold = Math.max(openLock.maxThreshold, maxThreshold);
      } else if (isQualifying(person, threshold)) {
        const lockId = nextLockId++;
        const startT = recentFrames[0].t;
        openLocks.set(person.id, {
          lockId,
          startT,
          form: peakScore,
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
