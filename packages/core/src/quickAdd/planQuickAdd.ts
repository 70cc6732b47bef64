import type { Instant } from '../calendar';
import { planActiveDay, planCashWallet } from '../ledger';
import type { AccountData, RecordChange } from '../records';
import type { QuickAddRow } from './preview/previewQuickAdd';

/**
 * Posts every row that has a transaction, and creates the Cash wallet if a row is the first to use it.
 * The ids derive from `batchId`, so a repeated save adds nothing.
 */
export function planQuickAdd(
  data: AccountData,
  rows: readonly QuickAddRow[],
  batchId: string,
  now: Instant,
): RecordChange[] {
  const transactions = rows.flatMap(({ transaction }) => transaction ?? []);
  if (transactions.length === 0) return [];
  const cash = planCashWallet(data, data.ledger.currency);
  const usesCash = transactions.some(({ walletId, counterpartWalletId }) =>
    [walletId, counterpartWalletId].includes(cash.wallet.id),
  );
  return [
    ...(usesCash ? cash.changes : []),
    ...transactions.map((transaction, index): RecordChange => ({
      collection: 'transactions',
      record: { ...transaction, id: `${batchId}_${index}` },
    })),
    ...planActiveDay(data, now),
  ];
}
