import type { LocalDate } from '../../calendar';
import type { AccountData } from '../../records';
import type { Query } from '../query';
import { findCategoryMeaning } from '../vocabulary/lexicon';
import { buildQuery } from './buildQuery';
import { readNames } from './readNames';
import { readPeriods } from './readPeriods';
import { readTerms } from './readTerms';
import type { Term, TermKind } from './term';

export const MAX_QUESTION_LENGTH = 200;

/** `unknownPhrases` is empty when every word is known and no measure fits them together. */
export type Reading = { isRead: true; query: Query } | { isRead: false; unknownPhrases: string[] };

function omitKinds(terms: readonly Term[], ...kinds: TermKind[]): Term[] {
  return terms.filter(({ kind }) => !kinds.includes(kind));
}

/** Outside a period, "next" asks what is due: "my next bills". */
function readNextAsDue(term: Term): Term {
  return term.kind === 'next' ? { ...term, kind: 'cue', cue: 'due' } : term;
}

function readCueAsCategory(data: AccountData, term: Term): Term {
  const meaning = term.cue && findCategoryMeaning(data.categories, term.text);
  return meaning ? { ...meaning, text: term.text } : term;
}

/** Reads `question` only when every part of it is understood. */
export function readQuestion(data: AccountData, question: string, today: LocalDate): Reading {
  if (question.length > MAX_QUESTION_LENGTH) return { isRead: false, unknownPhrases: [] };
  const words = readNames(data, readTerms(data, question, today));
  const unknownPhrases = words
    .filter(({ kind }) => kind === 'unknown' || kind === 'unsupported')
    .map(({ text }) => text);
  if (unknownPhrases.length > 0) return { isRead: false, unknownPhrases };

  const context = { data, today };
  const phrases = readPeriods(context, omitKinds(words, 'filler', 'merchantMarker'));
  const terms = omitKinds(phrases, 'since', 'until', 'this').map(readNextAsDue);
  const query =
    buildQuery(context, terms) ??
    buildQuery(
      context,
      terms.map((term) => readCueAsCategory(data, term)),
    );
  return query ? { isRead: true, query } : { isRead: false, unknownPhrases };
}
