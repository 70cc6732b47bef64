import { hasPro } from '@safi/core/account';
import { DAY_MS } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import type { Capture, Draft } from '@safi/core/records';

import {
  findLiveTransaction,
  findPendingCapture,
  getStatedAt,
  listEqualPendingCaptures,
  stageCapture,
  type Batch,
} from '../batch/batch';
import { PENDING_KEY } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { compareArrival, getTransactionId, isParsedCapture, type ParsedCapture } from '../captureFields';
import { AUTO_POST_CONFIDENCE } from '../confidence';
import { correctCreditCards } from '../creditCards/correctCreditCards';
import { learnCreditLimits } from '../creditCards/learnCreditLimits';
import { applySenderFormats } from '../learning/senderFormats';
import { findDuplicate, listMismatchedCopies } from '../matching/findDuplicate';
import { countQuotaUsage, FREE_CAPTURE_LIMIT, getCalendarMonth } from '../quota';
import { isConfirmedByBalance } from '../reconciliation/balanceSteps';
import { findTaughtDirection, reverseDirection } from '../reconciliation/directions';
import { reconcileWallet } from '../reconciliation/reconcileWallet';
import { reviseUnbilledNeighbours } from '../reconciliation/reviseBilledAmount';
import { listWaitingAlerts } from '../review/waitingCaptures';
import { assignWallet, assignWalletByBalance, listUnassignedNotices } from '../routing/assignWallet';
import { isSenderInQuestion } from '../trust/isTrustedCapture';
import { detachCapture } from './detachCapture';
import { evaluateCapture, type Evaluation } from './evaluateCapture';
import { postCapture, rematchTransaction } from './postCapture';
import { consumesQuota, markPosted, stageMerge } from './stagePosting';

/** A text can settle the question of a waiting one this far away. */
const RELATED_WINDOW_MS = 31 * DAY_MS;

function readTaughtFormat(batch: Batch, captureId: string): void {
  const capture = batch.captures.findById(captureId);
  const parsedCapture = capture?.state === 'failed' && applySenderFormats(capture, batch.data.senderFormats);
  if (parsedCapture) stageCapture(batch, parsedCapture);
}

/** Another device's transaction can sync before its capture does, and the user may have edited or deleted it since. */
function hasSyncedTransaction(batch: Batch, capture: ParsedCapture): boolean {
  return !capture.isAutoPostBlocked && batch.transactions.findById(getTransactionId(capture)) !== undefined;
}

function findPendingText(batch: Batch, captureId: string): ParsedCapture | undefined {
  const capture = findPendingCapture(batch, captureId);
  return capture?.channel === 'import' ? undefined : capture;
}

function mergeCopy(batch: Batch, captureId: string): void {
  const capture = findPendingText(batch, captureId);
  if (!capture || hasSyncedTransaction(batch, capture) || isSenderInQuestion(batch.data, capture)) return;
  // Merging a misread AI reading would hide a payment that the user never saw.
  if (capture.isAutoPostBlocked && capture.confidence < AUTO_POST_CONFIDENCE) return;

  const duplicate = findDuplicate(batch, capture);
  if (duplicate?.verdict === 'same') {
    stageMerge(batch, capture, duplicate.capture);
    // The copy may state the wallet that the original lacked, or show that it is one side of a transfer.
    assignWallet(batch, duplicate.capture.id);
    if (batch.captures.findById(captureId)?.previousMovement)
      rematchTransaction(batch, duplicate.capture.transactionId);
    return;
  }
  const releasedCopies = listMismatchedCopies(batch, capture);
  for (const copy of releasedCopies) detachCapture(batch, copy);
  if (releasedCopies.length > 0) for (const { id } of [capture, ...releasedCopies]) mergeCopy(batch, id);
}

function checkBalances(batch: Batch, captureId: string): void {
  const copy = batch.captures.findById(captureId);
  const capture = batch.captures.findById(copy?.duplicateOfId) ?? copy;
  if (capture && capture.channel !== 'import')
    reconcileWallet(batch, capture.walletId, getStatedAt(batch, capture), capture.id);
}

function applyTaughtDirection(batch: Batch, captureId: string): void {
  const capture = findPendingText(batch, captureId);
  const direction = capture && findTaughtDirection(batch.data, capture);
  if (!capture || direction === undefined || direction === capture.parsed.direction) return;
  const wallet = findWallet(batch.data, capture.walletId);
  if (wallet && !isConfirmedByBalance(batch, wallet, capture)) stageCapture(batch, reverseDirection(capture));
}

