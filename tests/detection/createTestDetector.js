import { createDetectorState, detectPoses } from "@/detection/detectPoses";

import { createFakeModels, createImage } from "./fakeModels";

/**
 * Returns the real pipeline on fake models. `runUpdate(figures, overrides)` advances the clock and
 * detects an image of the `figures` boxes, all of which the counter reports unless overridden.
 */
export function createTestDetector() {
  const outputs = {};
  const models = createFakeModels(outputs);
  const state = createDetectorState();
  let t = 0;

  function runUpdate(figures, overrides = {}) {
    const {
      intervalMs = 100,
      threshold = 0.5,
      aspectRatio = 0.625,
    } = overrides;
    const {
      counterBoxes = figures,
      counterScore,
      confidence,
      face,
    } = overrides;
    Object.assign(outputs, { counterBoxes, counterScore, confidence, face });
    t += intervalMs;
    return detectPoses(models, createImage(figures), state, {
      t,
      threshold,
      aspectRatio,
    });
  }

  function runUpdates(updateCount, figures, overrides) {
    return Array.from({ length: updateCount }, () =>
      runUpdate(figures, overrides),
    );
  }

  return { models, runUpdate, runUpdates };
}
