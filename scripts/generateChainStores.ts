// Writes the chain store table of @safi/core/merchants. Usage: see docs/data.md.
import { splitIntoTokens } from '@safi/core/language';
import { groupBy } from '@safi/core/primitives';
import { listInstitutions, type BuiltInCategoryId } from '@safi/core/reference';
import { join } from 'node:path';

import { readJsonFile, writeGeneratedTable } from './generatedTable';

interface Brand {
  id: string;
  locationSet: { include: unknown[] };
  tags: Record<string, string>;
}

/** Patterns for the OpenStreetMap tag of a brand. The first match wins. */
const CATEGORY_PATTERNS: [BuiltInCategoryId, RegExp][] = [
  ['food', /\/(fast_food|restaurant|cafe|ice_cream|pub|bar|bakery|pastry|confectionery|chocolate)$/],
  ['groceries', /\/(supermarket|convenience|frozen_food|wholesale|butcher|greengrocer)$/],
  ['fuel', /\/(fuel|charging_station)$/],
  ['transport', /\/(car|car_repair|car_parts|car_wash|car_rental|tyres|parking)$/],
  ['health', /\/(pharmacy|chemist|optician|hearing_aids|dentist|doctors|clinic|hospital|laboratory|fitness_centre)$/],
  ['education', /\/(school|prep_school|language_school|kindergarten|childcare)$/],
  ['entertainment', /\/(cinema|theme_park|bowling_alley|amusement_arcade|trampoline_park)$/],
  ['travel', /\/(hotel|motel|hostel|travel_agency)$/],
  ['personal', /\/(hairdresser|beauty|cosmetics|perfumery|massage|dry_cleaning|laundry)$/],
  ['bills', /\/(telecommunication|insurance)$/],
  ['gifts', /\/(gift|florist)$/],
  ['shopping', /\/(clothes|shoes|bag|jewelry|watches|fashion_accessories|department_store|variety_store|sports)$/],
  ['shopping', /\/(electronics|furniture|bed|houseware|doityourself|hardware|books|toys|baby_goods|outdoor|pet)$/],
];
const NAME_TAGS = ['name', 'name:en', 'name:ar', 'brand'];
const WORLDWIDE_REGION = '001';
const MIN_SINGLE_TOKEN_LENGTH = 5;
const LATIN_OR_ARABIC_NAME = /^(?=.*[^\d ])[a-z\d \u0621-\u064a]+$/;

const [brandDirectory, wordDirectory] = process.argv.slice(2);
if (!brandDirectory || !wordDirectory) {
  throw new Error('Usage: tsx scripts/generateChainStores.ts NSI_DIRECTORY SUBTLEX_DIRECTORY');
}

const { nsi } = readJsonFile<{ nsi: Record<string, { items: Brand[] }> }>(
  join(brandDirectory, 'dist/json/nsi.min.json'),
);
const { dissolved } = readJsonFile<{ dissolved: object }>(join(brandDirectory, 'dist/wikidata/dissolved.min.json'));
const commonWords = new Set(
  readJsonFile<{ word: string }[]>(join(wordDirectory, 'index.json')).flatMap(({ word }) => splitIntoTokens(word)),
);
const targetRegions = new Set([WORLDWIDE_REGION, ...listInstitutions().map(({ country }) => country.toLowerCase())]);

function isActiveInTargetRegion({ id, locationSet }: Brand): boolean {
  const regions = locationSet.include.map((location) => String(location).replace(/-.*/, ''));
  return !(id in dissolved) && regions.some((region) => targetRegions.has(region));
}

/** A single token may be an ordinary word or a person's name. No word list is at hand to clear an Arabic one. */
function isDistinctiveName(name: string): boolean {
  if (!LATIN_OR_ARABIC_NAME.test(name)) return false;
  const joinedName = name.replaceAll(' ', '');
  if (joinedName.length < MIN_SINGLE_TOKEN_LENGTH || commonWords.has(joinedName)) return false;
  return name.includes(' ') || (/^[a-z\d]+$/.test(name) && !commonWords.has(name.replace(/s$/, '')));
}

const stores = Object.entries(nsi).flatMap(([path, { items }]) => {
  const categoryId = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(path))?.[0];
  if (!categoryId || !path.startsWith('brands/')) return [];
  return items
    .filter(isActiveInTargetRegion)
    .flatMap(({ tags }) => NAME_TAGS.map((tag) => splitIntoTokens(tags[tag] ?? '').join(' ')))
    .filter(isDistinctiveName)
    .map((name) => ({ key: name.replaceAll(' ', ''), categoryId }));
});

const unambiguousStores = [...groupBy(stores, ({ key }) => key).values()].flatMap((storesWithKey) => {
  // A fuel brand is also listed for its shop and its car wash.
  const fuelStation = storesWithKey.find(({ categoryId }) => categoryId === 'fuel');
  const categoryIds = new Set(storesWithKey.map(({ categoryId }) => categoryId));
  if (fuelStation) return [fuelStation];
  return categoryIds.size === 1 ? storesWithKey.slice(0, 1) : [];
});

writeGeneratedTable(
  'packages/core/src/reference/merchants/data/chainStores.generated.json',
  [...groupBy(unambiguousStores, ({ categoryId }) => categoryId)].map(([categoryId, categoryStores]) => ({
    categoryId,
    keys: categoryStores
      .map(({ key }) => key)
      .sort()
      .join(','),
  })),
);
