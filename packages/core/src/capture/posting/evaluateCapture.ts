import { hasRemainingQuota, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { AUTO_POST_CONFIDENCE } from '../confidence';
import { matchCapture, type MatchResult } from '../matching/matchCapture';
import { isSenderInQuestion } from '../trust/isTrustedCapture';
import type { CaptureEdits } from './captureEdits';
import { preparePosting, type Posting } from './preparePosting';
import { consumesQuota } from './stagePosting';

export interface Evaluation extends MatchResult {
  posting: Posting;
  isPossibleDuplicate: boolean;
  /** It waits under "Is this your bank?". */
  isFromUnknownSender: boolean;
  isOverLimit: boolean;
  /** It is confident and has no warning. The quota is a separate condition. */
  isConfident: boolean;
}

/** Routes and matches one capture. The review card, auto-post and accept all act on this one result. */
export function evaluateCapture(batch: Batch, capture: ParsedCapture, edits?: CaptureEdits): Evaluation {
  const posting = preparePosting(batch, capture, edits);
  const { match, suggestion } = matchCapture(batch, posting);
  const isPossibleDuplicate = suggestion?.kind === 'duplicate' || suggestion?.kind === 'recorded';
  const isFromUnknownSender = isSenderInQuestion(batch.data, capture);
  // Posted with no link, the payment of a bill would count again when its rule posts.
  const needsAnswer = isPossibleDuplicate || suggestion?.kind === 'scheduled';
  return {
    posting,
    match,
    suggestion,
    isPossibleDuplicate,
    isFromUnknownSender,
    isOverLimit: consumesQuota(batch, capture, match) && !hasRemainingQuota(batch),
    isConfident: posting.confidence >= AUTO_POST_CONFIDENCE && !needsAnswer && !isFromUnknownSender,
  };
}
