// Generates assets/images/. Looks and the skeleton come from the app's own routine and models.
import { LOOKS, VERTICAL_RATIO } from "@/constants/captures";
import colors from "@/constants/colors";
import { LOCK_FRAME_COUNT } from "@/constants/locks";
import { isQualifying } from "@/detection/qualification";
import { drawLook } from "@/overlay/drawLook";
import { drawSkeletons } from "@/overlay/drawSkeletons";
import { EMPTY_OVERLAY_STATE } from "@/overlay/overlayState";
import { loadImage } from "../detection/loadImage";
import { loadNodeModels } from "../detection/loadNodeModels";
import { ANALYSIS_HEIGHT, runDetector } from "../detection/runDetector";
import { drawMark, drawMarkFigure } from "./drawMark";
import { readOverlayResources, readSource, writeImage } from "./files";
import { loadSkia, Skia } from "./headlessSkia";

const COAT_STAND_PATH = "dev/scenes/room-coat-stand.jpg";
const HALLWAY_PATH = "dev/scenes/hallway-empty.jpg";

const ICON_SIZE = 1024;
const SMALL_MARK_SIZE = 160;
/** Android launchers show the central 72 dp of a 108 dp adaptive icon. */
const ADAPTIVE_TILE_RATIO = 72 / 108;

const ONBOARDING_THRESHOLD = 0.3;
const ONBOARDING_SIZE = 1080;
/** The scene's size and offset in the onboarding image, which centre the coat stand beside the armchair. */
const ONBOARDING_FRAME = { width: 1188, height: 1584, timeMs: 0 };
const ONBOARDING_OFFSET = { x: 0, y: -198 };

const LOOK_TILE_SIZE = 240;
/** At this size a CRT scanline is exactly two pixels, so the tile has no moiré. */
const LOOK_FRAME = { width: 260, height: 260, timeMs: 0 };

function writeSquare(fileName, { size, hasAlpha }, drawContent) {
  return writeImage(
    `assets/images/${fileName}`,
    { width: size, height: size, hasAlpha },
    drawContent,
  );
}

async function writeIcons() {
  await writeSquare("icon.png", { size: ICON_SIZE }, (canvas) => {
    canvas.clear(Skia.Color(colors.primary));
    drawMarkFigure(canvas, ICON_SIZE);
  });
  await writeSquare(
    "adaptive-icon.png",
    { size: ICON_SIZE, hasAlpha: true },
    (canvas) => drawMarkFigure(canvas, ICON_SIZE, ADAPTIVE_TILE_RATIO),
  );
  await writeSquare(
    "splash-icon.png",
    { size: ICON_SIZE, hasAlpha: true },
    (canvas) => drawMark(canvas, ICON_SIZE),
  );
  await writeSquare(
    "mark.png",
    { size: SMALL_MARK_SIZE, hasAlpha: true },
    (canvas) => drawMark(canvas, SMALL_MARK_SIZE),
  );
}

/** Returns the PoseFrame with which the coat stand locks, and throws when the models no longer lock on it. */
async function detectCoatStandLock() {
  const image = await loadImage(COAT_STAND_PATH, { height: ANALYSIS_HEIGHT });
  const poses = runDetector(
    await loadNodeModels(),
    Array(LOCK_FRAME_COUNT).fill(image),
    {
      threshold: ONBOARDING_THRESHOLD,
      aspectRatio: VERTICAL_RATIO,
    },
  );
  const isLocked = poses.every((pose) =>
    isQualifying(pose.persons[0], ONBOARDING_THRESHOLD),
  );
  if (!isLocked) {
    throw new Error(
      `${COAT_STAND_PATH} does not lock at threshold ${ONBOARDING_THRESHOLD}`,
    );
  }
  const pose = poses.at(-1);
  return { ...pose, persons: [{ ...pose.persons[0], isLocked }] };
}

async function writeOnboardingImage(resources) {
  const pose = await detectCoatStandLock();
  const overlayState = {
    ...EMPTY_OVERLAY_STATE,
    threshold: ONBOARDING_THRESHOLD,
    pose,
  };
  const source = await readSource(COAT_STAND_PATH, ONBOARDING_FRAME.width);
  await writeSquare("onboarding.jpg", { size: ONBOARDING_SIZE }, (canvas) => {
    canvas.translate(ONBOARDING_OFFSET.x, ONBOARDING_OFFSET.y);
    drawLook(canvas, resources, source, "normal", ONBOARDING_FRAME);
    drawSkeletons(canvas, resources, overlayState, ONBOARDING_FRAME);
  });
}

async function writeLookTiles(resources) {
  const source = await readSource(HALLWAY_PATH, LOOK_FRAME.width);
  const offset = (LOOK_TILE_SIZE - LOOK_FRAME.width) / 2;
  for (const look of LOOKS) {
    await writeSquare(
      `look-${look}.jpg`,
      { size: LOOK_TILE_SIZE },
      (canvas) => {
        canvas.translate(offset, offset);
        drawLook(canvas, resources, source, look, LOOK_FRAME);
      },
    );
  }
}

async function renderArtwork() {
  await loadSkia();
  const resources = readOverlayResources("en");
  await writeIcons();
  await writeLookTiles(resources);
  await writeOnboardingImage(resources);
}

renderArtwork();
