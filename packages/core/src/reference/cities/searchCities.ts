import { z } from 'zod';

import cityRows from './cities.generated.json';
import { coordinatesSchema } from './coordinates';
import { getCityKey } from './getCityKey';

const MAX_RESULT_COUNT = 40;

export const citySchema = coordinatesSchema.extend({
  name: z.string(),
  nameAr: z.string().optional(),
  country: z.string(),
  /** The postal abbreviation of a US state. */
  state: z.string().optional(),
});
export type City = z.infer<typeof citySchema>;

/** A row is `country;state;name;nameAr;latitude;longitude;|key|key|`. Only the results of a search are parsed. */
function parseCityRow(row: string): City {
  const [country = '', state, name = '', nameAr, latitude, longitude] = row.split(';');
  const position = { latitude: Number(latitude), longitude: Number(longitude) };
  return { name, nameAr: nameAr || undefined, country, state: state || undefined, ...position };
}

/** Ranks a matching start before a matching part, then `userCountry` first, then by population (the row order). */
export function searchCities(query: string, userCountry: string): City[] {
  const key = getCityKey(query);
  return cityRows
    .filter((row) => row.includes(key, row.indexOf('|')))
    .map((row) => ({ row, rank: (row.includes(`|${key}`) ? 0 : 2) + (row.startsWith(userCountry) ? 0 : 1) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ row }) => parseCityRow(row));
}
