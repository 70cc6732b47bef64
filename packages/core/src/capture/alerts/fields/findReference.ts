import type { TextSpan } from '@safi/core/language';

import { findLabel, getRangeSpan, hasTag, joinTokens, type AlertToken } from '../tokens/token';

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
    const range = { firstIndex, lastIndex };
    if (REFERENCE.test(joinTokens(tokens, range))) return getRangeSpan(tokens, range);
  }
  return undefined;
}
