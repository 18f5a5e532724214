/** Maps `seed` to a repeatable pseudorandom value in [0, 1). */
export const hashToUnit = (seed: number): number =>
  Math.abs(Math.sin(seed) * 10_000) % 1;
