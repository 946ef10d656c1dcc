import { EMPTY_BASELINE, updateBaseline } from "./baseline";
import { computeMagnitude, computeReading } from "./computeReading";

const READING_INTERVAL_MS = 100;

/** Calls `onReading` at 10 Hz with the latest sample of each sensor until `stopReadings` is called. */
export function startReadings({ sensors, getTimeMs, onReading }) {
  const magnitudes = {
    magnetometer: null,
    accelerometer: null,
    gyroscope: null,
  };
  let baseline = EMPTY_BASELINE;

  const unsubscribeSensors = sensors.addListener((name, vector) => {
    magnitudes[name] = computeMagnitude(vector);
  });
  const intervalId = setInterval(() => {
    const t = getTimeMs();
    baseline = updateBaseline(baseline, magnitudes.magnetometer, t);
    onReading(computeReading(magnitudes, baseline.microTesla, t));
  }, READING_INTERVAL_MS);

  return {
    resetBaseline() {
      baseline = EMPTY_BASELINE;
    },
    stopReadings() {
      clearInterval(intervalId);
      unsubscribeSensors();
    },
  };
}
