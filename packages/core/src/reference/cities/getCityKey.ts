import { normalizeForSearch } from '@safi/core/language';

const LATIN_ARTICLE = /(?:^|\s)(?:a[ldnrstz]|ash|el)[\s-]/g;
const ARABIC_ARTICLE = /(?:^|\s)ال/g;
const NON_LETTERS = /\P{L}/gu;

/** Returns `name` without case, accents, articles and spaces: "Al-Manşūrah" and "mansurah" have one key. */
export function getCityKey(name: string): string {
  return normalizeForSearch(name).replace(LATIN_ARTICLE, '').replace(ARABIC_ARTICLE, '').replace(NON_LETTERS, '');
}
