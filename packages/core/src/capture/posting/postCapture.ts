import { findLiveTransaction, stageCapture, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { findFinalCharge } from '../matching/findHold';
import { findTransferCounterpart } from '../matching/findTransferCounterpart';
import type { CaptureMatch } from '../matching/match';
import { matchCapture } from '../matching/matchCapture';
import { detachCapture, PENDING_FIELDS } from './detachCapture';
import { evaluateCapture } from './evaluateCapture';
import { joinTransactions } from './joinTransactions';
import type { Posting } from './preparePosting';
import { stagePosting } from './stagePosting';

/** Posts a capture with `match`. Where that takes a record from a weaker match, its former partner matches again. */
export function postCapture(batch: Batch, posting: Posting, match: CaptureMatch | undefined): void {
  const displaced = match?.kind === 'counterpart' || match?.kind === 'recorded' ? match.displacedCapture : undefined;
  if (!displaced) return stagePosting(batch, posting, match);
  detachCapture(batch, displaced);
  postCapture(batch, posting, matchCapture(batch, posting).match);
  repostCapture(batch, displaced);
  rematchTransaction(batch, displaced.transactionId);
}

/** Posts a capture that lost its transaction. It waits for the user when it lacks a wallet or remaining quota. */
export function repostCapture(batch: Batch, capture: ParsedCapture): void {
  const pendingCapture = { ...capture, ...PENDING_FIELDS, isAutoPostBlocked: true };
  stageCapture(batch, pendingCapture);
  const { posting, match, isOverLimit } = evaluateCapture(batch, pendingCapture);
  if (posting.transaction && !isOverLimit) postCapture(batch, posting, match);
}

/** Joins a posted side or hold with its partner, where a new text, an answer or an undo has made them one. */
export function rematchTransaction(batch: Batch, transactionId: string | undefined): void {
  const side = findLiveTransaction(batch, transactionId);
  const match = side && (findFinalCharge(batch, side) ?? findTransferCounterpart(batch, side));
  if (!side || match?.verdict !== 'same') return;
  const displaced = match.displacedCapture;
  if (!displaced) return joinTransactions(batch, side, match.transaction);
  detachCapture(batch, displaced);
  rematchTransaction(batch, transactionId);
  repostCapture(batch, displaced);
  rematchTransaction(batch, displaced.transactionId);
}
