import { JOINT_NAMES } from "@/constants/joints";
import en from "@/i18n/locales/en.json";
import { EMPTY_OVERLAY_STATE } from "@/overlay/overlayState";

export const LABELS = { ...en.overlay, language: "en" };

/** Has every overlay element, so that drawing it calls every drawing worklet. The nose is at (0.8, 0.3). */
export const FULL_OVERLAY_STATE = {
  ...EMPTY_OVERLAY_STATE,
  pose: {
    t: 0,
    frameRatio: 9 / 16,
    peopleCount: 1,
    face: { x: 0.2, y: 0.3, w: 0.2, h: 0.1 },
    persons: [
      {
        id: 1,
        isCounted: true,
        isLocked: true,
        score: 1,
        box: { x: 0.7, y: 0.25, w: 0.2, h: 0.25 },
        joints: JOINT_NAMES.map((name, index) => ({
          name,
          x: 0.8,
          y: 0.3 + index * 0.01,
          confidence: 1,
        })),
      },
    ],
  },
  lockReason: {
    jointsAbove: 17,
    threshold: 0.5,
    strongestGroup: "torso",
    form: 1,
  },
  reading: { t: 0, emfMicroTesla: 48, motion: 0.2, rotation: 0.1, energy: 12 },
  word: { text: "cold door", language: "en", startT: -1000 },
};
