import { LANGUAGE_CODES } from "@/constants/languages";

// Android reports obsolete ISO 639 codes for Hebrew and Indonesian.
const LANGUAGE_ALIASES = { iw: "he", in: "id", nb: "no", nn: "no" };

/** Returns the first supported language of the BCP 47 `languageTags`, with the tag that named it. */
export function resolveLanguage(languageTags) {
  for (const languageTag of languageTags) {
    const [code] = languageTag.toLowerCase().split("-");
    const language = LANGUAGE_ALIASES[code] ?? code;
    if (LANGUAGE_CODES.includes(language)) return { language, languageTag };
  }
  return { language: "en", languageTag: "en" };
}
