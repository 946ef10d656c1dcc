const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 3;

/** Returns a deterministic replacement for Math.random (MINSTD). `seed` is a positive integer. */
export function createSeededRandom(seed) {
  let state = seed;
  function getRandom() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  // The first outputs for a small seed are close to 0.
  for (let index = 0; index < WARM_UP_COUNT; index++) getRandom();
  return getRandom;
}
