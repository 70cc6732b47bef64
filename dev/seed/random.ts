import { deriveId } from '@safi/core/records';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface Random {
  /** Both bounds are included. */
  generateInteger: (min: number, max: number) => number;
  pickValue: <Value>(values: readonly Value[]) => Value;
}

/** A Park–Miller generator. Equal seeds give equal sequences. */
export function createRandom(seed: string): Random {
  let state = (Number.parseInt(deriveId(seed).slice(0, 8), 16) % (MODULUS - 1)) + 1;

  function generateInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  function pickValue<Value>(values: readonly Value[]): Value {
    const value = values[generateInteger(0, values.length - 1)];
    if (value === undefined) throw new RangeError('values must not be empty');
    return value;
  }

  return { generateInteger, pickValue };
}
