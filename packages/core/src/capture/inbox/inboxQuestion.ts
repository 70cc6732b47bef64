import type { AccountData, Capture, Draft } from '@safi/core/records';
import { getSenderKey } from '@safi/core/reference';

import { isApplePayTap } from '../alerts/applePay';
import { getRuleKey } from '../learning/merchantRules';
import type { CaptureMatch } from '../matching/match';
import type { CaptureQuestion, CaptureReview } from '../review/reviewCapture';
import { getOperatorTextKind, isSenderInQuestion } from '../trust/isTrustedCapture';

/**
 * The one question that Review shows for a capture.
 * - `airtime`: an operator's text that an earlier version stored.
 * - `applePay`: whether a tap that nothing confirms was declined.
 * - `match`: whether `suggestion` holds.
 * - `reading`: the parser is unsure of more than the direction.
 */
export type InboxQuestion =
  | Exclude<CaptureQuestion, { kind: 'possibleDuplicate' }>
  | { kind: 'sender' }
  | { kind: 'airtime' }
  | { kind: 'match'; suggestion: CaptureMatch }
  | { kind: 'applePay' }
  | { kind: 'direction' }
  | { kind: 'reading' };

/** A format's fixed words come before its first name. */
const FORMAT_KEY_LENGTH = 20;
const NON_LETTERS = /\P{L}/gu;

/** Needs no matching, and comes before every other question. */
export function getSenderQuestion(data: AccountData, capture: Draft<Capture>): InboxQuestion | undefined {
  if (!isSenderInQuestion(data, capture)) return undefined;
  return { kind: getOperatorTextKind(capture, data.profile.country) === 'airtime' ? 'airtime' : 'sender' };
}

/** Returns undefined when `capture` looks right. */
export function getInboxQuestion(
  data: AccountData,
  capture: Draft<Capture>,
  { question, suggestion, isConfident }: CaptureReview,
): InboxQuestion | undefined {
  const senderQuestion = getSenderQuestion(data, capture);
  if (senderQuestion) return senderQuestion;
  if (question && question.kind !== 'possibleDuplicate') return question;
  if (suggestion) return { kind: 'match', suggestion };
  if (isConfident) return undefined;
  if (isApplePayTap(capture)) return { kind: 'applePay' };
  return { kind: capture.parsed?.isDirectionUnsure ? 'direction' : 'reading' };
}

function listSubjects(
  { id, sender, rawText, parsed, importId, confidence }: Draft<Capture>,
  question: InboxQuestion,
): unknown[] {
  switch (question.kind) {
    case 'sender':
    case 'airtime':
      return [sender === '' && id];
    case 'match': {
      const { suggestion } = question;
      if (suggestion.kind === 'duplicate' && importId !== undefined) return [importId, confidence];
      // Equal credits for one bill come from different people.
      if (suggestion.kind === 'scheduled' && suggestion.shareDebts) return [id];
      const sourceId = suggestion.kind === 'scheduled' && suggestion.transaction.link?.id;
      return [suggestion.kind, sourceId, parsed?.direction, getRuleKey(parsed?.merchant)];
    }
    case 'unreadable':
    case 'direction':
    case 'reading':
      return [parsed?.direction, rawText.replace(NON_LETTERS, '').slice(0, FORMAT_KEY_LENGTH)];
    case 'ownName':
      return [question.name];
    case 'unknownLast4':
      return [question.last4];
    default:
      return [parsed?.last4, parsed?.currency, parsed?.isCreditCard];
  }
}

/** Questions with an equal key are alike, so one answer can serve them all. */
export function getQuestionKey(capture: Draft<Capture>, question: InboxQuestion): string {
  return [question.kind, getSenderKey(capture.sender), ...listSubjects(capture, question)].join();
}
