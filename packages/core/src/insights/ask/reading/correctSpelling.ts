import type { AccountData } from '@safi/core/records';

import { findMeaning } from '../vocabulary/lexicon';
import type { Term } from './term';

/** A word of under 6 letters is often one edit from another real word: "lend" and "send". */
const CORRECTABLE_WORD = /^[a-z]{6,16}$/;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns each deletion, transposition, substitution and insertion that keeps the first letter of `word`. */
function listSingleEdits(word: string): string[] {
  return [...word].flatMap((_letter, index) => {
    const head = word.slice(0, index + 1);
    const tail = word.slice(index + 1);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.flatMap((letter) => [head + letter + tail.slice(1), head + letter + tail]),
    ];
  });
}

/** Reads an unknown English word as the only cue or category within one edit of it. A name after "at" is kept. */
export function correctSpelling(data: AccountData, term: Term, previous: Term | undefined): Term {
  const word = term.text.toLowerCase();
  if (term.kind !== 'unknown' || previous?.kind === 'merchantMarker' || !CORRECTABLE_WORD.test(word)) return term;
  const meanings = listSingleEdits(word).flatMap((edit) => findMeaning(data.categories, edit) ?? []);
  const targets = new Set(meanings.map(({ cue, id }) => cue ?? id));
  return targets.size === 1 && !targets.has(undefined) ? { ...term, ...meanings[0] } : term;
}
