import type { Instant } from '@safi/core/calendar';
import { AUTOMATIC_CASH_WALLET_ID, getWalletBalance, isAssetWallet, listRecordedObservations } from '@safi/core/ledger';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  deriveId,
  isPartitionedCollection,
  mergeIdentifierLists,
  previewChanges,
  type AccountData,
  type CollectionName,
  type RecordChange,
  type SyncedRecord,
  type Wallet,
} from '@safi/core/records';

import { requireWallet } from './balances/planCorrectBalance';
import { groupWallets } from './walletGroups';

interface WalletMerge {
  sourceId: string;
  targetId: string;
}

/** The names of the fields that can hold a wallet's id, at any depth of any record. */
const WALLET_ID_FIELD = /^(walletId|\w+WalletId|targetId)$/;

/** Returns `value` itself when it holds no reference to `sourceId`. */
function replaceWalletId(value: unknown, sourceId: string, targetId: string, fieldName = ''): unknown {
  if (value === sourceId) return WALLET_ID_FIELD.test(fieldName) ? targetId : value;
  if (typeof value !== 'object' || value === null) return value;
  let copy: object | undefined;
  for (const [name, field] of Object.entries(value)) {
    const replaced = replaceWalletId(field, sourceId, targetId, name);
    if (replaced === field) continue;
    copy = Object.assign(copy ?? (Array.isArray(value) ? value.slice() : { ...value }), { [name]: replaced });
  }
  return copy ?? value;
}

/** The user's own collections, such as captures, name only the wallets of the personal ledger. */
function listRecords(data: AccountData, collection: CollectionName): readonly SyncedRecord[] {
  const { scope } = COLLECTIONS[collection];
  if (scope !== 'ledger' && (scope !== 'user' || data.ledger.isShared)) return [];
  if (isPartitionedCollection(collection))
    return data[collection].flatMap(({ records }): readonly SyncedRecord[] => records);
  return data[collection as keyof AccountData] as readonly SyncedRecord[];
}

/** The moves are generated changes, so an edit or a deletion on another phone wins over them. */
export function planMoveReferences(data: AccountData, sourceId: string, targetId: string): RecordChange[] {
  return COLLECTION_NAMES.flatMap((collection) =>
    listRecords(data, collection).flatMap((record) => {
      if (collection === 'wallets' && (record.id === sourceId || record.id === targetId)) return [];
      const moved = replaceWalletId(record, sourceId, targetId);
      return moved === record ? [] : ({ collection, record: moved, isGenerated: true } as RecordChange);
    }),
  );
}

/** A transfer within one wallet moves nothing. One with a fee or a link stays, because a total or a plan counts it. */
function deleteSelfTransfer(change: RecordChange): RecordChange {
  if (change.collection !== 'transactions') return change;
  const { walletId, counterpartWalletId, feeMinor, link } = change.record;
  if (walletId !== counterpartWalletId || feeMinor || link) return change;
  return { collection: 'transactions', record: { ...change.record, deleted: true } };
}

/** Turns the observations that are read from `wallet` itself into records, which outlive it. */
function planKeepObservations(data: AccountData, wallet: Wallet, walletId: string): RecordChange[] {
  return listRecordedObservations(data, wallet)
    .filter(({ id, kind }) => kind !== 'assumed' && !data.observations.some((record) => record.id === id))
    .map(({ id, amountMinor, observedAt }) => ({
      collection: 'observations',
      record: {
        id: deriveId('observation', id, observedAt),
        ledgerId: wallet.ledgerId,
        walletId,
        kind: 'user',
        amountMinor,
        observedAt: Math.max(0, observedAt),
      },
    }));
}

/** Returns the wallets that `source` can be merged into: none when it is the automatic Cash wallet or an asset. */
export function listMergeTargets(data: AccountData, source: Wallet): Wallet[] {
  if (isAssetWallet(source) || source.id.startsWith(`${AUTOMATIC_CASH_WALLET_ID}_`)) return [];
  const { accounts, cashAndAssets, archived } = groupWallets(data);
  return [...accounts, ...cashAndAssets, ...archived].filter(
    (wallet) =>
      wallet.id !== source.id &&
      wallet.currency === source.currency &&
      !isAssetWallet(wallet) &&
      (wallet.type === 'cash') === (source.type === 'cash'),
  );
}

/** True when a merge would have to rewrite a record of another member of a shared ledger. */
export function isUsedByOtherMember(data: AccountData, walletId: string): boolean {
  const isForeign = ({ record }: RecordChange): boolean => (record as SyncedRecord).createdBy !== data.profile.id;
  return data.ledger.isShared && planMoveReferences(data, walletId, '').some(isForeign);
}

/**
 * Makes one wallet of two that represent the same account. Every record that names the source moves to the target, which
 * also takes its digits, senders and observations, so the later balance holds. The source is deleted.
 */
export function planMergeWallets(data: AccountData, { sourceId, targetId }: WalletMerge): RecordChange[] {
  const source = requireWallet(data, sourceId);
  const target = requireWallet(data, targetId);
  if (!listMergeTargets(data, source).includes(target) || isUsedByOtherMember(data, sourceId))
    throw new RangeError(`sourceId "${sourceId}" cannot be merged into targetId "${targetId}"`);

  const observationChanges = [source, target].flatMap((wallet) => planKeepObservations(data, wallet, targetId));
  const merged: Wallet = {
    ...target,
    openingBalanceMinor: observationChanges.length > 0 ? undefined : target.openingBalanceMinor,
    last4: mergeIdentifierLists(target.last4, source.last4),
    senderPatterns: mergeIdentifierLists(target.senderPatterns, source.senderPatterns),
    mergedWalletIds: mergeIdentifierLists([sourceId], target.mergedWalletIds ?? []),
    institutionId: target.institutionId ?? source.institutionId,
    archived: target.archived && source.archived,
    ...(target.type === source.type && {
      cardKind: target.cardKind ?? source.cardKind,
      creditLimits: target.creditLimits ?? source.creditLimits,
      statementDay: target.statementDay ?? source.statementDay,
      dueDay: target.dueDay ?? source.dueDay,
    }),
  };
  return [
    { collection: 'wallets', record: merged },
    ...observationChanges,
    ...planMoveReferences(data, sourceId, targetId).map(deleteSelfTransfer),
    { collection: 'wallets', record: { ...source, mergedIntoId: targetId, deleted: true } },
  ];
}

/** Returns the target's balance after `merge`, or undefined when it would be unknown. */
export function getMergedBalance(data: AccountData, merge: WalletMerge, now: Instant): number | undefined {
  const mergedData = previewChanges(data, planMergeWallets(data, merge), now);
  return getWalletBalance(mergedData, requireWallet(mergedData, merge.targetId));
}
