import { readSettings } from "@/repositories/settingsRepository";
import { createFakeKeyValueStore } from "../../dev/adapters/fakeKeyValueStore";

function readStoredText(text) {
  return readSettings({
    keyValueStore: createFakeKeyValueStore({
      entries: new Map([["settings:v1", text]]),
    }),
  });
}

test.each([null, "{broken", "7", "[]"])(
  "the stored text %j gives the defaults",
  async (text) => {
    expect(await readStoredText(text)).toEqual({
      threshold: 0.5,
      wordsEnabled: false,
      wordLanguage: "en",
      soundEnabled: true,
      aspect: "9:16",
      cropGuide: true,
      look: "normal",
      readingsOverlay: true,
      photoOnLock: false,
      keepOriginals: true,
      onboarded: false,
    });
  },
);

test.each([
  ["threshold", 1.4, 0.5],
  ["threshold", "0.3", 0.5],
  ["wordLanguage", "xx", "en"],
  ["aspect", null, "9:16"],
  ["cropGuide", "no", true],
])(
  "an invalid %s of %j falls back alone",
  async (name, invalidValue, expectedValue) => {
    const settings = await readStoredText(
      JSON.stringify({ look: "crt", [name]: invalidValue }),
    );
    expect(settings).toMatchObject({ look: "crt", [name]: expectedValue });
  },
);
