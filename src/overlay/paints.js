// Each getter reconfigures one shared paint, so use its result before calling that getter again.
// `colorName` is a key of OVERLAY_COLORS.

const OUTLINE_WIDTH = 1;

export function getFillPaint(resources, colorName) {
  "worklet";
  const paint = resources.paints.fill;
  paint.setColor(resources.colors[colorName]);
  return paint;
}

export function getStrokePaint(resources, colorName, strokeWidth) {
  "worklet";
  const paint = resources.paints.stroke;
  paint.setColor(resources.colors[colorName]);
  paint.setStrokeWidth(strokeWidth);
  return paint;
}

export function getGlowPaint(resources, colorName, strokeWidth) {
  "worklet";
  const paint = resources.paints.glow;
  paint.setColor(resources.colors[colorName]);
  paint.setStrokeWidth(strokeWidth);
  return paint;
}

/** Returns the paint for a dark outline that keeps a stroke of `strokeWidth` visible on bright areas. */
export function getOutlinePaint(resources, strokeWidth) {
  "worklet";
  return getStrokePaint(resources, "outline", strokeWidth + 2 * OUTLINE_WIDTH);
}
