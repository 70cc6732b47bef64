import type { Instant } from '@safi/core/calendar';
import { planTypedEntries } from '@safi/core/capture';
import { planActiveDay, planCashWallet } from '@safi/core/ledger';
import { deriveId, type AccountData, type Draft, type RecordChange, type Transaction } from '@safi/core/records';

import type { QuickAddRow } from './preview/previewQuickAdd';

/** Rows that lend to the same person share one new debt. */
function planNewDebts(rows: readonly QuickAddRow[], batchId: string): RecordChange[] {
  const debtById = new Map(rows.flatMap(({ newDebt }) => (newDebt ? [[newDebt.id, newDebt]] : [])));
  return [...debtById.values()].map((debt) => ({
    collection: 'debts',
    record: { ...debt, id: deriveId(batchId, debt.id) },
  }));
}

/**
 * Posts every row that has a transaction, and creates the Cash wallet or a debt if a row is the first to use it.
 * The ids derive from `batchId`, so a repeated save adds nothing.
 */
export function planQuickAdd(
  data: AccountData,
  rows: readonly QuickAddRow[],
  batchId: string,
  now: Instant,
): RecordChange[] {
  const entryRows = rows.filter((row) => row.transaction !== undefined);
  if (entryRows.length === 0) return [];
  const cash = planCashWallet(data, data.ledger.currency);
  const usesCash = entryRows.some(({ transaction }) =>
    [transaction.walletId, transaction.counterpartWalletId].includes(cash.wallet.id),
  );
  const entries = entryRows.map(({ transaction, newDebt }, index): Draft<Transaction> => ({
    ...transaction,
    id: `${batchId}_${index}`,
    link: newDebt ? { kind: 'debt', id: deriveId(batchId, newDebt.id) } : transaction.link,
  }));
  return [
    ...(usesCash ? cash.changes : []),
    ...planNewDebts(entryRows, batchId),
    ...planTypedEntries(data, entries, now),
    ...planActiveDay(data, now),
  ];
}
