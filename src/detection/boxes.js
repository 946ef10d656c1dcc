// A box is { x, y, w, h }. Units are image pixels until normalizeBox is applied.
import { clampNumber } from "@/utils/numbers";

export function computeArea(box) {
  "worklet";
  return box.w * box.h;
}

/** Returns a box of size `w` × `h` with the same centre as `box`. */
export function resizeBox(box, w, h) {
  "worklet";
  return { x: box.x + (box.w - w) / 2, y: box.y + (box.h - h) / 2, w, h };
}

/** Extends each side of `box` by `fraction` of its longer side. */
export function padBox(box, fraction) {
  "worklet";
  const padding = Math.max(box.w, box.h) * fraction;
  return resizeBox(box, box.w + 2 * padding, box.h + 2 * padding);
}

/** Returns the smallest box of `ratio` that contains `box` at its centre. */
export function expandToRatio(box, ratio) {
  "worklet";
  const h = Math.max(box.h, box.w / ratio);
  return resizeBox(box, h * ratio, h);
}

/** Returns the part of `box` inside `bounds`, which has zero area when they are disjoint. */
export function clipBox(box, bounds) {
  "worklet";
  const x = clampNumber(box.x, bounds.x, bounds.x + bounds.w);
  const y = clampNumber(box.y, bounds.y, bounds.y + bounds.h);
  const right = clampNumber(box.x + box.w, x, bounds.x + bounds.w);
  const bottom = clampNumber(box.y + box.h, y, bounds.y + bounds.h);
  return { x, y, w: right - x, h: bottom - y };
}

/** Returns the intersection over union of two boxes, in [0, 1]. */
export function computeIou(first, second) {
  "worklet";
  const intersection = computeArea(clipBox(first, second));
  const union = computeArea(first) + computeArea(second) - intersection;
  return union > 0 ? intersection / union : 0;
}

/** Returns the bounding box of a non-empty array of `{ x, y }` points. */
export function computeBounds(points) {
  "worklet";
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}

/** Returns the largest centred box of `aspectRatio` inside `image`, in whole pixels. */
export function computeVisibleCrop(image, aspectRatio) {
  "worklet";
  const w = Math.min(image.width, Math.round(image.height * aspectRatio));
  const h = Math.min(image.height, Math.round(image.width / aspectRatio));
  return {
    x: Math.floor((image.width - w) / 2),
    y: Math.floor((image.height - h) / 2),
    w,
    h,
  };
}

/** Converts `box` from fractions of `region` to pixels. */
export function denormalizeBox(box, region) {
  "worklet";
  return {
    x: region.x + box.x * region.w,
    y: region.y + box.y * region.h,
    w: box.w * region.w,
    h: box.h * region.h,
  };
}

/** Converts `box` from pixels to fractions of `image`. */
export function normalizeBox(box, image) {
  "worklet";
  return {
    x: box.x / image.width,
    y: box.y / image.height,
    w: box.w / image.width,
    h: box.h / image.height,
  };
}
