import { formatDay } from "@/i18n/formatDates";
import {
  formatBytes,
  formatClock,
  formatLockReason,
} from "@/i18n/formatValues";
import { resolveLanguage } from "@/i18n/resolveLanguage";
import { searchLanguages } from "@/i18n/searchLanguages";
import {
  configureLanguage,
  isRightToLeft,
  translateMessage,
} from "@/i18n/translate";

afterEach(() => configureLanguage(["en"]));

test.each([
  [["de-AT"], "de"],
  [["iw-IL"], "he"],
  [["in-ID"], "id"],
  [["nb-NO"], "no"],
  [["nn"], "no"],
  [["zh-Hans-CN"], "zh"],
  [["cy-GB", "fr-FR"], "fr"],
  [["cy-GB"], "en"],
])("the system languages %j select %s", (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags).language).toBe(expectedLanguage);
});

test.each([
  ["ar", true],
  ["he", true],
  ["de", false],
])("right-to-left for %s is %s", (language, expected) => {
  configureLanguage([language]);
  expect(isRightToLeft()).toBe(expected);
});

test("Polish uses three plural forms", () => {
  configureLanguage(["pl"]);
  expect(
    [1, 2, 5].map((count) => translateMessage("log.readingCount", { count })),
  ).toEqual(["1 odczyt", "2 odczyty", "5 odczytów"]);
});

test("a lock reason reads as the caption", () => {
  expect(
    formatLockReason({
      jointsAbove: 11,
      threshold: 0.4,
      strongestGroup: "torso",
      form: 0.634,
    }),
  ).toBe("Lock: 11/17 joints ≥ 40%, shoulders+hips strongest, FORM 63%");
});

test.each([
  [0, "0:00"],
  [84999, "1:24"],
  [7265000, "2:01:05"],
])("%i ms is shown as %s", (timeMs, expectedText) => {
  expect(formatClock(timeMs)).toBe(expectedText);
});

test.each([
  [0, "0 MB"],
  [12340000, "12.3 MB"],
  [2500000000, "2.5 GB"],
])("%i bytes are shown as %s", (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});

test.each([
  ["Today", new Date(2027, 0, 8, 0, 1)],
  ["Yesterday", new Date(2027, 0, 7, 23, 59)],
  ["Saturday, January 2", new Date(2027, 0, 2)],
  ["December 30, 2026", new Date(2026, 11, 30)],
])("a day is named %s", (expectedText, date) => {
  expect(formatDay(date, new Date(2027, 0, 8, 0, 5))).toBe(expectedText);
});

test.each([
  ["日本", ["ja"]],
  ["  JAPANESE ", ["ja"]],
  ["cestina", ["cs"]],
  ["tieng  viet", ["vi"]],
  ["klingon", []],
])("searching languages for %j finds %j", (query, expectedCodes) => {
  expect(searchLanguages(query)).toEqual(expectedCodes);
});
