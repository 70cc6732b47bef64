import { DAY_MS, type Instant } from '@safi/core/calendar';
import { getBalanceChange, getDeferredAmount } from '@safi/core/ledger';
import { isUnconfirmedPayment, listInstallmentProgress, listPayments, MAX_TOLERANCE_DAY_COUNT } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Transaction, Wallet } from '@safi/core/records';

/** A purchase that was converted to installments, in the wallet's currency. */
interface Conversion {
  /** A bank text, a statement row or the opening balance includes the debit of the purchase. */
  isStatedByBank: boolean;
  purchaseMinor: number;
  /** The sum of the payments that were only marked as paid. */
  unconfirmedMinor: number;
}

/** Sums the balance changes of the `payments` in `startAt..endAt` that no bank text or statement row confirms. */
function sumUnconfirmedChanges(payments: Transaction[], wallet: Wallet, startAt: Instant, endAt: Instant): number {
  const unconfirmedPayments = payments
    .filter(({ occurredAt }) => occurredAt >= startAt && occurredAt <= endAt)
    .filter(isUnconfirmedPayment);
  return sumBy(unconfirmedPayments, (payment) => getBalanceChange(payment, wallet.id));
}

function listConversions(data: AccountData, wallet: Wallet, instant: Instant): Conversion[] {
  return listInstallmentProgress(data).flatMap(({ plan, purchase }) => {
    if (purchase?.walletId !== wallet.id || purchase.occurredAt > instant) return [];
    const hasCapture = purchase.captureId !== undefined || purchase.matchedCaptureIds !== undefined;
    const payments = listPayments(data, { kind: 'installment', sourceId: plan.id });
    return {
      isStatedByBank: hasCapture || purchase.occurredAt < wallet.openingBalanceAt,
      purchaseMinor: getDeferredAmount(data, wallet, purchase),
      unconfirmedMinor: -sumUnconfirmedChanges(payments, wallet, wallet.openingBalanceAt, instant),
    };
  });
}

/** The bank debited each of `conversions` in full: first without, then with the payments that were marked as paid. */
function listConversionOffsets(conversions: Conversion[]): number[] {
  const purchaseMinor = sumBy(conversions, (conversion) => conversion.purchaseMinor);
  return [sumBy(conversions, ({ unconfirmedMinor }) => unconfirmedMinor) - purchaseMinor, -purchaseMinor];
}

/** A rule posts at the start of its due date, and the bank can follow days later: for one rule, or for all of them. */
function listRuleOffsets(data: AccountData, wallet: Wallet, instant: Instant): number[] {
  const startAt = Math.max(wallet.openingBalanceAt, instant - MAX_TOLERANCE_DAY_COUNT * DAY_MS);
  const offsets = data.recurringRules
    .map(
      ({ id }) => -sumUnconfirmedChanges(listPayments(data, { kind: 'rule', sourceId: id }), wallet, startAt, instant),
    )
    .filter((offsetMinor) => offsetMinor !== 0);
  return [0, ...offsets, sumBy(offsets, (offsetMinor) => offsetMinor)];
}

/**
 * Returns the values that the bank's balance less the wallet's can have at `instant` with no entry missing, the most
 * likely first. They arise from converted purchases, which do not debit the wallet, and from the postings of rules.
 */
export function listBankOffsets(data: AccountData, wallet: Wallet, instant: Instant): number[] {
  const conversions = listConversions(data, wallet, instant);
  const conversionOffsets = [
    ...listConversionOffsets(conversions.filter(({ isStatedByBank }) => isStatedByBank)),
    ...listConversionOffsets(conversions),
    0,
  ];
  return listRuleOffsets(data, wallet, instant).flatMap((ruleMinor) =>
    conversionOffsets.map((conversionMinor) => ruleMinor + conversionMinor),
  );
}
