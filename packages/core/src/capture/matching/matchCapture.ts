import type { Draft, Transaction } from '@safi/core/records';

import { listEqualAmountCaptures, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { findScheduledOccurrence } from '../occurrences/findScheduledOccurrence';
import { findTypedLoan } from '../occurrences/typedLoans';
import { preparePosting, type Posting } from '../posting/preparePosting';
import { findDuplicate } from './findDuplicate';
import { findRecordedTransaction } from './findRecordedTransaction';
import { findRefundedPurchase } from './findRefundedPurchase';
import { findTransferCounterpart } from './findTransferCounterpart';
import { createsTransaction, type CaptureMatch } from './match';

export interface MatchResult {
  /** Posting applies it. */
  match?: CaptureMatch;
  /** Posting applies it only when the user confirms it. */
  suggestion?: CaptureMatch;
}

/** Returns the transactions that the pending captures of an equal amount and the opposite direction would create. */
export function listPendingOpposites(batch: Batch, { capture }: Posting, toleranceMs: number): Draft<Transaction>[] {
  const isPendingOpposite = ({ state, parsed }: ParsedCapture): boolean =>
    state === 'pending' && parsed.direction !== capture.parsed.direction;
  return listEqualAmountCaptures(batch, capture, toleranceMs, isPendingOpposite)
    .map((other) => preparePosting(batch, other).transaction)
    .filter((transaction) => transaction !== undefined);
}

/** In order of precedence. */
function listTransactionMatches(batch: Batch, posting: Posting): (CaptureMatch | undefined)[] {
  const { capture, transaction } = posting;
  if (!transaction) return [];
  if (capture.isMatchRejected) return transaction.isRefund ? [findRefundedPurchase(batch, transaction)] : [];
  return [
    findRecordedTransaction(batch, capture, transaction),
    findTypedLoan(batch, transaction),
    findTransferCounterpart(batch, transaction),
    findRefundedPurchase(batch, transaction),
    findScheduledOccurrence(batch, capture, transaction),
  ];
}

export function matchCapture(batch: Batch, posting: Posting): MatchResult {
  const duplicate = posting.capture.isMatchRejected ? undefined : findDuplicate(batch, posting.capture);
  if (duplicate?.verdict === 'same') return { match: duplicate };
  const matches = listTransactionMatches(batch, posting).filter((match) => match !== undefined);
  const match = matches.find(({ verdict }) => verdict === 'same');
  // A match that creates a transaction can still repeat one that the user typed.
  const canSuggest = createsTransaction(match);
  return {
    match,
    suggestion: duplicate ?? (canSuggest ? matches.find(({ verdict }) => verdict === 'ask') : undefined),
  };
}
