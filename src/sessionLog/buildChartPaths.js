import { findRange } from "@/utils/numbers";

const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 5;
// Sensor noise stays flat: the EMF axis spans at least the deviation that saturates energy.
const MIN_EMF_SPAN_MICROTESLA = 50;

/** Returns SVG path data for the `form`, `threshold` and `emf` lines. A null sample leaves a gap. */
export function buildChartPaths(samples, { durationMs, width, height }) {
  function buildPath(getFraction) {
    return samples
      .map((sample, index) => {
        const fraction = getFraction(sample);
        if (fraction === null) return "";
        const command =
          index > 0 && getFraction(samples[index - 1]) !== null ? "L" : "M";
        const x = (sample.t / durationMs) * width;
        const y =
          height -
          BOTTOM_MARGIN -
          fraction * (height - TOP_MARGIN - BOTTOM_MARGIN);
        return `${command}${x.toFixed(1)} ${y.toFixed(1)}`;
      })
      .join("");
  }

  const emfRange = findRange(samples.map((sample) => sample.emfMicroTesla));
  function getEmfFraction({ emfMicroTesla }) {
    if (emfMicroTesla === null) return null;
    return (
      (emfMicroTesla - emfRange.minimum) /
      Math.max(MIN_EMF_SPAN_MICROTESLA, emfRange.maximum - emfRange.minimum)
    );
  }

  return {
    form: buildPath((sample) => sample.form),
    threshold: buildPath((sample) => sample.threshold),
    emf: buildPath(getEmfFraction),
  };
}
