const MONTHS_PER_YEAR = 12;

/** Returns the saving against twelve monthly payments as a ratio, rounded down to a whole percent and at least 0. */
export function calculateYearlySaving(monthlyPriceMicros: number, yearlyPriceMicros: number): number {
  const totalMicros = monthlyPriceMicros * MONTHS_PER_YEAR;
  if (totalMicros <= yearlyPriceMicros) return 0;
  return Math.floor(((totalMicros - yearlyPriceMicros) * 100) / totalMicros) / 100;
}
