import { splitIntoTokens } from '@safi/core/language';
import type { BuiltInCategoryId } from '@safi/core/reference';
import { join } from 'node:path';

import { readJsonFile } from '../generatedTable';

interface BrandName {
  /** Normalized words, separated by spaces. */
  name: string;
  categoryId: BuiltInCategoryId;
  /** Lowercase country codes or region codes. */
  regions: string[];
}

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
const LATIN_OR_ARABIC_NAME = /^(?=.*[^\d ])[a-z\d \u0621-\u064a]+$/;

/** Returns the Latin and Arabic names of the active brands in the package name-suggestion-index at `directory`. */
export function readBrandNames(directory: string): BrandName[] {
  const { nsi } = readJsonFile<{ nsi: Record<string, { items: Brand[] }> }>(join(directory, 'dist/json/nsi.min.json'));
  const { dissolved } = readJsonFile<{ dissolved: object }>(join(directory, 'dist/wikidata/dissolved.min.json'));
  return Object.entries(nsi).flatMap(([path, { items }]) => {
    const categoryId = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(path))?.[0];
    if (!categoryId || !path.startsWith('brands/')) return [];
    return items
      .filter(({ id }) => !(id in dissolved))
      .flatMap(({ tags, locationSet }) => {
        const regions = locationSet.include.map((location) => String(location).replace(/-.*/, ''));
        const names = new Set(NAME_TAGS.map((tag) => splitIntoTokens(tags[tag] ?? '').join(' ')));
        return [...names]
          .filter((name) => LATIN_OR_ARABIC_NAME.test(name))
          .map((name) => ({ name, categoryId, regions }));
      });
  });
}
