/** Absorbs binary representation error: 0.57 * 100 is 56.99999999999999. */
export const ROUNDING_EPSILON = 1e-9;

export function clampNumber(value, minimum, maximum) {
  "worklet";
  return Math.min(maximum, Math.max(minimum, value));
}

export function toPercent(fraction) {
  "worklet";
  return Math.round(fraction * 100 + ROUNDING_EPSILON);
}

/** Returns the integers from `first` to `last`, inclusive. */
export function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns the smallest and largest non-null value, or null when there is none. */
export function findRange(values) {
  const numbers = values.filter((value) => value !== null);
  if (numbers.length === 0) return null;
  return {
    minimum: numbers.reduce((first, second) => Math.min(first, second)),
    maximum: numbers.reduce((first, second) => Math.max(first, second)),
  };
}

export function floorPercent(fraction) {
  return Math.floor(fraction * 100 + ROUNDING_EPSILON);
}

/** Frames with 4:2:0 chroma need even dimensions and offsets. */
export function floorToEven(value) {
  "worklet";
  return 2 * Math.floor(value / 2);
}
