// Renders every language's panels, lock caption and word bubbles into screenshots/ for review.
import colors from "@/constants/colors";
import { LANGUAGE_CODES } from "@/constants/languages";
import { DESIGN_WIDTH } from "@/constants/overlay";
import { WORD_DURATION_MS } from "@/constants/words";
import { disposeOverlayResources } from "@/overlay/createOverlayResources";
import { drawOverlay } from "@/overlay/drawOverlay";
import { drawWordBubble } from "@/overlay/drawWordBubble";
import { EMPTY_OVERLAY_STATE } from "@/overlay/overlayState";
import { drawValue } from "@/overlay/valueText";
import { expandPack } from "../vocabulary/expandPack";
import { readJson, readOverlayResources, writeImage } from "./files";
import { loadSkia, Skia } from "./headlessSkia";

const OUTPUT_PATH = "screenshots/overlay-languages.png";
const COLUMN_COUNT = 5;
const PIXEL_RATIO = 2;

// A cell shows rows CELL_TOP to CELL_TOP + CELL_HEIGHT of a 9:16 frame; the inset raises the caption into it.
const CELL_TOP = 50;
const CELL_HEIGHT = 336;
const MEDIAN_WORD_BOTTOM = 238;
const FRAME = {
  width: DESIGN_WIDTH,
  height: 694,
  timeMs: WORD_DURATION_MS / 2,
  insets: { top: 0, bottom: 324 },
};

const SAMPLE_STATE = {
  ...EMPTY_OVERLAY_STATE,
  pose: { frameRatio: 9 / 16, peopleCount: 6, persons: [], face: null },
  lockReason: {
    jointsAbove: 11,
    threshold: 0.4,
    strongestGroup: "torso",
    form: 0.63,
  },
  reading: { emfMicroTesla: 48.2, motion: 0.31, rotation: 0.12, energy: 14 },
};

/** Returns the outputs of median and of maximum length in the pack of `language`. */
function readSampleWords(language) {
  const outputs = [
    ...expandPack(readJson(`assets/vocabulary/${language}.json`)),
  ];
  outputs.sort((first, second) => first.length - second.length);
  return [outputs[Math.floor(outputs.length / 2)], outputs.at(-1)].map(
    (text) => ({ text, language, startT: 0 }),
  );
}

function drawCell(canvas, language) {
  const resources = readOverlayResources(language);
  const [medianWord, longestWord] = readSampleWords(language);
  drawOverlay(canvas, resources, { ...SAMPLE_STATE, word: longestWord }, FRAME);
  drawWordBubble(
    canvas,
    resources,
    medianWord,
    MEDIAN_WORD_BOTTOM,
    FRAME.timeMs,
  );
  drawValue(canvas, resources, language, {
    left: 26,
    baseline: CELL_TOP + 14,
    sizeName: "medium",
  });
  disposeOverlayResources(resources);
}

async function renderLanguageSheet() {
  await loadSkia();
  const rowCount = Math.ceil(LANGUAGE_CODES.length / COLUMN_COUNT);
  const width = COLUMN_COUNT * FRAME.width * PIXEL_RATIO;
  const height = rowCount * CELL_HEIGHT * PIXEL_RATIO;
  await writeImage(OUTPUT_PATH, { width, height }, (canvas) => {
    canvas.clear(Skia.Color(colors.track));
    canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
    LANGUAGE_CODES.forEach((language, index) => {
      const columnIndex = index % COLUMN_COUNT;
      const rowIndex = Math.floor(index / COLUMN_COUNT);
      canvas.save();
      canvas.translate(
        columnIndex * FRAME.width,
        rowIndex * CELL_HEIGHT - CELL_TOP,
      );
      drawCell(canvas, language);
      canvas.restore();
    });
  });
}

renderLanguageSheet();
