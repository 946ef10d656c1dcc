import colors from "@/constants/colors";
import { Skia } from "./headlessSkia";

// The mark is a waving skeleton. Coordinates are in a tile of MARK_SIZE whose centre is the origin.
const MARK_SIZE = 100;
const TILE_RADIUS = 23;
const BONE_WIDTH = 3.8;
const JOINT_RADIUS = 4.6;
const HEAD = { x: 0, y: -27.5, radius: 7.6 };
const JOINTS = {
  loweredHand: [-22.5, 3],
  raisedHand: [23, -25],
  leftShoulder: [-12.5, -12],
  rightShoulder: [12.5, -12],
  leftHip: [-7.8, 10.5],
  rightHip: [7.8, 10.5],
  leftFoot: [-15.3, 30.5],
  rightFoot: [15.3, 30.5],
};
const BONES = [
  ["loweredHand", "leftShoulder"],
  ["leftShoulder", "rightShoulder"],
  ["rightShoulder", "raisedHand"],
  ["leftShoulder", "leftHip"],
  ["rightShoulder", "rightHip"],
  ["leftHip", "rightHip"],
  ["leftHip", "leftFoot"],
  ["rightHip", "rightFoot"],
];

function createPaint(color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

/** Draws the white figure centred in a square of `size`. `tileRatio` is the tile's share of that square. */
export function drawMarkFigure(canvas, size, tileRatio = 1) {
  const scale = (size * tileRatio) / MARK_SIZE;
  const paint = createPaint(colors.white);
  paint.setStrokeWidth(BONE_WIDTH);
  canvas.save();
  canvas.translate(size / 2, size / 2);
  canvas.scale(scale, scale);
  canvas.drawCircle(HEAD.x, HEAD.y, HEAD.radius, paint);
  for (const [start, end] of BONES) {
    canvas.drawLine(...JOINTS[start], ...JOINTS[end], paint);
  }
  for (const [x, y] of Object.values(JOINTS)) {
    canvas.drawCircle(x, y, JOINT_RADIUS, paint);
  }
  canvas.restore();
  paint.dispose();
}

/** Draws the figure on its rounded blue tile, filling a square of `size`. */
export function drawMark(canvas, size) {
  const radius = (size * TILE_RADIUS) / MARK_SIZE;
  const paint = createPaint(colors.primary);
  canvas.drawRRect(
    Skia.RRectXY(Skia.XYWHRect(0, 0, size, size), radius, radius),
    paint,
  );
  paint.dispose();
  drawMarkFigure(canvas, size);
}
