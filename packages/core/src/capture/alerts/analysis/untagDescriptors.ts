import {
  collectIndexes,
  copyToken,
  hasAnyTag,
  hasTag,
  isAllCapitals,
  isCapitalized,
  isProperNoun,
  type AlertToken,
} from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
import type { AmountMention } from './findAmounts';

/** A `merchant` follows "at". A `party` follows "from" or "to", and can also be an account. */
type NameKind = 'merchant' | 'party';

const MAX_DESCRIPTOR_TOKEN_COUNT = 8;
const MAX_ACRONYM_LENGTH = 3;
const REFUND_TAGS: readonly Tag[] = ['refund', 'reversal'];
const MERCHANT_INTRODUCER_TAGS: readonly Tag[] = ['at', 'nameLabel'];
const PARTY_INTRODUCER_TAGS: readonly Tag[] = ['from', 'to', 'in', 'by'];
const PREPOSITION_TAGS: readonly Tag[] = ['at', 'from', 'to', 'on', 'with', 'via', 'for', 'in', 'dateLabel'];
const NAME_END_TAGS: readonly Tag[] = [
  ...PREPOSITION_TAGS,
  'past',
  'success',
  'declined',
  'cancelled',
  'negation',
  'disclaimer',
];
const RETAINED_TAGS: Record<NameKind, readonly Tag[]> = {
  merchant: ['atm', 'branch', 'savingsPot', 'salary', 'channel'],
  party: ['atm', 'branch', 'savingsPot', 'salary', 'channel', 'account', 'own', 'otherParty', 'boundary', 'earning'],
};

function getNameKind(token: AlertToken): NameKind | undefined {
  if (token.tags.length === 0) return token.text === '@' && !token.isAttached ? 'merchant' : undefined;
  if (hasAnyTag(token, MERCHANT_INTRODUCER_TAGS)) return 'merchant';
  return hasAnyTag(token, PARTY_INTRODUCER_TAGS) && !hasAnyTag(token, ['account', 'card', 'own']) ? 'party' : undefined;
}

/** Returns the index after the words that start at `firstIndex` and share one letter case. */
function findCaseChange(tokens: readonly AlertToken[], firstIndex: number, amountIndexes: ReadonlySet<number>): number {
  const startsWithAcronym =
    (tokens[firstIndex]?.text.length ?? 0) <= MAX_ACRONYM_LENGTH && isCapitalized(tokens[firstIndex + 1]);
  const letterCase = tokens[startsWithAcronym ? firstIndex + 1 : firstIndex]?.letterCase;
  let index = firstIndex;
  for (; index < firstIndex + MAX_DESCRIPTOR_TOKEN_COUNT; index++) {
    const token = tokens[index];
    if (token?.text === '*' || token?.text === '&') continue;
    const isOtherField = amountIndexes.has(index) || tokens[index + 1]?.text === ':';
    const isSameName = token?.letterCase === letterCase && !hasAnyTag(token, NAME_END_TAGS);
    if (isOtherField || (index > firstIndex && !isSameName)) break;
  }
  return index;
}

/** True when `token` cannot be the value of a label before it, as "1234" is in "at ACME CARD 1234". */
function isDelimiter(token: AlertToken | undefined): boolean {
  if (!token || token.kind === 'break' || token.text === ',') return true;
  return (
    token.kind === 'word' && (token.letterCase === 'none' || isProperNoun(token) || hasAnyTag(token, PREPOSITION_TAGS))
  );
}

/** Returns the index after the words from `firstIndex` that are certainly a name. */
function findDescriptorEnd(
  tokens: readonly AlertToken[],
  firstIndex: number,
  nameKind: NameKind,
  amountIndexes: ReadonlySet<number>,
): number {
  // Arabic has no capitals, but the word after شركة or مطعم belongs to the name.
  if (hasTag(tokens[firstIndex], 'business') && !hasAnyTag(tokens[firstIndex + 1], PREPOSITION_TAGS))
    return firstIndex + 2;
  if (!isCapitalized(tokens[firstIndex])) return firstIndex;
  let endIndex = findCaseChange(tokens, firstIndex, amountIndexes);
  const hasProperNoun = tokens.slice(firstIndex, endIndex).some(isProperNoun);
  const lastWord = tokens[endIndex - 1];
  const isComplete =
    hasAnyTag(lastWord, REFUND_TAGS) || (isDelimiter(tokens[endIndex]) && !hasTag(lastWord, 'transfer'));
  if (nameKind === 'merchant' && hasProperNoun && isComplete) return endIndex;
  while (endIndex > firstIndex && !isProperNoun(tokens[endIndex - 1])) endIndex--;
  return endIndex;
}

/**
 * Returns `tokens` without the tags of vocabulary words that letter case marks as part of a name, so that
 * "at VISA CENTER on" names no card. A word for a refund becomes `possibleRefund`, which lowers the confidence.
 */
export function untagDescriptors(
  tokens: readonly AlertToken[],
  amounts: readonly AmountMention[],
): readonly AlertToken[] {
  if (isAllCapitals(tokens)) return tokens;
  const amountIndexes = collectIndexes(amounts);
  const untaggedTokens = [...tokens];
  tokens.forEach((firstToken, firstIndex) => {
    if (firstIndex === 0 || firstToken.kind !== 'word' || firstToken.letterCase === 'lower') return;
    if (firstToken.letterCase === 'none' && !hasTag(firstToken, 'business')) return;
    const introducer = tokens[tokens[firstIndex - 1]?.text === ':' ? firstIndex - 2 : firstIndex - 1];
    const nameKind = introducer && getNameKind(introducer);
    if (!nameKind) return;
    const endIndex = findDescriptorEnd(tokens, firstIndex, nameKind, amountIndexes);
    for (let index = firstIndex; index < endIndex; index++) {
      const token = tokens[index];
      if (!token?.tags.length || hasAnyTag(token, RETAINED_TAGS[nameKind])) continue;
      untaggedTokens[index] = copyToken(token, { tags: hasAnyTag(token, REFUND_TAGS) ? ['possibleRefund'] : [] });
    }
  });
  return untaggedTokens;
}
