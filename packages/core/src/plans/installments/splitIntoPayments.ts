import { scaleAmount } from '@safi/core/money';

/** Returns `paymentCount` amounts that sum to `totalMinor`: the rounded quotient, and the remainder in the last. */
export function splitIntoPayments(totalMinor: number, paymentCount: number): number[] {
  const regularCount = paymentCount - 1;
  const roundedMinor = scaleAmount(totalMinor, 1, paymentCount);
  // Rounding a very small quotient up would leave nothing for the last payment.
  const regularMinor = roundedMinor * regularCount < totalMinor ? roundedMinor : Math.floor(totalMinor / paymentCount);
  return [...Array<number>(regularCount).fill(regularMinor), totalMinor - regularMinor * regularCount];
}

export interface PaymentTerms {
  totalMinor: number;
  regularMinor: number;
  lastMinor: number;
}

export function getPaymentTerms(plan: {
  principalMinor: number;
  feeMinor: number;
  paymentCount: number;
}): PaymentTerms {
  const totalMinor = plan.principalMinor + plan.feeMinor;
  const amounts = splitIntoPayments(totalMinor, plan.paymentCount);
  return { totalMinor, regularMinor: amounts[0] ?? 0, lastMinor: amounts.at(-1) ?? 0 };
}
