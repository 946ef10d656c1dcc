// Generates assets/fonts/. Run it after editing a vocabulary pack or the `overlay` section of a locale.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";
import { LANGUAGE_CODES } from "@/constants/languages";
import { MISSING_VALUE, SCRIPT_FONT_FAMILIES } from "@/constants/overlay";

const OUTPUT_DIRECTORY = "assets/fonts";

/** The source of each overlay font family, relative to the @expo-google-fonts scope. */
const SOURCE_PATHS = {
  JetBrainsMono: "jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf",
  NotoSans: "noto-sans/700Bold/NotoSans_700Bold.ttf",
  NotoSansArabic: "noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf",
  NotoSansDevanagari:
    "noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf",
  NotoSansHebrew: "noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf",
  NotoSansJP: "noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf",
  NotoSansKR: "noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf",
  NotoSansSC: "noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf",
  NotoSansThai: "noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf",
};

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);

// Right-to-left text displays "≥" with the glyph of "≤".
const SHARED_CHARACTERS = `${PRINTABLE_ASCII}${MISSING_VALUE}µ²≥≤`;

/** Hangul is only drawn as whole syllables. */
const HANGUL_JAMO = /[\u1100-\u11FF]/g;

/** OpenType name records that hold the licence text and its URL. */
const LICENSE_NAME_IDS = [13, 14];

function readJson(filePath) {
  if (existsSync(filePath)) return JSON.parse(readFileSync(filePath, "utf8"));
  console.warn(`${filePath} is missing; the fonts will not cover it`);
  return {};
}

/** Returns a string that contains every character the overlay can draw in `language`. */
function readLanguageText(language) {
  const text = JSON.stringify([
    readJson(`assets/vocabulary/${language}.json`),
    readJson(`src/i18n/locales/${language}.json`).overlay,
  ]);
  // The shaper decomposes some characters, such as Thai SARA AM, and needs the glyphs of their parts.
  return text + text.normalize("NFKD").replace(HANGUL_JAMO, "");
}

/** A script's font serves only its own language; the panel and word fonts are fallbacks for all. */
function getFamilyLanguages(family) {
  const languages = LANGUAGE_CODES.filter(
    (language) => SCRIPT_FONT_FAMILIES[language] === family,
  );
  return languages.length > 0 ? languages : LANGUAGE_CODES;
}

async function writeFonts() {
  const textByLanguage = new Map(
    LANGUAGE_CODES.map((language) => [language, readLanguageText(language)]),
  );
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  let totalBytes = 0;
  for (const [family, sourcePath] of Object.entries(SOURCE_PATHS)) {
    const texts = getFamilyLanguages(family).map((language) =>
      textByLanguage.get(language),
    );
    const subset = await subsetFont(
      readFileSync(require.resolve(`@expo-google-fonts/${sourcePath}`)),
      SHARED_CHARACTERS + texts.join(""),
      {
        preserveNameIds: LICENSE_NAME_IDS,
        noHinting: true,
        notdefOutline: true,
      },
    );
    writeFileSync(`${OUTPUT_DIRECTORY}/${family}.ttf`, subset);
    totalBytes += subset.length;
    console.log(`${subset.length}\t${family}.ttf`);
  }
  console.log(`${totalBytes}\tbytes in total`);
}

writeFonts();
