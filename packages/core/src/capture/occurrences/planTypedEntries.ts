import type { Instant } from '@safi/core/calendar';
import { isLedgerOwner } from '@safi/core/ledger';
import { findPayment, isUnconfirmedPayment, linkToOccurrence, type Occurrence } from '@safi/core/plans';
import {
  isGeneratedRecord,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { createBatch, listChanges, stageTransaction, type Batch } from '../batch/batch';
import { joinTransactions } from '../posting/joinTransactions';
import { listOccurrenceCandidates, type OccurrenceCandidate } from './findScheduledOccurrence';
import { isCertainEntry } from './isCertainEntry';

/** A payment whose amount the user corrected is the real bill, so an entry of another amount is a second one. */
function hasOtherCorrectedAmount(data: AccountData, entry: Draft<Transaction>, occurrence: Occurrence): boolean {
  const payment = findPayment(data, occurrence);
  if (!payment || isGeneratedRecord(payment)) return false;
  return payment.amountMinor !== occurrence.amountMinor && payment.amountMinor !== entry.amountMinor;
}

/** A repeated save finds `entry` itself as the payment. */
function canTakeEntry(
  data: AccountData,
  entry: Draft<Transaction>,
  { occurrence, payment }: OccurrenceCandidate,
): boolean {
  if (!payment) return occurrence.isOpen;
  return (
    payment.id === entry.id || (isUnconfirmedPayment(payment) && !hasOtherCorrectedAmount(data, entry, occurrence))
  );
}

/** Returns the occurrence that a typed or spoken entry certainly pays. */
export function findEntryCandidate(batch: Batch, entry: Draft<Transaction>): OccurrenceCandidate | undefined {
  return listOccurrenceCandidates(batch, entry).find(
    (candidate) => isCertainEntry(batch.data, entry, candidate) && canTakeEntry(batch.data, entry, candidate),
  );
}

function saveEntry(batch: Batch, entry: Draft<Transaction>): void {
  const match = isLedgerOwner(batch.data) ? findEntryCandidate(batch, entry) : undefined;
  const transaction = match ? linkToOccurrence(batch.data, entry, match.occurrence) : entry;
  if (match?.payment && match.payment.id !== entry.id) joinTransactions(batch, transaction, match.payment);
  else stageTransaction(batch, transaction);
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
