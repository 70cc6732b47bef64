import type { Draft, Transaction } from '@safi/core/records';

import { listEqualPendingCaptures, type Batch } from '../batch/batch';
import { getOppositeDirection } from '../captureFields';
import { findLoanRepayment } from '../occurrences/findLoanRepayment';
import { findScheduledOccurrence } from '../occurrences/findScheduledOccurrence';
import { findShareRepayment } from '../occurrences/shareRepayments';
import { findTypedLoan } from '../occurrences/typedLoans';
import { preparePosting, type Posting } from '../posting/preparePosting';
import { findDuplicate } from './findDuplicate';
import { findHold } from './findHold';
import { findRecordedTransaction } from './findRecordedTransaction';
import { findRefundedPurchase } from './findRefundedPurchase';
import { findTransferCounterpart } from './findTransferCounterpart';
import { createsTransaction, type CaptureMatch } from './match';
import { CLEARING_WINDOW_MS } from './transferSides';

export interface MatchResult {
  /** Posting applies it. */
  match?: CaptureMatch;
  /** Posting applies it only when the user confirms it. */
  suggestion?: CaptureMatch;
}

/** Returns the transactions that the pending captures of an equal amount and the opposite direction would create. */
export function listPendingOpposites(batch: Batch, { capture }: Posting, toleranceMs: number): Draft<Transaction>[] {
  return listEqualPendingCaptures(batch, capture, toleranceMs, [getOppositeDirection(capture.parsed.direction)])
    .map((other) => preparePosting(batch, other).transaction)
    .filter((transaction) => transaction !== undefined);
}

/** Returns the waiting other side of a transfer. Posting either side posts both. */
export function findPendingCounterpart(batch: Batch, posting: Posting): CaptureMatch | undefined {
  if (!posting.transaction) return undefined;
  const match = findTransferCounterpart(
    batch,
    posting.transaction,
    listPendingOpposites(batch, posting, CLEARING_WINDOW_MS),
  );
  return match?.verdict === 'same' ? match : undefined;
}

/** In order of precedence. */
function listTransactionMatches(batch: Batch, posting: Posting, shareDebtId?: string): (CaptureMatch | undefined)[] {
  const { capture, transaction } = posting;
  if (!transaction) return [];
  if (capture.isMatchRejected) return transaction.isRefund ? [findRefundedPurchase(batch, transaction)] : [];
  const matches = [
    findHold(batch, capture, transaction),
    findRecordedTransaction(batch, capture, transaction),
    findTypedLoan(batch, transaction),
    findTransferCounterpart(batch, transaction),
    findRefundedPurchase(batch, transaction),
    findScheduledOccurrence(batch, capture, transaction),
    findShareRepayment(batch, transaction, shareDebtId),
  ];
  // An open loan fits almost any amount, so it yields to every other match.
  return matches.some((match) => match !== undefined) ? matches : [findLoanRepayment(batch, transaction)];
}

export function matchCapture(batch: Batch, posting: Posting, shareDebtId?: string): MatchResult {
  const duplicate = findDuplicate(batch, posting.capture);
  if (duplicate?.verdict === 'same') return { match: duplicate };
  const matches = listTransactionMatches(batch, posting, shareDebtId).filter((match) => match !== undefined);
  const match = matches.find(({ verdict }) => verdict === 'same');
  // A match that creates a transaction can still repeat one that the user typed.
  const questions = createsTransaction(match) ? matches.filter(({ verdict }) => verdict === 'ask') : [];
  // A possible transfer comes last, since it can also be asked after posting.
  return { match, suggestion: duplicate ?? questions.find(({ kind }) => kind !== 'counterpart') ?? questions[0] };
}
