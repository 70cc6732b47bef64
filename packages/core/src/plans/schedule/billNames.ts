import { createKeySet, splitIntoTokens } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

import { BILL_MARKER_WORDS, BILL_SYNONYMS, GENERIC_BILL_WORDS, UNAMBIGUOUS_BILL_SUBJECTS } from './billWords';

const getGenericWords = createLazyGetter(() => createKeySet(GENERIC_BILL_WORDS));
const getMarkerWords = createLazyGetter(() => createKeySet(BILL_MARKER_WORDS));

const getSubjectByWord = createLazyGetter(
  () =>
    new Map(
      Object.entries(BILL_SYNONYMS).flatMap(([subject, synonyms]) =>
        [...createKeySet(synonyms)].map((word) => [word, subject]),
      ),
    ),
);

/** Returns "Water" for "Water bill". A name with only generic words is returned whole. */
export function omitGenericBillWords(name: string): string {
  const isGeneric = (word: string): boolean => getGenericWords().has(splitIntoTokens(word).join(''));
  const words = name.split(' ').filter((word) => !isGeneric(word));
  return words.length > 0 ? words.join(' ') : name;
}

function listSubjectWords(name: string): string[] {
  return splitIntoTokens(omitGenericBillWords(name)).map((word) => getSubjectByWord().get(word) ?? word);
}

/** True when every word of `name` is in `billName`, in either language: "النت" names "WE Internet". */
export function isNameOfBill(name: string, billName: string): boolean {
  const words = listSubjectWords(name);
  const billWords = listSubjectWords(billName);
  return words.length > 0 && words.every((word) => billWords.includes(word));
}

/** True when `name` cannot be that of a one-off purchase: "Rent" and "Water bill", but not "Water" or "Uber". */
export function isUnambiguousBillName(name: string): boolean {
  return (
    splitIntoTokens(name).some((word) => getMarkerWords().has(word)) ||
    listSubjectWords(name).some((word) => UNAMBIGUOUS_BILL_SUBJECTS.includes(word))
  );
}
