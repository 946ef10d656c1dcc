import { drawLook } from "./drawLook";
import { drawOverlay } from "./drawOverlay";
import { getUprightSize } from "./geometry";

/** Draws one complete photo or video frame: `source` through its look, then the overlay. */
export function drawFrame(canvas, resources, source, overlayState, frame) {
  "worklet";
  const { width, height } = getUprightSize(source);
  drawLook(canvas, resources, source, overlayState.look, frame);
  drawOverlay(
    canvas,
    resources,
    overlayState,
    Object.assign({}, frame, { sourceRatio: width / height }),
  );
}
