import { createLazyGetter } from '@safi/core/primitives';

import { DIRECTORY_BY_COUNTRY } from './data';
import { INSTITUTION_KINDS, type CountryDirectory, type Institution } from './institution';

function expandDirectory(country: string, directory: CountryDirectory): Institution[] {
  return INSTITUTION_KINDS.flatMap((kind) =>
    (directory[kind] ?? []).map((entry) => ({
      shortName: entry.name,
      senderIds: [],
      androidPackages: [],
      ...entry,
      country,
      kind,
    })),
  );
}

export const listInstitutions = createLazyGetter((): readonly Institution[] =>
  Object.entries(DIRECTORY_BY_COUNTRY).flatMap(([country, directory]) => expandDirectory(country, directory)),
);

const getIdIndex = createLazyGetter(
  () => new Map(listInstitutions().map((institution) => [institution.id, institution])),
);

export function getInstitution(id: string | undefined): Institution | undefined {
  return id === undefined ? undefined : getIdIndex().get(id);
}
