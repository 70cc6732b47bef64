import { getMovementKind, isEditableBy } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Direction,
  type MonthPartition,
  type Transaction,
} from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

/** Bounds the work of a keystroke, however long the history is. */
const SEARCHED_MONTH_COUNT = 6;
const HABIT_ENTRY_COUNT = 9;

type HistoryData = Pick<AccountData, 'transactions' | 'profile'>;

export function isTypedBy(transaction: Transaction, userId: string): boolean {
  return (transaction.source === 'manual' || transaction.source === 'voice') && isEditableBy(transaction, userId);
}

function isExpenseOrIncome(transaction: Transaction): boolean {
  const kind = getMovementKind(transaction);
  return kind === 'spending' || kind === 'income';
}

const indexByMerchant = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  groupBy(records.filter(isExpenseOrIncome), ({ merchant }) => getMerchantKey(merchant ?? '')),
);

const listLatestTyped = memoizeByPartition(
  ({ records }: MonthPartition<Transaction>, userId: string, direction: Direction) =>
    records
      .filter((record) => isTypedBy(record, userId) && record.direction === direction && isExpenseOrIncome(record))
      .slice(0, HABIT_ENTRY_COUNT),
);

/** Returns the recent expenses and income with the same description, newest first. */
export function listPastEntries(data: HistoryData, description: string): Transaction[] {
  const key = getMerchantKey(description);
  if (key === '') return [];
  return data.transactions.slice(0, SEARCHED_MONTH_COUNT).flatMap((month) => indexByMerchant(month).get(key) ?? []);
}

/** Returns the wallets of the user's latest typed entries, most used first. */
export function listFrequentWalletIds(data: HistoryData, direction: Direction): string[] {
  const entries = data.transactions
    .slice(0, SEARCHED_MONTH_COUNT)
    .flatMap((month) => listLatestTyped(month, data.profile.id, direction))
    .slice(0, HABIT_ENTRY_COUNT);
  return [...groupBy(entries, ({ walletId }) => walletId)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([walletId]) => walletId);
}
