import * as fc from "fast-check";
import {
  appendTitleSuffix,
  createFileName,
  normalizeTitle,
  validateTitle,
} from "@/utils/titles";

test.each([
  ["an empty title", "", "empty"],
  ["only spaces", " \u3000\n", "empty"],
  ["only invisible characters", "\u200b\u200e", "empty"],
  ["60 letters", "a".repeat(60), null],
  ["61 letters", "a".repeat(61), "tooLong"],
  ["60 emoji sequences", "👩‍👩‍👧".repeat(60), null],
  ["60 letters with surrounding spaces", ` ${"影".repeat(60)} `, null],
  [
    "one letter with 2,000 combining marks",
    `a${"\u0301".repeat(2000)}`,
    "tooLong",
  ],
])("validates %s", (_, title, expectedError) => {
  expect(validateTitle(title)).toBe(expectedError);
});

test("a title is trimmed and put on one line", () => {
  expect(normalizeTitle("  The coat \n again ")).toBe("The coat again");
});

test.each([
  ["The coat again", "The coat again.mp4"],
  ["廊下の影 👻", "廊下の影 👻.mp4"],
  ["معطف", "معطف.mp4"],
  ["Hall 1/2: why?", "Hall 1-2- why-.mp4"],
  [".hidden", "hidden.mp4"],
  ["..", "Pareido.mp4"],
  ["CON", "Pareido.mp4"],
])("the title %j is shared as %j", (title, expectedName) => {
  expect(createFileName(title, "mp4")).toBe(expectedName);
});

test("every title gives a visible file name of at most 255 bytes without a separator", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "grapheme", minLength: 1, maxLength: 60, size: "max" }),
      (title) => {
        const name = createFileName(title, "jpg");
        expect(name).toMatch(/^[^./\\][^/\\]*\.jpg$/u);
        expect(Buffer.byteLength(name.normalize("NFD"))).toBeLessThanOrEqual(
          255,
        );
      },
    ),
    { seed: 1 },
  );
});

test("a suffix shortens a title that is at the limit", () => {
  expect(appendTitleSuffix("a".repeat(60), "clip")).toBe(
    `${"a".repeat(53)} (clip)`,
  );
});
