import { computeDesignFrame, computePoseRect, mapBox } from "./geometry";
import { getOutlinePaint, getStrokePaint } from "./paints";
import { createRoundedRect, fillRoundedRect } from "./shapes";
import { drawTextLayout, getLabelLayout } from "./textLayout";

const STROKE_WIDTH = 1.5;
const RADIUS = 12;
const TAG_GAP = 5;
const TAG_HEIGHT = 20;
const TAG_PADDING = 8;
const TAG_BASELINE = 14;

/** Draws `pose.face` with its label centred below it. `frame` is as in drawOverlay. */
export function drawFaceBox(canvas, resources, pose, frame) {
  "worklet";
  const designFrame = computeDesignFrame(frame);
  const rect = mapBox(pose.face, computePoseRect(pose.frameRatio, designFrame));
  const roundedRect = createRoundedRect(rect, RADIUS);
  const label = getLabelLayout(resources, "face");
  const tagWidth = label.width + 2 * TAG_PADDING;
  const tag = {
    x: rect.x + (rect.width - tagWidth) / 2,
    y: rect.y + rect.height + TAG_GAP,
    width: tagWidth,
    height: TAG_HEIGHT,
  };

  canvas.save();
  canvas.scale(designFrame.scale, designFrame.scale);
  canvas.drawRRect(roundedRect, getOutlinePaint(resources, STROKE_WIDTH));
  canvas.drawRRect(
    roundedRect,
    getStrokePaint(resources, "text", STROKE_WIDTH),
  );
  fillRoundedRect(canvas, resources, tag, TAG_HEIGHT / 2, "panel");
  drawTextLayout(canvas, label, tag.x + TAG_PADDING, tag.y + TAG_BASELINE);
  canvas.restore();
}
