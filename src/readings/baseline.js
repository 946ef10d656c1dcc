const BASELINE_WINDOW_MS = 2000;

export const EMPTY_BASELINE = { startT: null, samples: [], microTesla: null };

function computeMedian(values) {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** Returns `baseline` with `microTesla` set to the median of the first 2 s of non-null samples. */
export function updateBaseline(baseline, emfMicroTesla, t) {
  const startT = baseline.startT ?? t;
  if (emfMicroTesla === null || t - startT >= BASELINE_WINDOW_MS)
    return baseline;
  const samples = [...baseline.samples, emfMicroTesla];
  return { startT, samples, microTesla: computeMedian(samples) };
}
