import { MIN_LOCK_JOINT_COUNT } from "@/constants/locks";

export function countJointsAbove(person, threshold) {
  "worklet";
  return person.joints.filter((joint) => joint.confidence >= threshold).length;
}

/** Tests the lock condition for one update. Values are compared unrounded. */
export function isQualifying(person, threshold) {
  "worklet";
  return (
    person.score >= threshold &&
    countJointsAbove(person, threshold) >= MIN_LOCK_JOINT_COUNT
  );
}

/** Returns FORM in [0, 1]: the highest person score, or 0 when `persons` is empty. */
export function computeForm(persons) {
  "worklet";
  return persons.reduce((form, person) => Math.max(form, person.score), 0);
}

/** Returns the highest threshold at which `person` qualifies. */
export function computeMaxThreshold(person) {
  const confidences = person.joints
    .map((joint) => joint.confidence)
    .sort((first, second) => second - first);
  return Math.min(person.score, confidences[MIN_LOCK_JOINT_COUNT - 1]);
}
