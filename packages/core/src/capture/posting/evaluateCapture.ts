import { getWalletAmount } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';

import { isApplePayTap } from '../alerts/applePay';
import { hasRemainingQuota, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { AUTO_POST_CONFIDENCE, CONFIRMED_CONFIDENCE } from '../confidence';
import { findPendingCounterpart, matchCapture, type MatchResult } from '../matching/matchCapture';
import { isConfirmedByBalance } from '../reconciliation/balanceSteps';
import { findTaughtDirection } from '../reconciliation/directions';
import { inferCounterpart } from '../reconciliation/inferCounterpart';
import { isSenderInQuestion } from '../trust/isTrustedCapture';
import type { CaptureEdits } from './captureEdits';
import { preparePosting, type Posting } from './preparePosting';
import { consumesQuota } from './stagePosting';

export interface Evaluation extends MatchResult {
  posting: Posting;
  isPossibleDuplicate: boolean;
  /** It waits under "Is this your bank?". */
  isFromUnknownSender: boolean;
  /** The wallets that can be the other side of a card repayment, where only the user can tell. */
  repaymentWallets: Wallet[];
  /** Only the user can tell whether the name in a one-sided transfer is their own. */
  isNameInQuestion: boolean;
  isOverLimit: boolean;
  /** Nothing is left to ask, except about a possible transfer, which can be asked after posting. */
  isPostable: boolean;
  /** Nothing is left to ask. The quota is a separate condition. */
  isConfident: boolean;
}

/** The balances settle what the wording left unsure, and a recorded payment shows that a tap was not declined. */
function getConfidence(
  batch: Batch,
  { capture, confidence, route: { wallet } }: Posting,
  match: MatchResult['match'],
): number {
  if (confidence >= AUTO_POST_CONFIDENCE || !wallet || capture.channel === 'import') return confidence;
  if (isConfirmedByBalance(batch, wallet, capture)) return CONFIRMED_CONFIDENCE;
  if (isApplePayTap(capture) && match?.kind === 'recorded') return AUTO_POST_CONFIDENCE;
  const { isDirectionUnsure, direction } = capture.parsed;
  return isDirectionUnsure && findTaughtDirection(batch.data, capture) === direction
    ? AUTO_POST_CONFIDENCE
    : confidence;
}

/** A foreign amount with no rate would count as nothing, and a release with no hold as negative spending. */
function isCountable({ transaction, parsed }: Posting): boolean {
  return transaction !== undefined && getWalletAmount(transaction) !== undefined && !(parsed.isHold && parsed.isRefund);
}

/** Routes and matches one capture. The review card, auto-post and accept all act on this one result. */
export function evaluateCapture(batch: Batch, capture: ParsedCapture, edits: CaptureEdits = {}): Evaluation {
  const stated = preparePosting(batch, capture, edits);
  const { match, suggestion } = matchCapture(batch, stated, edits?.shareDebtId);
  const isOneSided = !match && edits.isOwnTransfer === undefined;
  const inference = isOneSided && stated.transaction ? inferCounterpart(batch, stated.transaction) : undefined;
  const walletOptions = inference?.walletOptions ?? [];
  const repaymentWallets = walletOptions.length > 0 && findPendingCounterpart(batch, stated) ? [] : walletOptions;
  const isNameInQuestion = inference?.isNameAmbiguous === true && !suggestion && !findPendingCounterpart(batch, stated);

  const isFromUnknownSender = isSenderInQuestion(batch.data, capture);
  const confidence = isFromUnknownSender ? stated.confidence : getConfidence(batch, stated, match);
  const hasQuestion =
    isFromUnknownSender ||
    repaymentWallets.length > 0 ||
    isNameInQuestion ||
    (suggestion !== undefined && suggestion.kind !== 'counterpart') ||
    (!match && !isCountable(stated));
  const isPostable = confidence >= AUTO_POST_CONFIDENCE && !hasQuestion;
  return {
    posting: { ...stated, confidence, transaction: inference?.transaction ?? stated.transaction },
    match,
    suggestion,
    isPossibleDuplicate: suggestion?.kind === 'duplicate' || suggestion?.kind === 'recorded',
    isFromUnknownSender,
    repaymentWallets,
    isNameInQuestion,
    isOverLimit: consumesQuota(batch, capture, match) && !hasRemainingQuota(batch),
    isPostable,
    isConfident: isPostable && suggestion === undefined,
  };
}
