import { runRandomSession } from "./runRandomSession";

// STRESS_SEED_COUNT=200 npx jest tests/app/stress explores further.
const SEEDS = Array.from(
  { length: Number(process.env.STRESS_SEED_COUNT ?? 2) },
  (_, index) => index + 1,
);

describe.each([
  ["after pending work settles", [1500]],
  ["while work is pending", [0, 10, 40, 150]],
])("random input %s", (_, stepDelaysMs) => {
  test.each(SEEDS)("violates no invariant (seed %i)", async (seed) => {
    const { steps, violations } = await runRandomSession(seed, stepDelaysMs);
    // `jest --expand` prints the steps beside a violation.
    expect({ steps, violations }).toEqual({ steps, violations: [] });
  });
});
