import { I18n } from "i18n-js";
import * as pluralRules from "make-plural/cardinals";
import { RTL_LANGUAGE_CODES } from "@/constants/languages";
import { loadLocale } from "./loadLocale";
import { resolveLanguage } from "./resolveLanguage";

const PLURAL_RULES = new Map(Object.entries(pluralRules));
const i18n = new I18n({ en: loadLocale("en") }, { enableFallback: true });
let currentLanguageTag = "en";

/** Selects the interface language from the system's preferred `languageTags`. */
export function configureLanguage(languageTags) {
  const { language, languageTag } = resolveLanguage(languageTags);
  const getPluralCategory = PLURAL_RULES.get(language);
  i18n.store({ [language]: loadLocale(language) });
  i18n.pluralization.register(language, (_, count) => [
    getPluralCategory(count),
    "other",
  ]);
  i18n.locale = language;
  currentLanguageTag = languageTag;
}

export function translateMessage(key, values) {
  return i18n.t(key, values);
}

export function getLanguage() {
  return i18n.locale;
}

export function getLanguageTag() {
  return currentLanguageTag;
}

export function isRightToLeft() {
  return RTL_LANGUAGE_CODES.includes(i18n.locale);
}

/** Returns OverlayLabels as plain data, because the overlay also draws on runtimes without i18n-js. */
export function getOverlayLabels() {
  return { ...loadLocale(i18n.locale).overlay, language: i18n.locale };
}
