import { MAX_PEOPLE_COUNT } from "@/constants/locks";
import { MISSING_VALUE } from "@/constants/overlay";
import { computeForm } from "@/detection/qualification";
import { toPercent } from "@/utils/numbers";

function formatPercent(fraction) {
  "worklet";
  return String(toPercent(fraction));
}

function formatMeasurement(value, fractionDigits, suffix) {
  "worklet";
  return Number.isFinite(value)
    ? value.toFixed(fractionDigits) + suffix
    : MISSING_VALUE;
}

/** Returns the text of each row of the readings panel. `reading` may be null. */
export function formatReadingValues(reading) {
  "worklet";
  return {
    emf: formatMeasurement(reading?.emfMicroTesla, 1, " µT"),
    motion: formatMeasurement(reading?.motion, 2, " m/s²"),
    rotation: formatMeasurement(reading?.rotation, 2, " rad/s"),
    energy: formatMeasurement(reading?.energy, 0, ""),
  };
}

/** Returns FORM, without its percent sign, and the people count. `pose` may be null. */
export function formatPoseValues(pose) {
  "worklet";
  if (!pose) return { form: MISSING_VALUE, people: MISSING_VALUE };
  return {
    form: formatPercent(computeForm(pose.persons)),
    people:
      pose.peopleCount >= MAX_PEOPLE_COUNT
        ? `${MAX_PEOPLE_COUNT}+`
        : String(pose.peopleCount),
  };
}

/** Returns both lines of the lock caption. It interpolates them itself because i18n-js cannot run in a worklet. */
export function formatLockCaption(lockReason, labels) {
  "worklet";
  const values = {
    joints: lockReason.jointsAbove,
    threshold: formatPercent(lockReason.threshold),
    group: labels.groups[lockReason.strongestGroup],
    form: formatPercent(lockReason.form),
  };
  const fillTemplate = (template) =>
    template.replace(/%\{(\w+)\}/g, (placeholder, name) => values[name]);
  return {
    headline: fillTemplate(labels.lockHeadline),
    detail: fillTemplate(labels.lockDetail),
  };
}
