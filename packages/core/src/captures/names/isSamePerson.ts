import { normalizeForSearch } from '../../text';
import { getPhoneticKey } from '../../transactions/list/transliteration';
import { isFullName, listNameWords } from './compareNames';

/** "Abdelrahman", "Abdul Rahman" and "Abd El Rahman" are one name. */
const COMPOUND_PREFIX = /\babd(?:[aeou]l)?|عبد/g;
const ATTACHED_ARTICLE = /^(?:al|el|ال)(?=.{3})/;
/** "Abdullah" loses the article of this word with its prefix. */
const ALLAH = /الله/g;
const INITIAL = /\b[a-z]\b/;

function listPhoneticKeys(name: string): string[] {
  const separatedName = normalizeForSearch(name).replace(COMPOUND_PREFIX, 'abd ').replace(ALLAH, 'lah');
  return listNameWords(separatedName).map((word) => getPhoneticKey(word.replace(ATTACHED_ARTICLE, '')));
}

function isSubsequence(keys: string[], longerKeys: string[]): boolean {
  let matchCount = 0;
  for (const key of longerKeys) if (key === keys[matchCount]) matchCount += 1;
  return matchCount === keys.length;
}

/** True for "J Smith" or "Smith J" as an abbreviation of "John Smith". */
function isAbbreviation(name: string, fullName: string): boolean {
  const initial = INITIAL.exec(normalizeForSearch(name))?.[0];
  const words = listNameWords(fullName);
  return isFullName(fullName) && initial === words[0]?.[0] && listNameWords(name).join() === words.at(-1);
}

/** Compares two names by sound, in Latin or Arabic script. Either may omit parts, but a first name alone is too little. */
export function isSamePerson(first = '', second = ''): boolean {
  if (!isFullName(first) || !isFullName(second)) return isAbbreviation(first, second) || isAbbreviation(second, first);
  const [firstKeys, secondKeys] = [listPhoneticKeys(first), listPhoneticKeys(second)];
  return (
    firstKeys[0] === secondKeys[0] && (isSubsequence(firstKeys, secondKeys) || isSubsequence(secondKeys, firstKeys))
  );
}
