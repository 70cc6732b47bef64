import type { TextSpan } from '@safi/core/language';

import { HEADING_WORDS } from '../vocabulary/headingWords';
import type { Tag } from '../vocabulary/tags';

/** A `mask` is a partly hidden number or an IBAN, a `code` mixes letters and digits, a `break` ends a sentence or line. */
export type TokenKind = 'word' | 'number' | 'mask' | 'code' | 'date' | 'time' | 'url' | 'symbol' | 'break';

/** `start` and `end` refer to the original text. */
export interface AlertToken extends TextSpan {
  kind: TokenKind;
  /** Normalized. */
  text: string;
  /** No space separates it from the previous token. */
  isAttached: boolean;
  /** `none` for anything but a Latin word. */
  letterCase: 'upper' | 'title' | 'lower' | 'none';
  tags: readonly Tag[];
  /** The ISO codes that the token can denote. */
  currencies: readonly string[] | undefined;
}

/** A range of token indexes. Both ends are inclusive. */
export interface TokenRange {
  firstIndex: number;
  lastIndex: number;
}

/** Use it instead of a spread, which gives the copy another hidden class and so slows every read of a token. */
export function copyToken(token: AlertToken, changes: Partial<AlertToken>): AlertToken {
  const { kind, text, start, end, isAttached, letterCase, tags, currencies } = token;
  return Object.assign({ kind, text, start, end, isAttached, letterCase, tags, currencies }, changes);
}

// The tag tests run hundreds of times per alert, and V8 inlines a loop but not `includes`.
export function hasTag(token: AlertToken | undefined, tag: Tag): boolean {
  if (!token) return false;
  const { tags } = token;
  for (let index = 0; index < tags.length; index++) {
    if (tags[index] === tag) return true;
  }
  return false;
}

export function hasAnyTag(token: AlertToken | undefined, candidates: readonly Tag[]): boolean {
  if (!token) return false;
  const { tags } = token;
  for (let index = 0; index < tags.length; index++) {
    for (let candidateIndex = 0; candidateIndex < candidates.length; candidateIndex++)
      if (candidates[candidateIndex] === tags[index]) return true;
  }
  return false;
}

/** Returns the first of `candidates` that `token` has. */
export function findTag<Candidate extends Tag>(
  token: AlertToken | undefined,
  candidates: readonly Candidate[],
): Candidate | undefined {
  if (!token?.tags.length) return undefined;
  for (let index = 0; index < candidates.length; index++) {
    if (hasTag(token, candidates[index] as Tag)) return candidates[index];
  }
  return undefined;
}

const FILLER_TAGS: readonly Tag[] = ['link', 'digitsLink'];
const MAX_FILLER_COUNT = 5;

function isFiller(token: AlertToken | undefined): boolean {
  return token?.kind === 'symbol' || hasAnyTag(token, FILLER_TAGS);
}

/** Returns the token that labels the value at `index`: the one before it, past fillers such as ":", "is" and "no.". */
export function findLabel(tokens: readonly AlertToken[], index: number): AlertToken | undefined {
  if (index < 1) return undefined;
  const isAloneOnLine = tokens[index - 1]?.text === '\n' && (tokens[index + 1]?.text ?? '\n') === '\n';
  let labelIndex = isAloneOnLine ? index - 2 : index - 1;
  while (index - labelIndex <= MAX_FILLER_COUNT && isFiller(tokens[labelIndex])) labelIndex--;
  return tokens[labelIndex];
}

export function getRangeSpan(tokens: readonly AlertToken[], range: TokenRange): TextSpan {
  return { start: tokens[range.firstIndex]?.start ?? 0, end: tokens[range.lastIndex]?.end ?? 0 };
}

export function isInRange({ firstIndex, lastIndex }: TokenRange, index: number): boolean {
  return index >= firstIndex && index <= lastIndex;
}

export function collectIndexes(ranges: readonly TokenRange[]): Set<number> {
  const indexes = new Set<number>();
  for (const { firstIndex, lastIndex } of ranges) {
    for (let index = firstIndex; index <= lastIndex; index++) indexes.add(index);
  }
  return indexes;
}

export function joinTokens(tokens: readonly AlertToken[], { firstIndex, lastIndex }: TokenRange): string {
  let text = '';
  for (let index = firstIndex; index <= lastIndex; index++) text += tokens[index]?.text ?? '';
  return text;
}

export function isCapitalized(token: AlertToken | undefined): boolean {
  return token?.letterCase === 'upper' || token?.letterCase === 'title';
}

/** True when the whole text is in capitals, so that capitals do not mark a name. */
export function isAllCapitals(tokens: readonly AlertToken[]): boolean {
  return tokens.every(({ kind, letterCase }) => kind !== 'word' || letterCase === 'upper');
}

export function isUnknownWord(token: AlertToken | undefined): boolean {
  return token?.kind === 'word' && token.tags.length === 0 && !token.currencies;
}

/** True for a capitalized word that the vocabulary does not know. */
export function isProperNoun(token: AlertToken | undefined): boolean {
  return isCapitalized(token) && isUnknownWord(token);
}

/** True for a word that is neither capitalized, nor in the vocabulary, nor one of `HEADING_WORDS`. */
export function isUnknownCommonWord(token: AlertToken | undefined): boolean {
  return isUnknownWord(token) && !isCapitalized(token) && !HEADING_WORDS.has(token?.text ?? '');
}

const DECIMAL_ENDING = /[.,]\d{1,3}$/;

export function hasDecimals(token: AlertToken | undefined): boolean {
  return token !== undefined && DECIMAL_ENDING.test(token.text);
}

export function isPhoneNumber(token: AlertToken | undefined): boolean {
  return token?.kind === 'number' && /^(0\d{8,14}|(2[01]|9[67]|7)\d{8,11})$/.test(token.text);
}
