import { createBodyInput, estimatePose } from "@/detection/bodyModel";
import { createFrame } from "@/detection/frame";

import { createImage } from "./fakeModels";

// With its border, this region is the 104 px square from (73, 98).
const REGION = { x: 100, y: 100, w: 50, h: 100 };

/** Decodes an output that starts with the given (y, x, confidence) rows. The other joints are centred. */
function decodeRows(rows) {
  const output = new Float32Array(17 * 3).fill(0.5);
  output.set(rows.flat());
  const frame = createFrame(createImage(), 0.625);
  return estimatePose(
    { runSync: () => [output] },
    createBodyInput(),
    frame,
    REGION,
  );
}

test("maps a joint from the model input to image pixels", () => {
  expect(decodeRows([[0.25, 0.75, 0.125]]).joints[0]).toEqual({
    name: "nose",
    x: 151,
    y: 124,
    confidence: 0.125,
  });
});

test("the score is the mean of the 17 confidences", () => {
  expect(decodeRows([[0.5, 0.5, 0.84]]).score).toBeCloseTo(0.52, 6);
});

test("the box pads the bounds of the joints", () => {
  expect(decodeRows([[0, 0.25, 0.5]]).box).toEqual({
    x: expect.closeTo(96.92),
    y: expect.closeTo(93.84),
    w: expect.closeTo(30.16),
    h: expect.closeTo(60.32),
  });
});

test("a joint of very low confidence does not extend the box", () => {
  const { box } = decodeRows([
    [0, 0.25, 0.5],
    [1, 1, 0.1],
  ]);
  expect(box.h).toBeCloseTo(60.32);
});
