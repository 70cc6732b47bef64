import { hasRole, isDescription, isItemBoundary, isLinkingWord, isModifier, type Token } from '@safi/core/language';

import { findAmounts } from './findAmounts';

export interface ItemTokens {
  tokens: readonly Token[];
  amount?: Token;
}

/** Counts the leading tokens that still describe the amount before them: "yesterday", "by card", "at Costa". */
function countTrailingDetails(tokens: readonly Token[]): number {
  const index = tokens.findIndex((token) => !isLinkingWord(token));
  const leadingTokens = tokens.slice(0, index + 1);
  if (leadingTokens.some((token) => token.hasConjunction)) return 0;
  const hasPreposition = leadingTokens.some((token) =>
    hasRole(token, 'preposition', 'origin', 'destination', 'purpose'),
  );
  const isDetail = isModifier(tokens[index]) || (hasPreposition && tokens.slice(index + 1).some(isDescription));
  return isDetail ? index + 1 + countTrailingDetails(tokens.slice(index + 1)) : 0;
}

/** Returns the index at which the next item starts. `gap` follows an amount and ends with the next amount. */
function findBoundary(gap: readonly Token[], isDescribed: boolean): number {
  const markedIndex = gap.findIndex(isItemBoundary);
  if (!isDescribed) return markedIndex >= 0 ? findLastConjunction(gap, markedIndex) : gap.length - 1;
  const detailCount = countTrailingDetails(gap);
  return markedIndex >= 0 && gap.slice(0, detailCount).some(isDescription) ? markedIndex : detailCount;
}

/** In "٥٠ عيش وجبنة وعشرين مترو", the item starts at the conjunction of its amount. */
function findLastConjunction(gap: readonly Token[], firstIndex: number): number {
  return gap.at(-1)?.hasConjunction ? gap.length - 1 : firstIndex;
}

/** Returns the index in `tail`, the tokens after the last amount, of an item that lacks its amount: "وتاكسي". */
function findUnpricedItem(tail: readonly Token[]): number {
  const index = tail.findIndex((token) => !isModifier(token) && !isLinkingWord(token));
  return tail[index]?.hasConjunction ? index : tail.length;
}

/** Splits one clause between its amounts. */
export function splitItems(clause: readonly Token[]): ItemTokens[] {
  const amounts = findAmounts(clause);
  const items: ItemTokens[] = [];
  let startIndex = 0;
  for (const [index, amount] of amounts.entries()) {
    const gapIndex = clause.indexOf(amount) + 1;
    const nextAmount = amounts[index + 1];
    const isDescribed = clause.slice(startIndex, gapIndex).some(isDescription);
    const trailingCount = nextAmount
      ? findBoundary(clause.slice(gapIndex, clause.indexOf(nextAmount) + 1), isDescribed)
      : findUnpricedItem(clause.slice(gapIndex));
    const endIndex = nextAmount || isDescribed ? gapIndex + trailingCount : clause.length;
    items.push({ tokens: clause.slice(startIndex, endIndex), amount });
    startIndex = endIndex;
  }
  return startIndex < clause.length ? [...items, { tokens: clause.slice(startIndex) }] : items;
}
