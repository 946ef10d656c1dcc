import path from "node:path";

import sharp from "sharp";

import { loadImage } from "./loadImage";
import { ANALYSIS_HEIGHT } from "./runDetector";

const SCENE_DIRECTORY = path.join(__dirname, "../../dev/scenes");

// Regions of hallway-one-person.jpg, in its pixels.
const PERSON_REGION = { left: 405, top: 320, width: 330, height: 760 };
const HEAD_CROP = [490, 320, 165, 220];

const GROUP_PERSON_HEIGHT = 640;
const GROUP_POSITIONS = [
  { left: 130, top: 40 },
  { left: 400, top: 40 },
  { left: 670, top: 40 },
  { left: 220, top: 740 },
  { left: 580, top: 740 },
];

function getScenePath(name) {
  return path.join(SCENE_DIRECTORY, `${name}.jpg`);
}

/** Loads `dev/scenes/<name>.jpg` at the size of a phone's analysis frame. */
export function loadScene(name) {
  return loadImage(getScenePath(name), { height: ANALYSIS_HEIGHT });
}

/** Loads the head and shoulders of the hallway's person. */
export function loadCloseUpScene() {
  return loadImage(getScenePath("hallway-one-person"), {
    crop: HEAD_CROP,
    height: ANALYSIS_HEIGHT,
  });
}

/** Composites five copies of the hallway's person over the empty hallway. */
export async function loadFivePeopleScene() {
  const input = await sharp(getScenePath("hallway-one-person"))
    .extract(PERSON_REGION)
    .resize({ height: GROUP_PERSON_HEIGHT })
    .toBuffer();
  const scene = await sharp(getScenePath("hallway-empty"))
    .composite(GROUP_POSITIONS.map((position) => ({ input, ...position })))
    .toBuffer();
  return loadImage(scene, { height: ANALYSIS_HEIGHT });
}
