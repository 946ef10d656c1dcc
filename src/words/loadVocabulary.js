// Metro bundles every pack but evaluates a module only when it is required.
const PACK_LOADERS = {
  en: () => require("../../assets/vocabulary/en.json"),
  de: () => require("../../assets/vocabulary/de.json"),
  fr: () => require("../../assets/vocabulary/fr.json"),
  nl: () => require("../../assets/vocabulary/nl.json"),
  it: () => require("../../assets/vocabulary/it.json"),
  es: () => require("../../assets/vocabulary/es.json"),
  pt: () => require("../../assets/vocabulary/pt.json"),
  hu: () => require("../../assets/vocabulary/hu.json"),
  el: () => require("../../assets/vocabulary/el.json"),
  cs: () => require("../../assets/vocabulary/cs.json"),
  pl: () => require("../../assets/vocabulary/pl.json"),
  hr: () => require("../../assets/vocabulary/hr.json"),
  ro: () => require("../../assets/vocabulary/ro.json"),
  fi: () => require("../../assets/vocabulary/fi.json"),
  sv: () => require("../../assets/vocabulary/sv.json"),
  no: () => require("../../assets/vocabulary/no.json"),
  da: () => require("../../assets/vocabulary/da.json"),
  is: () => require("../../assets/vocabulary/is.json"),
  tr: () => require("../../assets/vocabulary/tr.json"),
  ru: () => require("../../assets/vocabulary/ru.json"),
  uk: () => require("../../assets/vocabulary/uk.json"),
  ar: () => require("../../assets/vocabulary/ar.json"),
  he: () => require("../../assets/vocabulary/he.json"),
  hi: () => require("../../assets/vocabulary/hi.json"),
  id: () => require("../../assets/vocabulary/id.json"),
  vi: () => require("../../assets/vocabulary/vi.json"),
  th: () => require("../../assets/vocabulary/th.json"),
  zh: () => require("../../assets/vocabulary/zh.json"),
  ja: () => require("../../assets/vocabulary/ja.json"),
  ko: () => require("../../assets/vocabulary/ko.json"),
};

export function loadVocabulary(language) {
  return PACK_LOADERS[language]();
}
