import type { Instant, LocalDate } from '@safi/core/calendar';
import { scaleAmount } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, RecordChange } from '@safi/core/records';

import type { RepeatingPayment } from './detectRepeatingPayments';

/** In the ledger's currency. */
export interface SubscriptionTotals {
  yearlyMinor: number;
  monthlyMinor: number;
  isRateMissing: boolean;
}

export interface PriceChange {
  date: LocalDate;
  previousAmountMinor: number;
  amountMinor: number;
  /** Negative for a price cut. */
  changeRatio: number;
}

/** Sums the active subscriptions. */
export function sumSubscriptions(subscriptions: readonly RepeatingPayment[]): SubscriptionTotals {
  const amounts = subscriptions
    .filter(({ status }) => status === 'active')
    .map(({ yearlyLedgerMinor }) => yearlyLedgerMinor);
  const yearlyMinor = sumBy(amounts, (amountMinor) => amountMinor ?? 0);
  return { yearlyMinor, monthlyMinor: scaleAmount(yearlyMinor, 1, 12), isRateMissing: amounts.includes(undefined) };
}

/** Newest first. */
export function listPriceChanges({ charges }: RepeatingPayment): PriceChange[] {
  return charges.flatMap(({ localDate, amountMinor }, index) => {
    const previousAmountMinor = charges[index + 1]?.amountMinor ?? amountMinor;
    if (previousAmountMinor === amountMinor) return [];
    return { date: localDate, previousAmountMinor, amountMinor, changeRatio: amountMinor / previousAmountMinor - 1 };
  });
}

export function planSetDismissed(
  data: AccountData,
  subscriptionId: string,
  isDismissed: boolean,
  now: Instant,
): RecordChange[] {
  const record = { id: subscriptionId, ledgerId: data.ledger.id, dismissedAt: now, deleted: !isDismissed };
  return [{ collection: 'subscriptionDismissals', record }];
}
