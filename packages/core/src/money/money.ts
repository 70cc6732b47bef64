/** An integer count of the minor units of `currency`. */
export interface Money {
  amountMinor: number;
  currency: string;
}

/** The largest single amount. A sum of 90 such amounts is still an exact integer. */
export const MAX_AMOUNT_MINOR = 99_999_999_999_999;

export function assertMinorUnits(amountMinor: number): void {
  // The value is left out of the message because no amount may reach a log.
  if (!Number.isSafeInteger(amountMinor)) throw new RangeError('amountMinor must be a safe integer');
}
