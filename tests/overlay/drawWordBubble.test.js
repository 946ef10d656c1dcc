import { drawWordBubble } from "@/overlay/drawWordBubble";
import { createTestResources, WORD } from "./support/fixtures";
import { findDrawnBounds, getPixel, renderBitmap } from "./support/pixels";

const resources = createTestResources();
const START_T = 1800000000000;
const BOTTOM = 150;

function renderWord(wordFields, elapsedMs = 1000) {
  const word = { ...WORD, startT: START_T, ...wordFields };
  return renderBitmap({ width: 390, height: 160 }, (canvas) =>
    drawWordBubble(canvas, resources, word, BOTTOM, START_T + elapsedMs),
  );
}

test.each([
  [-50, 0],
  [0, 0],
  [100, 0.35],
  [200, 0.7],
  [2800, 0.7],
  [2900, 0.35],
  [3000, 0],
  [9000, 0],
])(
  "%i ms after its onset the bubble's background has opacity %f",
  (elapsedMs, opacity) => {
    const alpha = getPixel(renderWord({}, elapsedMs), 195, BOTTOM - 3)[3];
    expect(alpha / 255).toBeCloseTo(opacity);
  },
);

test("the bubble does not move while it fades", () => {
  expect(findDrawnBounds(renderWord({}, 190))).toEqual(
    findDrawnBounds(renderWord({}, 1000)),
  );
});

test("a short word is one line high", () => {
  expect(findDrawnBounds(renderWord())).toMatchObject({
    top: 100,
    bottom: 150,
  });
});

describe.each([
  ["en", "somebody left the little kitchen window open again"],
  ["de", "Dachbodentreppengelaenderverzierungsstueck"],
  ["ar", "رائحة قشر برتقال في الغرفة المجاورة عند البوابة"],
  ["th", "กลิ่นกระดาษเก่ายังกรุ่นอยู่ที่ใต้ถุนบ้านในห้องเก็บของ"],
  ["ja", "井戸のそばから途切れがちなミシンの音"],
])("a long output in %s", (language, text) => {
  test("wraps to two lines", () => {
    expect(findDrawnBounds(renderWord({ text, language }))).toMatchObject({
      top: 78,
      bottom: 150,
    });
  });

  test("stays inside the margins", () => {
    const bitmap = renderWord({ text, language });
    expect(findDrawnBounds(bitmap, { right: 16 })).toBeNull();
    expect(findDrawnBounds(bitmap, { left: 374 })).toBeNull();
  });
});
