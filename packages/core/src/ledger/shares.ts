import { scaleAmount } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { Share } from '@safi/core/records';

/** Returns the part of `totalMinor` that falls to `debtId`, or to the user without one. The parts sum to `totalMinor`. */
export function getShareAmount(shares: readonly Share[], totalMinor: number, debtId?: string): number {
  const index = shares.findIndex((share) => share.debtId === debtId);
  if (index === -1) return 0;
  const sumWeights = (shareCount: number): number => sumBy(shares.slice(0, shareCount), ({ weight }) => weight);
  const sumAmounts = (shareCount: number): number =>
    scaleAmount(totalMinor, sumWeights(shareCount), sumWeights(shares.length));
  return sumAmounts(index + 1) - sumAmounts(index);
}
