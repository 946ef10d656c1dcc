function roundValue(value, decimalCount) {
  return value === null ? null : Number(value.toFixed(decimalCount));
}

/** Returns the values of a Reading as a tuple, rounded to the precision that the overlay shows. */
export function encodeReading({ emfMicroTesla, motion, rotation, energy }) {
  return [
    roundValue(emfMicroTesla, 1),
    roundValue(motion, 2),
    roundValue(rotation, 2),
    roundValue(energy, 0),
  ];
}

export function decodeReading([emfMicroTesla, motion, rotation, energy], t) {
  "worklet";
  return { t, emfMicroTesla, motion, rotation, energy };
}
