import { drawOverlay } from "@/overlay/drawOverlay";
import {
  createCompleteState,
  createPerson,
  createPose,
  createState,
  createTestResources,
  FRAME,
  LOCK_REASON,
  READING,
} from "./support/fixtures";
import {
  computeDifference,
  findDrawnBounds,
  getPixel,
  LOCK_COLOR,
  renderBitmap,
  SKELETON_COLOR,
} from "./support/pixels";

const englishResources = createTestResources();
const EMF_COLOR = [251, 191, 36, 255];
const BAR_Y = 148;

function renderOverlay(
  stateFields,
  { frame = FRAME, resources = englishResources } = {},
) {
  return renderBitmap(frame, (canvas) =>
    drawOverlay(canvas, resources, createState(stateFields), frame),
  );
}

test("nothing is drawn when the overlay is hidden", () => {
  const bitmap = renderOverlay(
    createCompleteState({ isOverlayVisible: false }),
  );
  expect(bitmap.bytes.some((value) => value > 0)).toBe(false);
});

test("the canvas is restored after drawing", () => {
  renderBitmap(FRAME, (canvas) => {
    drawOverlay(canvas, englishResources, createCompleteState(), {
      ...FRAME,
      timeMs: 100,
    });
    expect(canvas.save()).toBe(1);
  });
});

describe("layout", () => {
  test("at 9:16 the panels start at 10% and the caption ends at 80%", () => {
    const bitmap = renderOverlay({ lockReason: LOCK_REASON });
    expect(findDrawnBounds(bitmap)).toEqual({
      left: 16,
      top: 70,
      right: 374,
      bottom: 560,
    });
  });

  test("at 3:4 the panels stay inside the 9:16 area", () => {
    const bitmap = renderOverlay({}, { frame: { width: 522, height: 696 } });
    expect(findDrawnBounds(bitmap)).toMatchObject({ left: 81, right: 441 });
  });

  test("insets move the panels and the caption inwards", () => {
    const frame = { ...FRAME, insets: { top: 100, bottom: 250 } };
    const bitmap = renderOverlay({ lockReason: LOCK_REASON }, { frame });
    expect(findDrawnBounds(bitmap)).toMatchObject({ top: 100, bottom: 450 });
  });

  test("hiding the readings leaves the FORM panel", () => {
    const bitmap = renderOverlay({ isReadingsVisible: false });
    expect(findDrawnBounds(bitmap)).toEqual({
      left: 270,
      top: 70,
      right: 374,
      bottom: 160,
    });
  });

  test("a panel widens for a longer label", () => {
    const resources = createTestResources({ people: "P".repeat(14) });
    const bitmap = renderOverlay({ isReadingsVisible: false }, { resources });
    expect(findDrawnBounds(bitmap)).toEqual({
      left: 245,
      top: 70,
      right: 374,
      bottom: 160,
    });
  });

  test("both panels shrink when their labels would make them overlap", () => {
    const resources = createTestResources({
      motion: "M".repeat(30),
      people: "P".repeat(30),
    });
    const bitmap = renderOverlay({}, { resources });
    expect(findDrawnBounds(bitmap)).toEqual({
      left: 16,
      top: 70,
      right: 374,
      bottom: 132,
    });
  });

  test("a long caption shrinks to the margins", () => {
    const resources = createTestResources({ lockDetail: "d".repeat(80) });
    const bitmap = renderOverlay({ lockReason: LOCK_REASON }, { resources });
    expect(findDrawnBounds(bitmap, { top: 400 })).toMatchObject({
      left: 16,
      right: 374,
    });
  });

  test("no caption is drawn without a lock", () => {
    expect(findDrawnBounds(renderOverlay({}), { top: 400 })).toBeNull();
  });
});

describe("measurements", () => {
  const pose = createPose([createPerson({ score: 0.75 })]);

  test("the energy bar is half full at 50", () => {
    const bitmap = renderOverlay({ reading: READING });
    expect(getPixel(bitmap, 87, BAR_Y)).toEqual(EMF_COLOR);
    expect(getPixel(bitmap, 92, BAR_Y)).not.toEqual(EMF_COLOR);
  });

  test("the FORM bar is three quarters full at 75%", () => {
    const bitmap = renderOverlay({ pose });
    expect(getPixel(bitmap, 340, BAR_Y)).toEqual(SKELETON_COLOR);
    expect(getPixel(bitmap, 345, BAR_Y)).not.toEqual(SKELETON_COLOR);
  });

  test("the FORM bar is green during a lock", () => {
    const bitmap = renderOverlay({ pose, lockReason: LOCK_REASON });
    expect(getPixel(bitmap, 340, BAR_Y)).toEqual(LOCK_COLOR);
  });

  test("the FORM bar marks the threshold", () => {
    expect(getPixel(renderOverlay({ threshold: 0.25 }), 301, BAR_Y)).toEqual([
      248, 250, 252, 255,
    ]);
  });

  test("a changed EMF value changes the pixels", () => {
    const before = renderOverlay({ reading: READING });
    const after = renderOverlay({
      reading: { ...READING, emfMicroTesla: 48.3 },
    });
    expect(computeDifference(before, after)).toBeGreaterThan(0);
  });
});

test("the face box outlines the located face", () => {
  const face = { x: 0.2, y: 0.3, w: 0.6, h: 0.4 };
  const bitmap = renderOverlay({ pose: createPose([], { face }) });
  expect(findDrawnBounds(bitmap, { top: 170, bottom: 494 })).toEqual({
    left: 76,
    top: 208,
    right: 314,
    bottom: 492,
  });
});
