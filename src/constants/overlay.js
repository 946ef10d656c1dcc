import colors from "./colors";

/** Overlay sizes are in design units: pixels of a frame of this width. */
export const DESIGN_WIDTH = 390;
export const PANEL_MARGIN = 16;
export const PANEL_RADIUS = 12;
export const CONTENT_WIDTH = DESIGN_WIDTH - 2 * PANEL_MARGIN;

export const OVERLAY_COLORS = {
  text: colors.text,
  label: colors.textSoft,
  lock: colors.lock,
  skeleton: colors.skeleton,
  emf: colors.emf,
  white: colors.white,
  panel: colors.panel,
  outline: "rgba(2, 6, 23, 0.55)",
  barTrack: "rgba(248, 250, 252, 0.18)",
  wordText: "#EDE9FE",
  wordBorder: "rgba(196, 181, 253, 0.55)",
  cropShade: "rgba(2, 6, 23, 0.45)",
  cropLine: "rgba(248, 250, 252, 0.8)",
};

/** The font family of each language that is not written in Latin, Greek or Cyrillic. */
export const SCRIPT_FONT_FAMILIES = {
  ar: "NotoSansArabic",
  he: "NotoSansHebrew",
  hi: "NotoSansDevanagari",
  th: "NotoSansThai",
  zh: "NotoSansSC",
  ja: "NotoSansJP",
  ko: "NotoSansKR",
};
export const PANEL_FONT_FAMILY = "JetBrainsMono";
export const WORD_FONT_FAMILY = "NotoSans";

/** Styles of localised text. `colorName` is a key of OVERLAY_COLORS; only styles with `maxWidth` wrap. */
export const TEXT_STYLES = {
  label: { family: PANEL_FONT_FAMILY, size: 10.5, colorName: "label" },
  lockLabel: { family: PANEL_FONT_FAMILY, size: 10.5, colorName: "lock" },
  headline: { family: PANEL_FONT_FAMILY, size: 12, colorName: "lock" },
  detail: { family: PANEL_FONT_FAMILY, size: 11, colorName: "text" },
  word: {
    family: WORD_FONT_FAMILY,
    size: 24,
    colorName: "wordText",
    maxWidth: 314,
  },
  longWord: {
    family: WORD_FONT_FAMILY,
    size: 20,
    colorName: "wordText",
    maxWidth: 314,
  },
};

/** Font sizes of measurements, which are always set in PANEL_FONT_FAMILY. */
export const VALUE_FONT_SIZES = { small: 10.5, medium: 15, large: 30 };

/** Shown in place of a measurement whose sensor or pose is missing. */
export const MISSING_VALUE = "—";
