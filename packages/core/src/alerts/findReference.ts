import type { TextSpan } from '../text';
import { findLabel, getRangeSpan, hasTag, type AlertToken } from './token';

const MAX_REFERENCE_TOKEN_COUNT = 6;
const REFERENCE = /^(?=.*\d)[a-z\d-]{4,40}$/;

function isReferencePart(token: AlertToken | undefined): boolean {
  return token !== undefined && /^[a-z\d-]/.test(token.text);
}

/** Returns the span of the bank's reference number. */
export function findReference(tokens: readonly AlertToken[]): TextSpan | undefined {
  const labelIndex = tokens.findIndex((token) => hasTag(token, 'reference'));
  if (labelIndex < 0) return undefined;
  for (let firstIndex = labelIndex + 1; hasTag(findLabel(tokens, firstIndex), 'reference'); firstIndex++) {
    let lastIndex = firstIndex;
    while (
      lastIndex - firstIndex < MAX_REFERENCE_TOKEN_COUNT &&
      tokens[lastIndex + 1]?.isAttached &&
      isReferencePart(tokens[lastIndex + 1])
    )
      lastIndex++;
    const text = tokens
      .slice(firstIndex, lastIndex + 1)
      .map((token) => token.text)
      .join('');
    if (REFERENCE.test(text)) return getRangeSpan(tokens, { firstIndex, lastIndex });
  }
  return undefined;
}
