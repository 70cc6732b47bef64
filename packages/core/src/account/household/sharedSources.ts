import type { Instant, Month } from '@safi/core/calendar';
import { getMovementKind } from '@safi/core/ledger';
import {
  findInPartitions,
  memoizeByPartition,
  type AccountData,
  type Draft,
  type MonthPartition,
  type RecordChange,
  type SharingChoice,
  type Transaction,
} from '@safi/core/records';

import {
  EARLIEST_SHARING_INSTANT,
  getChoiceIndex,
  getTargetKey,
  planSharingStep,
  type ChoiceIndex,
  type SharingKey,
} from './sharingChoices';

type Source = Draft<Transaction>;

/** False for a transaction that changes neither spending nor income. */
export function canShareTransaction(transaction: Source): boolean {
  return transaction.feeMinor !== undefined || getMovementKind(transaction) !== 'neutral';
}

function findDecision(choice: SharingChoice | undefined, { occurredAt }: Source): boolean | undefined {
  return choice?.steps.findLast(({ startAt }) => startAt <= occurredAt)?.isShared;
}

/** A choice outlives a join, because it is also found by the ids of the joined texts and entries. The latest holds. */
function findTransactionChoice({ transaction: choices }: ChoiceIndex, source: Source): SharingChoice | undefined {
  if (choices.size === 0) return undefined;
  const { id, captureId = id, matchedCaptureIds, joinedEntryIds } = source;
  if (!matchedCaptureIds && !joinedEntryIds) return choices.get(captureId) ?? choices.get(id);
  return [captureId, id, ...(matchedCaptureIds ?? []), ...(joinedEntryIds ?? [])]
    .flatMap((targetId) => choices.get(targetId) ?? [])
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

function findMerchantChoice({ merchant: choices }: ChoiceIndex, { merchant }: Source): SharingChoice | undefined {
  return merchant === undefined || choices.size === 0 ? undefined : choices.get(getTargetKey('merchant', merchant));
}

function findOverride(index: ChoiceIndex, source: Source): boolean | undefined {
  return (
    findDecision(findTransactionChoice(index, source), source) ??
    findDecision(findMerchantChoice(index, source), source)
  );
}

function isSharedByWallet(index: ChoiceIndex, source: Source): boolean {
  const choices = getMovementKind(source) === 'income' ? index.income : index.spending;
  return findDecision(choices.get(source.walletId), source) ?? false;
}

function isSharedByChoices(index: ChoiceIndex, source: Source): boolean {
  return findOverride(index, source) ?? isSharedByWallet(index, source);
}

function dependsOnPurchase({ refundOfId, link }: Source): boolean {
  return refundOfId !== undefined || link?.kind === 'installment';
}

function findPurchase(data: AccountData, { refundOfId, link, localDate }: Source): Transaction | undefined {
  const purchaseId = refundOfId ?? data.installmentPlans.find(({ id }) => id === link?.id)?.purchaseId;
  if (purchaseId === undefined) return undefined;
  const earlierPartitions = data.transactions.filter(({ month }) => month <= localDate);
  return findInPartitions(earlierPartitions, purchaseId) ?? findInPartitions(data.transactions, purchaseId);
}

/**
 * The choice for the transaction outranks the one for its merchant, which outranks the one for its wallet.
 * A refund is shared exactly when its purchase is, and an installment takes a choice that was made for its purchase.
 */
export function isTransactionShared(data: AccountData, sharedLedgerId: string, source: Source): boolean {
  const index = getChoiceIndex(data, sharedLedgerId);
  const purchase = findPurchase(data, source);
  if (!purchase) return isSharedByChoices(index, source);
  if (source.refundOfId !== undefined)
    return findDecision(findTransactionChoice(index, source), source) ?? isSharedByChoices(index, purchase);
  return findOverride(index, source) ?? findOverride(index, purchase) ?? isSharedByWallet(index, source);
}

const classifyPartition = memoizeByPartition(({ records }: MonthPartition<Transaction>) => {
  const shareable = records.filter(canShareTransaction);
  return {
    independent: shareable.filter((source) => !dependsOnPurchase(source)),
    dependent: shareable.filter(dependsOnPurchase),
  };
});

const createSourceFilter = memoizeByPartition((index: ChoiceIndex) =>
  memoizeByPartition((sources: readonly Transaction[]) => sources.filter((source) => isSharedByChoices(index, source))),
);

/** Returns the personal transactions of `month` that have a projection in the shared ledger. */
export function listSharedSources(data: AccountData, sharedLedgerId: string, month: Month): Transaction[] {
  const partition = data.transactions.find((candidate) => candidate.month === month);
  if (!partition) return [];
  const { independent, dependent } = classifyPartition(partition);
  return createSourceFilter(getChoiceIndex(data, sharedLedgerId))(independent).concat(
    dependent.filter((source) => isTransactionShared(data, sharedLedgerId, source)),
  );
}

/** True when a shared transaction of the merchant `targetId` is older than `endAt`. */
export function hasSharedMerchantHistory(
  data: AccountData,
  { sharedLedgerId, targetId }: SharingKey,
  endAt: Instant,
): boolean {
  const merchantKey = getTargetKey('merchant', targetId);
  return data.transactions.some(({ month }) =>
    listSharedSources(data, sharedLedgerId, month).some(
      ({ merchant = '', occurredAt }) => occurredAt < endAt && getTargetKey('merchant', merchant) === merchantKey,
    ),
  );
}

/** `sources` may be the previews of captures that have not posted yet. */
export function planTransactionSharing(
  data: AccountData,
  sharedLedgerId: string,
  sources: readonly Source[],
  isShared: boolean,
): RecordChange[] {
  const index = getChoiceIndex(data, sharedLedgerId);
  return sources.filter(canShareTransaction).map((source) => {
    const targetId = findTransactionChoice(index, source)?.targetId ?? source.captureId ?? source.id;
    const step = { startAt: EARLIEST_SHARING_INSTANT, isShared };
    return planSharingStep(data, { sharedLedgerId, kind: 'transaction', targetId }, step);
  });
}

export function isCapturePrivate(data: AccountData, sharedLedgerId: string, captureId: string): boolean {
  return getChoiceIndex(data, sharedLedgerId).transaction.get(captureId)?.steps.at(-1)?.isShared === false;
}

/** For a capture whose wallet is still unknown. With `isPrivate` false, its merchant and wallet decide again. */
export function planCapturePrivacy(
  data: AccountData,
  sharedLedgerId: string,
  captureId: string,
  isPrivate: boolean,
): RecordChange {
  const step = { startAt: EARLIEST_SHARING_INSTANT, isShared: isPrivate ? false : undefined };
  return planSharingStep(data, { sharedLedgerId, kind: 'transaction', targetId: captureId }, step);
}
