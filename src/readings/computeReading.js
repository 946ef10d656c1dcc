const STANDARD_GRAVITY = 9.80665;
const FULL_SCALE_EMF_MICROTESLA = 50;
const FULL_SCALE_MOTION = 5;
const FULL_SCALE_ROTATION = 3;

export function computeMagnitude({ x, y, z }) {
  return Math.hypot(x, y, z);
}

/** Returns energy in [0, 100]. The weight of a null value is redistributed; all null gives null. */
export function computeEnergy(
  { emfMicroTesla, motion, rotation },
  baselineMicroTesla,
) {
  const emfDeviation =
    emfMicroTesla === null
      ? null
      : Math.abs(emfMicroTesla - baselineMicroTesla);
  const terms = [
    { weight: 0.5, value: emfDeviation, fullScale: FULL_SCALE_EMF_MICROTESLA },
    { weight: 0.3, value: motion, fullScale: FULL_SCALE_MOTION },
    { weight: 0.2, value: rotation, fullScale: FULL_SCALE_ROTATION },
  ].filter((term) => term.value !== null);
  if (terms.length === 0) return null;

  const totalWeight = terms.reduce((sum, term) => sum + term.weight, 0);
  const weightedSum = terms.reduce(
    (sum, term) => sum + term.weight * Math.min(term.value / term.fullScale, 1),
    0,
  );
  return (weightedSum / totalWeight) * 100;
}

/** `magnitudes` holds the latest vector length of each sensor (µT, g, rad/s), or null if it is missing. */
export function computeReading(magnitudes, baselineMicroTesla, t) {
  const { magnetometer, accelerometer, gyroscope } = magnitudes;
  const values = {
    emfMicroTesla: magnetometer,
    motion:
      accelerometer === null
        ? null
        : Math.abs(accelerometer - 1) * STANDARD_GRAVITY,
    rotation: gyroscope,
  };
  return { t, ...values, energy: computeEnergy(values, baselineMicroTesla) };
}
