import { Accelerometer, Gyroscope, Magnetometer } from "expo-sensors";

const SAMPLE_INTERVAL_MS = 100;
const SENSORS = {
  magnetometer: Magnetometer,
  accelerometer: Accelerometer,
  gyroscope: Gyroscope,
};

/** iOS reports an all-zero field until the magnetometer is calibrated. */
function isUncalibratedField(name, { x, y, z }) {
  return name === "magnetometer" && x === 0 && y === 0 && z === 0;
}

export function addListener(listener) {
  const subscriptions = Object.entries(SENSORS).map(([name, sensor]) => {
    sensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
    return sensor.addListener(({ x, y, z }) => {
      const sample = { x, y, z };
      if (!isUncalibratedField(name, sample)) listener(name, sample);
    });
  });
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
