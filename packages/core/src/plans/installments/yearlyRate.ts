import type { InstallmentPlan } from '@safi/core/records';

const MONTHS_PER_YEAR = 12;
const BISECTION_STEP_COUNT = 50;

/** Returns the fees as a yearly rate on the unpaid balance: 12 times the monthly rate, with the first payment in a month. */
export function calculateYearlyRate({
  principalMinor,
  feeMinor,
  paymentCount,
}: Pick<InstallmentPlan, 'principalMinor' | 'feeMinor' | 'paymentCount'>): number {
  if (feeMinor === 0) return 0;
  const payment = (principalMinor + feeMinor) / paymentCount;
  let lowRate = 0;
  let highRate = feeMinor / principalMinor;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const rate = (lowRate + highRate) / 2;
    const presentValue = (payment * (1 - (1 + rate) ** -paymentCount)) / rate;
    if (presentValue > principalMinor) lowRate = rate;
    else highRate = rate;
  }
  return lowRate * MONTHS_PER_YEAR;
}
