import { copyToken, hasAnyTag, hasTag, joinTokens, type AlertToken } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
import type { NameMention, NamePosition } from './nameMention';

/** Words here can also be a heading or the kind of transaction. */
const INDEFINITE_POSITIONS: readonly NamePosition[] = [
  'line',
  'for',
  'by',
  'afterAmount',
  'afterCard',
  'afterKind',
  'beforeKind',
  'business',
  'field',
  'descriptor',
];
/** Some banks state the kind of transaction only in the merchant field: "at NBE ATM12". */
const RETAINED_TAGS: readonly Tag[] = ['atm', 'branch', 'salary', 'savingsPot', 'possibleRefund'];

function isOnlyPartOfName(token: AlertToken, index: number, name: NameMention): boolean {
  // "At Pension Roma" is a hotel.
  if (hasTag(token, 'salary') && name.position === 'at' && name.lastIndex > name.firstIndex) return true;
  if (hasAnyTag(token, RETAINED_TAGS) || (index === name.lastIndex && hasTag(token, 'transfer'))) return false;
  if (!INDEFINITE_POSITIONS.includes(name.position)) return true;
  return !hasTag(token, 'movement') && (token.letterCase === 'upper' || hasAnyTag(token, ['future', 'negation']));
}

/** Returns the first line if it repeats one of `names`, as a notification's title does. */
function findRepeatingTitle(tokens: readonly AlertToken[], names: readonly NameMention[]): NameMention[] {
  const lastIndex = tokens.findIndex(({ kind }) => kind === 'break') - 1;
  const title: NameMention = { position: 'at', firstIndex: 0, lastIndex };
  const isRepeated = names.some(
    (name) =>
      name.firstIndex > lastIndex &&
      name.lastIndex - name.firstIndex === lastIndex &&
      joinTokens(tokens, name) === joinTokens(tokens, title),
  );
  return isRepeated ? [title] : [];
}

/** Returns `tokens` without the tags of words inside names, so that "at FREE ZONE CAFE" is not a promotion. */
export function untagNames(tokens: readonly AlertToken[], names: readonly NameMention[]): AlertToken[] {
  const untaggedTokens = [...tokens];
  for (const name of [...names, ...findRepeatingTitle(tokens, names)]) {
    for (let index = name.firstIndex; index <= name.lastIndex; index++) {
      const token = tokens[index];
      if (token?.tags.length && isOnlyPartOfName(token, index, name))
        untaggedTokens[index] = copyToken(token, { tags: [] });
    }
  }
  return untaggedTokens;
}
