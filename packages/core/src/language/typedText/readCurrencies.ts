import type Big from 'big.js';

import { formatValue, readValue, skipConjunction } from './readNumbers';
import { hasRole, isDescription, isNumber, mergeTokens, readCount, type Token, type TokenMatch } from './token';

const MAX_CENT_COUNT = 99;
const FILS_PER_DINAR = 1000;
const MAX_DINARS_BEFORE_FILS = 99;
const FILS_COUNT = /^[1-9]\d[05]$/;

/** Joins a number and the currency on either side of it. */
function matchCurrency(tokens: readonly Token[], index: number): TokenMatch | undefined {
  const [token, nextToken, thirdToken] = tokens.slice(index, index + 3);
  if (token?.role === 'number' && nextToken?.role === 'currency' && !nextToken.hasConjunction) {
    const prefixesNextNumber =
      isNumber(thirdToken) && nextToken.end === thirdToken?.start && token.end < nextToken.start;
    if (prefixesNextNumber || nextToken.value !== undefined) return undefined;
    return { currencies: nextToken.currencies, isAmbiguous: false, tokenCount: 2 };
  }
  if (token?.role !== 'currency') return undefined;
  if (token.value !== undefined) return { role: 'number', text: String(token.value), tokenCount: 1 };
  const previousToken = tokens[index - 1];
  // The number of "a dollar fifty" counts cents.
  const precedesCents = previousToken?.text === 'a' && nextToken?.isSpelled;
  if (nextToken?.role === 'number' && !nextToken.hasConjunction && !precedesCents)
    return { role: 'number', text: nextToken.text, tokenCount: 2 };

  // "بدينار", "a dollar" and "دينار ونص" count one unit.
  const isOneUnit =
    hasRole(previousToken, 'priceMarker') || previousToken?.text === 'a' || readRemainder(tokens, index + 1);
  return isOneUnit ? { role: 'number', text: '1', tokenCount: 1 } : undefined;
}

/** Whether the number at `index` cannot start another item: it is last, or no description has come yet. */
function endsAmount(tokens: readonly Token[], index: number): boolean {
  const nextToken = tokens[index + 1];
  if (!nextToken || nextToken.hasConjunction || hasRole(nextToken, 'separator', 'conjunction', 'relativeDay'))
    return true;
  return hasRole(nextToken, 'purpose', 'preposition') && !tokens.slice(0, index).some(isDescription);
}

/** The ٢٥٠ of "دينارين و٢٥٠". */
function isFilsCount(amount: Token | undefined, token: Token): boolean {
  if (!amount?.currencies?.includes('KWD') || readValue(amount)?.gt(MAX_DINARS_BEFORE_FILS)) return false;
  return FILS_COUNT.test(token.text);
}

/** Reads the part of a unit that follows a currency: "ونص", "إلا ربع", "and 50 cents", or the 50 of "3 pounds 50". */
function readRemainder(tokens: readonly Token[], startIndex: number): { value: Big; endIndex: number } | undefined {
  const isSubtracted = hasRole(tokens[startIndex], 'minus');
  const { index, isJoined } = skipConjunction(tokens, isSubtracted ? startIndex + 1 : startIndex);
  const [token, nextToken] = tokens.slice(index, index + 2);
  const value = readValue(token);
  if (!token || !value || token.currencies || hasRole(nextToken, 'unit')) return undefined;

  if (nextToken?.role === 'subunit') return { value: value.div(nextToken.value ?? 1), endIndex: index + 2 };
  if (token.isAmbiguous && value.lt(1) && (isJoined || isSubtracted))
    return { value: isSubtracted ? value.neg() : value, endIndex: index + 1 };
  if (!endsAmount(tokens, index)) return undefined;
  if (isFilsCount(tokens[startIndex - 1], token)) return { value: value.div(FILS_PER_DINAR), endIndex: index + 1 };
  const isCentCount = !isJoined && readCount(token, MAX_CENT_COUNT) !== undefined && value.gte(10);
  return isCentCount ? { value: value.div(100), endIndex: index + 1 } : undefined;
}

function matchSubunits(tokens: readonly Token[], index: number): TokenMatch | undefined {
  const [token, nextToken] = tokens.slice(index, index + 2);
  const value = readValue(token);
  if (!value) return undefined;
  if (nextToken?.role === 'subunit')
    return { text: formatValue(value.div(nextToken.value ?? 1)), currencies: [], isAmbiguous: false, tokenCount: 2 };
  const remainder = token?.currencies && value.mod(1).eq(0) ? readRemainder(tokens, index + 1) : undefined;
  return remainder && { text: formatValue(value.plus(remainder.value)), tokenCount: remainder.endIndex - index };
}

/** Gives each `number` its currency and subunits. A currency name without a number is an ordinary word. */
export function readCurrencies(tokens: readonly Token[]): Token[] {
  const amounts = mergeTokens(tokens, (index) => matchCurrency(tokens, index));
  return mergeTokens(amounts, (index) =>
    hasRole(amounts[index], 'currency') ? { role: 'word', tokenCount: 1 } : matchSubunits(amounts, index),
  );
}
