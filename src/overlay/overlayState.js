/** The OverlayState before any pose, reading or word exists. docs/architecture.md describes each field. */
export const EMPTY_OVERLAY_STATE = {
  look: "normal",
  threshold: 0.5,
  isOverlayVisible: true,
  isReadingsVisible: true,
  pose: null,
  lockReason: null,
  reading: null,
  word: null,
};
