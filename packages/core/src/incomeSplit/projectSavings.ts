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
 * The list ends early at the first balance that is not a safe integer.
 */
export function projectSavings(
  monthlyMinor: number,
  { returnPercent, inflationPercent }: Pick<SplitSettings, 'returnPercent' | 'inflationPercent'>,
): ProjectionPoint[] {
  const yearlyGrowth = 1 + Number(returnPercent) / 100;
  const yearlyInflation = 1 + Number(inflationPercent) / 100;
  const monthlyRate = yearlyGrowth ** (1 / 12) - 1;

  return Array.from({ length: PROJECTION_YEAR_COUNT + 1 }, (_, yearCount) => {
    const depositedMinor = monthlyMinor * 12 * yearCount;
    const balance = monthlyRate === 0 ? depositedMinor : (monthlyMinor * (yearlyGrowth ** yearCount - 1)) / monthlyRate;
    const realMinor = Math.round(balance / yearlyInflation ** yearCount);
    return { yearCount, depositedMinor, nominalMinor: Math.round(balance), realMinor };
  }).filter(({ nominalMinor }) => Number.isSafeInteger(nominalMinor));
}
