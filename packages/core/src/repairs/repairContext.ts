import type { Instant } from '@safi/core/calendar';
import { isLedgerOwner, isProjection } from '@safi/core/ledger';
import {
  COLLECTIONS,
  isMemberCollection,
  type AccountData,
  type CollectionName,
  type Draft,
  type RecordChange,
  type RecordFinder,
  type RecordOf,
  type Transaction,
} from '@safi/core/records';

export interface RepairContext {
  now: Instant;
  /** Tells a deleted record, which a snapshot leaves out, from one that has not arrived yet. */
  findRecord: RecordFinder;
  /** An earlier snapshot of the ledger that needed no repair. With it, only what changed since is checked. */
  repairedData?: AccountData;
  /** This phone. What it wrote since `repairedData` went through the matchers already. */
  deviceId?: string;
}

export function findDeletedRecord<Name extends CollectionName>(
  { ledger }: AccountData,
  { findRecord }: RepairContext,
  collection: Name,
  id: string,
): RecordOf<Name> | undefined {
  const record = findRecord({ collection, record: { id, ledgerId: ledger.id } });
  return record?.deleted ? (record as RecordOf<Name>) : undefined;
}

export function planTransactionRepair(record: Draft<Transaction>): RecordChange {
  return { collection: 'transactions', record, isGenerated: true };
}

/** Another member's record is left to that member's phone, and a projection follows its source. */
export function canWriteChange(data: AccountData, { findRecord }: RepairContext, change: RecordChange): boolean {
  const { collection } = change;
  if (change.collection === 'transactions' && isProjection(change.record)) return false;
  const isOwnRecord = (findRecord(change)?.createdBy ?? data.profile.id) === data.profile.id;
  const needsOwner = COLLECTIONS[collection].scope === 'ledger' && !isMemberCollection(collection);
  return isOwnRecord && (!needsOwner || isLedgerOwner(data));
}
