import { normalizeForSearch } from '@safi/core/language';
import { memoizeByText } from '@safi/core/primitives';

import { areHomophones, canStartWord } from './areHomophones';
import { GENERIC_NAME_WORDS } from './genericNameWords';

/**
 * - `same`: the first name and at least one more part agree, and none disagrees.
 * - `compatible`: no part disagrees, but there is only a first name, or only its initial.
 * - `namesake`: the first names agree and another part does not.
 */
export type PersonRelation = 'same' | 'compatible' | 'namesake' | 'different';

interface NamePart {
  letters: string;
  /** An initial, or the visible start of a masked word. */
  isPrefix: boolean;
}

/** "Abdelrahman", "Abdul Rahman" and "Abd El Rahman" are one name. */
const COMPOUND_PREFIX = /\babd(?:[aeou]l)?|عبد/g;
const ATTACHED_ARTICLE = /^(?:al|el|ال)(?=.{3})/;
/** "Abdullah" loses the article of this word with its prefix. */
const ALLAH = /الله/g;
const MASK = /[*•#]+|x{2,}/g;
const PART = /\p{L}[\p{L}*]*/gu;
const NON_LETTERS = /\P{L}+/gu;

const listNameParts = memoizeByText((name): NamePart[] => {
  const separatedName = normalizeForSearch(name).replace(COMPOUND_PREFIX, 'abd ').replace(ALLAH, 'lah');
  return (separatedName.replace(MASK, '*').match(PART) ?? [])
    .filter((word) => !GENERIC_NAME_WORDS.has(word))
    .map((word) => ({ letters: word.split('*')[0] ?? word, isPrefix: word.length === 1 || word.includes('*') }));
});

function omitArticle({ letters }: NamePart): string {
  return letters.replace(ATTACHED_ARTICLE, '');
}

function areSameParts(first: NamePart | undefined, second: NamePart | undefined): boolean {
  if (!first || !second) return false;
  if (!first.isPrefix && !second.isPrefix) return areHomophones(omitArticle(first), omitArticle(second));
  const [prefix, word] = first.isPrefix ? [first, second] : [second, first];
  return canStartWord(prefix.letters, word.letters) || canStartWord(prefix.letters, omitArticle(word));
}

function isSubsequence(parts: NamePart[], longerParts: NamePart[]): boolean {
  let matchCount = 0;
  for (const part of longerParts) if (areSameParts(part, parts[matchCount])) matchCount += 1;
  return matchCount >= parts.length;
}

/** Either name may omit parts other than the first: a child's name contains the father's. */
function compareParts(first: NamePart[], second: NamePart[]): PersonRelation {
  if (!areSameParts(first[0], second[0])) return 'different';
  const hasFirstNames = !first[0]?.isPrefix && !second[0]?.isPrefix;
  if (!isSubsequence(first, second) && !isSubsequence(second, first)) return hasFirstNames ? 'namesake' : 'different';
  return hasFirstNames && first.length > 1 && second.length > 1 ? 'same' : 'compatible';
}

/** Splits the letters of a handle such as "mahassan71@bank" at the words and initials of `nameParts`. */
function splitHandle(handle: string, nameParts: NamePart[]): NamePart[] {
  let rest = normalizeForSearch(handle.slice(0, handle.indexOf('@')) || handle).replace(NON_LETTERS, '');
  const parts: NamePart[] = [];
  for (const namePart of nameParts) {
    const starts = [...rest].map((_letter, index) => ({ letters: rest.slice(0, index + 1), isPrefix: index === 0 }));
    const part =
      starts.find(({ letters }) => letters === namePart.letters) ??
      starts.findLast((start) => areSameParts(start, namePart));
    if (!part) continue;
    parts.push(part);
    rest = rest.slice(part.letters.length);
  }
  return rest === '' ? parts : [...parts, { letters: rest, isPrefix: false }];
}

/** Reads "Hassan Mona A" as "Mona A Hassan". */
function moveFamilyNameLast(parts: NamePart[]): NamePart[] {
  return [...parts.slice(1), ...parts.slice(0, 1)];
}

function listComparedParts(name: string, otherName: string): NamePart[] {
  return name.includes('@') ? splitHandle(name, listNameParts(otherName)) : listNameParts(name);
}

const compareNamePair = memoizeByText((namePair): PersonRelation => {
  const [first = '', second = ''] = namePair.split('\0');
  const [firstParts, secondParts] = [listComparedParts(first, second), listComparedParts(second, first)];
  const relation = compareParts(firstParts, secondParts);
  if (relation !== 'different') return relation;
  if (areSameParts(firstParts[0], secondParts.at(-1))) return compareParts(moveFamilyNameLast(firstParts), secondParts);
  return areSameParts(secondParts[0], firstParts.at(-1))
    ? compareParts(firstParts, moveFamilyNameLast(secondParts))
    : relation;
});

/** Compares two names by sound, in Latin or Arabic script. Either may be masked, initialled or a payment handle. */
export function comparePersons(first = '', second = ''): PersonRelation {
  return compareNamePair(`${first}\0${second}`);
}

/** True for the `same` person with so much of the name that a stranger is unlikely: three parts, or two whole names. */
export function isUnambiguousPerson(first: string, second: string): boolean {
  if (comparePersons(first, second) !== 'same') return false;
  const partLists = [listComparedParts(first, second), listComparedParts(second, first)];
  return (
    partLists.every(({ length }) => length > 2) ||
    partLists.every((parts) => parts.length === 2 && parts.every(({ isPrefix }) => !isPrefix))
  );
}
