import { createLazyGetter } from '@safi/core/primitives';
import Big from 'big.js';

import { parseDecimal } from '../parseAmount';
import { createKeySet } from '../termList';
import { AMBIGUOUS_NUMBER_WORDS } from '../vocabulary/numbers';
import { SPOKEN_DECIMAL_CURRENCIES } from '../vocabulary/spokenCurrencies';
import { hasRole, isDescription, mergeTokens, type Token, type TokenMatch } from './token';

/** A number so far. "two thousand three hundred five" has the terms 2000, 300 and 5. */
interface Reading {
  terms: readonly Big[];
  endIndex: number;
}

const getAmbiguousWords = createLazyGetter(() => createKeySet(AMBIGUOUS_NUMBER_WORDS));

function sumTerms(terms: readonly Big[]): Big {
  return terms.reduce((total, term) => total.plus(term), new Big(0));
}

/** Returns undefined for a token that is no number, and for malformed digits. */
export function readValue(token: Token | undefined): Big | undefined {
  if (!token || !hasRole(token, 'digits', 'number', 'numberWord', 'scale', 'fraction')) return undefined;
  const value = hasRole(token, 'digits', 'number') ? parseDecimal(token.text) : token.value;
  return value === undefined ? undefined : new Big(value);
}

/** Three decimals get a fourth, because some currencies read "1.250" as a group of thousands. */
export function formatValue(value: Big): string {
  return value.toFixed().replace(/\.\d{3}$/, '$&0');
}

/** Returns the index after the conjunction at `index`, if there is one, and whether one precedes that token. */
export function skipConjunction(tokens: readonly Token[], index: number): { index: number; isJoined: boolean } {
  if (hasRole(tokens[index], 'conjunction')) return { index: index + 1, isJoined: true };
  return { index, isJoined: tokens[index]?.hasConjunction === true };
}

/** Returns the largest of 1, 10, 100, a thousand and a million that divides `term`. */
function getMagnitude(term: Big): number {
  return [1_000_000, 1000, 100, 10].find((magnitude) => term.gt(0) && term.mod(magnitude).eq(0)) ?? 1;
}

/** A scale multiplies the trailing terms that are smaller than it: "مية وخمسين ألف". */
function applyScale(terms: readonly Big[], scale: Big): Big[] | undefined {
  const smallerTerms = terms.length === 1 && scale.gt(100) ? terms : terms.filter((term) => term.lt(scale));
  if (smallerTerms.length === 0) return undefined;
  return [...terms.slice(0, -smallerTerms.length), sumTerms(smallerTerms).times(scale)];
}

/** Whether the token at `index` adds to a number whose last term is `lastTerm`. */
function isNextTerm(tokens: readonly Token[], index: number, lastTerm: Big, value: Big, isJoined: boolean): boolean {
  const magnitude = getMagnitude(lastTerm);
  if (hasRole(tokens[index], 'digits')) {
    const nextToken = tokens[index + 1];
    const precedesDescription =
      !nextToken?.hasConjunction && (isDescription(nextToken) || hasRole(nextToken, 'purpose', 'unit'));
    const startsItem = precedesDescription && tokens.slice(0, index).some(isDescription);
    return isJoined && magnitude >= 1000 && value.lt(magnitude) && !startsItem;
  }
  if (magnitude >= 100) return value.lt(magnitude);
  // "twenty five", and "خمسة عشر".
  if (!isJoined) return (lastTerm.gte(20) && value.lt(magnitude)) || (lastTerm.lt(10) && tokens[index]?.text === 'عشر');
  // "خمسة وعشرين".
  return lastTerm.lt(10) && value.gte(20) && value.lt(100) && tokens[index - 1]?.text !== 'and';
}

function extendReading(tokens: readonly Token[], { terms, endIndex }: Reading): Reading | undefined {
  const isSubtracted = hasRole(tokens[endIndex], 'minus');
  const { index, isJoined } = skipConjunction(tokens, isSubtracted ? endIndex + 1 : endIndex);
  const value = readValue(tokens[index]);
  const lastTerm = terms.at(-1);
  if (!value || !lastTerm || hasRole(tokens[index + 1], 'unit')) return undefined;
  const followsDigits = hasRole(tokens[endIndex - 1], 'digits');

  if (hasRole(tokens[index], 'fraction')) {
    if (!isJoined && !isSubtracted) return undefined;
    // "ألفين ونص" adds half a thousand.
    const unit = !followsDigits && getMagnitude(lastTerm) >= 1000 ? getMagnitude(lastTerm) : 1;
    return { terms: [...terms, value.times(isSubtracted ? -unit : unit)], endIndex: index + 1 };
  }
  if (isSubtracted) return value.lt(lastTerm) ? { terms: [...terms, value.neg()], endIndex: index + 1 } : undefined;
  if (hasRole(tokens[index], 'scale') && !isJoined) {
    // After digits, مية is water.
    const scaledTerms = followsDigits && tokens[index]?.text === 'ميه' ? undefined : applyScale(terms, value);
    return scaledTerms && { terms: scaledTerms, endIndex: index + 1 };
  }
  if (followsDigits || !isNextTerm(tokens, index, lastTerm, value, isJoined)) return undefined;
  return { terms: [...terms, value], endIndex: index + 1 };
}

