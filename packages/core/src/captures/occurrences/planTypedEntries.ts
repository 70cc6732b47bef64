import type { Instant } from '../../calendar';
import { isLedgerOwner } from '../../ledger';
import type { AccountData, Draft, RecordChange, Transaction } from '../../records';
import { isUnconfirmedPayment, linkToOccurrence } from '../../schedule';
import { createBatch, listChanges, saveTransaction, type Batch } from '../batch/batch';
import { joinTransactions } from '../posting/joinTransactions';
import { isNearAmount } from './compareOccurrence';
import { listOccurrenceCandidates, type OccurrenceCandidate } from './findScheduledOccurrence';

/** A different amount needs both the payee and the category. It needs no wallet, since an entry often keeps the default. */
function isCertainPayment(entry: Draft<Transaction>, candidate: OccurrenceCandidate): boolean {
  const { occurrence, deviation, isCertain, isSamePayee } = candidate;
  if (deviation === 0) return isCertain;
  return isSamePayee && entry.categoryId === occurrence.categoryId && isNearAmount(occurrence, deviation);
}

/** A repeated save finds `entry` itself as the payment. */
function canTakeEntry(entry: Draft<Transaction>, { occurrence, payment }: OccurrenceCandidate): boolean {
  return payment ? payment.id === entry.id || isUnconfirmedPayment(payment) : occurrence.isOpen;
}

function saveEntry(batch: Batch, entry: Draft<Transaction>): void {
  const candidates = isLedgerOwner(batch.data) ? listOccurrenceCandidates(batch, entry) : [];
  const match = candidates.find((candidate) => isCertainPayment(entry, candidate) && canTakeEntry(entry, candidate));
  const transaction = match ? linkToOccurrence(batch.data, entry, match.occurrence) : entry;
  if (match?.payment && match.payment.id !== entry.id) joinTransactions(batch, transaction, match.payment);
  else saveTransaction(batch, transaction);
}

/**
 * Saves new typed or spoken entries. One that certainly pays an occurrence is linked to it, and the transaction that
 * was built from that occurrence is deleted.
 */
export function planTypedEntries(
  data: AccountData,
  entries: readonly Draft<Transaction>[],
  now: Instant,
): RecordChange[] {
  const batch = createBatch(data, now);
  for (const entry of entries) saveEntry(batch, entry);
  return listChanges(batch);
}
