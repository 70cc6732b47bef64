import { DAY_MS, type Instant } from '@safi/core/calendar';
import {
  getSchemaVersion,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import {
  createBatch,
  findLiveTransaction,
  getStatedAt,
  listGeneratedChanges,
  listSourceCaptures,
  type Batch,
} from '../batch/batch';
import { getPurchaseKey, getRefundKey, listCaptureAmounts, listTransactionAmounts } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import type { ParsedCapture } from '../captureFields';
import { findDuplicate } from '../matching/findDuplicate';
import { findFinalCharge, isOpenHold } from '../matching/findHold';
import { findRecordedTransaction } from '../matching/findRecordedTransaction';
import { findRefundedPurchase } from '../matching/findRefundedPurchase';
import { findTransferCounterpart } from '../matching/findTransferCounterpart';
import { listSideCandidates } from '../matching/listOppositeSides';
import type { TransactionMatch } from '../matching/match';
import { CLEARING_WINDOW_MS } from '../matching/transferSides';
import { isTypedEntry } from '../occurrences/comparePayees';
import { rematchTransaction } from '../posting/postCapture';
import { preparePosting } from '../posting/preparePosting';
import { rematchLivePayment } from '../posting/rematchRefunds';
import { getSyncFields, isSeparatedCapture } from './captureLinks';
import { joinCopies } from './joinCopies';
import { relinkUnclaimedCapture } from './relinkCapture';

/** A refund or a final charge is looked for this far from its purchase. */
const MERCHANT_WINDOW_MS = 31 * DAY_MS;

/**
 * True when no phone is known to have compared the two: several phones wrote their records. What one phone or format
 * version 1 left apart stays apart.
 */
function areConcurrent(batch: Batch, first: Draft<Transaction>, second: Draft<Transaction>): boolean {
  if (first.id === second.id) return false;
  const captures = [first, second].flatMap((side) => listSourceCaptures(batch, side)).map(getSyncFields);
  const { deviceId } = getSyncFields(first);
  return (
    captures.some((capture) => getSchemaVersion(capture) > 1) &&
    [getSyncFields(second), ...captures].some((record) => record.deviceId !== deviceId)
  );
}

/** Finds an equal payment by what the banks stated, whatever the user has made of its amount or date. */
function listEqualPayments(batch: Batch, capture: ParsedCapture): Draft<Transaction>[] {
  const statedAt = getStatedAt(batch, capture);
  return batch.texts
    .listNearest(listCaptureAmounts(capture), statedAt, getRangeAround(statedAt, CLEARING_WINDOW_MS))
    .flatMap(({ transactionId }) => findLiveTransaction(batch, transactionId) ?? []);
}

/** A cheap superset of the transactions that a matcher can join with `transaction`. */
function listNeighbours(batch: Batch, transaction: Draft<Transaction>): Draft<Transaction>[] {
  const { occurredAt, merchant, direction } = transaction;
  const listNearest = (keys: (string | number)[], toleranceMs: number): Draft<Transaction>[] =>
    batch.transactions.listNearest(keys, occurredAt, getRangeAround(occurredAt, toleranceMs));
  const merchantKeys = merchant === undefined ? [] : [getPurchaseKey(merchant), getRefundKey(merchant)];
  const isHold = isOpenHold(batch, transaction);
  return [
    ...listNearest(listTransactionAmounts(transaction), CLEARING_WINDOW_MS),
    ...listSourceCaptures(batch, transaction).flatMap((capture) => listEqualPayments(batch, capture)),
    ...listSideCandidates(batch, transaction),
    ...listNearest(merchantKeys, MERCHANT_WINDOW_MS).filter(
      (other) => isHold || other.direction !== direction || isOpenHold(batch, other),
    ),
  ];
}

function isConcurrentMatch(
  batch: Batch,
  transaction: Draft<Transaction>,
  match?: TransactionMatch,
): match is TransactionMatch {
  return match?.verdict === 'same' && areConcurrent(batch, transaction, match.transaction);
}

function joinWithCaptures(batch: Batch, first: Draft<Transaction>, second: Draft<Transaction>): void {
  for (const capture of listSourceCaptures(batch, joinCopies(batch, first, second)))
    if (capture.state === 'posted') relinkUnclaimedCapture(batch, capture);
}

function joinDuplicate(batch: Batch, transaction: Draft<Transaction>): void {
  for (const capture of listSourceCaptures(batch, transaction)) {
    const duplicate = capture.state === 'posted' ? findDuplicate(batch, capture) : undefined;
    if (duplicate?.verdict !== 'same' || isSeparatedCapture(duplicate.capture)) continue;
    const other = findLiveTransaction(batch, duplicate.capture.transactionId);
    if (other && areConcurrent(batch, transaction, other)) return joinWithCaptures(batch, transaction, other);
  }
}

/** Joins a text with the typed entry or the statement row of the same payment. */
function joinRecorded(batch: Batch, transaction: Draft<Transaction>): void {
  const [capture] = listSourceCaptures(batch, transaction);
  if (!capture || capture.id !== transaction.captureId || capture.isMatchRejected) return;
  const stated = preparePosting(batch, capture).transaction;
  const match = stated && findRecordedTransaction(batch, capture, stated);
  if (!isConcurrentMatch(batch, transaction, match)) return;

  const recorded = match.transaction;
  // A form warns only of a text of the same day, so only there does a missing `isKnownRepeat` show that none was seen.
  if (isTypedEntry(recorded) && (recorded.isKnownRepeat || recorded.localDate !== transaction.localDate)) return;
  if (!listSourceCaptures(batch, recorded).some(isSeparatedCapture)) joinWithCaptures(batch, transaction, recorded);
}

/** Joins a hold with its final charge, or one side of a transfer with the other. */
function joinCounterpart(batch: Batch, side: Draft<Transaction>): void {
  if (side.captureId === undefined || listSourceCaptures(batch, side).some(isSeparatedCapture)) return;
  const match = findFinalCharge(batch, side) ?? findTransferCounterpart(batch, side);
  if (!isConcurrentMatch(batch, side, match)) return;
  if (!listSourceCaptures(batch, match.transaction).some(isSeparatedCapture)) rematchTransaction(batch, side.id);
}

function linkPurchase(batch: Batch, credit: Draft<Transaction>): void {
  if (credit.direction !== 'credit' || credit.captureId === undefined || credit.refundOfId !== undefined) return;
  const match = findRefundedPurchase(batch, credit);
  if (isConcurrentMatch(batch, credit, match)) rematchLivePayment(batch, match.transaction.id);
}

/** Applies the matches around `transactions` that no phone could make, because each had only one of the two records. */
export function planConcurrentMatches(
  data: AccountData,
  transactions: readonly Transaction[],
  now: Instant,
): RecordChange[] {
  const batch = createBatch(data, now);
  const candidateIds = new Set<string>();
  for (const transaction of transactions) {
    for (const other of listNeighbours(batch, transaction))
      if (areConcurrent(batch, transaction, other)) candidateIds.add(transaction.id).add(other.id);
  }
  const sortedIds = [...candidateIds].sort();
  // In the order of precedence of `matchCapture`.
  for (const applyMatcher of [joinDuplicate, joinRecorded, joinCounterpart, linkPurchase]) {
    for (const id of sortedIds) {
      const transaction = findLiveTransaction(batch, id);
      if (transaction) applyMatcher(batch, transaction);
    }
  }
  return listGeneratedChanges(batch);
}
