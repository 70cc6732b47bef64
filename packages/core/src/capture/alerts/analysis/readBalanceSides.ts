import { copyToken, hasTag, type AlertToken } from '../tokens/token';
import { SIGN_BY_BALANCE_SIDE } from '../vocabulary/balanceSides';
import type { ClassifiedAmount } from './assignRoles';
import type { Sign } from './findSign';

interface TokensAndAmounts {
  tokens: readonly AlertToken[];
  amounts: readonly ClassifiedAmount[];
}

interface BalanceSide {
  index: number;
  sign: Sign;
}

function readSide(tokens: readonly AlertToken[], index: number): BalanceSide | undefined {
  const sign = SIGN_BY_BALANCE_SIDE.get(tokens[index]?.text ?? '');
  // The text of a phrase such as "debit card" is its first word.
  return sign && !hasTag(tokens[index], 'card') ? { index, sign } : undefined;
}

/** The side stands between the label and the amount, or ends the sentence after the amount. */
function findSide(tokens: readonly AlertToken[], { firstIndex, lastIndex }: ClassifiedAmount): BalanceSide | undefined {
  const previous = tokens[firstIndex - 1];
  const indexBefore = previous?.text === ':' || hasTag(previous, 'link') ? firstIndex - 2 : firstIndex - 1;
  const sideBefore = hasTag(tokens[indexBefore - 1], 'balance') ? readSide(tokens, indexBefore) : undefined;
  const isAtSentenceEnd = (tokens[lastIndex + 2]?.kind ?? 'break') === 'break';
  return sideBefore ?? (isAtSentenceEnd ? readSide(tokens, lastIndex + 1) : undefined);
}

/** Reads the last word of الرصيد 90 دينار دائن as the sign of the balance, so that it states no direction. */
export function readBalanceSides(
  tokens: readonly AlertToken[],
  amounts: readonly ClassifiedAmount[],
): TokensAndAmounts {
  const sideIndexes = new Set<number>();
  const signedAmounts = amounts.map((amount) => {
    const side = amount.role === 'balance' ? findSide(tokens, amount) : undefined;
    if (!side) return amount;
    sideIndexes.add(side.index);
    const { firstIndex, lastIndex, digits, currencies, role } = amount;
    return { firstIndex, lastIndex, digits, currencies, sign: side.sign, role };
  });
  if (sideIndexes.size === 0) return { tokens, amounts };
  return {
    tokens: tokens.map((token, index) => (sideIndexes.has(index) ? copyToken(token, { tags: [] }) : token)),
    amounts: signedAmounts,
  };
}
