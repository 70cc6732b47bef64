import { CURRENCY_BY_NATIONALITY, WORD_LIKE_CURRENCY_CODES } from '@safi/core/language';
import { isCurrencyCode } from '@safi/core/money';

import {
  findLabel,
  hasAnyTag,
  hasDecimals,
  hasTag,
  isProperNoun,
  isUnknownWord,
  type AlertToken,
  type TokenRange,
} from '../tokens/token';
import type { Tag } from '../vocabulary/tags';

interface CurrencyMention {
  index: number;
  /** The ISO codes that the token at `index` can denote. */
  currencies: readonly string[];
}

const ISO_CODE_LENGTH = 3;
const CURRENCY_SEPARATORS = new Set(['-', '+', ':', '.', '$', '(', ')']);
const NAME_INTRODUCER_TAGS: readonly Tag[] = ['at', 'from', 'to', 'send'];

export function isWordLikeCode(token: AlertToken | undefined): boolean {
  return token?.text.length === ISO_CODE_LENGTH && WORD_LIKE_CURRENCY_CODES.has(token.text.toUpperCase());
}

/** Reads a word that is a currency only beside a number: an ISO code that is not in capitals, or a nationality. */
function readUntaggedCurrency(token: AlertToken | undefined): string[] | undefined {
  if (!token || !isUnknownWord(token) || token.text === 'xxx') return undefined;
  const code = CURRENCY_BY_NATIONALITY.get(token.text) ?? token.text.toUpperCase();
  return isCurrencyCode(code) ? [code] : undefined;
}

/** True when the currency at `index` is a word of a name ("at TOP 10 MARKET") or of the sentence ("all 3 bills"). */
function isUsedAsWord(tokens: readonly AlertToken[], index: number, number: TokenRange): boolean {
  const isInteger = !hasDecimals(tokens[number.lastIndex]);
  const lastIndex = Math.max(index, number.lastIndex);
  const previous = tokens[Math.min(index, number.firstIndex) - 1];
  const next = tokens[lastIndex + 1];
  if (isInteger && hasAnyTag(previous, ['at', 'from']) && !hasTag(previous, 'link') && isProperNoun(next)) return true;
  const code = tokens[index];
  if (!code || !isWordLikeCode(code)) return false;

  // In "COFFEE CUP 12.50 AED", the number has another currency.
  const hasOtherCurrency = next?.currencies?.includes(code.text.toUpperCase()) === false;
  if (hasOtherCurrency && tokens[lastIndex + 2]?.kind !== 'number') return true;
  if (code.letterCase === 'upper') return isInteger && (hasTag(previous, 'at') || isProperNoun(previous));
  if (code.letterCase === 'title' && (hasAnyTag(previous, NAME_INTRODUCER_TAGS) || isProperNoun(previous))) return true;
  const isCount = (isUnknownWord(next) && !isProperNoun(next)) || hasAnyTag(next, ['unit', 'payment', 'promotion']);
  return isInteger && isCount;
}

function readCurrency(tokens: readonly AlertToken[], index: number, number: TokenRange): CurrencyMention | undefined {
  const currencies = tokens[index]?.currencies ?? readUntaggedCurrency(tokens[index]);
  return currencies && !isUsedAsWord(tokens, index, number) ? { index, currencies } : undefined;
}

function isCurrencySeparator(tokens: readonly AlertToken[], index: number): boolean {
  const text = tokens[index]?.text ?? '';
  if (!CURRENCY_SEPARATORS.has(text)) return false;
  const previous = tokens[index - 1];
  // The "$" of "NZD $5" adds nothing to the code before it.
  if (text === '$') return previous?.text.length === ISO_CODE_LENGTH && previous.currencies !== undefined;
  return text !== '.' || previous?.currencies !== undefined;
}

/** Returns the currency before `number`, unless it stands before `minIndex`. */
export function findCurrencyBefore(
  tokens: readonly AlertToken[],
  number: TokenRange,
  minIndex: number,
): CurrencyMention | undefined {
  let index = number.firstIndex - 1;
  while (number.firstIndex - index <= 2 && isCurrencySeparator(tokens, index)) index--;
  return index >= minIndex ? readCurrency(tokens, index, number) : undefined;
}

/** A currency between two numbers belongs to the second, unless only the first looks like money. */
function belongsToNextNumber(tokens: readonly AlertToken[], number: TokenRange): boolean {
  const currencyIndex = number.lastIndex + 1;
  const next = tokens[currencyIndex + 1];
  if (next?.kind !== 'number') return false;
  if (next.isAttached && !tokens[currencyIndex]?.isAttached) return true;
  return !hasDecimals(tokens[number.lastIndex]) && !hasTag(findLabel(tokens, number.firstIndex), 'amount');
}

export function findCurrencyAfter(
  tokens: readonly AlertToken[],
  number: TokenRange,
  currencyBefore: CurrencyMention | undefined,
): CurrencyMention | undefined {
  const mention = readCurrency(tokens, number.lastIndex + 1, number);
  if (!mention || belongsToNextNumber(tokens, number)) return undefined;
  if (!currencyBefore) return mention;
  // A second currency can only narrow the first: "$12.00 CAD".
  const { currencies } = currencyBefore;
  return currencies.length > 1 && currencies.includes(mention.currencies[0] ?? '') ? mention : undefined;
}
