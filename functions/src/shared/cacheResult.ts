import type { Instant } from '@safi/core/calendar';

/** Returns a function that shares one result of `loadValue` for `maxAgeMs`. A rejection is not cached. */
export function cacheResult<Value>(
  loadValue: () => Promise<Value>,
  maxAgeMs: number,
  getNow: () => Instant,
): () => Promise<Value> {
  let entry: { value: Promise<Value>; expiresAt: Instant } | undefined;

  return async () => {
    if (!entry || entry.expiresAt <= getNow()) entry = { value: loadValue(), expiresAt: getNow() + maxAgeMs };
    try {
      return await entry.value;
    } catch (error) {
      entry = undefined;
      throw error;
    }
  };
}
