import { DAY_MS, type Instant } from '@safi/core/calendar';
import { groupBy, sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type Draft,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import { getLedgerAmount, getWalletAmount } from '../spending';
import { listDifferences } from './differences';
import type { Observation } from './observation';
import type { BalanceData } from './walletTexts';

/** How long after a purchase a bank may take back its debit on converting it. */
const MAX_REVERSAL_DELAY_MS = 60 * DAY_MS;

const listInstallmentTransactions = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(({ installmentPlanId, link }) => installmentPlanId !== undefined || link?.kind === 'installment'),
);

const indexInstallments = memoizeByPartition((partitions: MonthPartitions<Transaction>) => {
  const transactions = partitions.flatMap((partition) => listInstallmentTransactions(partition));
  return {
    purchases: transactions.filter(({ installmentPlanId }) => installmentPlanId !== undefined),
    paymentsByPlanId: groupBy(transactions, ({ link }) => link?.id),
  };
});

/** Returns the purchases in the wallet that were converted to installments. */
export function listConvertedPurchases(data: BalanceData, walletId: string): Transaction[] {
  return indexInstallments(data.transactions).purchases.filter((purchase) => purchase.walletId === walletId);
}

/** Returns the converted `purchase` less its payments up to `instant`, in its wallet's currency and floored at 0. */
export function getUnpaidPrincipal(data: BalanceData, purchase: Transaction, instant: Instant): number {
  if (purchase.occurredAt > instant) return 0;
  const payments = indexInstallments(data.transactions).paymentsByPlanId.get(purchase.installmentPlanId) ?? [];
  const currency = purchase.billedCurrency ?? purchase.currency;
  const paidMinor = sumBy(
    payments.filter(({ occurredAt }) => occurredAt <= instant),
    (payment) => getLedgerAmount(payment, currency) ?? 0,
  );
  return Math.max(0, (getWalletAmount(purchase) ?? 0) - paidMinor);
}

/** The net worth trend asks once per cutoff, so the answer is kept per snapshot. */
const createReversalFinder = memoizeByPartition((data: BalanceData) =>
  memoizeByPartition((wallet: Draft<Wallet>, occurredAt: Instant, amountMinor: number) =>
    listDifferences(data, wallet, { startAt: occurredAt - 1, endAt: occurredAt + MAX_REVERSAL_DELAY_MS }).find(
      (difference) => difference.endAt >= occurredAt && difference.amountMinor === amountMinor,
    ),
  ),
);

/** An observation includes the whole debit of an earlier `purchase`, unless a balance since is higher by its amount. */
export function includesFullDebit(
  data: BalanceData,
  wallet: Draft<Wallet>,
  { observedAt }: Observation,
  purchase: Transaction,
): boolean {
  const amountMinor = getWalletAmount(purchase);
  if (!amountMinor || purchase.occurredAt > observedAt) return false;
  const reversal = createReversalFinder(data)(wallet, purchase.occurredAt, amountMinor);
  return !reversal || reversal.endAt > observedAt;
}
