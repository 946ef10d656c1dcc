import {
  decodeFraction,
  encodeFraction,
  encodeOverlayFields,
  getTrackChunkIndex,
  parseTrackChunk,
} from "@/overlay/trackCodec";
import { createCompleteState } from "./support/fixtures";

const THRESHOLDS = Array.from({ length: 81 }, (_, index) => (index + 10) / 100);

function roundTripFields(fields) {
  return parseTrackChunk(JSON.stringify([[0, encodeOverlayFields(fields)]]))[0]
    .fields;
}

function roundTripFraction(value) {
  return decodeFraction(encodeFraction(value));
}

test("a complete state survives a round trip", () => {
  expect(roundTripFields(createCompleteState())).toEqual(createCompleteState());
});

test("an entry holds only the fields that were given", () => {
  expect(roundTripFields({ look: "night" })).toStrictEqual({ look: "night" });
});

test("cleared fields stay null", () => {
  expect(roundTripFields({ pose: null, reading: null })).toEqual({
    pose: null,
    reading: null,
  });
});

test("a fraction is rounded down to four decimals", () => {
  expect(roundTripFraction(0.123499)).toBe(0.1234);
});

test("a confidence at a threshold does not fall below it", () => {
  expect(
    THRESHOLDS.filter((threshold) => roundTripFraction(threshold) < threshold),
  ).toEqual([]);
});

test("a confidence just below a threshold does not reach it", () => {
  expect(
    THRESHOLDS.filter(
      (threshold) => roundTripFraction(threshold - 1e-8) >= threshold,
    ),
  ).toEqual([]);
});

test.each([
  [-40, 0],
  [9999, 0],
  [10000, 1],
])("track time %i ms is in chunk %i", (trackTimeMs, expected) => {
  expect(getTrackChunkIndex(trackTimeMs)).toBe(expected);
});

test("a missing chunk has no entries", () => {
  expect(parseTrackChunk(null)).toEqual([]);
});

test("a corrupt chunk has no entries, so that it cannot block an export", () => {
  expect(parseTrackChunk('[[0,{"look":')).toEqual([]);
});
