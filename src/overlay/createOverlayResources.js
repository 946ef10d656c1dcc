import {
  BlurStyle,
  FontHinting,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
} from "@shopify/react-native-skia";
import {
  OVERLAY_COLORS,
  PANEL_FONT_FAMILY,
  VALUE_FONT_SIZES,
} from "@/constants/overlay";
import { LOOK_SHADER_SOURCES } from "./lookShaders";

const GLOW_SIGMA = 4;
const DASH_INTERVALS = [3, 4];

function mapValues(object, mapValue) {
  "worklet";
  return Object.fromEntries(
    Object.keys(object).map((key) => [key, mapValue(object[key], key)]),
  );
}

/** Native MaskFilter and ParagraphBuilder are garbage-collected and have no `dispose`; CanvasKit's need it. */
function disposeIfSupported(skiaObject) {
  "worklet";
  skiaObject.dispose?.();
}

function createTypeface(data, family) {
  "worklet";
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) throw new Error(`fontData.${family} is not a valid font`);
  return typeface;
}

function createValueFont(typeface, size) {
  "worklet";
  const font = Skia.Font(typeface, size);
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  // The native binding reads this argument with asNumber(), which throws for `true`.
  font.setSubpixel(1);
  return font;
}

function compileLookEffect(shaderSource, look) {
  "worklet";
  const effect = Skia.RuntimeEffect.Make(shaderSource);
  if (!effect) throw new Error(`shader of look "${look}" failed to compile`);
  return effect;
}

function createStrokePaint() {
  "worklet";
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

function createPaints() {
  "worklet";
  const glow = createStrokePaint();
  const blurFilter = Skia.MaskFilter.MakeBlur(
    BlurStyle.Normal,
    GLOW_SIGMA,
    true,
  );
  glow.setMaskFilter(blurFilter);
  disposeIfSupported(blurFilter);
  // Anti-aliasing would blend the previous video frame into the edge pixels.
  const look = Skia.Paint();
  look.setAntiAlias(false);
  return {
    fill: Skia.Paint(),
    stroke: createStrokePaint(),
    layer: Skia.Paint(),
    glow,
    look,
  };
}

/**
 * Creates the Skia objects that the drawing functions reuse between frames, for use on the calling
 * runtime only. `fontData` comes from loadFontData and stays valid; `labels` is an OverlayLabels.
 */
export function createOverlayResources(fontData, labels) {
  "worklet";
  const typefaces = mapValues(fontData, createTypeface);
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const family of Object.keys(typefaces)) {
    fontProvider.registerFont(typefaces[family], family);
  }
  return {
    labels,
    typefaces,
    fontProvider,
    valueFonts: mapValues(VALUE_FONT_SIZES, (size) =>
      createValueFont(typefaces[PANEL_FONT_FAMILY], size),
    ),
    // Builders are reused because each new one leaks a font collection on CanvasKit.
    paragraphBuilders: mapValues(
      { ltr: TextDirection.LTR, rtl: TextDirection.RTL },
      (textDirection) =>
        Skia.ParagraphBuilder.Make(
          { textDirection, textAlign: TextAlign.Center },
          fontProvider,
        ),
    ),
    textLayouts: new Map(),
    lookEffects: mapValues(LOOK_SHADER_SOURCES, compileLookEffect),
    colors: mapValues(OVERLAY_COLORS, (color) => Skia.Color(color)),
    paints: createPaints(),
    pathBuilder: Skia.PathBuilder.Make(),
    dashEffect: Skia.PathEffect.MakeDash(DASH_INTERVALS, 0),
  };
}

export function disposeOverlayResources(resources) {
  "worklet";
  resources.textLayouts.forEach((layout) => layout.paragraph.dispose());
  resources.textLayouts.clear();
  Object.values(resources.paragraphBuilders).forEach(disposeIfSupported);
  const { paints, lookEffects, valueFonts, typefaces } = resources;
  for (const group of [paints, lookEffects, valueFonts, typefaces]) {
    Object.values(group).forEach((skiaObject) => skiaObject.dispose());
  }
  resources.pathBuilder.dispose();
  resources.dashEffect.dispose();
  resources.fontProvider.dispose();
}
