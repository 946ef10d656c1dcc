import { drawCropGuide } from "@/overlay/drawCropGuide";
import { createTestResources } from "./support/fixtures";
import { findDrawnBounds, renderBitmap } from "./support/pixels";

const resources = createTestResources();

function renderGuide(width, height) {
  const frame = { width, height };
  return renderBitmap(frame, (canvas) =>
    drawCropGuide(canvas, resources, frame),
  );
}

test("a 3:4 frame is shaded outside its 9:16 area", () => {
  const bitmap = renderGuide(240, 320);
  expect(findDrawnBounds(bitmap, { right: 120 })).toEqual({
    left: 0,
    top: 0,
    right: 30,
    bottom: 320,
  });
  expect(findDrawnBounds(bitmap, { left: 120 })).toEqual({
    left: 210,
    top: 0,
    right: 240,
    bottom: 320,
  });
});

test.each([
  [390, 693],
  [390, 844],
])("a %i×%i frame has no guide", (width, height) => {
  expect(renderGuide(width, height).bytes.some((value) => value > 0)).toBe(
    false,
  );
});
