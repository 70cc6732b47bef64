import { listAddedProFields, PRIOR_SPENDING_ID } from '@safi/core/account';
import { deriveSenderDecisionId } from '@safi/core/capture';
import { isAssetWallet } from '@safi/core/ledger';
import {
  COLLECTIONS,
  getPersonalLedgerId,
  type AccountData,
  type CollectionDefinition,
  type StoredRecord,
  type Transaction,
  isMemberCollection,
} from '@safi/core/records';
import { getReceiptFileName, getReceiptPath } from '@safi/core/transactions';

export interface RestoreTarget {
  /** The personal ledger of the account that receives the records. */
  data: AccountData;
  backupUserId: string;
  /** False when the account keeps transactions of its own, whose rates are fixed to its present currency. */
  takesCurrency: boolean;
}

function findTargetLedgerId(ledgerId: string, { data, backupUserId }: RestoreTarget): string | undefined {
  if (ledgerId === getPersonalLedgerId(backupUserId)) return data.ledger.id;
  return backupUserId === data.profile.id ? ledgerId : undefined;
}

function mapTransactionFields(
  { id, receiptPath, deferredProFields }: Transaction,
  { data, backupUserId }: RestoreTarget,
): Partial<Transaction> {
  const mapPath = (path: string): string => getReceiptPath(data.profile.id, getReceiptFileName(path));
  const deferredPath = deferredProFields?.receiptPath;
  return {
    // Every account's "Spent so far" entry has the same id.
    ...(id === PRIOR_SPENDING_ID && backupUserId !== data.profile.id && { id: `${id}_${backupUserId}` }),
    ...(receiptPath !== undefined && { receiptPath: mapPath(receiptPath) }),
    ...(deferredPath !== undefined && {
      deferredProFields: { ...deferredProFields, receiptPath: mapPath(deferredPath) },
    }),
  };
}

/** A decision's id is a hash of its user's id, and a muted sender has no name to hash again. Nobody inherits consent to share. */
function mapToOtherUser(stored: StoredRecord, userId: string): StoredRecord | undefined {
  const { collection, record } = stored;
  if (collection === 'sharingChoices') return undefined;
  if (collection !== 'senderDecisions') return stored;
  if (record.sender === undefined) return undefined;
  return { collection, record: { ...record, id: deriveSenderDecisionId(userId, record.sender) } };
}

/** Returns the record as the target account would hold it, or undefined when that account cannot hold it. */
export function mapToAccount(stored: StoredRecord, target: RestoreTarget): StoredRecord | undefined {
  const { profile, ledger, ledgers } = target.data;
  const { collection, record } = stored;
  if (collection === 'users') {
    const { id, email, createdAt, language, biometricLock } = profile;
    return { collection, record: { ...record, id, email, createdAt, language, biometricLock } };
  }
  if (collection === 'ledgers') {
    const { id, ownerId, memberIds, memberNames, isShared } = ledger;
    const { currency, previousCurrencies } = target.takesCurrency ? record : ledger;
    return {
      collection,
      record: { ...record, id, ownerId, memberIds, memberNames, isShared, currency, previousCurrencies },
    };
  }
  if (!('ledgerId' in record)) return target.backupUserId === profile.id ? stored : mapToOtherUser(stored, profile.id);

  const ledgerId = findTargetLedgerId(record.ledgerId, target);
  const targetLedger = ledgers.find(({ id }) => id === ledgerId);
  if (!targetLedger || (!isMemberCollection(collection) && targetLedger.ownerId !== profile.id)) return undefined;
  const fields = collection === 'transactions' && mapTransactionFields(record, target);
  return {
    collection,
    record: { ...record, ...fields, ledgerId: targetLedger.id, createdBy: profile.id },
  } as StoredRecord;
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
