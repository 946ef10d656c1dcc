// Metro bundles every locale but evaluates a module only when it is required.
const LOCALE_LOADERS = {
  en: () => require("./locales/en.json"),
  de: () => require("./locales/de.json"),
  fr: () => require("./locales/fr.json"),
  nl: () => require("./locales/nl.json"),
  it: () => require("./locales/it.json"),
  es: () => require("./locales/es.json"),
  pt: () => require("./locales/pt.json"),
  hu: () => require("./locales/hu.json"),
  el: () => require("./locales/el.json"),
  cs: () => require("./locales/cs.json"),
  pl: () => require("./locales/pl.json"),
  hr: () => require("./locales/hr.json"),
  ro: () => require("./locales/ro.json"),
  fi: () => require("./locales/fi.json"),
  sv: () => require("./locales/sv.json"),
  no: () => require("./locales/no.json"),
  da: () => require("./locales/da.json"),
  is: () => require("./locales/is.json"),
  tr: () => require("./locales/tr.json"),
  ru: () => require("./locales/ru.json"),
  uk: () => require("./locales/uk.json"),
  ar: () => require("./locales/ar.json"),
  he: () => require("./locales/he.json"),
  hi: () => require("./locales/hi.json"),
  id: () => require("./locales/id.json"),
  vi: () => require("./locales/vi.json"),
  th: () => require("./locales/th.json"),
  zh: () => require("./locales/zh.json"),
  ja: () => require("./locales/ja.json"),
  ko: () => require("./locales/ko.json"),
};

export function loadLocale(language) {
  return LOCALE_LOADERS[language]();
}
