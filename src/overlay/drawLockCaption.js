import { CONTENT_WIDTH, DESIGN_WIDTH, PANEL_RADIUS } from "@/constants/overlay";
import { formatLockCaption } from "./formatOverlayText";
import { fillRoundedRect } from "./shapes";
import { drawTextLayout, getTextLayout } from "./textLayout";

export const CAPTION_HEIGHT = 42;
const PADDING = 14;
const HEADLINE_BASELINE = 17;
const DETAIL_BASELINE = 33;

/** Draws the caption centred above `bottom`, in design units. A long translation shrinks to fit. */
export function drawLockCaption(canvas, resources, lockReason, bottom) {
  "worklet";
  const { language } = resources.labels;
  const caption = formatLockCaption(lockReason, resources.labels);
  const headline = getTextLayout(
    resources,
    caption.headline,
    "headline",
    language,
  );
  const detail = getTextLayout(resources, caption.detail, "detail", language);
  const width = Math.max(headline.width, detail.width) + 2 * PADDING;
  const scale = Math.min(1, CONTENT_WIDTH / width);

  canvas.save();
  canvas.translate(DESIGN_WIDTH / 2, bottom - CAPTION_HEIGHT * scale);
  canvas.scale(scale, scale);
  const rect = { x: -width / 2, y: 0, width, height: CAPTION_HEIGHT };
  fillRoundedRect(canvas, resources, rect, PANEL_RADIUS, "panel");
  drawTextLayout(canvas, headline, -headline.width / 2, HEADLINE_BASELINE);
  drawTextLayout(canvas, detail, -detail.width / 2, DETAIL_BASELINE);
  canvas.restore();
}
