import { getPhraseKey, parseTermList, type TermList } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';
import { memoizeByPartition, type Category } from '@safi/core/records';
import { listCategories } from '@safi/core/reference';

import type { TimeUnit } from '../query';
import type { TermKind, TermMeaning } from '../reading/term';
import { CATEGORY_SYNONYMS } from './categories';
import { CUE_PHRASES, type Cue } from './cues';
import { GRAMMAR_PHRASES, UNIT_PHRASES } from './grammar';

/** The article and the prepositions that Arabic attaches to a word, with what replaces each. */
const ARABIC_PREFIXES: readonly (readonly [prefix: RegExp, replacement: string])[] = [
  [/^(?:[بعف]ال|لل)(?=..)/, 'ال'],
  [/^(?:[بعف]?ال|لل)(?=..)/, ''],
  [/^[بل](?=...)/, ''],
];

type Entry = [phraseKey: string, meaning: TermMeaning];

function listEntries(lists: Partial<Record<string, TermList>>, getMeaning: (name: string) => TermMeaning): Entry[] {
  return Object.entries(lists).flatMap(([name, phrases = '']) =>
    parseTermList(phrases).map((phrase): Entry => [getPhraseKey(phrase), getMeaning(name)]),
  );
}

const getBuiltInMeanings = createLazyGetter(
  () =>
    new Map([
      ...listEntries(GRAMMAR_PHRASES, (kind) => ({ kind: kind as TermKind })),
      ...listEntries(CUE_PHRASES, (cue) => ({ kind: 'cue', cue: cue as Cue })),
      ...Object.entries(UNIT_PHRASES).flatMap(([unit, lists]) =>
        listEntries(lists, (kind) => ({ kind: kind as TermKind, unit: unit as TimeUnit })),
      ),
    ]),
);

/** The user's own category names replace the synonyms. */
const getCategoryMeanings = memoizeByPartition(
  (categories: readonly Category[]) =>
    new Map([
      ...listEntries(CATEGORY_SYNONYMS, (id) => ({ kind: 'category', id })),
      ...listCategories({ categories }).flatMap(({ id, name, nameAr }) =>
        [name, nameAr].map((phrase): Entry => [getPhraseKey(phrase), { kind: 'category', id }]),
      ),
    ]),
);

export function findMeaning(categories: readonly Category[], phraseKey: string): TermMeaning | undefined {
  return getBuiltInMeanings().get(phraseKey) ?? getCategoryMeanings(categories).get(phraseKey);
}

/** Returns `phraseKey` without each Arabic prefix that it may start with. */
export function listStems(phraseKey: string): string[] {
  return ARABIC_PREFIXES.filter(([prefix]) => prefix.test(phraseKey)).map(([prefix, replacement]) =>
    phraseKey.replace(prefix, replacement),
  );
}

/** For a word that is both a cue and the name of a category, such as "bills". */
export function findCategoryMeaning(categories: readonly Category[], text: string): TermMeaning | undefined {
  const phraseKey = getPhraseKey(text);
  return [phraseKey, ...listStems(phraseKey)].map((key) => getCategoryMeanings(categories).get(key)).find(Boolean);
}
