import { createFakeSensors } from "../adapters/fakeDevice";
import { optionsStore } from "./options";

const SAMPLE_INTERVAL_MS = 100;
const EARTH_FIELD = { x: 19, y: -42, z: 12 };
const MAGNET_FIELD = { x: 74, y: -88, z: 41 };
const GRAVITY = { x: 0, y: -1, z: 0 };
const NO_ROTATION = { x: 0, y: 0, z: 0 };

function addNoise({ x, y, z }, amplitude) {
  const getNoise = () => (Math.random() * 2 - 1) * amplitude;
  return { x: x + getNoise(), y: y + getNoise(), z: z + getNoise() };
}

/** The sensors of a phone that is held upright in the hand. */
export function createPreviewSensors() {
  const sensors = createFakeSensors();
  setInterval(() => {
    const { hasMagnetometer, hasMotionSensors, magnet, shake } =
      optionsStore.getState();
    if (hasMagnetometer) {
      const field = magnet ? MAGNET_FIELD : EARTH_FIELD;
      sensors.emitSample("magnetometer", addNoise(field, 0.6));
    }
    if (hasMotionSensors) {
      sensors.emitSample(
        "accelerometer",
        addNoise(GRAVITY, shake ? 0.5 : 0.012),
      );
      sensors.emitSample("gyroscope", addNoise(NO_ROTATION, shake ? 2 : 0.03));
    }
  }, SAMPLE_INTERVAL_MS);
  return sensors;
}
