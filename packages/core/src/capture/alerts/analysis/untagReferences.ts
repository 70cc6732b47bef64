import { copyToken, findLabel, hasTag, type AlertToken } from '../tokens/token';

const MAX_LETTER_COUNT = 3;

function isInReference(tokens: readonly AlertToken[], token: AlertToken, index: number): boolean {
  if (token.text.length > MAX_LETTER_COUNT || token.tags.length === 0 || token.letterCase === 'none') return false;
  const isAfterDigits = token.isAttached && tokens[index - 1]?.kind === 'number';
  const isBeforeDigits = tokens[index + 1]?.kind === 'number' && tokens[index + 1]?.isAttached === true;
  return (
    (isAfterDigits || isBeforeDigits) &&
    !hasTag(token, 'digitsLink') &&
    hasTag(findLabel(tokens, isAfterDigits ? index - 1 : index), 'reference')
  );
}

/** Returns `tokens` without the tags of letters in a reference, so that "Ref ac482913" names no account. */
export function untagReferences(tokens: readonly AlertToken[]): AlertToken[] {
  return tokens.map((token, index) => (isInReference(tokens, token, index) ? copyToken(token, { tags: [] }) : token));
}
