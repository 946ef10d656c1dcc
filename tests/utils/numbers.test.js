import { decodeFraction, encodeFraction } from "@/overlay/trackCodec";
import { floorPercent, listIntegers, toPercent } from "@/utils/numbers";

test("a stored score shows the same percent as the live score", () => {
  const scores = listIntegers(0, 9999).map((step) => (step + 0.5) / 10000);
  expect(
    scores.filter(
      (score) =>
        toPercent(decodeFraction(encodeFraction(score))) !== toPercent(score),
    ),
  ).toEqual([]);
});

test("every whole percent rounds down to itself", () => {
  expect(
    listIntegers(0, 100).filter(
      (percent) => floorPercent(percent / 100) !== percent,
    ),
  ).toEqual([]);
});
