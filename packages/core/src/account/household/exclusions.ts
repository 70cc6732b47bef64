import { getStoredTransactions } from '@safi/core/ledger';
import { findInPartitions, type AccountData, type RecordChange, type Transaction } from '@safi/core/records';

/** Only the owner of the shared ledger can commit the result. */
export function planExclusion(ledgerId: string, transactionId: string, isExcluded: boolean): RecordChange[] {
  return [{ collection: 'exclusions', record: { id: transactionId, ledgerId, deleted: !isExcluded } }];
}

/** Newest first. */
export function listExcludedTransactions(data: AccountData): Transaction[] {
  return data.exclusions
    .flatMap(({ id }) => findInPartitions(getStoredTransactions(data), id) ?? [])
    .sort((first, second) => second.occurredAt - first.occurredAt);
}
