import { createFaceInput, locateFace } from "@/detection/faceModel";
import { createFrame } from "@/detection/frame";

import { createTestDetector } from "./createTestDetector";
import { createFakeModels } from "./fakeModels";

const CLOSE_UP = { x: 0.1, y: 0.2, w: 0.8, h: 0.6 };

/** Locates a face in a white 128×128 image, whose pixels equal the model's input pixels. */
function locateFakeFace(face, aspectRatio = 1) {
  const pixels = new Uint8Array(128 * 128 * 4).fill(255);
  const frame = createFrame({ pixels, width: 128, height: 128 }, aspectRatio);
  const input = createFaceInput();
  const box = locateFace(createFakeModels({ face }).face, input, frame);
  return { box, input };
}

describe("locateFace", () => {
  test("decodes an anchor of the 16×16 grid", () => {
    const { box } = locateFakeFace({
      anchorIndex: 167,
      regressor: [2, -4, 20, 30],
      logit: 3,
    });
    expect(box).toEqual({ x: 20, y: 25, w: 20, h: 30 });
  });

  test("decodes an anchor of the 8×8 grid", () => {
    const { box } = locateFakeFace({
      anchorIndex: 685,
      regressor: [0, 0, 64, 64],
      logit: 3,
    });
    expect(box).toEqual({ x: 40, y: 24, w: 64, h: 64 });
  });

  test("returns null below a score of 0.5", () => {
    const { box } = locateFakeFace({
      anchorIndex: 685,
      regressor: [0, 0, 64, 64],
      logit: -0.1,
    });
    expect(box).toBeNull();
  });

  test("maps the black letterbox to -1 and white to 1", () => {
    const { floatData } = locateFakeFace(null, 0.5).input;
    expect([floatData[0], floatData[64 * 3]]).toEqual([-1, 1]);
  });
});

describe("face locator schedule", () => {
  test.each([
    [0, 0.39],
    [1, 0.41],
  ])(
    "runs %d times for a counted box that covers %d of the crop",
    (expectedCallCount, h) => {
      const { models, runUpdate } = createTestDetector();
      runUpdate([], { counterBoxes: [{ x: 0, y: 0, w: 1, h }] });
      expect(models.face.runSync).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test("runs for a large counter box below the count threshold", () => {
    const { models, runUpdate } = createTestDetector();
    runUpdate([], { counterBoxes: [CLOSE_UP], counterScore: 0.05 });
    expect(models.face.runSync).toHaveBeenCalledTimes(1);
  });

  test("holds the search on an unqualified figure with a face", () => {
    const poseFrames = createTestDetector().runUpdates(
      3,
      [{ x: 0.2, y: 0.2, w: 0.6, h: 0.6 }],
      {
        counterBoxes: [],
        confidence: 0.25,
        face: { anchorIndex: 685, regressor: [0, 0, 64, 64], logit: 3 },
      },
    );
    expect(poseFrames.map(({ face }) => face !== null)).toEqual([
      true,
      true,
      true,
    ]);
  });
});
