const DEFAULT_SEED = 1;

function readInteger(variableName: string, defaultValue: number, minimum: number): number {
  const text = process.env[variableName];
  const value = text ? Number(text) : defaultValue;
  if (!Number.isSafeInteger(value) || value < minimum)
    throw new RangeError(`${variableName} must be an integer of at least ${minimum}, got "${text}"`);
  return value;
}

/** Returns the parameters for `fc.assert`. `PROPERTY_SEED` and `PROPERTY_RUNS` replace the defaults. */
export function getPropertyParameters(defaultRunCount = 100): { seed: number; numRuns: number } {
  return {
    seed: readInteger('PROPERTY_SEED', DEFAULT_SEED, Number.MIN_SAFE_INTEGER),
    numRuns: readInteger('PROPERTY_RUNS', defaultRunCount, 1),
  };
}
