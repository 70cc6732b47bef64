import { addDays, type DateRange, type LocalDate } from '@safi/core/calendar';
import { getMovementKind, getTransactionsInRange } from '@safi/core/ledger';
import { detectRepeatingCharges, type RepeatingPayment } from '@safi/core/plans';
import { findInPartitions, type AccountData, type Transaction } from '@safi/core/records';
import { isNormalMerchant, listDoubleCharges, listPossibleRefunds } from '@safi/core/transactions';

import { listUnusualCharges, type UnusualCharge } from './unusualCharges';

const FLAG_DAY_COUNT = 60;

/** `earlier` is the first charge of a double, or the purchase of a refund. */
export type Flag = { transaction: Transaction; earlier?: Transaction } & (
  | { kind: 'doubleCharge'; earlier: Transaction }
  | { kind: 'possibleRefund'; earlier: Transaction }
  | { kind: 'refund' }
  | { kind: 'priceRise'; subscription: RepeatingPayment }
  | ({ kind: 'unusualCharge' } & UnusualCharge)
);

function listPriceRises(data: AccountData, today: LocalDate): Flag[] {
  return detectRepeatingCharges(data, today)
    .filter(({ status, hasPriceRise, merchant }) => status === 'active' && hasPriceRise && merchant !== '')
    .map((subscription) => ({ kind: 'priceRise', transaction: subscription.charges[0], subscription }));
}

function listCountedRefunds(data: AccountData, range: DateRange): Flag[] {
  return getTransactionsInRange(data, range)
    .filter((transaction) => getMovementKind(transaction) === 'refund')
    .map((transaction) => {
      const { refundOfId } = transaction;
      const earlier = refundOfId === undefined ? undefined : findInPartitions(data.transactions, refundOfId);
      return { kind: 'refund', transaction, earlier };
    });
}

/** Returns the flags of the last `FLAG_DAY_COUNT` days, most urgent kind first. Unusual charges need `hasPro`. */
export function listFlags(data: AccountData, today: LocalDate, hasPro: boolean): Flag[] {
  const range = { startDate: addDays(today, -FLAG_DAY_COUNT), endDate: today };
  const unusualCharges = hasPro ? listUnusualCharges(data, range).reverse() : [];
  return [
    ...listDoubleCharges(data, range).map(({ original, duplicate }): Flag => ({
      kind: 'doubleCharge',
      transaction: duplicate,
      earlier: original,
    })),
    ...listPossibleRefunds(data, range).map(({ income, purchase }): Flag => ({
      kind: 'possibleRefund',
      transaction: income,
      earlier: purchase,
    })),
    ...listPriceRises(data, today),
    ...unusualCharges.map((charge): Flag => ({ kind: 'unusualCharge', ...charge })),
    ...listCountedRefunds(data, range),
  ].filter(({ transaction }) => !isNormalMerchant(data, transaction.merchant));
}
