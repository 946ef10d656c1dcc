import { Skia } from "@shopify/react-native-skia";
import { DESIGN_WIDTH } from "@/constants/overlay";
import { ANIMATION_DURATION_MS } from "@/constants/sizes";
import { WORD_DURATION_MS } from "@/constants/words";
import { getStrokePaint } from "./paints";
import { createRoundedRect, fillRoundedRect } from "./shapes";
import { drawTextLayout, getTextLayout } from "./textLayout";

const PADDING_X = 22;
const PADDING_Y = 8;
const MAX_RADIUS = 25;
const BORDER_WIDTH = 1;

/** Distance from the top of a line to its baseline. It is fixed because ascents differ between scripts. */
const BASELINE_EM = 1.04;

function computeWordOpacity(word, timeMs) {
  "worklet";
  const elapsedMs = timeMs - word.startT;
  const remainingMs = WORD_DURATION_MS - elapsedMs;
  return Math.min(1, Math.min(elapsedMs, remainingMs) / ANIMATION_DURATION_MS);
}

function getWordLayout(resources, word) {
  "worklet";
  const layout = getTextLayout(resources, word.text, "word", word.language);
  return layout.lineCount > 1
    ? getTextLayout(resources, word.text, "longWord", word.language)
    : layout;
}

/** Starts a layer over the rows of `rect` that canvas.restore() blends at `opacity`. */
function saveOpacityLayer(canvas, resources, rect, opacity) {
  "worklet";
  // Native saveLayer reads freed memory when its bounds are a plain object instead of a host rect.
  const bounds = Skia.XYWHRect(
    0,
    rect.y - BORDER_WIDTH,
    DESIGN_WIDTH,
    rect.height + 2 * BORDER_WIDTH,
  );
  resources.paints.layer.setAlphaf(opacity);
  canvas.saveLayer(resources.paints.layer, bounds);
  bounds.dispose();
}

/** Draws `word` centred above `bottom`, in design units, at its opacity for `timeMs`. */
export function drawWordBubble(canvas, resources, word, bottom, timeMs) {
  "worklet";
  const opacity = computeWordOpacity(word, timeMs);
  if (opacity <= 0) return;
  const layout = getWordLayout(resources, word);
  const width = layout.width + 2 * PADDING_X;
  const height = layout.height + 2 * PADDING_Y;
  const rect = {
    x: (DESIGN_WIDTH - width) / 2,
    y: bottom - height,
    width,
    height,
  };
  const radius = Math.min(MAX_RADIUS, height / 2);

  if (opacity < 1) saveOpacityLayer(canvas, resources, rect, opacity);
  fillRoundedRect(canvas, resources, rect, radius, "panel");
  canvas.drawRRect(
    createRoundedRect(rect, radius),
    getStrokePaint(resources, "wordBorder", BORDER_WIDTH),
  );
  const baseline = rect.y + PADDING_Y + BASELINE_EM * layout.fontSize;
  drawTextLayout(canvas, layout, rect.x + PADDING_X, baseline);
  if (opacity < 1) canvas.restore();
}
