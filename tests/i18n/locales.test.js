import fs from "node:fs";
import { LANGUAGE_CODES } from "@/constants/languages";
import { loadLocale } from "@/i18n/loadLocale";
import { listIntegers } from "@/utils/numbers";

/** Returns `[key, message]` pairs. A message is a string or an object of plural forms. */
function listMessages(section, prefix = "") {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === "string" || "other" in value
      ? [[prefix + name, value]]
      : listMessages(value, `${prefix}${name}.`),
  );
}

function mapPlaceholders(messages) {
  return Object.fromEntries(
    messages.map(([key, message]) => [
      key,
      ((message.other ?? message).match(/%\{\w+\}/g) ?? []).sort(),
    ]),
  );
}

function listKeys(messages) {
  return messages.map(([key]) => key).sort();
}

function readPromptKeys(language) {
  return Object.keys(
    JSON.parse(fs.readFileSync(`src/i18n/prompts/${language}.json`, "utf8")),
  ).sort();
}

const englishMessages = listMessages(loadLocale("en"));

describe.each(LANGUAGE_CODES.filter((code) => code !== "en"))(
  "the %s locale",
  (language) => {
    const messages = listMessages(loadLocale(language));

    test("has the keys of the English locale", () => {
      expect(listKeys(messages)).toEqual(listKeys(englishMessages));
    });

    test("has the placeholders of the English locale", () => {
      expect(mapPlaceholders(messages)).toEqual(
        mapPlaceholders(englishMessages),
      );
    });

    test("has a plural form for every count up to 200", () => {
      const rules = new Intl.PluralRules(language);
      const categories = [
        ...new Set(listIntegers(0, 200).map((count) => rules.select(count))),
      ];
      const incomplete = messages.filter(
        ([, message]) =>
          message.other && categories.some((category) => !message[category]),
      );
      expect(incomplete).toEqual([]);
    });

    test("has every iOS permission prompt", () => {
      expect(readPromptKeys(language)).toEqual(readPromptKeys("en"));
    });
  },
);
