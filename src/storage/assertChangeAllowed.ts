import {
  COLLECTIONS,
  getPersonalLedgerId,
  isMemberCollection,
  type Ledger,
  type RecordAddress,
  type RecordChange,
  type RecordFinder,
} from '@safi/core/records';

function findLedgerViolation(change: RecordChange, findRecord: RecordFinder, userId: string): string | undefined {
  const { collection, record }: RecordAddress = change;
  const ledgerId = collection === 'ledgers' ? record.id : record.ledgerId;
  if (ledgerId === undefined || ledgerId === getPersonalLedgerId(userId)) return undefined;

  const ledger = findRecord({ collection: 'ledgers', record: { id: ledgerId } }) as Ledger | undefined;
  if (!ledger?.memberIds.includes(userId)) return 'is written only by the members of the ledger';
  if (change.collection === 'transactions') {
    return change.record.captureId === undefined ? undefined : 'accepts a captureId only in the personal ledger';
  }
  return isMemberCollection(collection) || ledger.ownerId === userId
    ? undefined
    : 'is written only by the owner of the ledger';
}

function findViolation(change: RecordChange, findRecord: RecordFinder, userId: string): string | undefined {
  if (COLLECTIONS[change.collection].scope === 'server') return 'is written only by the server';
  const createdBy = findRecord(change)?.createdBy ?? userId;
  if (createdBy !== userId) return 'accepts a change only from the creator of the record';
  return findLedgerViolation(change, findRecord, userId);
}

/**
 * Throws for a change that the access rules always refuse, which would otherwise wait in the outbox,
 * and for one that would show a captured transaction to other users.
 */
export function assertChangeAllowed(change: RecordChange, findRecord: RecordFinder, userId: string): void {
  const violation = findViolation(change, findRecord, userId);
  if (violation) throw new TypeError(`collection "${change.collection}" ${violation}`);
}
