import { normalizeForSearch } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

import { listInstitutions } from './directory';
import type { Institution } from './institution';

const ARABIC_ARTICLE = /^ال(?=..)/;
const IGNORED_PUNCTUATION = /[.'’]/g;

interface SearchEntry {
  institution: Institution;
  names: string[];
  /** The names and sender ids without spaces, so that "alrajhi" finds "Al Rajhi". */
  searchText: string;
}

function normalizeName(name: string): string {
  return normalizeForSearch(name).replace(IGNORED_PUNCTUATION, '').trim();
}

const getSearchEntries = createLazyGetter(() =>
  listInstitutions().map((institution): SearchEntry => {
    const { name, shortName, nameAr = name, senderIds } = institution;
    const names = [name, shortName, nameAr, ...senderIds].map(normalizeName);
    return { institution, names, searchText: names.join('\n').replaceAll(' ', '') };
  }),
);

/** Each criterion takes precedence over all later ones. */
function calculateRelevance({ institution, names }: SearchEntry, query: string, userCountry: string): number {
  const criteria = [
    institution.country === userCountry,
    names.includes(query),
    institution.senderIds.length + institution.androidPackages.length > 0,
    names.some((name) => name.startsWith(query)),
  ];
  return criteria.reduce((relevance, isMet) => relevance * 2 + Number(isMet), 0);
}

/** Returns the institutions whose names hold every word of `query`, `userCountry` first. An empty query matches all. */
export function searchInstitutions(query: string, userCountry: string): Institution[] {
  const normalizedQuery = normalizeName(query);
  const words = normalizedQuery.split(/\s+/).map((word) => word.replace(ARABIC_ARTICLE, ''));
  return getSearchEntries()
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map((entry) => ({ entry, relevance: calculateRelevance(entry, normalizedQuery, userCountry) }))
    .sort((first, second) => second.relevance - first.relevance)
    .map(({ entry }) => entry.institution);
}
