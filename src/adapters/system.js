import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

export function getTimeMs() {
  return Date.now();
}

export function getRandom() {
  return Math.random();
}

export function createId() {
  return randomUUID();
}

export function getLanguageTags() {
  return getLocales().map((locale) => locale.languageTag);
}
