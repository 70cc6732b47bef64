import { hasAnyTag, hasTag, type AlertToken, type TokenKind, type TokenRange } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';

/** What the verbs of a sentence amount to. */
type VerbCue =
  | 'completed' // "Your purchase was approved".
  | 'posted' // The verb itself moves the money: "was debited", تم خصم.
  | 'returned' // Posted, and back to the user: "was refunded", تم رد.
  | 'planned' // "Will be debited".
  | 'negated'; // "Was not debited".

/** A tag that a sentence asserts, or what its verbs amount to. */
export type Cue = Tag | VerbCue;

export interface Sentence extends TokenRange {
  cues: Set<Cue>;
  /** What follows "if" or "for more details" reports no event. `lastIndex + 1` when the sentence has no such part. */
  disclaimerIndex: number;
}

/** How many tokens after "not" or "will" the verb may stand. */
const MAX_MODIFIER_DISTANCE = 3;

const VALUE_KINDS: readonly TokenKind[] = ['number', 'date', 'time'];
const MODIFIER_TAGS: readonly Tag[] = ['future', 'negation'];
const RETURNING_TAGS: readonly Tag[] = ['credit', 'refund', 'reversal'];
const POSTING_TAGS: readonly Tag[] = [...RETURNING_TAGS, 'debit', 'send', 'receive', 'transfer', 'withdrawal'];

function collectCues(tokens: readonly AlertToken[], firstIndex: number, endIndex: number): Set<Cue> {
  const cues = new Set<Cue>();
  let modifier: 'planned' | 'negated' | undefined;
  let modifierEndIndex = -1;
  for (let index = firstIndex; index < endIndex; index++) {
    const token = tokens[index];
    if (!token?.tags.length) continue;
    if (hasAnyTag(token, MODIFIER_TAGS)) {
      modifier = hasTag(token, 'future') ? 'planned' : 'negated';
      modifierEndIndex = index + MAX_MODIFIER_DISTANCE;
    }
    if (modifier && index <= modifierEndIndex && hasAnyTag(token, ['movement', 'success'])) {
      cues.add(modifier);
      continue;
    }
    if (
      hasAnyTag(token, POSTING_TAGS) &&
      (hasTag(token, 'past') || (index > firstIndex && hasTag(tokens[index - 1], 'success')))
    ) {
      cues.add('posted');
      if (hasAnyTag(token, RETURNING_TAGS) && !hasTag(token, 'deposit')) cues.add('returned');
    }
    for (let tagIndex = 0; tagIndex < token.tags.length; tagIndex++) cues.add(token.tags[tagIndex] as Tag);
  }
  if (cues.has('past') || (cues.has('success') && hasAnyCue(cues, ['movement', 'fee']))) cues.add('completed');
  return cues;
}

/** After a receipt's time or balance, an advertisement can start with no punctuation before it. */
function startsAdvertisement(previous: AlertToken, token: AlertToken): boolean {
  const isAfterValue = VALUE_KINDS.includes(previous.kind) || previous.currencies !== undefined;
  return isAfterValue && token.kind === 'word' && hasTag(token, 'promotion');
}

/** The tokenizer takes the last full stop of "90 ج.م." for part of the abbreviation. */
function isFullStopAfterAmount(tokens: readonly AlertToken[], index: number): boolean {
  return (
    tokens[index]?.text === '.' && tokens[index - 1]?.currencies !== undefined && tokens[index - 2]?.kind === 'number'
  );
}

/** Splits `tokens` into sentences and lines, each with its cues. */
export function readSentences(tokens: readonly AlertToken[]): Sentence[] {
  const sentences: Sentence[] = [];
  let firstIndex = 0;
  let hasClosingField = false;
  tokens.forEach((token, lastIndex) => {
    hasClosingField ||= token.kind === 'time' || hasTag(token, 'balance');
    const next = tokens[lastIndex + 1];
    const isReceiptEnd =
      hasClosingField && next && (startsAdvertisement(token, next) || isFullStopAfterAmount(tokens, lastIndex));
    if (next && token.kind !== 'break' && !isReceiptEnd) return;
    hasClosingField = false;
    let disclaimerIndex = firstIndex;
    while (disclaimerIndex <= lastIndex && !hasTag(tokens[disclaimerIndex], 'disclaimer')) disclaimerIndex++;
    sentences.push({
      firstIndex,
      lastIndex,
      disclaimerIndex,
      cues: collectCues(tokens, firstIndex, disclaimerIndex),
    });
    firstIndex = lastIndex + 1;
  });
  return sentences;
}

export function mergeCues(sentences: readonly Sentence[]): Set<Cue> {
  if (sentences.length === 1 && sentences[0]) return sentences[0].cues;
  const cues = new Set<Cue>(sentences[0]?.cues);
  for (const sentence of sentences.slice(1)) sentence.cues.forEach((cue) => cues.add(cue));
  return cues;
}

export function hasAnyCue(cues: ReadonlySet<Cue>, candidates: readonly Cue[]): boolean {
  for (let index = 0; index < candidates.length; index++) {
    if (cues.has(candidates[index] as Cue)) return true;
  }
  return false;
}

export function isAdvertisement({ cues }: Sentence): boolean {
  return cues.has('promotion') && !cues.has('completed');
}
