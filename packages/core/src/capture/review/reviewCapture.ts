import type { Instant } from '@safi/core/calendar';
import { getTransactionEffect, getWalletAmount } from '@safi/core/ledger';
import {
  findInPartitions,
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import { createBatch, type Batch } from '../batch/batch';
import { isParsedCapture } from '../captureFields';
import { findRefundedPurchase, REFUND_WINDOW_MS } from '../matching/findRefundedPurchase';
import type { CaptureMatch } from '../matching/match';
import { findPendingCounterpart, listPendingOpposites } from '../matching/matchCapture';
import { getNewWalletName, isFromUntrackedInstitution } from '../newWallets/buildWallet';
import { joinSides, linkRefund } from '../posting/combineTransactions';
import { evaluateCapture, type Evaluation } from '../posting/evaluateCapture';
import { preparePosting } from '../posting/preparePosting';
import { getCalendarMonth } from '../quota';
import { isConfirmedByBalance } from '../reconciliation/balanceSteps';
import { findOnlyAccount } from '../routing/assignWallet';

/** What the card asks before the capture can be added. `possibleDuplicate` is about the review's `suggestion`. */
export type CaptureQuestion =
  | { kind: 'unreadable' }
  | { kind: 'possibleDuplicate' }
  /** The other wallet of a card repayment. */
  | { kind: 'repayment'; walletOptions: Wallet[] }
  /** Whether the other party of a transfer is the user. */
  | { kind: 'ownName'; name: string }
  /** What a foreign payment cost in its wallet's currency. */
  | { kind: 'billedAmount' }
  /** Whether the release of a hold that the ledger lacks is a refund. */
  | { kind: 'release' }
  | { kind: 'wallet'; newWalletName?: string; walletOptions: Wallet[] }
  /** `likelyWallet` is the only account of the bank whose debit card the digits are. */
  | { kind: 'unknownLast4'; last4: string; newWalletName: string; walletOptions: Wallet[]; likelyWallet?: Wallet };

/** Everything that the card of one waiting capture shows. */
export interface CaptureReview extends Omit<Evaluation, 'posting'> {
  /** Under the auto-post threshold while the wallet is unsure. */
  confidence: number;
  question?: CaptureQuestion;
  wallet?: Wallet;
  categoryId?: string;
  merchant?: string;
  /** The transaction as it would be after accepting. Its Cash wallet may not exist yet. */
  transaction?: Draft<Transaction>;
  /** The other texts and notifications for the same payment. */
  mergedCaptures: Draft<Capture>[];
  isRateMissing: boolean;
  /** The bank's balances before and after it differ by its amount. */
  isBalanceConfirmed: boolean;
}

const UNREADABLE_REVIEW: CaptureReview = {
  confidence: 0,
  question: { kind: 'unreadable' },
  mergedCaptures: [],
  repaymentWallets: [],
  isNameInQuestion: false,
  isPostable: false,
  isConfident: false,
  isBalanceConfirmed: false,
  isPossibleDuplicate: false,
  isFromUnknownSender: false,
  isOverLimit: false,
  isRateMissing: false,
};

/** The cards of one snapshot share its indexes. Nothing is saved to this batch. */
const getSharedBatch = memoizeByPartition((data: AccountData) => createBatch(data, 0));

function getPaymentQuestion({
  posting,
  match,
  suggestion,
  isPossibleDuplicate,
  repaymentWallets,
  isNameInQuestion,
}: Evaluation): CaptureQuestion | undefined {
  const { parsed, transaction } = posting;
  if (isPossibleDuplicate) return { kind: 'possibleDuplicate' };
  if (match ?? suggestion) return undefined;
  if (repaymentWallets.length > 0) return { kind: 'repayment', walletOptions: repaymentWallets };
  if (isNameInQuestion && parsed.merchant) return { kind: 'ownName', name: parsed.merchant };
  if (parsed.isHold && parsed.isRefund) return { kind: 'release' };
  return transaction && getWalletAmount(transaction) === undefined ? { kind: 'billedAmount' } : undefined;
}

function getQuestion(data: AccountData, evaluation: Evaluation): CaptureQuestion | undefined {
  const { posting } = evaluation;
  const { wallet, walletOptions, unknownLast4 } = posting.route;
  if (wallet) return getPaymentQuestion(evaluation);
  const capture = { ...posting.capture, parsed: posting.parsed };
  const newWalletName = getNewWalletName(data, capture);
  if (unknownLast4 !== undefined)
    return {
      kind: 'unknownLast4',
      last4: unknownLast4,
      newWalletName,
      walletOptions,
      likelyWallet: findOnlyAccount(data, capture),
    };
  return { kind: 'wallet', walletOptions, ...(isFromUntrackedInstitution(data, capture) && { newWalletName }) };
}

/** A refund links to a waiting purchase once both are posted. */
function findPendingPurchase(batch: Batch, { posting }: Evaluation): CaptureMatch | undefined {
  const { capture, transaction } = posting;
  if (transaction?.direction !== 'credit' || capture.isMatchRejected) return undefined;
  return findRefundedPurchase(batch, transaction, listPendingOpposites(batch, posting, REFUND_WINDOW_MS));
}

function previewTransaction(
  data: AccountData,
  stated: Draft<Transaction>,
  match: CaptureMatch | undefined,
): Draft<Transaction> {
  if (match?.kind === 'counterpart') return joinSides(data, match.transaction, stated);
  if (match?.kind === 'refund') return linkRefund(data, stated, match.transaction);
  return match?.kind === 'recorded' || match?.kind === 'scheduled' ? match.transaction : stated;
}

/** Call it for the visible cards only. */
export function reviewCapture(data: AccountData, capture: Draft<Capture>, now: Instant): CaptureReview {
  if (!isParsedCapture(capture)) return UNREADABLE_REVIEW;
  const batch = { ...getSharedBatch(data), now, month: getCalendarMonth(now, data.ledger.timeZone) };
  const evaluation = evaluateCapture(batch, capture);
  const { posting, ...flags } = evaluation;
  const { wallet } = posting.route;
  const match = evaluation.match ?? findPendingCounterpart(batch, posting) ?? findPendingPurchase(batch, evaluation);
  const transaction = posting.transaction && previewTransaction(data, posting.transaction, match);
  return {
    ...flags,
    match,
    confidence: posting.confidence,
    question: getQuestion(data, evaluation),
    wallet,
    categoryId: transaction?.categoryId ?? posting.route.categoryId,
    merchant: posting.route.merchant,
    transaction,
    mergedCaptures: posting.mergedCaptures,
    isBalanceConfirmed:
      wallet !== undefined &&
      !flags.isFromUnknownSender &&
      capture.channel !== 'import' &&
      isConfirmedByBalance(batch, wallet, capture),
    isRateMissing:
      transaction !== undefined &&
      (getWalletAmount(transaction) === undefined ||
        getTransactionEffect(transaction, data.ledger.currency).isRateMissing),
  };
}

/** Returns the transaction that `capture` states before any match, or undefined while it lacks an amount or a wallet. */
export function getStatedTransaction(
  data: AccountData,
  capture: Draft<Capture>,
  walletId?: string,
): Draft<Transaction> | undefined {
  return isParsedCapture(capture) ? preparePosting(getSharedBatch(data), capture, { walletId }).transaction : undefined;
}

/** Returns the capture that created `transaction`, then those matched to it. The matched ones can be separated. */
export function listTransactionCaptures(
  data: Pick<AccountData, 'captures'>,
  transaction: Draft<Transaction>,
): Capture[] {
  return [transaction.captureId, ...(transaction.matchedCaptureIds ?? [])]
    .map((captureId) => (captureId === undefined ? undefined : findInPartitions(data.captures, captureId)))
    .filter((capture) => capture !== undefined);
}