/** A capture left over from a full month waits for the user, so auto-post never uses the new month's quota for it. */
function isLeftFromFullMonth(batch: Batch, { posting: { capture }, match }: Evaluation): boolean {
  if (hasPro(batch.data, batch.now) || !consumesQuota(batch, capture, match)) return false;
  const month = getCalendarMonth(capture.receivedAt, batch.data.ledger.timeZone);
  return month < batch.month && countQuotaUsage(batch.data, month) >= FREE_CAPTURE_LIMIT;
}

function canAutoPost(batch: Batch, evaluation: Evaluation): boolean {
  const { posting, match, isPostable, isOverLimit } = evaluation;
  const isBlocked = [posting.capture, ...posting.mergedCaptures].some(({ isAutoPostBlocked }) => isAutoPostBlocked);
  if (isBlocked || !isPostable) return false;
  // A text for a payment that the ledger already has adds no transaction, so it needs neither auto-post nor quota.
  if (match?.kind === 'recorded') return true;
  return batch.data.profile.autoPost && !isOverLimit && !isLeftFromFullMonth(batch, evaluation);
}

/** Posts a capture, and revises what its other side and its rate show about the payments around it. */
export function postAndReconcile(batch: Batch, { posting, match }: Pick<Evaluation, 'posting' | 'match'>): void {
  postCapture(batch, posting, match);
  const capture = batch.captures.findById(posting.capture.id);
  const transaction = findLiveTransaction(batch, capture?.transactionId);
  if (!isParsedCapture(capture) || !transaction || capture.channel === 'import') return;
  reconcileWallet(batch, transaction.counterpartWalletId, transaction.occurredAt);
  if (transaction.billedCurrency !== undefined) reviseUnbilledNeighbours(batch, capture);
}

function autoPostCapture(batch: Batch, captureId: string): void {
  const capture = findPendingText(batch, captureId);
  if (!capture) return;
  if (hasSyncedTransaction(batch, capture)) {
    const synced = findLiveTransaction(batch, getTransactionId(capture));
    if (!synced) return;
    const isCounterpartSide = capture.walletId !== undefined && capture.walletId === synced.counterpartWalletId;
    const walletId = isCounterpartSide ? capture.walletId : synced.walletId;
    markPosted(batch, { ...capture, transactionId: synced.id, walletId });
    return;
  }
  const evaluation = evaluateCapture(batch, capture);
  if (canAutoPost(batch, evaluation)) postAndReconcile(batch, evaluation);
}

/** Returns the ids of `captures` and of the pending captures whose evidence they can change, oldest first. */
function listAffectedIds(batch: Batch, captures: readonly Draft<Capture>[]): string[] {
  const affected = new Map(captures.map((capture) => [capture.id, capture]));
  for (const capture of captures) {
    const statedAt = getStatedAt(batch, capture);
    const neighbours = batch.texts.listNearest([PENDING_KEY], statedAt, getRangeAround(statedAt, RELATED_WINDOW_MS));
    for (const other of [...neighbours, ...listEqualPendingCaptures(batch, capture, RELATED_WINDOW_MS)])
      affected.set(other.id, other);
  }
  return [...affected.values()].sort(compareArrival).map(({ id }) => id);
}

/**
 * Does what needs no user action. Each step runs for every capture before the next one starts, so that a batch is
 * decided on all of its evidence.
 */
export function processCaptures(batch: Batch, captures: readonly Draft<Capture>[]): void {
  const captureIds = listAffectedIds(batch, captures);
  const runStep = (step: (batch: Batch, captureId: string) => void): void => {
    for (const captureId of captureIds) step(batch, captureId);
  };
  const { wallets } = batch.data;
  runStep(readTaughtFormat);
  runStep(assignWallet);
  runStep(mergeCopy);
  runStep(assignWalletByBalance);
  correctCreditCards(batch);
  learnCreditLimits(batch);
  // New digits route the other texts that have them.
  if (batch.data.wallets !== wallets)
    return processCaptures(batch, [
      ...captures,
      ...listWaitingAlerts(batch.data),
      ...listUnassignedNotices(batch.data),
    ]);
  runStep(checkBalances);
  runStep(applyTaughtDirection);

  // Merging can release copies. The second round is for the texts whose question a later posting settled.
  const releasedIds = [...batch.changedCaptures.keys()];
  const postingIds = [...new Set([...captureIds, ...releasedIds])];
  const changeCount = batch.otherChanges.length;
  for (const captureId of postingIds) autoPostCapture(batch, captureId);
  if (batch.otherChanges.length > changeCount) for (const captureId of postingIds) autoPostCapture(batch, captureId);
}
