// After a failure here, run `npm run fonts`.
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { LANGUAGE_CODES } from "@/constants/languages";
import { formatReadingValues } from "@/overlay/formatOverlayText";
import { getTextLayout } from "@/overlay/textLayout";
import { createTestResources, READING } from "./support/fixtures";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, "assets/fonts");
const resources = createTestResources();

function readJson(relativePath) {
  return JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, relativePath), "utf8"),
  );
}

function collectStrings(value) {
  return typeof value === "string"
    ? [value]
    : Object.values(value).flatMap(collectStrings);
}

/**
 * Returns the strings in `value` that would show a missing glyph. They are shaped, not looked up in
 * the fonts' character maps, because shaping can need glyphs of characters that are not in the text.
 */
function findUncoveredStrings(value, styleName, language) {
  return collectStrings(value).filter((text) => {
    const canvasKitParagraph = getTextLayout(
      resources,
      text,
      styleName,
      language,
    ).paragraph.ref;
    return canvasKitParagraph.unresolvedCodepoints().length > 0;
  });
}

test("a character outside the subsets is reported as uncovered", () => {
  expect(findUncoveredStrings(["door", "ბაღი"], "word", "en")).toEqual([
    "ბაღი",
  ]);
});

test.each(LANGUAGE_CODES)(
  "the fonts cover the %s vocabulary pack",
  (language) => {
    const pack = readJson(`assets/vocabulary/${language}.json`);
    expect(findUncoveredStrings(pack, "word", language)).toEqual([]);
  },
);

test.each(LANGUAGE_CODES)(
  "the fonts cover the %s overlay labels",
  (language) => {
    const { overlay } = readJson(`src/i18n/locales/${language}.json`);
    expect(findUncoveredStrings(overlay, "label", language)).toEqual([]);
  },
);

test("the panel font covers every character of a measurement", () => {
  const text = `0123456789%+:—${Object.values(formatReadingValues(READING)).join("")}`;
  expect(resources.valueFonts.small.getGlyphIDs(text)).not.toContain(0);
});

test("the fonts total at most 3 MB", () => {
  const totalBytes = readdirSync(FONT_DIRECTORY).reduce(
    (total, fileName) =>
      total + statSync(path.join(FONT_DIRECTORY, fileName)).size,
    0,
  );
  expect(totalBytes).toBeLessThanOrEqual(3000000);
});
