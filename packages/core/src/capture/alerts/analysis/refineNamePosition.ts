import { hasAnyTag, hasTag, isProperNoun, type AlertToken, type TokenRange } from '../tokens/token';
import { FUNCTION_WORDS } from '../vocabulary/functionWords';
import type { Tag } from '../vocabulary/tags';
import type { NameMention, NamePosition } from './nameMention';

const MAX_AMOUNT_DISTANCE = 3;
const MAX_UNLABELLED_WORD_COUNT = 3;
const KIND_NOUN_TAGS: readonly Tag[] = ['purchase', 'payment', 'order'];
const SUBJECT_VERB_TAGS: readonly Tag[] = ['sentToUser', 'receivedFromUser', 'send', 'receive', 'refund'];

/** A line is a name only if it holds nothing else, or if a verb such as "sent you" follows. */
function refineLinePosition(tokens: readonly AlertToken[], lastIndex: number): NamePosition | undefined {
  const [next, second] = tokens
    .slice(lastIndex + 1, lastIndex + 6)
    .filter((token) => token.kind !== 'symbol' && !hasTag(token, 'link'));
  if (hasTag(next, 'sentToUser')) return 'subject';
  const isHeading = tokens[lastIndex + 1]?.kind === 'symbol';
  if (!isHeading && hasTag(next, 'past') && hasAnyTag(next, SUBJECT_VERB_TAGS)) return 'subject';
  if (hasAnyTag(tokens[lastIndex + 1], KIND_NOUN_TAGS) && !hasTag(next, 'past')) return 'beforeKind';
  if (hasTag(tokens[lastIndex + 1], 'debit') && hasTag(next, 'past')) return 'beforeKind';
  // "Willow Cafe has …" names a party, whatever the verb.
  if (
    tokens[lastIndex + 1]?.text === FUNCTION_WORDS.has &&
    isProperNoun(tokens[lastIndex]) &&
    isProperNoun(tokens[lastIndex - 1])
  )
    return 'line';
  if (next && next.text !== '\n' && next.text !== '|') return undefined;
  return hasTag(second, 'sentToUser') ? 'subject' : 'line';
}

/** Matches a line of a notification such as "Willow Cafe £3.85". */
function isBeforeAmount(
  tokens: readonly AlertToken[],
  { firstIndex, lastIndex }: TokenRange,
  amount: TokenRange,
): boolean {
  const distance = amount.firstIndex - lastIndex;
  if (distance < 1 || distance > MAX_AMOUNT_DISTANCE) return false;
  const separators = tokens.slice(lastIndex + 1, amount.firstIndex);
  if (separators.some(({ kind }) => kind !== 'symbol')) return false;
  const hasColon = separators[0]?.text === ':';
  // The first words of a text can be the sender's signature, and only capitals tell a name from a label.
  if (firstIndex === 0) return !hasColon && tokens[amount.lastIndex + 1]?.text === '\n';
  return tokens[firstIndex - 1]?.text === '\n' && (!hasColon || tokens[lastIndex]?.letterCase === 'upper');
}

/** Checks the position that the token before `name` suggested against the tokens after it. */
export function refineNamePosition(
  tokens: readonly AlertToken[],
  name: NameMention,
  firstAmount: TokenRange | undefined,
): NamePosition | undefined {
  const { position, lastIndex } = name;
  if (position === 'beforeKind') return hasAnyTag(tokens[lastIndex + 1], KIND_NOUN_TAGS) ? position : undefined;
  // Without capitals, only the last few words of the text can be an unlabelled name.
  if (position === 'descriptor' && tokens[lastIndex]?.letterCase === 'none' && tokens[lastIndex].kind === 'word')
    return lastIndex === tokens.length - 1 && lastIndex - name.firstIndex < MAX_UNLABELLED_WORD_COUNT
      ? position
      : undefined;
  if (position !== 'line') return position;
  return firstAmount && isBeforeAmount(tokens, name, firstAmount) ? position : refineLinePosition(tokens, lastIndex);
}
