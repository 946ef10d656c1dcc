import { drawTextLayout, getTextLayout } from "@/overlay/textLayout";
import { createTestResources } from "./support/fixtures";
import {
  computeDifference,
  findDrawnBounds,
  renderBitmap,
} from "./support/pixels";

const resources = createTestResources();

function renderText(text, styleName, language) {
  const layout = getTextLayout(resources, text, styleName, language);
  return renderBitmap({ width: 200, height: 200 }, (canvas) => {
    canvas.scale(4, 4);
    drawTextLayout(canvas, layout, 10, 30);
  });
}

test.each([
  ["label", "en"],
  ["headline", "en"],
  ["word", "en"],
  ["label", "ar"],
  ["label", "hi"],
  ["label", "ja"],
])("%s text in %s sits on the given baseline", (styleName, language) => {
  expect(findDrawnBounds(renderText("E", styleName, language)).bottom).toBe(
    120,
  );
});

test.each([
  ["ar", "باب!"],
  ["he", "דלת!"],
])("final punctuation in %s is left of the first letter", (language, text) => {
  const { paragraph } = getTextLayout(resources, text, "word", language);
  const [firstLetter] = paragraph.getRectsForRange(0, 1);
  const [punctuation] = paragraph.getRectsForRange(3, 4);
  expect(punctuation.x).toBeLessThan(firstLetter.x);
});

test("Japanese and Chinese use their own variant of a Han character", () => {
  expect(
    computeDifference(
      renderText("空", "word", "ja"),
      renderText("空", "word", "zh"),
    ),
  ).toBeGreaterThan(1);
});

test("Korean does not wrap inside a word", () => {
  const { paragraph } = getTextLayout(
    resources,
    `${"가".repeat(13)} ${"가".repeat(3)}`,
    "word",
    "ko",
  );
  const [firstLine, secondLine] = paragraph.getLineMetrics();
  expect(firstLine.width / secondLine.width).toBeCloseTo(13 / 3, 1);
});

describe("cache", () => {
  function layOutNumbers(start, end) {
    for (let number = start; number < end; number++)
      getTextLayout(resources, String(number), "label", "en");
  }

  test("holds at most 64 layouts", () => {
    layOutNumbers(0, 200);
    expect(resources.textLayouts.size).toBe(64);
  });

  test("retains a recently used layout", () => {
    const layout = getTextLayout(resources, "FORM", "label", "en");
    layOutNumbers(1000, 1050);
    getTextLayout(resources, "FORM", "label", "en");
    layOutNumbers(1050, 1100);
    expect(getTextLayout(resources, "FORM", "label", "en") === layout).toBe(
      true,
    );
  });
});
