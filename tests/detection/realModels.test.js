import { isQualifying } from "@/detection/qualification";

import { darkenImage } from "../../scripts/detection/darkenImage";
import { loadNodeModels } from "../../scripts/detection/loadNodeModels";
import {
  loadCloseUpScene,
  loadScene,
} from "../../scripts/detection/loadScenes";
import { memoizeModels } from "../../scripts/detection/memoizeModels";
import { runDetector } from "../../scripts/detection/runDetector";

let models;

beforeAll(async () => {
  models = memoizeModels(await loadNodeModels());
});

function detectImages(images, threshold = 0.5) {
  return runDetector(models, images, { threshold, aspectRatio: 9 / 16 });
}

/** Returns how many of ten updates on `image`, a full sweep of the search, qualify. */
function countQualifyingUpdates(image, threshold) {
  return detectImages(Array(10).fill(image), threshold).filter(({ persons }) =>
    persons.some((person) => isQualifying(person, threshold)),
  ).length;
}

function matchBox(x, y, w, h) {
  return {
    x: expect.closeTo(x, 1),
    y: expect.closeTo(y, 1),
    w: expect.closeTo(w, 1),
    h: expect.closeTo(h, 1),
  };
}

test.each([
  ["hallway-one-person", 0.5, 10],
  ["hallway-empty", 0.1, 10],
  ["hallway-empty", 0.5, 0],
  ["room-coat-stand", 0.3, 10],
  ["room-coat-stand", 0.5, 0],
  ["room-coat-stand", 0.9, 0],
])(
  "%s at threshold %d qualifies in %d of 10 updates",
  async (name, threshold, expectedCount) => {
    expect(countQualifyingUpdates(await loadScene(name), threshold)).toBe(
      expectedCount,
    );
  },
);

test("the box frames the person in the hallway", async () => {
  const [{ persons }] = detectImages([await loadScene("hallway-one-person")]);
  expect(persons[0].box).toEqual(matchBox(0.38, 0.24, 0.29, 0.5));
});

test("the false figure covers the coat stand", async () => {
  const [{ persons }] = detectImages([await loadScene("room-coat-stand")], 0.3);
  expect(persons[0].box).toEqual(matchBox(0.29, 0.25, 0.22, 0.42));
});

test("two people get separate skeletons", async () => {
  const [{ persons }] = detectImages([await loadScene("room-two-people")]);
  const noseXValues = persons.map(({ joints }) => joints[0].x).sort();
  expect(noseXValues).toEqual([
    expect.closeTo(0.33, 1),
    expect.closeTo(0.7, 1),
  ]);
});

test("a newcomer is counted within 600 ms", async () => {
  const empty = await loadScene("hallway-empty");
  const occupied = await loadScene("hallway-one-person");
  const poseFrames = detectImages([empty, ...Array(6).fill(occupied)]);
  expect(poseFrames.at(-1)).toMatchObject({ t: 600, peopleCount: 1 });
});

test("a person who leaves is uncounted on the next update", async () => {
  const poseFrames = detectImages([
    await loadScene("hallway-one-person"),
    await loadScene("hallway-empty"),
  ]);
  expect(poseFrames.map(({ peopleCount }) => peopleCount)).toEqual([1, 0]);
});

test("a person qualifies at 10% brightness", async () => {
  const image = darkenImage(await loadScene("hallway-one-person"));
  expect(countQualifyingUpdates(image, 0.5)).toBe(10);
});

test("a close-up gets a face box", async () => {
  const [{ face }] = detectImages([await loadCloseUpScene()]);
  expect(face).toEqual(matchBox(0.29, 0.25, 0.38, 0.28));
});
