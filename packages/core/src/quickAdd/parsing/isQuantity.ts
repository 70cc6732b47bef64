import { hasRole, isDescription, isNumber, isVerb, readCount, type Token } from '@safi/core/language';

import { findItemCategoryId } from '../findItemCategoryId';

const MAX_SMALL_COUNT = 12;
const MAX_BULK_COUNT = 500;
const MIN_UNIT_PRICE = 4;
const ENGLISH_PLURAL = /[a-rtv-z]s$/;

export function isSmallCount(token: Token): boolean {
  return readCount(token, MAX_SMALL_COUNT) !== undefined;
}

function startsNoun(token: Token | undefined): boolean {
  return (isDescription(token) || hasRole(token, 'times')) && !token?.hasConjunction;
}

/** "Zara" and "shirts" are one purchase. Groceries are left out, because people list them one by one. */
function isOnePurchase(...descriptions: (readonly Token[])[]): boolean {
  const [firstId, secondId] = descriptions.map((tokens) =>
    findItemCategoryId(tokens.map(({ text }) => text).join(' ')),
  );
  return firstId === secondId && firstId !== undefined && firstId !== 'groceries';
}

/** Whether `number` counts the items that a later number pays for. `tokens` start after the previous amount. */
export function isQuantity(tokens: readonly Token[], number: Token, nextNumber: Token | undefined): boolean {
  if (!nextNumber) return false;
  const before = tokens.slice(0, tokens.indexOf(number));
  const between = tokens.slice(before.length + 1, tokens.indexOf(nextNumber));
  const after = tokens.slice(tokens.indexOf(nextNumber) + 1);
  if (!startsNoun(between[0]) || between.some(isVerb) || hasRole(before.at(-1), 'priceMarker')) return false;

  // "اتنين شاي وتلاتة قهوة ب١٢٠".
  if (nextNumber.hasConjunction) {
    const hasTotal =
      after.some(({ role }) => role === 'priceMarker') ||
      isNumber(after.filter((token) => isNumber(token) || isDescription(token)).at(-1));
    return isSmallCount(number) && isSmallCount(nextNumber) && hasTotal;
  }

  const isPlural = between.some(({ text }) => ENGLISH_PLURAL.test(text));
  const isNextMarked = hasRole(between.at(-1), 'priceMarker', 'purpose');
  // "Costa 2 teas for 90" is one item, and "tea 5 bus for 9" is two.
  if (before.some(isDescription)) {
    if (!isSmallCount(number)) return false;
    const followsCount = number.hasConjunction && before.some(isSmallCount);
    if (followsCount || hasRole(before.at(-1), 'preposition', 'serviceNoun')) return true;
    const followsShop = before.some((token) => hasRole(token, 'origin', 'preposition'));
    if (isNextMarked) return isPlural || followsShop || number.hasConjunction === true;
    const isPlausibleTotal = Number(nextNumber.text) >= MIN_UNIT_PRICE * Number(number.text);
    return isPlural && isPlausibleTotal && isOnePurchase(before, between);
  }
  if (isNextMarked) return isSmallCount(number);

  // In "5 tea 10 bus", each number comes before its own description.
  if (startsNoun(after[0]) && !isNumber(after.at(-1))) return isPlural && isSmallCount(number);
  return isPlural && !isVerb(before.at(-1)) ? readCount(number, MAX_BULK_COUNT) !== undefined : isSmallCount(number);
}
