import { LANGUAGE_CODES, LANGUAGE_ENDONYMS } from "@/constants/languages";
import { translateMessage } from "./translate";

function foldText(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns the codes of languages whose own, localised or English name contains `query`, ignoring accents. */
export function searchLanguages(query) {
  const foldedQuery = foldText(query);
  return LANGUAGE_CODES.filter((code) => {
    const key = `languages.${code}`;
    const names = [
      LANGUAGE_ENDONYMS[code],
      translateMessage(key),
      translateMessage(key, { locale: "en" }),
    ];
    return (
      code === foldedQuery ||
      names.some((name) => foldText(name).includes(foldedQuery))
    );
  });
}
