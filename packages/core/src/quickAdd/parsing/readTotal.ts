import { formatValue, hasRole, isNumber, readCount, readValue, type TextSpan, type Token } from '@safi/core/language';

import type { ItemTokens } from './splitItems';

const MAX_QUANTITY = 999;

export interface ItemAmount {
  /** As typed, so that the currency can settle what "1.250" means. */
  digits: string;
  /** The ISO codes that the stated currency can denote. Empty when none is stated. */
  currencies: readonly string[];
  span: TextSpan;
}

/** Returns the count that multiplies a unit price: "3 x 50" and "3 coffees 45 each", but not "3 coffees 135". */
function findQuantity(tokens: readonly Token[], amount: Token): Token | undefined {
  const index = tokens.indexOf(amount);
  if (hasRole(tokens[index + 1], 'times')) return tokens[index + 2];
  if (hasRole(tokens[index - 1], 'times') && isNumber(tokens[index - 2])) return tokens[index - 2];
  const isUnitPrice =
    hasRole(tokens[index - 1], 'times') || tokens.some(({ role, text }) => role === 'each' || text === '@');
  if (!isUnitPrice) return undefined;
  return tokens.find(
    (token, tokenIndex) =>
      token !== amount && !hasRole(tokens[tokenIndex - 1], 'label') && readCount(token, MAX_QUANTITY),
  );
}

export function readTotal({ tokens, amount }: ItemTokens): ItemAmount | undefined {
  if (!amount) return undefined;
  const quantity = readValue(findQuantity(tokens, amount));
  const total = quantity === undefined ? undefined : readValue(amount)?.times(quantity);
  return {
    digits: total ? formatValue(total) : amount.text,
    currencies: amount.currencies ?? [],
    span: { start: amount.start, end: amount.end },
  };
}
