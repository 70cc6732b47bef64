const DEFAULT_SEED = 1;

/** Returns the parameters for `fc.assert`. `PROPERTY_SEED` and `PROPERTY_RUNS` replace the defaults. */
export function getPropertyParameters(defaultRunCount = 100): { seed: number; numRuns: number } {
  const seed = Number(process.env.PROPERTY_SEED || DEFAULT_SEED);
  const numRuns = Number(process.env.PROPERTY_RUNS || defaultRunCount);
  if (!Number.isSafeInteger(seed)) throw new RangeError('PROPERTY_SEED must be an integer');
  if (!Number.isSafeInteger(numRuns) || numRuns < 1) throw new RangeError('PROPERTY_RUNS must be a positive integer');
  return { seed, numRuns };
}
