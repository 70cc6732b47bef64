import type { Instant } from '@safi/core/calendar';
import { sumTransactionEffects } from '@safi/core/ledger';
import type { AccountData, Capture } from '@safi/core/records';

import { AUTO_POST_CONFIDENCE } from '../confidence';
import { createsTransaction } from '../matching/match';
import { isQuotaExempt } from '../quota';
import { reviewCapture } from '../review/reviewCapture';
import { getInboxQuestion, getQuestionKey, getSenderQuestion, type InboxQuestion } from './inboxQuestion';

/** What the list needs in order to sort and count one waiting capture. */
export interface InboxEntry {
  capture: Capture;
  /** Absent when the capture looks right. */
  question?: { kind: InboxQuestion['kind']; key: string };
  /** What adding it would add to spending, in the ledger's currency. */
  spentMinor: number;
  consumesQuota: boolean;
}

function buildEntry(data: AccountData, capture: Capture, question: InboxQuestion | undefined): InboxEntry {
  return {
    capture,
    question: question && { kind: question.kind, key: getQuestionKey(capture, question) },
    spentMinor: 0,
    consumesQuota: !isQuotaExempt(data, capture),
  };
}

/** Reads only the stored fields. It stands in until `reviewEntry` has run. */
export function estimateEntry(data: AccountData, capture: Capture): InboxEntry {
  const senderQuestion = capture.isSenderUnconfirmed ? getSenderQuestion(data, capture) : undefined;
  const isUnsure = capture.confidence < AUTO_POST_CONFIDENCE;
  return buildEntry(data, capture, senderQuestion ?? (isUnsure ? { kind: 'reading' } : undefined));
}

export function reviewEntry(data: AccountData, capture: Capture, now: Instant): InboxEntry {
  const review = reviewCapture(data, capture, now);
  const entry = buildEntry(data, capture, getInboxQuestion(data, capture, review));
  if (!review.transaction || !createsTransaction(review.match)) return { ...entry, consumesQuota: false };
  return { ...entry, spentMinor: sumTransactionEffects([review.transaction], data.ledger.currency).spentMinor };
}
