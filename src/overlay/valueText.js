import { VALUE_FONT_SIZES } from "@/constants/overlay";
import { getFillPaint } from "./paints";

// Measurements change ten times a second and need no shaping, so they bypass the paragraph cache.
// `sizeName` is a key of VALUE_FONT_SIZES.

/** The advance of every JetBrains Mono glyph. */
const GLYPH_ADVANCE_EM = 0.6;

export function measureValue(text, sizeName) {
  "worklet";
  return text.length * GLYPH_ADVANCE_EM * VALUE_FONT_SIZES[sizeName];
}

/** Draws `text` on `baseline`, starting at `left` or, when that is omitted, ending at `right`. */
export function drawValue(canvas, resources, text, options) {
  "worklet";
  const {
    left,
    right,
    baseline,
    sizeName = "small",
    colorName = "text",
  } = options;
  canvas.drawText(
    text,
    left ?? right - measureValue(text, sizeName),
    baseline,
    getFillPaint(resources, colorName),
    resources.valueFonts[sizeName],
  );
}
