import { VERTICAL_RATIO } from "@/constants/captures";
import { DESIGN_WIDTH } from "@/constants/overlay";

// Sizes are rounded to whole or even pixels, so a 9:16 frame rarely has exactly that ratio.
const RATIO_TOLERANCE = 0.01;

// Fractions of the frame height that panels leave free. The viewfinder's controls lie outside a
// wide frame, over the ends of a 9:16 frame, and further inside a narrow (full-screen) frame.
const WIDE_MARGINS = { top: 0.028, bottom: 0.035 };
const VERTICAL_MARGINS = { top: 0.1, bottom: 0.2 };
const NARROW_MARGINS = { top: 0.14, bottom: 0.3 };

/** Returns the largest integer size of ratio `aspectRatio` that fits in `size`. */
export function computeCropSize(size, aspectRatio) {
  "worklet";
  return {
    width: Math.round(Math.min(size.width, size.height * aspectRatio)),
    height: Math.round(Math.min(size.height, size.width / aspectRatio)),
  };
}

/** Returns the size of `source.image` after its clockwise `source.rotation` in degrees. */
export function getUprightSize(source) {
  "worklet";
  const width = source.image.width();
  const height = source.image.height();
  return source.rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** Returns the row-major 3×3 matrix that makes `source.image` upright, centred and covering `frame`. */
export function computeSourceMatrix(source, frame) {
  "worklet";
  const upright = getUprightSize(source);
  const scale = Math.max(
    frame.width / upright.width,
    frame.height / upright.height,
  );
  // Rounding makes the sine and cosine of a quarter turn exact.
  const radians = (source.rotation * Math.PI) / 180;
  const cos = Math.round(Math.cos(radians)) * scale;
  const sin = Math.round(Math.sin(radians)) * scale;
  const centerX = source.image.width() / 2;
  const centerY = source.image.height() / 2;
  const translateX = frame.width / 2 - cos * centerX + sin * centerY;
  const translateY = frame.height / 2 - sin * centerX - cos * centerY;
  return [cos, -sin, translateX, sin, cos, translateY, 0, 0, 1];
}

/**
 * Returns the rectangle, in pixels of `frame`, that an analysis frame of ratio `frameRatio` spans.
 * It has the centre and the height of the uncropped source, so it can extend beyond `frame`.
 */
export function computePoseRect(frameRatio, frame) {
  "worklet";
  const sourceRatio = frame.sourceRatio ?? frameRatio;
  const height = Math.max(frame.height, frame.width / sourceRatio);
  const width = height * frameRatio;
  return {
    x: (frame.width - width) / 2,
    y: (frame.height - height) / 2,
    width,
    height,
  };
}

/** Maps a normalised `point` into `poseRect`. */
export function mapPoint(point, poseRect) {
  "worklet";
  return {
    x: poseRect.x + point.x * poseRect.width,
    y: poseRect.y + point.y * poseRect.height,
  };
}

/** Maps a normalised Box into `poseRect`. */
export function mapBox(box, poseRect) {
  "worklet";
  const { x, y } = mapPoint(box, poseRect);
  return {
    x,
    y,
    width: box.w * poseRect.width,
    height: box.h * poseRect.height,
  };
}

/** Returns `frame` measured in design units, with `scale` in pixels per design unit. */
export function computeDesignFrame(frame) {
  "worklet";
  const scale = Math.min(frame.width, frame.height) / DESIGN_WIDTH;
  return {
    scale,
    width: frame.width / scale,
    height: frame.height / scale,
    sourceRatio: frame.sourceRatio,
  };
}

export function isWiderThanVertical(frame) {
  "worklet";
  return frame.width / frame.height > VERTICAL_RATIO + RATIO_TOLERANCE;
}

/** Returns the left edge and the width of the centred 9:16 area, limited to `frame`. */
export function computeVerticalSpan(frame) {
  "worklet";
  const width = Math.min(frame.width, frame.height * VERTICAL_RATIO);
  return { left: (frame.width - width) / 2, width };
}

function getPanelMargins(frame) {
  "worklet";
  if (isWiderThanVertical(frame)) return WIDE_MARGINS;
  const isNarrow =
    frame.width / frame.height < VERTICAL_RATIO - RATIO_TOLERANCE;
  return isNarrow ? NARROW_MARGINS : VERTICAL_MARGINS;
}

/**
 * Returns the edges, in pixels of `frame`, of the area that holds the panels, caption and word.
 * The area is DESIGN_WIDTH × `scale` pixels wide and stays clear of the optional `frame.insets`.
 */
export function computePanelArea(frame) {
  "worklet";
  const { height, insets } = frame;
  const span = computeVerticalSpan(frame);
  const margins = getPanelMargins(frame);
  return {
    left: span.left,
    top: Math.max(height * margins.top, insets?.top ?? 0),
    bottom: height - Math.max(height * margins.bottom, insets?.bottom ?? 0),
    scale: span.width / DESIGN_WIDTH,
  };
}
