import type { Instant } from '@safi/core/calendar';
import {
  findInPartitions,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { applyAnswers, withdrawAnswers } from '../answers/captureAnswers';
import { planPairAnswers } from '../answers/transferAnswers';
import { addChanges, createBatch, findLiveTransaction, listChanges } from '../batch/batch';
import { isParsedCapture } from '../captureFields';
import { findTransferCounterpart } from '../matching/findTransferCounterpart';
import { identifyParty } from '../matching/identifyParty';
import { listOppositeSides } from '../matching/listOppositeSides';
import { getGapMs } from '../matching/match';
import { rebuildTransaction } from '../posting/combineTransactions';
import { joinTransactions } from '../posting/joinTransactions';
import { repostCapture } from '../posting/postCapture';
import { isGenericType } from '../posting/preparePosting';
import { unpostCapture } from '../posting/unpostCapture';
import { listPairCandidates } from './listPairCandidates';

/** Two posted transactions that may be the sides of one own transfer. */
export interface PairSuggestion {
  debit: Draft<Transaction>;
  credit: Draft<Transaction>;
}

/** Takes a matched capture out of its transaction and posts it as a payment of its own. */
export function planSeparateCapture(data: AccountData, captureId: string, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  const capture = batch.captures.findById(captureId);
  if (!isParsedCapture(capture) || (capture.state !== 'posted' && capture.state !== 'merged')) return [];
  if (findLiveTransaction(batch, capture.transactionId)?.captureId === captureId) return [];
  withdrawAnswers(batch, [captureId]);
  unpostCapture(batch, capture);
  repostCapture(batch, { ...capture, isMatchRejected: true });
  return listChanges(batch);
}

/** Returns the late or ambiguous pairs of any age, newest first. A transaction is in at most one. */
export function listPairSuggestions(data: AccountData, now: Instant): PairSuggestion[] {
  const batch = createBatch(data, now);
  const suggestionsByDebitId = new Map<string, PairSuggestion>();
  for (const { credit, debits } of listPairCandidates(data.transactions)) {
    const openDebits = debits.filter(({ id }) => !suggestionsByDebitId.has(id));
    const match = findTransferCounterpart(batch, credit, openDebits);
    if (match && !match.displacedCapture)
      suggestionsByDebitId.set(match.transaction.id, { debit: match.transaction, credit });
  }
  return [...suggestionsByDebitId.values()];
}

/** Joins the two sides in the debit's transaction. `planSeparateCapture` with the credit's `captureId` reverses it. */
export function planAcceptPair(data: AccountData, suggestion: PairSuggestion, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  const debit = findLiveTransaction(batch, suggestion.debit.id);
  const credit = findLiveTransaction(batch, suggestion.credit.id);
  if (debit && credit?.captureId && findTransferCounterpart(batch, credit, [debit])) {
    addChanges(batch, planPairAnswers(batch, debit, credit, { verdict: 'same', captureId: credit.captureId }));
    joinTransactions(batch, debit, credit);
    applyAnswers(batch);
  }
  return listChanges(batch);
}

export function planDismissPair(data: AccountData, { debit, credit }: PairSuggestion): RecordChange[] {
  const capture = credit.captureId === undefined ? undefined : findInPartitions(data.captures, credit.captureId);
  if (!capture) return [];
  const answers = planPairAnswers(createBatch(data, credit.occurredAt), debit, credit, {
    verdict: 'separate',
    captureId: capture.id,
  });
  return [{ collection: 'captures', record: { ...capture, isMatchRejected: true } }, ...answers];
}

/**
 * Stops counting a transaction as spending or income. Leave out `counterpartWalletId` for an untracked account.
 * Where that wallet's side was captured too, the two are joined, so that its balance does not change twice.
 */
export function planMarkOwnTransfer(
  data: AccountData,
  transactionId: string,
  now: Instant,
  counterpartWalletId?: string,
): RecordChange[] {
  const batch = createBatch(data, now);
  const transaction = findLiveTransaction(batch, transactionId);
  if (!transaction) return [];
  if (counterpartWalletId === transaction.walletId)
    throw new RangeError('counterpartWalletId must differ from walletId');

  const [otherSide] = listOppositeSides(batch, transaction)
    .filter(({ walletId, captureId }) => walletId === counterpartWalletId && captureId !== undefined)
    .filter(
      (side) =>
        side.type !== 'expense' || identifyParty(batch, side, { ...transaction, counterpartWalletId }) !== 'excluded',
    )
    .sort((first, second) => getGapMs(transaction, first) - getGapMs(transaction, second));
  if (otherSide) {
    joinTransactions(batch, transaction, otherSide);
    return listChanges(batch);
  }

  const record = rebuildTransaction(data, {
    ...transaction,
    type: isGenericType(transaction.type) ? 'transfer' : transaction.type,
    isOwnTransfer: true,
    isOwnByName: undefined,
    counterpartWalletId,
    counterpartAmountMinor: undefined,
    inferredWalletId: undefined,
    isRefund: undefined,
    refundOfId: undefined,
  });
  return [{ collection: 'transactions', record }];
}

/** Unlinks a refund from its purchase. A credit that the bank did not word as a refund becomes income. */
export function planUnlinkRefund(data: AccountData, transactionId: string): RecordChange[] {
  const refund = findInPartitions(data.transactions, transactionId);
  if (refund?.refundOfId === undefined) return [];
  const capture = refund.captureId === undefined ? undefined : findInPartitions(data.captures, refund.captureId);
  const isIncome = capture !== undefined && !capture.parsed?.isRefund;
  const record = rebuildTransaction(data, {
    ...refund,
    ...(isIncome && { isRefund: undefined, categoryId: 'otherIncome' }),
    type: 'income',
    refundOfId: undefined,
    isOwnTransfer: undefined,
    counterpartWalletId: undefined,
  });
  const changes: RecordChange[] = [{ collection: 'transactions', record }];
  if (capture) changes.push({ collection: 'captures', record: { ...capture, isMatchRejected: true } });
  return changes;
}
