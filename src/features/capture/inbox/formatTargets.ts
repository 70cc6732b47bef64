import { findCandidateAmounts, tokenizeAlert, type AlertToken } from '@safi/core/capture';
import type { TextSpan } from '@safi/core/language';

export type AmountTarget = TextSpan & { kind: 'amount'; currency: string };
/** A part of an unreadable text. The user can select an `amount` or a `word`. */
export type FormatTarget = AmountTarget | (TextSpan & { kind: 'word' | 'other' });

const WORD_TOKEN_KINDS: readonly AlertToken['kind'][] = ['word', 'code', 'url'];
const SEPARATOR_TOKEN = /^[\n.,،]$/;

export function hasOverlap(first: TextSpan, second: TextSpan | undefined): boolean {
  return second !== undefined && first.start < second.end && second.start < first.end;
}

/** Returns the parts of `text` in order, without separators. An amount includes its stated currency. */
export function listFormatTargets(text: string, defaultCurrency: string): FormatTarget[] {
  const amounts = findCandidateAmounts(text, defaultCurrency).map(({ start, end, currency }): FormatTarget => ({
    kind: 'amount',
    start,
    end,
    currency,
  }));
  const others = tokenizeAlert(text)
    .filter((token) => !SEPARATOR_TOKEN.test(token.text) && !amounts.some((amount) => hasOverlap(token, amount)))
    .map(({ kind, start, end }): FormatTarget => ({
      kind: WORD_TOKEN_KINDS.includes(kind) ? 'word' : 'other',
      start,
      end,
    }));
  return [...amounts, ...others].sort((first, second) => first.start - second.start);
}

/** A selected `word` clears the merchant. Any other extends it, or restarts it where it would cover `amountSpan`. */
export function toggleMerchantWord(
  merchantSpan: TextSpan | undefined,
  word: TextSpan,
  amountSpan: TextSpan | undefined,
): TextSpan | undefined {
  const wordSpan = { start: word.start, end: word.end };
  if (!merchantSpan) return wordSpan;
  if (hasOverlap(word, merchantSpan)) return undefined;
  const extendedSpan = { start: Math.min(merchantSpan.start, word.start), end: Math.max(merchantSpan.end, word.end) };
  return hasOverlap(extendedSpan, amountSpan) ? wordSpan : extendedSpan;
}
