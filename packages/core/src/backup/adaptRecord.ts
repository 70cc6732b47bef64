import { listAddedProFields } from '@safi/core/account';
import { isAssetWallet } from '@safi/core/ledger';
import {
  COLLECTIONS,
  getPersonalLedgerId,
  type AccountData,
  type CollectionDefinition,
  type StoredRecord,
  isMemberCollection,
} from '@safi/core/records';
import { getReceiptFileName, getReceiptPath } from '@safi/core/transactions';

export interface RestoreTarget {
  /** The personal ledger of the account that receives the records. */
  data: AccountData;
  backupUserId: string;
  /** Another account than the backup's, with no transaction yet. */
  isNewAccount: boolean;
}

function findTargetLedgerId(ledgerId: string, { data, backupUserId }: RestoreTarget): string | undefined {
  if (ledgerId === getPersonalLedgerId(backupUserId)) return data.ledger.id;
  return backupUserId === data.profile.id ? ledgerId : undefined;
}

/** Returns the record as the target account would hold it, or undefined when that account cannot write its ledger. */
export function mapToAccount(stored: StoredRecord, target: RestoreTarget): StoredRecord | undefined {
  const { profile, ledger, ledgers } = target.data;
  const { collection, record } = stored;
  if (collection === 'users') {
    const { id, email, createdAt, language, biometricLock } = profile;
    return { collection, record: { ...record, id, email, createdAt, language, biometricLock } };
  }
  if (collection === 'ledgers') {
    const { updatedAt, timeZone, monthStartDay, paySchedules } = record;
    // The rates of existing transactions are fixed to the ledger's present currency.
    const { currency, previousCurrencies } = target.isNewAccount ? record : ledger;
    return {
      collection,
      record: { ...ledger, updatedAt, timeZone, monthStartDay, paySchedules, currency, previousCurrencies },
    };
  }
  if (!('ledgerId' in record)) return stored;

  const ledgerId = findTargetLedgerId(record.ledgerId, target);
  const targetLedger = ledgers.find(({ id }) => id === ledgerId);
  if (!targetLedger || (!isMemberCollection(collection) && targetLedger.ownerId !== profile.id)) return undefined;
  const mappedRecord = { ...record, ledgerId: targetLedger.id, createdBy: profile.id };
  if ('receiptPath' in mappedRecord && mappedRecord.receiptPath !== undefined)
    mappedRecord.receiptPath = getReceiptPath(profile.id, getReceiptFileName(mappedRecord.receiptPath));
  return { collection, record: mappedRecord } as StoredRecord;
}

/**
 * Returns the part of `stored` that the access rules accept without Pro: `stored` itself, a copy with fewer fields, or
 * undefined. A copy is 1 ms older, so that restoring the same file with Pro completes it.
 */
export function limitToFreePlan(stored: StoredRecord, existing: StoredRecord | undefined): StoredRecord | undefined {
  const { collection, record } = stored;
  const definition: CollectionDefinition = COLLECTIONS[collection];
  if (definition.requiresPro && !existing) return undefined;
  if (collection === 'wallets' && isAssetWallet(record))
    return existing?.collection === 'wallets' && isAssetWallet(existing.record) ? stored : undefined;
  if (collection !== 'transactions') return stored;

  const existingTransaction = existing?.collection === 'transactions' ? existing.record : undefined;
  const addedFields = listAddedProFields(record, existingTransaction);
  if (addedFields.length === 0) return stored;
  const limitedRecord = { ...record, updatedAt: Math.max(record.updatedAt - 1, 0) };
  for (const field of addedFields) delete limitedRecord[field];
  return { collection, record: limitedRecord };
}
