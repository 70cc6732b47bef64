import { sumBy } from '@safi/core/primitives';

import type { Features } from './extractFeatures';

/** The region of a name from a country that the model has no names of. */
export const DEFAULT_REGION = 'world';

// A weight is one printable ASCII character, so the model needs no decoding when it loads.
const ZERO_CHARACTER_CODE = 80;
const MAX_STEP_COUNT = 46;
/** A weight is this times the signed square of its step count, which keeps the many small weights precise. */
const WEIGHT_UNIT = 0.0015;

export function encodeWeights(weights: ArrayLike<number>): string {
  return Array.from(weights, (weight) => {
    const stepCount = Math.min(MAX_STEP_COUNT, Math.round(Math.sqrt(Math.abs(weight) / WEIGHT_UNIT)));
    return String.fromCharCode(ZERO_CHARACTER_CODE + Math.sign(weight) * stepCount);
  }).join('');
}

export function calculateScore(encodedWeights: string, features: Features): number {
  let score = 0;
  features.forEach((value, index) => {
    const stepCount = encodedWeights.charCodeAt(index) - ZERO_CHARACTER_CODE;
    score += stepCount * Math.abs(stepCount) * value;
  });
  return score * WEIGHT_UNIT;
}

export function applySoftmax(scores: readonly number[]): number[] {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maxScore));
  const total = sumBy(exponentials, (value) => value);
  return exponentials.map((value) => value / total);
}
