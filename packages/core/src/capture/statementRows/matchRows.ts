import type { LocalDate } from '@safi/core/calendar';

import { findLiveTransaction, findPendingCapture, stageCapture, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { UNSURE_CONFIDENCE } from '../confidence';
import {
  findRecordedTransaction,
  getMatchCost,
  isFeeRow,
  listRecordedCandidates,
  listRecordedMatches,
} from '../matching/findRecordedTransaction';
import type { MatchVerdict } from '../matching/match';
import { preparePosting, type Posting } from '../posting/preparePosting';
import { stagePosting } from '../posting/stagePosting';
import { findMaximumMatching, type Edge } from './findMaximumMatching';

interface RowEdge extends Edge {
  posting: Posting;
  transactionId: string;
  verdict: MatchVerdict;
}

/** Lists the transactions that may record the row. `endDate` is the last date of its file. */
export function listEdges(batch: Batch, capture: ParsedCapture, endDate: LocalDate): RowEdge[] {
  const { amountMinor, merchant } = capture.parsed;
  if (listRecordedCandidates(batch, [amountMinor], { occurredAt: capture.receivedAt, merchant }).length === 0)
    return [];
  const posting = preparePosting(batch, capture);
  const stated = posting.transaction;
  if (!stated) return [];
  return listRecordedMatches(batch, capture, stated, endDate).map(({ transaction, verdict }) => ({
    rowId: capture.id,
    targetId: isFeeRow(capture, transaction) ? `${transaction.id} fee` : transaction.id,
    cost: getMatchCost(stated, transaction),
    posting,
    transactionId: transaction.id,
    verdict,
  }));
}

/** Joins each row to the transaction that records it, and lowers the confidence of a row that only may repeat one. */
export function matchRows(batch: Batch, edges: readonly RowEdge[]): void {
  for (const { posting, transactionId } of findMaximumMatching(edges.filter(({ verdict }) => verdict === 'same'))) {
    const transaction = findLiveTransaction(batch, transactionId);
    if (transaction) stagePosting(batch, posting, { kind: 'recorded', verdict: 'same', transaction });
  }

  const suspectedPostings = new Set(edges.filter(({ verdict }) => verdict === 'ask').map(({ posting }) => posting));
  for (const { capture, transaction: stated } of suspectedPostings) {
    // Its question lasts only as long as the other file's row.
    if (capture.possibleOriginalId !== undefined) continue;
    const isStillSuspected =
      stated && findPendingCapture(batch, capture.id) && findRecordedTransaction(batch, capture, stated);
    if (isStillSuspected) stageCapture(batch, { ...capture, confidence: UNSURE_CONFIDENCE });
  }
}
