import {
  findLabel,
  hasAnyTag,
  hasDecimals,
  hasTag,
  isProperNoun,
  joinTokens,
  type AlertToken,
  type TokenRange,
} from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
import { findCurrencyAfter, findCurrencyBefore } from './findCurrency';
import { findSign, readSign, type Sign } from './findSign';

/** A number that is money. The range includes its currency and sign. */
export interface AmountMention extends TokenRange {
  digits: string;
  sign: Sign | undefined;
  /** The ISO codes that the stated currency can denote. Empty when none is stated. */
  currencies: readonly string[];
}

const IDENTIFIER_LABELS: readonly Tag[] = ['account', 'card', 'reference', 'identifier', 'otp', 'code'];
const AMOUNT_LABELS: readonly Tag[] = ['amount', 'balance', 'limit', 'fee'];
const MAX_UNLABELLED_DIGIT_COUNT = 7;

function isIdentifier(tokens: readonly AlertToken[], index: number): boolean {
  const text = tokens[index]?.text ?? '';
  if (hasDecimals(tokens[index])) return false;
  return /^0\d/.test(text) || tokens[index - 1]?.text === '#' || hasAnyTag(findLabel(tokens, index), IDENTIFIER_LABELS);
}

/** Matches the visible part of a masked balance: "X,120.55". */
function isPartlyHidden(tokens: readonly AlertToken[], index: number): boolean {
  if (!tokens[index]?.isAttached) return false;
  return /^(x+|\*{2,})$/.test(tokens[tokens[index - 1]?.text === ',' ? index - 2 : index - 1]?.text ?? '');
}

function isQuantity(next: AlertToken | undefined): boolean {
  return next?.text === '%' || next?.text === '٪' || hasTag(next, 'unit');
}

/** Returns the last token of a number whose thousands are grouped by spaces, as in "4 182,60". */
function findNumberEnd(tokens: readonly AlertToken[], firstIndex: number): number {
  if (tokens[firstIndex + 1]?.kind !== 'number' || isIdentifier(tokens, firstIndex)) return firstIndex;
  let index = firstIndex;
  while (/^\d{1,3}$/.test(tokens[index]?.text ?? '') && /^\d{3}([.,]\d+)?$/.test(tokens[index + 1]?.text ?? ''))
    index++;
  return index;
}

function isAmountWithoutCurrency(tokens: readonly AlertToken[], number: TokenRange, digits: string): boolean {
  const previous = tokens[number.firstIndex - 1];
  const next = tokens[number.lastIndex + 1];
  if (isQuantity(next) || previous?.text === '%' || isIdentifier(tokens, number.firstIndex)) return false;
  if (isProperNoun(next) && hasTag(tokens[number.lastIndex + 2], 'unit')) return false;
  if (next?.isAttached && next.letterCase !== 'none' && next.tags.length === 0) return false;
  // One letter before the digits is a local currency symbol: "R250".
  const hasLetterSymbol =
    tokens[number.firstIndex]?.isAttached && previous?.letterCase === 'upper' && previous.text.length === 1;
  const label = findLabel(
    tokens,
    hasLetterSymbol && hasAnyTag(tokens[number.firstIndex - 2], AMOUNT_LABELS)
      ? number.firstIndex - 1
      : number.firstIndex,
  );
  if (hasAnyTag(label, AMOUNT_LABELS) || /[.,]\d{2,3}$/.test(digits)) return true;
  if (digits.length > MAX_UNLABELLED_DIGIT_COUNT || (hasTag(previous, 'digitsLink') && previous?.text !== 'ب'))
    return false;
  const verb = hasAnyTag(label, ['with', 'by', 'for']) ? tokens[number.firstIndex - 2] : label;
  return hasTag(verb, 'movement') && !hasTag(verb, 'transaction');
}

/** The letters of a reference such as "SR48210KQ" can spell a currency. */
function isPartOfCode(tokens: readonly AlertToken[], range: TokenRange, number: TokenRange): boolean {
  const last = tokens[range.lastIndex];
  if (range.firstIndex === range.lastIndex || !last?.isAttached || hasDecimals(tokens[number.lastIndex])) return false;
  const next = tokens[range.lastIndex + 1];
  const continuesInCapitals = next?.isAttached === true && next.letterCase === 'upper' && next.tags.length === 0;
  return continuesInCapitals || hasTag(findLabel(tokens, range.firstIndex), 'reference');
}

function readAmount(tokens: readonly AlertToken[], number: TokenRange, minIndex: number): AmountMention | undefined {
  const digits = joinTokens(tokens, number);
  const before = findCurrencyBefore(tokens, number, minIndex);
  const hasTrailingSign = readSign(tokens[number.lastIndex + 1]) && tokens[number.lastIndex + 1]?.isAttached;
  const signedNumber = hasTrailingSign ? { ...number, lastIndex: number.lastIndex + 1 } : number;
  const after = findCurrencyAfter(tokens, signedNumber, before);
  const currencies = (after ?? before)?.currencies ?? [];
  if (currencies.length === 0 && !isAmountWithoutCurrency(tokens, number, digits)) return undefined;
  const range = { firstIndex: before?.index ?? number.firstIndex, lastIndex: after?.index ?? number.lastIndex };
  if (isPartOfCode(tokens, range, number)) return undefined;
  return {
    firstIndex: range.firstIndex,
    lastIndex: range.lastIndex,
    digits,
    currencies,
    sign: findSign(tokens, range, number),
  };
}

export function findAmounts(tokens: readonly AlertToken[]): AmountMention[] {
  const amounts: AmountMention[] = [];
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index]?.kind !== 'number' || isPartlyHidden(tokens, index)) continue;
    const number = { firstIndex: index, lastIndex: findNumberEnd(tokens, index) };
    const amount = readAmount(tokens, number, (amounts.at(-1)?.lastIndex ?? -1) + 1);
    if (amount) amounts.push(amount);
    index = number.lastIndex;
  }
  return amounts;
}
