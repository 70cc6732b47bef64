import { hasRole, isDescription, isItemBoundary, isNumber, readCount, type Token } from '@safi/core/language';

import { isQuantity, isSmallCount } from './isQuantity';

const MAX_MODEL_NUMBER = 365;

/** "2 kg" and "3 nights". */
function isMeasure(clause: readonly Token[], index: number): boolean {
  const [token, nextToken] = clause.slice(index, index + 2);
  if (token?.currencies || nextToken?.hasConjunction) return false;
  return hasRole(nextToken, 'unit', 'period');
}

/** "2 cans" and "2 pounds of beef". */
function isCount(clause: readonly Token[], index: number): boolean {
  const [token, nextToken, thirdToken] = clause.slice(index, index + 3);
  if (!token || !nextToken || nextToken.hasConjunction) return false;
  if (nextToken.text === 'of') return token.currencies?.includes('GBP') === true;
  return nextToken.role === 'countNoun' && isSmallCount(token) && !isDescription(thirdToken);
}

/** The 100 of "shoes 80 instead of 100". */
function isComparedPrice(clause: readonly Token[], index: number): boolean {
  const marker = clause[index - 1];
  return marker?.role === 'comparison' && !marker.hasConjunction && clause.slice(0, index).some(isNumber);
}

/** The 15 of "iPhone 15 case", or a word such as مية where the other amounts are written differently. */
function isUnlikelyAmount(clause: readonly Token[], token: Token): boolean {
  const index = clause.indexOf(token);
  const [previousToken, nextToken] = [clause[index - 1], clause[index + 1]];
  if (isComparedPrice(clause, index)) return true;
  if (!nextToken || hasRole(previousToken, 'priceMarker')) return false;
  if (isCount(clause, index)) return true;
  if (hasRole(previousToken, 'label'))
    return !nextToken.hasConjunction && readCount(token, MAX_MODEL_NUMBER) !== undefined;
  if (!token.isAmbiguous) return false;
  const isPlainSpeech = clause.every((other) => other.role !== 'priceMarker' && (!isNumber(other) || other.isSpelled));
  return !isPlainSpeech || Number(token.text) < 100;
}

/** Ranks the numbers of one item. A small whole number is more often a count than a price. */
function scoreAmount(clause: readonly Token[], token: Token): number {
  if (token.currencies) return 3;
  const index = clause.indexOf(token);
  if (hasRole(clause[index - 1], 'priceMarker') || hasRole(clause[index + 1], 'each')) return 2;
  if (token.isAmbiguous) return -1;
  return isSmallCount(token) ? 0 : 1;
}

/** Two numbers belong to different items only when each can have a description, or a verb, "و" or "+" parts them. */
function startsNewItem(clause: readonly Token[], previousAmount: Token, number: Token): boolean {
  const startIndex = clause.indexOf(previousAmount) + 1;
  const endIndex = clause.indexOf(number) + 1;
  const gap = clause.slice(startIndex, endIndex);
  if (gap.some(isItemBoundary)) return true;
  // An ambiguous number that is not an amount is a noun: the مية of "شاي ١٥ مية ١٠".
  const hasNoun = gap.some((token) => isDescription(token) || (token !== number && token.isAmbiguous));
  return hasNoun && [...clause.slice(0, startIndex), ...clause.slice(endIndex)].some(isDescription);
}

function listCandidates(clause: readonly Token[]): Token[] {
  const numbers = clause.filter((token, index) => isNumber(token) && !isMeasure(clause, index));
  const likelyNumbers = numbers.filter((token) => !isUnlikelyAmount(clause, token));
  if (likelyNumbers.length > 0) return likelyNumbers;
  // "one coffee" has no amount.
  return numbers.filter((token) => !token.isAmbiguous || !isDescription(clause[clause.indexOf(token) + 1]));
}

/** Returns one number per item of `clause`: its price. Speech has no commas, so a clause can hold several items. */
export function findAmounts(clause: readonly Token[]): Token[] {
  const candidates = listCandidates(clause);
  const amounts: Token[] = [];
  for (const [candidateIndex, number] of candidates.entries()) {
    const previousAmount = amounts.at(-1);
    const item = previousAmount ? clause.slice(clause.indexOf(previousAmount) + 1) : clause;
    if (isQuantity(item, number, candidates[candidateIndex + 1])) continue;
    if (!previousAmount || startsNewItem(clause, previousAmount, number)) amounts.push(number);
    else if (scoreAmount(clause, number) >= scoreAmount(clause, previousAmount)) amounts.splice(-1, 1, number);
  }
  return amounts;
}
