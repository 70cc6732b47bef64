import { hasAnyTag, hasTag, type AlertToken, type TokenRange } from './token';
import { MOVEMENT_TAGS, type Tag } from './vocabulary/tags';

/**
 * A tag that a sentence asserts, or what its verbs amount to: a movement is `completed` ("was debited", تم خصم),
 * `planned` ("will be debited") or `negated` ("was not debited").
 */
export type Cue = Tag | 'movement' | 'completed' | 'planned' | 'negated';

export interface Sentence extends TokenRange {
  cues: Set<Cue>;
  /** What follows "if" or "for more details" reports no event. `lastIndex + 1` when the sentence has no such part. */
  disclaimerIndex: number;
}

/** How many tokens after "not" or "will" the verb may stand. */
const MAX_MODIFIER_DISTANCE = 3;

function collectCues(tokens: readonly AlertToken[]): Set<Cue> {
  const cues = new Set<Cue>();
  let modifier: 'planned' | 'negated' | undefined;
  let modifierEndIndex = -1;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (!token?.tags.length) continue;
    if (hasTag(token, 'future') || hasTag(token, 'negation')) {
      modifier = hasTag(token, 'future') ? 'planned' : 'negated';
      modifierEndIndex = index + MAX_MODIFIER_DISTANCE;
    }
    const isMovement = hasAnyTag(token, MOVEMENT_TAGS);
    if (modifier && index <= modifierEndIndex && (isMovement || hasTag(token, 'success'))) {
      cues.add(modifier);
      continue;
    }
    if (isMovement) cues.add('movement');
    token.tags.forEach((tag) => cues.add(tag));
  }
  if (cues.has('past') || (cues.has('success') && cues.has('movement'))) cues.add('completed');
  return cues;
}

/** Splits `tokens` into sentences and lines, each with its cues. */
export function readSentences(tokens: readonly AlertToken[]): Sentence[] {
  const sentences: Sentence[] = [];
  let firstIndex = 0;
  tokens.forEach((token, lastIndex) => {
    if (token.kind !== 'break' && lastIndex < tokens.length - 1) return;
    let disclaimerIndex = firstIndex;
    while (disclaimerIndex <= lastIndex && !hasTag(tokens[disclaimerIndex], 'disclaimer')) disclaimerIndex++;
    sentences.push({
      firstIndex,
      lastIndex,
      disclaimerIndex,
      cues: collectCues(tokens.slice(firstIndex, disclaimerIndex)),
    });
    firstIndex = lastIndex + 1;
  });
  return sentences;
}

export function mergeCues(sentences: readonly Sentence[]): Set<Cue> {
  const cues = new Set<Cue>();
  for (const sentence of sentences) sentence.cues.forEach((cue) => cues.add(cue));
  return cues;
}

export function hasAnyCue(cues: ReadonlySet<Cue>, candidates: readonly Cue[]): boolean {
  return candidates.some((cue) => cues.has(cue));
}

export function isAdvertisement({ cues }: Sentence): boolean {
  return cues.has('promotion') && !cues.has('completed');
}
