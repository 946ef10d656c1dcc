import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { LANGUAGE_CODES } from "@/constants/languages";
import { generateUnusedWord } from "@/words/generateWord";
import { createSeededRandom } from "../dev/createSeededRandom";
import { expandPack, expandPattern } from "./vocabulary/expandPack";

const SAMPLE_COUNT = 100;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: "string", default: "1" } },
});
const [language] = positionals;
if (!LANGUAGE_CODES.includes(language) || !/^[1-9]\d{0,8}$/.test(values.seed)) {
  console.error(
    `Usage: npm run words -- LANGUAGE [--seed POSITIVE_INTEGER]\nLANGUAGE: ${LANGUAGE_CODES.join(" ")}`,
  );
  process.exit(2);
}

const pack = JSON.parse(
  readFileSync(`assets/vocabulary/${language}.json`, "utf8"),
);
const getRandom = createSeededRandom(Number(values.seed));
const samples = new Set();
while (samples.size < SAMPLE_COUNT)
  console.log(generateUnusedWord(pack, samples, getRandom));

console.log();
for (const pattern of pack.patterns) {
  console.log(`${expandPattern(pattern, pack.slots).length}\t${pattern}`);
}
const outputs = [...expandPack(pack)];
const longestOutput = outputs.reduce((longest, output) =>
  output.length > longest.length ? output : longest,
);
console.log(`\nDistinct outputs: ${outputs.length}`);
console.log(`Longest output (${longestOutput.length}): ${longestOutput}`);
