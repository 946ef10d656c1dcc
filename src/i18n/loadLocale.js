// Metro bundles every locale but evaluates a module only when it is required.
const LOCALE_LOADERS = {
  en: () => require("./locales/en.json"),
};

export function loadLocale(language) {
  return LOCALE_LOADERS[language]();
}
