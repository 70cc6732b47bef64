import type { Instant } from '@safi/core/calendar';
import type { AccountData, Draft, RecordChange, Transaction } from '@safi/core/records';

import { createBatch, findLiveTransaction, listGeneratedChanges, type Batch } from '../batch/batch';
import { listTransactionAmounts } from '../batch/indexKeys';
import { isParsedCapture } from '../captureFields';
import { hasUserDetails } from '../conflicts/joinCopies';
import { mergeLabels } from '../linking/planJoinTransactions';
import {
  compareRecorded,
  compareSameSide,
  getMatchCost,
  listRecordedCandidates,
} from '../matching/findRecordedTransaction';
import { hasEqualAmount, isFromStatement, type Verdict } from '../matching/match';
import { isStatedByBank, joinTransactions } from '../posting/joinTransactions';
import { unpostCapture } from '../posting/unpostCapture';
import { findMaximumMatching, type Edge } from './findMaximumMatching';
import type { RestoreSides } from './planRepeatedRows';

/** `stated` is the one that a statement row created, else the one that a text created, else the account's own. */
interface TransactionPair extends Edge {
  stated: Draft<Transaction>;
  recorded: Draft<Transaction>;
  verdict: Verdict;
}

function compareEntries(batch: Batch, first: Draft<Transaction>, second: Draft<Transaction>): Verdict {
  const getKey = ({ walletId, counterpartWalletId, direction, localDate }: Draft<Transaction>): string =>
    [walletId, counterpartWalletId, direction, localDate].join();
  if (getKey(first) !== getKey(second) || !hasEqualAmount(first, second)) return 'separate';
  // Equal texts and rows were joined before, so these two have different ones.
  if (isStatedByBank(first) && isStatedByBank(second)) return 'separate';
  return compareSameSide(first, second, batch.data.profile.country);
}

function comparePair(batch: Batch, stated: Draft<Transaction>, recorded: Draft<Transaction>): Verdict {
  if (stated.captureId === undefined) return compareEntries(batch, stated, recorded);
  const capture = batch.captures.findById(stated.captureId);
  const hasSameOrigin = recorded.captureId !== undefined && isFromStatement(stated) === isFromStatement(recorded);
  if (hasSameOrigin || !isParsedCapture(capture)) return 'separate';
  return compareRecorded(batch, capture, stated, recorded, stated.localDate);
}

function createPair(batch: Batch, own: Draft<Transaction>, restored: Draft<Transaction>): TransactionPair {
  const getRank = (transaction: Draft<Transaction>): number =>
    Number(transaction.captureId !== undefined) + Number(isFromStatement(transaction));
  const [stated, recorded] = getRank(restored) > getRank(own) ? [restored, own] : [own, restored];
  const edge = { rowId: own.id, targetId: restored.id, cost: getMatchCost(stated, recorded) };
  return { ...edge, stated, recorded, verdict: comparePair(batch, stated, recorded) };
}

/** Keeps `recorded`, as when a row arrives after its entry, unless `stated` has more: a second wallet or a plan. */
function joinPair(batch: Batch, pair: TransactionPair): void {
  const [stated, recorded] = [pair.stated, pair.recorded].map(({ id }) => findLiveTransaction(batch, id));
  if (!stated || !recorded) return;
  const keepsStated = (stated.counterpartWalletId ?? stated.installmentPlanId) !== undefined;
  const [kept, removed] = keepsStated ? [stated, recorded] : [recorded, stated];
  const joined = kept.direction === removed.direction ? mergeLabels(kept, removed) : kept;
  joinTransactions(batch, joined, { ...removed, joinedToId: kept.id });
}

/** Review then asks whether the capture repeats the other transaction. */
function returnToReview(batch: Batch, transactionId: string): void {
  const transaction = findLiveTransaction(batch, transactionId);
  const capture = batch.captures.findById(transaction?.captureId);
  if (transaction && isParsedCapture(capture) && !hasUserDetails(batch, transaction)) unpostCapture(batch, capture);
}

/** Joins the payments that a backup and the account both hold, whether typed, exported, or as a text and a row. */
export function planRepeatedEntries(
  data: AccountData,
  { restoredIds, ownIds }: RestoreSides,
  now: Instant,
): RecordChange[] {
  if (restoredIds.size === 0) return [];
  const batch = createBatch(data, now);
  const pairs = data.transactions
    .flatMap(({ records }) => records.filter((own) => ownIds.has(own.id)))
    .flatMap((own) =>
      listRecordedCandidates(batch, listTransactionAmounts(own), own)
        .filter(({ id }) => restoredIds.has(id))
        .map((restored) => createPair(batch, own, restored)),
    );
  const samePairs = findMaximumMatching(pairs.filter(({ verdict }) => verdict === 'same'));
  const joinedIds = new Set(samePairs.flatMap(({ rowId, targetId }) => [rowId, targetId]));
  const uncertainPairs = pairs.filter(
    ({ verdict, rowId, targetId }) => verdict === 'ask' && !joinedIds.has(rowId) && !joinedIds.has(targetId),
  );
  for (const pair of samePairs) joinPair(batch, pair);
  for (const { stated } of findMaximumMatching(uncertainPairs)) returnToReview(batch, stated.id);
  return listGeneratedChanges(batch);
}
