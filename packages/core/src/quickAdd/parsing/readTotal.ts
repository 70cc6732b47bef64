import type { TextSpan } from '../../text';
import { formatValue, readValue } from './readNumbers';
import type { ItemTokens } from './splitItems';
import { hasRole, readCount, type Token } from './token';

const MAX_QUANTITY = 999;

export interface ItemAmount {
  /** As typed, so that the currency can settle what "1.250" means. */
  digits: string;
  /** The ISO codes that the stated currency can stand for. Empty when none is stated. */
  currencies: readonly string[];
  span: TextSpan;
}

/** Returns the count that multiplies a unit price: "3 x 50" and "3 coffees 45 each", but not "3 coffees 135". */
function findQuantity(tokens: readonly Token[], amount: Token): number | undefined {
  const index = tokens.indexOf(amount);
  if (hasRole(tokens[index - 1], 'times')) return readCount(tokens[index - 2], MAX_QUANTITY);
  if (hasRole(tokens[index + 1], 'times')) return readCount(tokens[index + 2], MAX_QUANTITY);
  if (!tokens.some((token) => token.role === 'each' || token.text === '@')) return undefined;
  return tokens.slice(0, index).flatMap((token) => readCount(token, MAX_QUANTITY) ?? [])[0];
}

export function readTotal({ tokens, amount }: ItemTokens): ItemAmount | undefined {
  if (!amount) return undefined;
  const quantity = findQuantity(tokens, amount);
  const total = quantity === undefined ? undefined : readValue(amount)?.times(quantity);
  return {
    digits: total ? formatValue(total) : amount.text,
    currencies: amount.currencies ?? [],
    span: { start: amount.start, end: amount.end },
  };
}
