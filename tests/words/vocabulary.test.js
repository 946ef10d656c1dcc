import { LANGUAGE_CODES } from "@/constants/languages";
import { generateUnusedWord } from "@/words/generateWord";
import { loadVocabulary } from "@/words/loadVocabulary";
import { createSeededRandom } from "../../dev/createSeededRandom";
import { expandPack } from "../../scripts/vocabulary/expandPack";

describe.each(LANGUAGE_CODES)("the %s pack", (language) => {
  const pack = loadVocabulary(language);
  let outputs;
  beforeAll(() => {
    outputs = [...expandPack(pack)];
  });
  afterAll(() => {
    outputs = null;
  });

  test("declares its language", () => {
    expect(pack.language).toBe(language);
  });

  test("has over 100,000 distinct outputs", () => {
    expect(outputs.length).toBeGreaterThan(100000);
  });

  test("has no output over 44 characters", () => {
    expect(outputs.find((output) => output.length > 44)).toBeUndefined();
  });

  test("has no digit, brace or stray space", () => {
    expect(
      outputs.find((output) => /[\d{}]|^ | $| {2}/.test(output)),
    ).toBeUndefined();
  });

  test("uses every slot", () => {
    expect(
      Object.keys(pack.slots).filter(
        (name) => !pack.patterns.join().includes(`{${name}}`),
      ),
    ).toEqual([]);
  });
});

test("an output is not generated twice", () => {
  const pack = {
    patterns: ["{noun}"],
    slots: { noun: ["coat", "door", "lamp"] },
  };
  const usedWords = new Set();
  const getRandom = createSeededRandom(1);
  const words = [1, 2, 3].map(() =>
    generateUnusedWord(pack, usedWords, getRandom),
  );
  expect(words.sort()).toEqual(["coat", "door", "lamp"]);
});

test("loading one pack does not evaluate another", () => {
  const loadGermanPack = jest.fn();
  jest.resetModules();
  jest.doMock("../../assets/vocabulary/de.json", loadGermanPack);
  require("@/words/loadVocabulary").loadVocabulary("ja");
  expect(loadGermanPack).not.toHaveBeenCalled();
});
