import { RTL_LANGUAGE_CODES } from "@/constants/languages";
import {
  PANEL_FONT_FAMILY,
  SCRIPT_FONT_FAMILIES,
  TEXT_STYLES,
  WORD_FONT_FAMILY,
} from "@/constants/overlay";

// One frame uses at most 12 layouts, so none is evicted while that frame still refers to it.
const MAX_LAYOUT_COUNT = 64;
const UNWRAPPED_WIDTH = 4000;
const LINE_HEIGHT_EM = 1.4;
const BALANCE_STEP = 12;

/** Returns font families in fallback order. The language's own comes first and selects its Han variants. */
function getFontFamilies(family, language) {
  "worklet";
  const fallbackFamily =
    family === PANEL_FONT_FAMILY ? WORD_FONT_FAMILY : PANEL_FONT_FAMILY;
  return [SCRIPT_FONT_FAMILIES[language], family, fallbackFamily].filter(
    (name) => name !== undefined,
  );
}

/** Inserts U+2060 WORD JOINER between Hangul syllables, where Unicode otherwise allows a line break. */
function joinHangulWords(text) {
  "worklet";
  return text.replace(/[\uAC00-\uD7A3](?=[\uAC00-\uD7A3])/g, "$&\u2060");
}

/** Narrows `paragraph` as far as its line count allows, so that no line is much shorter than the others. */
function balanceLines(paragraph, lineCount) {
  "worklet";
  const longestWordWidth = paragraph.getMinIntrinsicWidth();
  let width = paragraph.getMaxWidth();
  while (width - BALANCE_STEP > longestWordWidth) {
    paragraph.layout(width - BALANCE_STEP);
    if (paragraph.getLineMetrics().length > lineCount) break;
    width -= BALANCE_STEP;
  }
  paragraph.layout(width);
}

function createTextLayout(resources, text, style, language) {
  "worklet";
  const direction = RTL_LANGUAGE_CODES.includes(language) ? "rtl" : "ltr";
  const builder = resources.paragraphBuilders[direction];
  builder.reset();
  builder.pushStyle({
    color: resources.colors[style.colorName],
    fontFamilies: getFontFamilies(style.family, language),
    fontSize: style.size,
    heightMultiplier: LINE_HEIGHT_EM,
    locale: language,
  });
  builder.addText(joinHangulWords(text));
  const paragraph = builder.build();
  paragraph.layout(style.maxWidth ?? UNWRAPPED_WIDTH);
  const lineCount = paragraph.getLineMetrics().length;
  if (lineCount > 1) balanceLines(paragraph, lineCount);
  return {
    paragraph,
    lineCount,
    fontSize: style.size,
    width: paragraph.getLongestLine(),
    height: paragraph.getHeight(),
    centerX: paragraph.getMaxWidth() / 2,
    // Skia paints the first line at its rounded ascent, which can differ from the reported baseline.
    baseline: Math.round(paragraph.getLineMetrics()[0]?.ascent ?? 0),
  };
}

/** Returns `text` shaped in TEXT_STYLES[styleName], from a least-recently-used cache that owns the result. */
export function getTextLayout(resources, text, styleName, language) {
  "worklet";
  const cache = resources.textLayouts;
  const key = `${styleName}:${language}:${text}`;
  const layout =
    cache.get(key) ??
    createTextLayout(resources, text, TEXT_STYLES[styleName], language);
  cache.delete(key);
  cache.set(key, layout);
  if (cache.size > MAX_LAYOUT_COUNT) {
    const oldestKey = cache.keys().next().value;
    cache.get(oldestKey).paragraph.dispose();
    cache.delete(oldestKey);
  }
  return layout;
}

/** Returns the layout of `resources.labels[labelKey]`. */
export function getLabelLayout(resources, labelKey, styleName = "label") {
  "worklet";
  const { labels } = resources;
  return getTextLayout(resources, labels[labelKey], styleName, labels.language);
}

/** Draws `layout` with its longest line starting at `left` and its first line on `baseline`. */
export function drawTextLayout(canvas, layout, left, baseline) {
  "worklet";
  layout.paragraph.paint(
    canvas,
    left + layout.width / 2 - layout.centerX,
    baseline - layout.baseline,
  );
}
