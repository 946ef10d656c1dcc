import sanitizeFileName from "sanitize-filename";
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { MAX_TITLE_LENGTH } from "@/constants/captures";

// File systems allow 255 bytes; the remainder is reserved for the extension.
const MAX_BASE_NAME_BYTES = 240;
const FALLBACK_BASE_NAME = "Pareido";
// Bounds a title whose graphemes hold arbitrarily many combining marks.
const MAX_TITLE_CODE_UNITS = 1000;
const INVISIBLE_CHARACTERS = /[\s\u200b-\u200f\u2060]/g;

export function normalizeTitle(text) {
  return text.replace(/\s+/g, " ").trim();
}

/** Counts user-perceived characters, so that an emoji sequence counts as one. */
export function countTitleLength(text) {
  return countGraphemes(normalizeTitle(text));
}

/** Returns "empty" or "tooLong" for an invalid title, and null for a valid one. */
export function validateTitle(text) {
  const title = normalizeTitle(text);
  if (title.replace(INVISIBLE_CHARACTERS, "") === "") return "empty";
  const isTooLong =
    title.length > MAX_TITLE_CODE_UNITS ||
    countGraphemes(title) > MAX_TITLE_LENGTH;
  return isTooLong ? "tooLong" : null;
}

/** Appends `suffix` in parentheses, shortening `title` so that the result is a valid title. */
export function appendTitleSuffix(title, suffix) {
  const ending = ` (${suffix})`;
  const graphemes = [...splitGraphemes(title)].slice(
    0,
    MAX_TITLE_LENGTH - countGraphemes(ending),
  );
  return graphemes.join("").trimEnd() + ending;
}

function countFileNameBytes(text) {
  // iOS decomposes file names before storing them.
  return new TextEncoder().encode(text.normalize("NFD")).length;
}

/** Returns a file name for `title` that is valid on iOS, Android and Windows, and is not hidden. */
export function createFileName(title, extension) {
  const graphemes = [...splitGraphemes(title)];
  while (countFileNameBytes(graphemes.join("")) > MAX_BASE_NAME_BYTES)
    graphemes.pop();
  const trimmedTitle = graphemes.join("").replace(/^[.\s]+|[.\s]+$/g, "");
  const baseName = sanitizeFileName(trimmedTitle, { replacement: "-" });
  return `${/^-*$/.test(baseName) ? FALLBACK_BASE_NAME : baseName}.${extension}`;
}
