import { copyToken, hasAnyTag, hasTag, type AlertToken } from '../tokens/token';
import { MEMO_LABELS } from '../vocabulary/fieldLabels';
import { FAILURE_TAGS, type Tag } from '../vocabulary/tags';
import type { AmountMention } from './findAmounts';

const PERSON_TRANSFER_TAGS: readonly Tag[] = ['sentToUser', 'send'];
const INCOMING_TAGS: readonly Tag[] = ['credit', 'receive'];
const PAYER_TAGS: readonly Tag[] = ['transfer', 'from'];
/** These would change the type of the transaction or reject it. */
const IGNORED_MEMO_TAGS: readonly Tag[] = [
  'refund',
  'deposit',
  'earning',
  'purchase',
  'withdrawal',
  'atm',
  'declined',
  'cancelled',
  'negation',
  'request',
  'reminder',
  'promotion',
  'notice',
  'code',
];
const QUOTATION_MARKS = ['"', '“', '«'];
const MEMO_SEPARATOR = /^[-–—:·\n]$/;

function isAfterMemoLabel(tokens: readonly AlertToken[], index: number): boolean {
  const previousText = tokens[index - 1]?.text ?? '';
  return previousText === ':' ? MEMO_LABELS.has(tokens[index - 2]?.text ?? '') : QUOTATION_MARKS.includes(previousText);
}

function isIncomingTransfer(tokens: readonly AlertToken[]): boolean {
  return (
    tokens.some((token) => hasAnyTag(token, INCOMING_TAGS)) && tokens.some((token) => hasAnyTag(token, PAYER_TAGS))
  );
}

/** Returns the index of the memo's first token, or -1. After "Sam paid you $5", a memo needs no label. */
function findMemoIndex(tokens: readonly AlertToken[], amount: AmountMention): number {
  const verbIndex = tokens.findIndex(({ tags }) => tags.includes('past'));
  const verb = tokens[verbIndex];
  // The passive "was paid for …" is the bank's own wording.
  const isPersonTransfer = hasAnyTag(verb, PERSON_TRANSFER_TAGS) && !hasTag(tokens[verbIndex - 1], 'auxiliary');
  if (hasTag(verb, 'sentToUser') && MEMO_SEPARATOR.test(tokens[amount.lastIndex + 1]?.text ?? ''))
    return amount.lastIndex + 2;
  for (let index = amount.lastIndex + 2; index < tokens.length; index++) {
    if (isPersonTransfer && hasTag(tokens[index - 1], 'for')) return index;
    if (tokens[index - 1]?.kind === 'symbol' && isAfterMemoLabel(tokens, index))
      return isPersonTransfer || isIncomingTransfer(tokens.slice(0, index)) ? index : -1;
  }
  return -1;
}

/** Returns `tokens` without the `IGNORED_MEMO_TAGS` of a transfer's memo, which the payer writes and not the bank. */
export function untagMemo(tokens: readonly AlertToken[], amounts: readonly AmountMention[]): readonly AlertToken[] {
  const firstIndex = amounts[0] ? findMemoIndex(tokens, amounts[0]) : -1;
  if (firstIndex < 0) return tokens;
  const untaggedTokens = [...tokens];
  for (let index = firstIndex; index < tokens.length; index++) {
    const token = tokens[index];
    // In "the $5 you sent for rent was declined", the bank's own words resume at "was".
    if (!token || token.kind === 'break' || hasTag(token, 'auxiliary')) break;
    if (hasAnyTag(token, IGNORED_MEMO_TAGS))
      untaggedTokens[index] = copyToken(token, {
        tags: hasAnyTag(token, FAILURE_TAGS) ? ['memoFailure'] : ['boundary'],
      });
  }
  return untaggedTokens;
}
