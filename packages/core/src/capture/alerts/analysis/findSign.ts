import { hasTag, isProperNoun, isUnknownWord, type AlertToken, type TokenRange } from '../tokens/token';
import { SIGN_BY_LEDGER_MARK } from '../vocabulary/functionWords';

export type Sign = '+' | '-';

export function readSign(token: AlertToken | undefined): Sign | undefined {
  return token?.text === '-' || token?.text === '+' ? token.text : undefined;
}

function readLedgerMark(token: AlertToken | undefined): Sign | undefined {
  return token?.tags.length === 0 ? SIGN_BY_LEDGER_MARK.get(token.text) : undefined;
}

/** Reads the "Cr" or "Dr" beside an amount, but not the title in "AED 50 Dr Smith". */
function findLedgerSign(tokens: readonly AlertToken[], amount: TokenRange): Sign | undefined {
  const following = tokens[amount.lastIndex + 2];
  const isBeforeName = following?.text === '.' ? isProperNoun(tokens[amount.lastIndex + 3]) : isUnknownWord(following);
  const signAfter = readLedgerMark(tokens[amount.lastIndex + 1]);
  return readLedgerMark(tokens[amount.firstIndex - 1]) ?? (isBeforeName && signAfter === '-' ? undefined : signAfter);
}

/** Matches the accounting notation in "a transaction of ($5.00)", but not a remark such as "to Sam ($5.00)". */
function isInAccountingBrackets(tokens: readonly AlertToken[], { firstIndex, lastIndex }: TokenRange): boolean {
  if (tokens[firstIndex - 1]?.text !== '(' || tokens[lastIndex + 1]?.text !== ')') return false;
  const label = tokens[firstIndex - 2];
  return tokens[firstIndex]?.kind === 'symbol' && (label?.text === ':' || hasTag(label, 'link'));
}

/** A sign touches the amount and nothing else: the hyphens of "Tesco - £5" and "50-Cairo" are punctuation. */
export function findSign(tokens: readonly AlertToken[], amount: TokenRange, number: TokenRange): Sign | undefined {
  const innerSign = amount.firstIndex < number.firstIndex ? readSign(tokens[number.firstIndex - 1]) : undefined;
  if (innerSign) return innerSign;
  const ledgerSign = findLedgerSign(tokens, amount);
  if (ledgerSign) return ledgerSign;
  if (isInAccountingBrackets(tokens, amount)) return '-';
  const before = tokens[amount.firstIndex - 1];
  const isBeforeFree = !before?.isAttached || tokens[amount.firstIndex - 2]?.kind === 'symbol';
  if (readSign(before) && tokens[amount.firstIndex]?.isAttached && isBeforeFree) return readSign(before);
  const after = tokens[number.lastIndex + 1];
  const following = tokens[number.lastIndex + 2];
  return after?.isAttached && (!following?.isAttached || following.kind === 'break') ? readSign(after) : undefined;
}