function readWholeNumber(tokens: readonly Token[], startIndex: number): { value: Big; endIndex: number } | undefined {
  const firstTerm = readValue(tokens[startIndex]);
  if (!firstTerm) return undefined;
  let reading: Reading = { terms: [firstTerm], endIndex: startIndex + 1 };
  for (let next = extendReading(tokens, reading); next; next = extendReading(tokens, reading)) reading = next;
  return { value: sumTerms(reading.terms), endIndex: reading.endIndex };
}

/** Reads the digits after "point", whether spoken as "seven five" or "seventy five". */
function readDecimals(tokens: readonly Token[], startIndex: number): { digits: string; endIndex: number } {
  const part = tokens[startIndex]?.hasConjunction ? undefined : readWholeNumber(tokens, startIndex);
  if (!part?.value.mod(1).eq(0)) return { digits: '', endIndex: startIndex };
  const rest = readDecimals(tokens, part.endIndex);
  return { digits: part.value.toFixed() + rest.digits, endIndex: rest.endIndex };
}

function readNumber(tokens: readonly Token[], index: number, currency: string): ReturnType<typeof readWholeNumber> {
  const whole = readWholeNumber(tokens, index);
  if (!whole) return undefined;
  const nextToken = tokens[whole.endIndex];
  if (nextToken?.text === '+') {
    // "lunch 120+15" is a sum, but "lunch 120 + 3 juices 75" starts another item.
    const addend = readNumber(tokens, whole.endIndex + 1, currency);
    if (!addend || isDescription(tokens[addend.endIndex])) return whole;
    return { value: whole.value.plus(addend.value), endIndex: addend.endIndex };
  }
  if (hasRole(nextToken, 'decimalPoint')) {
    const { digits, endIndex } = readDecimals(tokens, whole.endIndex + 1);
    return digits === '' ? whole : { value: whole.value.plus(`0.${digits}`), endIndex };
  }

  // English leaves out "hundred" or "point": "four fifty".
  const isEnglishPair = [tokens[index], nextToken].every(
    (token) => token?.role === 'numberWord' && /^[a-z]+$/.test(token.text),
  );
  const second = isEnglishPair && whole.value.lt(100) ? readWholeNumber(tokens, whole.endIndex) : undefined;
  if (!second || second.value.lt(10) || second.value.gte(100)) return whole;
  const value = whole.value.times(100).plus(second.value);
  return { value: SPOKEN_DECIMAL_CURRENCIES.includes(currency) ? value.div(100) : value, endIndex: second.endIndex };
}

/** The digits of "d3", "S24" and "ps5", but not of "tea15". */
function isModelSuffix(word: Token | undefined, digits: Token): boolean {
  if (word?.end !== digits.start || !/[a-z]$/.test(word.text)) return false;
  return isDescription(word) && (digits.text.length === 1 || word.text.length === 1);
}

function matchNumber(tokens: readonly Token[], index: number, currency: string): TokenMatch | undefined {
  const [previousToken, token] = [tokens[index - 1], tokens[index]];
  const number = readNumber(tokens, index, currency);
  const tokenCount = number ? number.endIndex - index : 1;
  if (token?.role === 'digits' && tokenCount === 1)
    return { role: 'number', tokenCount, isAmbiguous: isModelSuffix(previousToken, token) };
  if (!token || !number) return undefined;
  const isAmbiguous = tokenCount === 1 && (token.role === 'fraction' || getAmbiguousWords().has(token.text));
  return {
    role: 'number',
    text: formatValue(number.value),
    tokenCount,
    isAmbiguous,
    isSpelled: token.role !== 'digits',
  };
}

/** Turns digits, number words and mixtures such as "2.5k" into `number` tokens. */
export function readNumbers(tokens: readonly Token[], ledgerCurrency: string): Token[] {
  return mergeTokens(tokens, (index) => matchNumber(tokens, index, ledgerCurrency));
}
