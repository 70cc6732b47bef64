import type { AlertToken, TokenRange } from '../tokens/token';

export type Sign = '+' | '-';

export function readSign(token: AlertToken | undefined): Sign | undefined {
  return token?.text === '-' || token?.text === '+' ? token.text : undefined;
}

/** Reads the "Cr" or "Dr" beside an amount, but not the title in "AED 50 Dr Smith". */
function findLedgerSign(tokens: readonly AlertToken[], amount: TokenRange): Sign | undefined {
  const following = tokens[amount.lastIndex + 2];
  const isTitle = following?.text === '.' || (following?.kind === 'word' && following.tags.length === 0);
  const neighbours = [tokens[amount.firstIndex - 1], isTitle ? undefined : tokens[amount.lastIndex + 1]];
  const mark = neighbours.find((token) => token?.tags.length === 0 && (token.text === 'cr' || token.text === 'dr'));
  return mark && (mark.text === 'cr' ? '+' : '-');
}

/** A sign touches the amount and nothing else: the hyphens of "Tesco - £5" and "50-Cairo" are punctuation. */
export function findSign(tokens: readonly AlertToken[], amount: TokenRange, number: TokenRange): Sign | undefined {
  const innerSign = amount.firstIndex < number.firstIndex ? readSign(tokens[number.firstIndex - 1]) : undefined;
  if (innerSign) return innerSign;
  const ledgerSign = findLedgerSign(tokens, amount);
  if (ledgerSign) return ledgerSign;
  const before = tokens[amount.firstIndex - 1];
  const isBeforeFree = !before?.isAttached || tokens[amount.firstIndex - 2]?.kind === 'symbol';
  if (readSign(before) && tokens[amount.firstIndex]?.isAttached && isBeforeFree) return readSign(before);
  const after = tokens[number.lastIndex + 1];
  const following = tokens[number.lastIndex + 2];
  return after?.isAttached && (!following?.isAttached || following.kind === 'break') ? readSign(after) : undefined;
}
