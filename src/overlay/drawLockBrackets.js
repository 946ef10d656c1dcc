import { getOutlinePaint, getStrokePaint } from "./paints";
import { createPolylinePath } from "./shapes";

const STROKE_WIDTH = 2;
const MAX_ARM_LENGTH = 17;
const FRAME_MARGIN = 6;
const MIN_PADDING = 8;

// Padding as a fraction of the figure's longer side. The topmost joints are the eyes, so the top needs more.
const PADDING_RATIO = 0.045;
const TOP_PADDING_RATIO = 0.09;

/** Returns the padded bounds of `points`, limited to `frame` so that all four brackets are visible. */
function computeBracketBounds(points, frame) {
  "worklet";
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const left = Math.min(...xValues);
  const right = Math.max(...xValues);
  const top = Math.min(...yValues);
  const bottom = Math.max(...yValues);
  const longerSide = Math.max(right - left, bottom - top);
  const padding = MIN_PADDING + longerSide * PADDING_RATIO;
  const topPadding = MIN_PADDING + longerSide * TOP_PADDING_RATIO;
  return {
    left: Math.max(left - padding, FRAME_MARGIN),
    right: Math.min(right + padding, frame.width - FRAME_MARGIN),
    top: Math.max(top - topPadding, FRAME_MARGIN),
    bottom: Math.min(bottom + padding, frame.height - FRAME_MARGIN),
  };
}

function createCorner(x, y, armX, armY) {
  "worklet";
  return [
    { x: x + armX, y },
    { x, y },
    { x, y: y + armY },
  ];
}

/** Draws four corner brackets around `points`. `points` and `frame` are in design units. */
export function drawLockBrackets(canvas, resources, points, colorName, frame) {
  "worklet";
  const { left, right, top, bottom } = computeBracketBounds(points, frame);
  if (right <= left || bottom <= top) return;
  const armLength = Math.min(
    MAX_ARM_LENGTH,
    (right - left) / 3,
    (bottom - top) / 3,
  );
  const path = createPolylinePath(resources, [
    createCorner(left, top, armLength, armLength),
    createCorner(right, top, -armLength, armLength),
    createCorner(left, bottom, armLength, -armLength),
    createCorner(right, bottom, -armLength, -armLength),
  ]);
  canvas.drawPath(path, getOutlinePaint(resources, STROKE_WIDTH));
  canvas.drawPath(path, getStrokePaint(resources, colorName, STROKE_WIDTH));
  path.dispose();
}
