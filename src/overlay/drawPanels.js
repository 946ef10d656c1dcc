import { CONTENT_WIDTH, PANEL_MARGIN, PANEL_RADIUS } from "@/constants/overlay";
import { computeForm } from "@/detection/qualification";
import { formatPoseValues, formatReadingValues } from "./formatOverlayText";
import { fillRoundedRect } from "./shapes";
import { drawTextLayout, getLabelLayout } from "./textLayout";
import { drawValue, measureValue } from "./valueText";

const PANEL_HEIGHT = 90;
const PADDING = 10;
const COLUMN_GAP = 8;
const MIN_PANEL_GAP = 8;
const MIN_FORM_CONTENT_WIDTH = 84;
const ROW_HEIGHT = 16;
const FIRST_BASELINE = 20;
const FORM_BASELINE = 51;
const LAST_BASELINE = FIRST_BASELINE + 3 * ROW_HEIGHT;
const READING_KEYS = ["emf", "motion", "rotation", "energy"];
const BAR_TOP = 76;
const BAR_HEIGHT = 4;

// Panel widths allow for these values, so that they stay constant while measurements change.
const WIDEST_READING = "00.00 rad/s";
const WIDEST_PEOPLE_COUNT = "6+";

function measureReadingsPanel(resources) {
  "worklet";
  const labelWidth = READING_KEYS.reduce(
    (width, key) => Math.max(width, getLabelLayout(resources, key).width),
    0,
  );
  return (
    labelWidth +
    COLUMN_GAP +
    measureValue(WIDEST_READING, "small") +
    2 * PADDING
  );
}

function measureFormPanel(resources) {
  "worklet";
  const formRowWidth =
    getLabelLayout(resources, "form").width +
    COLUMN_GAP +
    getLabelLayout(resources, "lock", "lockLabel").width;
  const peopleRowWidth =
    getLabelLayout(resources, "people").width +
    COLUMN_GAP +
    measureValue(WIDEST_PEOPLE_COUNT, "small");
  return (
    Math.max(MIN_FORM_CONTENT_WIDTH, formRowWidth, peopleRowWidth) + 2 * PADDING
  );
}

/** Draws a panel's background and its bar, filled to `fraction` in `colorName`. */
function drawPanelBase(canvas, resources, width, fraction, colorName) {
  "worklet";
  const panel = { x: 0, y: 0, width, height: PANEL_HEIGHT };
  fillRoundedRect(canvas, resources, panel, PANEL_RADIUS, "panel");
  const bar = {
    x: PADDING,
    y: BAR_TOP,
    width: width - 2 * PADDING,
    height: BAR_HEIGHT,
  };
  fillRoundedRect(canvas, resources, bar, BAR_HEIGHT / 2, "barTrack");
  bar.width *= fraction;
  fillRoundedRect(canvas, resources, bar, BAR_HEIGHT / 2, colorName);
}

function drawReadingsPanel(canvas, resources, reading, width) {
  "worklet";
  drawPanelBase(canvas, resources, width, (reading?.energy ?? 0) / 100, "emf");
  const values = formatReadingValues(reading);
  READING_KEYS.forEach((key, rowIndex) => {
    const baseline = FIRST_BASELINE + rowIndex * ROW_HEIGHT;
    drawTextLayout(canvas, getLabelLayout(resources, key), PADDING, baseline);
    drawValue(canvas, resources, values[key], {
      right: width - PADDING,
      baseline,
      colorName: key === "emf" ? "emf" : "text",
    });
  });
}

function drawFormPanel(canvas, resources, overlayState, width) {
  "worklet";
  const { pose, lockReason, threshold } = overlayState;
  const right = width - PADDING;
  const form = pose ? computeForm(pose.persons) : 0;
  drawPanelBase(
    canvas,
    resources,
    width,
    form,
    lockReason ? "lock" : "skeleton",
  );
  const thresholdX = PADDING + threshold * (right - PADDING);
  const marker = {
    x: thresholdX - 1,
    y: BAR_TOP - 2,
    width: 2,
    height: BAR_HEIGHT + 4,
  };
  fillRoundedRect(canvas, resources, marker, 1, "text");

  drawTextLayout(
    canvas,
    getLabelLayout(resources, "form"),
    PADDING,
    FIRST_BASELINE,
  );
  if (lockReason) {
    const lockLabel = getLabelLayout(resources, "lock", "lockLabel");
    drawTextLayout(canvas, lockLabel, right - lockLabel.width, FIRST_BASELINE);
  }

  const values = formatPoseValues(pose);
  drawValue(canvas, resources, values.form, {
    left: PADDING,
    baseline: FORM_BASELINE,
    sizeName: "large",
  });
  if (pose) {
    drawValue(canvas, resources, "%", {
      left: PADDING + measureValue(values.form, "large"),
      baseline: FORM_BASELINE,
      sizeName: "medium",
    });
  }

  drawTextLayout(
    canvas,
    getLabelLayout(resources, "people"),
    PADDING,
    LAST_BASELINE,
  );
  drawValue(canvas, resources, values.people, {
    right,
    baseline: LAST_BASELINE,
  });
}

/**
 * Draws the readings and FORM panels along the top of the panel area, in design units.
 * Each grows with its labels; both shrink together when they would otherwise overlap.
 */
export function drawPanels(canvas, resources, overlayState) {
  "worklet";
  const readingsWidth = measureReadingsPanel(resources);
  const formWidth = measureFormPanel(resources);
  const rowWidth = Math.max(
    CONTENT_WIDTH,
    readingsWidth + MIN_PANEL_GAP + formWidth,
  );
  canvas.save();
  canvas.translate(PANEL_MARGIN, 0);
  canvas.scale(CONTENT_WIDTH / rowWidth, CONTENT_WIDTH / rowWidth);
  if (overlayState.isReadingsVisible) {
    drawReadingsPanel(canvas, resources, overlayState.reading, readingsWidth);
  }
  canvas.translate(rowWidth - formWidth, 0);
  drawFormPanel(canvas, resources, overlayState, formWidth);
  canvas.restore();
}
