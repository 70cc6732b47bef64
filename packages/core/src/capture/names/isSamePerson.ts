import { normalizeForSearch } from '@safi/core/language';

import { areHomophones } from './areHomophones';
import { isFullName, listNameWords } from './compareNames';

/** "Abdelrahman", "Abdul Rahman" and "Abd El Rahman" are one name. */
const COMPOUND_PREFIX = /\babd(?:[aeou]l)?|عبد/g;
const ATTACHED_ARTICLE = /^(?:al|el|ال)(?=.{3})/;
/** "Abdullah" loses the article of this word with its prefix. */
const ALLAH = /الله/g;
const INITIAL = /\b[a-z]\b/;

function listNameParts(name: string): string[] {
  const separatedName = normalizeForSearch(name).replace(COMPOUND_PREFIX, 'abd ').replace(ALLAH, 'lah');
  return listNameWords(separatedName).map((word) => word.replace(ATTACHED_ARTICLE, ''));
}

function isSubsequence(parts: string[], longerParts: string[]): boolean {
  let matchCount = 0;
  for (const part of longerParts) if (areHomophones(part, parts[matchCount] ?? '')) matchCount += 1;
  return matchCount >= parts.length;
}

/** True for "J Smith" or "Smith J" as an abbreviation of "John Smith". */
export function isAbbreviation(name = '', fullName = ''): boolean {
  const initial = INITIAL.exec(normalizeForSearch(name))?.[0];
  const words = listNameWords(fullName);
  return isFullName(fullName) && initial === words[0]?.[0] && listNameWords(name).join() === words.at(-1);
}

export function hasSameFirstName(first = '', second = ''): boolean {
  const [[firstName], [otherFirstName]] = [listNameParts(first), listNameParts(second)];
  return firstName !== undefined && otherFirstName !== undefined && areHomophones(firstName, otherFirstName);
}

/** Compares two names by sound, in Latin or Arabic script. Either may omit parts, but a first name alone is too little. */
export function isSamePerson(first = '', second = ''): boolean {
  if (!isFullName(first) || !isFullName(second)) return isAbbreviation(first, second) || isAbbreviation(second, first);
  const [firstParts, secondParts] = [listNameParts(first), listNameParts(second)];
  return (
    hasSameFirstName(first, second) &&
    (isSubsequence(firstParts, secondParts) || isSubsequence(secondParts, firstParts))
  );
}
