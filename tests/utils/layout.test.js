import { buildGalleryRows } from "@/utils/buildGalleryRows";
import { computeViewfinderLayout } from "@/utils/viewfinderLayout";

const SCREEN = {
  width: 360,
  height: 800,
  safeAreaTop: 40,
  controlsHeight: 200,
};

test.each([
  ["9:16", { top: 40, width: 360, height: 640 }],
  ["3:4", { top: 100, width: 360, height: 480 }],
  ["full", { top: 0, width: 360, height: 800 }],
])("the %s viewfinder has its frame", (aspect, expectedFrame) => {
  expect(computeViewfinderLayout({ ...SCREEN, aspect }).frame).toEqual(
    expectedFrame,
  );
});

test("a viewfinder that is taller than the screen is narrowed", () => {
  expect(
    computeViewfinderLayout({ ...SCREEN, width: 700, aspect: "9:16" }).frame,
  ).toEqual({ top: 0, width: 450, height: 800 });
});

test("the insets are the parts of the viewfinder beneath the controls", () => {
  expect(computeViewfinderLayout({ ...SCREEN, aspect: "9:16" }).insets).toEqual(
    { top: 60, bottom: 80 },
  );
});

test("gallery rows hold three captures and restart on each local day", () => {
  const captures = [8, 8, 8, 8, 7].map((day, id) => ({
    id,
    createdAt: new Date(2027, 0, day, 23).toISOString(),
  }));
  expect(
    buildGalleryRows(captures).map((row) => row.captures?.length ?? row.type),
  ).toEqual(["day", 3, 1, "day", 1]);
});
