import {
  computeDesignFrame,
  computeVerticalSpan,
  isWiderThanVertical,
} from "./geometry";
import { getFillPaint, getStrokePaint } from "./paints";
import { drawValue, measureValue } from "./valueText";

const LINE_WIDTH = 1;
const LABEL = "9:16";

/** Shades the sides that a 9:16 crop removes from `frame`. Draws nothing unless `frame` is wider than 9:16. */
export function drawCropGuide(canvas, resources, frame) {
  "worklet";
  if (!isWiderThanVertical(frame)) return;
  const designFrame = computeDesignFrame(frame);
  const { height, scale } = designFrame;
  const sideWidth = computeVerticalSpan(designFrame).left;
  const right = designFrame.width - sideWidth;

  canvas.save();
  canvas.scale(scale, scale);
  const shadePaint = getFillPaint(resources, "cropShade");
  canvas.drawRect({ x: 0, y: 0, width: sideWidth, height }, shadePaint);
  canvas.drawRect({ x: right, y: 0, width: sideWidth, height }, shadePaint);

  const linePaint = getStrokePaint(resources, "cropLine", LINE_WIDTH);
  linePaint.setPathEffect(resources.dashEffect);
  canvas.drawLine(sideWidth, 0, sideWidth, height, linePaint);
  canvas.drawLine(right, 0, right, height, linePaint);
  linePaint.setPathEffect(null);

  const labelMargin = (sideWidth - measureValue(LABEL, "small")) / 2;
  if (labelMargin > 0) {
    drawValue(canvas, resources, LABEL, {
      left: right + labelMargin,
      baseline: height / 2,
    });
  }
  canvas.restore();
}
