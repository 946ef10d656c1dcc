import * as v from "valibot";
import { ASPECTS, LOOKS } from "@/constants/captures";
import { LANGUAGE_CODES } from "@/constants/languages";
import { MAX_THRESHOLD, MIN_THRESHOLD } from "@/constants/locks";
import { getLanguage } from "@/i18n/translate";
import { parseJson } from "@/utils/parseJson";

const SETTINGS_KEY = "settings:v1";

// Each field has its own fallback, so one invalid value does not reset the others.
const SettingsSchema = v.object({
  threshold: v.fallback(
    v.pipe(v.number(), v.minValue(MIN_THRESHOLD), v.maxValue(MAX_THRESHOLD)),
    0.5,
  ),
  wordsEnabled: v.fallback(v.boolean(), false),
  wordLanguage: v.fallback(v.picklist(LANGUAGE_CODES), getLanguage),
  soundEnabled: v.fallback(v.boolean(), true),
  aspect: v.fallback(v.picklist(ASPECTS), "9:16"),
  cropGuide: v.fallback(v.boolean(), true),
  look: v.fallback(v.picklist(LOOKS), "normal"),
  readingsOverlay: v.fallback(v.boolean(), true),
  photoOnLock: v.fallback(v.boolean(), false),
  keepOriginals: v.fallback(v.boolean(), true),
  onboarded: v.fallback(v.boolean(), false),
});

export function getDefaultSettings() {
  return v.parse(SettingsSchema, {});
}

export async function readSettings({ keyValueStore }) {
  const storedValue = parseJson(await keyValueStore.getItem(SETTINGS_KEY));
  return v.parse(SettingsSchema, { ...storedValue });
}

export function writeSettings({ keyValueStore }, settings) {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
