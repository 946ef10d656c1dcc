import { getFillPaint } from "./paints";

export function createRoundedRect(rect, radius) {
  "worklet";
  return { rect, rx: radius, ry: radius };
}

export function fillRoundedRect(canvas, resources, rect, radius, colorName) {
  "worklet";
  canvas.drawRRect(
    createRoundedRect(rect, radius),
    getFillPaint(resources, colorName),
  );
}

/** Returns an SkPath through each array of points in `polylines`. The caller disposes it. */
export function createPolylinePath(resources, polylines) {
  "worklet";
  const { pathBuilder } = resources;
  for (const points of polylines) {
    pathBuilder.moveTo(points[0].x, points[0].y);
    for (let index = 1; index < points.length; index++) {
      pathBuilder.lineTo(points[index].x, points[index].y);
    }
  }
  return pathBuilder.detach();
}
