import {
  computeCropSize,
  computePanelArea,
  computePoseRect,
  isWiderThanVertical,
  mapBox,
} from "@/overlay/geometry";

describe("computeCropSize", () => {
  test.each([
    ["9:16", 9 / 16, 2268],
    ["3:4", 3 / 4, 3024],
    ["390:844", 390 / 844, 1863],
  ])(
    "retains the height of a 3024×4032 photo at %s",
    (_, aspectRatio, width) => {
      expect(
        computeCropSize({ width: 3024, height: 4032 }, aspectRatio),
      ).toEqual({ width, height: 4032 });
    },
  );

  test("retains the width of a source that is narrower than the aspect", () => {
    expect(computeCropSize({ width: 1080, height: 1920 }, 3 / 4)).toEqual({
      width: 1080,
      height: 1440,
    });
  });
});

describe("computePoseRect", () => {
  test("extends a 3:4 analysis frame beyond the sides of a 9:16 output", () => {
    expect(computePoseRect(3 / 4, { width: 900, height: 1600 })).toEqual({
      x: -150,
      y: 0,
      width: 1200,
      height: 1600,
    });
  });

  test("extends a 9:16 analysis frame beyond the ends of a 3:4 viewfinder", () => {
    expect(computePoseRect(9 / 16, { width: 900, height: 1200 })).toEqual({
      x: 0,
      y: -200,
      width: 900,
      height: 1600,
    });
  });

  test("centres a 9:16 analysis frame inside a photo from a 3:4 source", () => {
    const frame = { width: 3024, height: 4032, sourceRatio: 3 / 4 };
    expect(computePoseRect(9 / 16, frame)).toEqual({
      x: 378,
      y: 0,
      width: 2268,
      height: 4032,
    });
  });
});

test("mapBox scales and offsets a normalised box", () => {
  const poseRect = { x: -150, y: 0, width: 1200, height: 1600 };
  expect(mapBox({ x: 0.25, y: 0.5, w: 0.5, h: 0.25 }, poseRect)).toEqual({
    x: 150,
    y: 800,
    width: 600,
    height: 400,
  });
});

test("isWiderThanVertical ignores the rounding of a 9:16 size", () => {
  expect(isWiderThanVertical({ width: 320, height: 568 })).toBe(false);
});

describe("computePanelArea", () => {
  test("spans 10% to 80% of a 9:16 frame", () => {
    expect(computePanelArea({ width: 1170, height: 2080 })).toEqual({
      left: 0,
      top: 208,
      bottom: 1664,
      scale: 3,
    });
  });

  test("is the centred 9:16 area of a 3:4 frame", () => {
    expect(computePanelArea({ width: 390, height: 520 })).toMatchObject({
      left: 48.75,
      scale: 0.75,
    });
  });

  test("spans 14% to 70% of a full-screen frame", () => {
    expect(computePanelArea({ width: 390, height: 1000 })).toEqual({
      left: 0,
      top: 140,
      bottom: 700,
      scale: 1,
    });
  });

  test("applies only an inset that exceeds the default margin", () => {
    const frame = {
      width: 1170,
      height: 2080,
      insets: { top: 100, bottom: 600 },
    };
    expect(computePanelArea(frame)).toMatchObject({ top: 208, bottom: 1480 });
  });
});
