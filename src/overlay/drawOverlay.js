import { drawFaceBox } from "./drawFaceBox";
import { CAPTION_HEIGHT, drawLockCaption } from "./drawLockCaption";
import { drawPanels } from "./drawPanels";
import { drawSkeletons } from "./drawSkeletons";
import { drawWordBubble } from "./drawWordBubble";
import { computePanelArea } from "./geometry";

const WORD_GAP = 11;

/**
 * Draws `overlayState` over a viewfinder, photo or video frame. The fields of `frame` are:
 * - `width`, `height`: the output size in pixels.
 * - `timeMs`: the current time, on the same clock as `overlayState.word.startT`.
 * - `sourceRatio` (optional): the upright ratio of the uncropped source; by default `pose.frameRatio`.
 * - `insets` (optional): `{ top, bottom }` in pixels, which the panels, caption and word avoid.
 */
export function drawOverlay(canvas, resources, overlayState, frame) {
  "worklet";
  if (!overlayState.isOverlayVisible) return;
  const { pose, lockReason, word } = overlayState;
  drawSkeletons(canvas, resources, overlayState, frame);
  if (pose?.face) drawFaceBox(canvas, resources, pose, frame);

  const area = computePanelArea(frame);
  const bottom = (area.bottom - area.top) / area.scale;
  canvas.save();
  canvas.translate(area.left, area.top);
  canvas.scale(area.scale, area.scale);
  drawPanels(canvas, resources, overlayState);
  if (lockReason) drawLockCaption(canvas, resources, lockReason, bottom);
  if (word) {
    // The caption's space is always reserved, so that a lock does not move the word.
    const wordBottom = bottom - CAPTION_HEIGHT - WORD_GAP;
    drawWordBubble(canvas, resources, word, wordBottom, frame.timeMs);
  }
  canvas.restore();
}
