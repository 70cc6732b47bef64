import { normalizeForSearch } from '@safi/core/language';
import { createLazyGetter, memoizeByText } from '@safi/core/primitives';

import { listInstitutions } from './directory';
import type { Institution } from './institution';

const IGNORED_SENDER_CHARACTERS = /[\s_+()-]/g;
/** A country code or a leading zero: whatever precedes the last nine digits of a number. */
const DIALING_PREFIX = /^[0-9]+(?=[0-9]{9}$)/;

/** Returns the compared form: "BanK-AlAhly" and "Bank AlAhly" are equal, as are 01001234567 and +201001234567. */
export const getSenderKey = memoizeByText((sender): string =>
  normalizeForSearch(sender).replace(IGNORED_SENDER_CHARACTERS, '').replace(DIALING_PREFIX, ''),
);

function indexInstitutions(listSenders: (institution: Institution) => readonly string[]): Map<string, Institution[]> {
  const index = new Map<string, Institution[]>();
  for (const institution of listInstitutions()) {
    for (const key of new Set(listSenders(institution).map(getSenderKey))) {
      index.set(key, [...(index.get(key) ?? []), institution]);
    }
  }
  return index;
}

const getSenderIndex = createLazyGetter(() =>
  indexInstitutions(({ senderIds, androidPackages }) => [...senderIds, ...androidPackages]),
);
const getNameIndex = createLazyGetter(() =>
  indexInstitutions(({ name, shortName, nameAr }) => (nameAr ? [name, shortName, nameAr] : [name, shortName])),
);

/**
 * Identifies `sender`: a sender id, an Android package, or an institution's exact name. `userCountry` wins a tie.
 * Outside `userCountry` a name counts only for a known app, because many bank names repeat across countries.
 */
export function findInstitution(sender: string, userCountry: string): Institution | undefined {
  const key = getSenderKey(sender);
  if (key === '') return undefined;

  const senderMatches = getSenderIndex().get(key) ?? [];
  const localSenderMatch = senderMatches.find(({ country }) => country === userCountry);
  if (localSenderMatch) return localSenderMatch;

  const nameMatches = getNameIndex().get(key) ?? [];
  return (
    nameMatches.find(({ country }) => country === userCountry) ??
    senderMatches[0] ??
    nameMatches.find(({ androidPackages }) => androidPackages.length > 0)
  );
}
