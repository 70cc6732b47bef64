import { copyToken, hasAnyTag, hasTag, isUnknownWord, type AlertToken } from '../tokens/token';
import { ARABIC_PURPOSE_WORD, FUNCTION_WORDS } from '../vocabulary/functionWords';

const { toPrefix } = FUNCTION_WORDS;
const INVISIBLE_MARKS = '\\p{Cf}*';
/** A tatweel marks the letter as a word of its own. */
const MARKED_PREFIX = new RegExp(`^${toPrefix}${INVISIBLE_MARKS}ـ+${INVISIBLE_MARKS}`, 'u');
/** A second ل is the rest of the article. */
const UNMARKED_PREFIX = new RegExp(`^(${toPrefix}${INVISIBLE_MARKS}){1,2}`, 'u');

function isAfterPaidAmount(tokens: readonly AlertToken[], index: number): boolean {
  if (!tokens[index - 1]?.currencies) return false;
  return hasAnyTag(
    tokens.find((token) => hasTag(token, 'movement')),
    ['payment', 'send', 'transfer'],
  );
}

/** Returns the length in `source` of the preposition that starts the token at `index`, or 0. */
function getPrefixLength(source: string, tokens: readonly AlertToken[], token: AlertToken, index: number): number {
  if (token.text[0] !== toPrefix || !(isUnknownWord(token) || hasTag(token, 'business'))) return 0;
  const word = source.slice(token.start, token.end);
  const canBePayee = isAfterPaidAmount(tokens, index) && !ARABIC_PURPOSE_WORD.test(token.text);
  return (MARKED_PREFIX.exec(word) ?? (canBePayee ? UNMARKED_PREFIX.exec(word) : null))?.[0].length ?? 0;
}

/** Splits the preposition ل from a name that it is joined to: لـجرير, دفع 50 جنيه لكارفور. */
export function splitToPrefixes(source: string, tokens: readonly AlertToken[]): readonly AlertToken[] {
  if (!source.includes(toPrefix)) return tokens;
  const splitTokens: AlertToken[] = [];
  tokens.forEach((token, index) => {
    const start = token.start + getPrefixLength(source, tokens, token, index);
    if (start === token.start) splitTokens.push(token);
    else
      splitTokens.push(
        copyToken(token, { text: toPrefix, end: start, tags: ['to'] }),
        copyToken(token, { text: token.text.slice(1), start, isAttached: true }),
      );
  });
  return splitTokens;
}
