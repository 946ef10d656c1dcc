import { JOINT_NAMES } from "@/constants/joints";
import en from "@/i18n/locales/en.json";
import { createOverlayResources } from "@/overlay/createOverlayResources";
import { EMPTY_OVERLAY_STATE } from "@/overlay/overlayState";
import { loadTestFontData } from "../../support/loadTestFontData";

/** A 9:16 frame in which one design unit is one pixel. */
export const FRAME = { width: 390, height: 700, timeMs: 1000 };
export const LABELS = { ...en.overlay, language: "en" };
export const READING = {
  t: 0,
  emfMicroTesla: 48.2,
  motion: 0.31,
  rotation: 0.12,
  energy: 50,
};
export const LOCK_REASON = {
  jointsAbove: 11,
  threshold: 0.4,
  strongestGroup: "torso",
  form: 0.63,
};
export const WORD = { text: "an old coat", language: "en", startT: 0 };

// In FRAME, the shoulders are at (234, 280) and (156, 280), and the wrists at (312, 420) and (78, 420).
const JOINT_X = [
  0.5, 0.52, 0.48, 0.54, 0.46, 0.6, 0.4, 0.8, 0.2, 0.8, 0.2, 0.6, 0.4, 0.6, 0.4,
  0.6, 0.4,
];
const JOINT_Y = [
  0.35, 0.34, 0.34, 0.35, 0.35, 0.4, 0.4, 0.5, 0.5, 0.6, 0.6, 0.55, 0.55, 0.6,
  0.6, 0.7, 0.7,
];

/** `confidences` maps joint names to confidences; the other joints have 1. */
export function createPerson({ confidences = {}, ...fields } = {}) {
  return {
    id: 1,
    isCounted: true,
    isLocked: false,
    score: 0.75,
    box: { x: 0.2, y: 0.34, w: 0.6, h: 0.36 },
    joints: JOINT_NAMES.map((name, index) => ({
      name,
      x: JOINT_X[index],
      y: JOINT_Y[index],
      confidence: confidences[name] ?? 1,
    })),
    ...fields,
  };
}

export function createPose(persons, fields) {
  return {
    t: 0,
    frameRatio: FRAME.width / FRAME.height,
    peopleCount: persons.length,
    persons,
    face: null,
    ...fields,
  };
}

export function createState(fields) {
  return { ...EMPTY_OVERLAY_STATE, ...fields };
}

/** Returns a state that shows every element of the overlay. */
export function createCompleteState(fields) {
  const face = { x: 0.4, y: 0.26, w: 0.2, h: 0.06 };
  return createState({
    pose: createPose([createPerson({ isLocked: true })], { face }),
    lockReason: LOCK_REASON,
    reading: READING,
    word: WORD,
    ...fields,
  });
}

export function createTestResources(labelOverrides) {
  return createOverlayResources(loadTestFontData(), {
    ...LABELS,
    ...labelOverrides,
  });
}
