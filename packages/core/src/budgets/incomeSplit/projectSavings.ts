import { getCurrencyExponent, type Money } from '@safi/core/money';

import type { SplitSettings } from './splitSettings';

const PROJECTION_YEAR_COUNT = 20;

export interface ProjectionPoint {
  yearCount: number;
  depositedMinor: number;
  nominalMinor: number;
  /** `nominalMinor` at today's prices. */
  realMinor: number;
}

/**
 * Returns one point for each of years 0 to 20, with `monthlyMinor` deposited at the end of every month.
 * Amounts are rounded to a major unit. The list ends early at the first balance that is not a safe integer.
 */
export function projectSavings(
  { amountMinor: monthlyMinor, currency }: Money,
  { returnPercent, inflationPercent }: Pick<SplitSettings, 'returnPercent' | 'inflationPercent'>,
): ProjectionPoint[] {
  const unitMinor = 10 ** getCurrencyExponent(currency);
  const roundToUnit = (amount: number): number => Math.round(amount / unitMinor) * unitMinor;
  const yearlyGrowth = 1 + Number(returnPercent) / 100;
  const yearlyInflation = 1 + Number(inflationPercent) / 100;
  const monthlyRate = yearlyGrowth ** (1 / 12) - 1;

  return Array.from({ length: PROJECTION_YEAR_COUNT + 1 }, (_, yearCount) => {
    const depositedMinor = monthlyMinor * 12 * yearCount;
    const balance = monthlyRate === 0 ? depositedMinor : (monthlyMinor * (yearlyGrowth ** yearCount - 1)) / monthlyRate;
    const realMinor = roundToUnit(balance / yearlyInflation ** yearCount);
    return { yearCount, depositedMinor: roundToUnit(depositedMinor), nominalMinor: roundToUnit(balance), realMinor };
  }).filter(({ nominalMinor }) => Number.isSafeInteger(nominalMinor));
}
