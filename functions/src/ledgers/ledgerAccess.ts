import { ApiError } from '@safi/core/api';
import type { Instant } from '@safi/core/calendar';
import type { Ledger } from '@safi/core/records';

import type { DatabaseTransaction, DocumentReader } from '../shared/database';
import { commitServerChanges, getRecord } from '../shared/serverRecords';

/** Throws the same error for a missing ledger, a personal one, and one that `userId` does not belong to. */
export async function requireMembership(reader: DocumentReader, ledgerId: string, userId: string): Promise<Ledger> {
  const ledger = await getRecord(reader, 'ledgers', { id: ledgerId }, userId);
  if (!ledger?.isShared || !ledger.memberIds.includes(userId)) throw new ApiError('ledgerNotFound');
  return ledger;
}

export async function requireOwnership(reader: DocumentReader, ledgerId: string, userId: string): Promise<Ledger> {
  const ledger = await requireMembership(reader, ledgerId, userId);
  if (ledger.ownerId !== userId) throw new ApiError('notLedgerOwner');
  return ledger;
}

/** It reads before it writes: call it after the other reads of `transaction` and before its other writes. */
export function writeLedger(transaction: DatabaseTransaction, record: Ledger, now: Instant): Promise<void> {
  return commitServerChanges(transaction, [{ collection: 'ledgers', record }], { userId: record.ownerId, now });
}
