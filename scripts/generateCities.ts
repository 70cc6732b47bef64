// Writes the city table of @safi/core/cities from GeoNames data. Usage: see docs/places.md.
import { getCityKey, listInstitutions } from '@safi/core/reference';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeGeneratedTable } from './generatedTable';
import { ARABIC_CITY_NAMES } from './places/arabicCityNames';

const MIN_TARGET_POPULATION = 15_000;
const MIN_OTHER_POPULATION = 1_000_000;
const CAPITAL_FEATURE_CODE = 'PPLC';

/** Alternate names have no language tag. This range excludes the letters that only Persian and Urdu use. */
const ARABIC_NAME = /^[\u0621-\u0652 ]+$/;
const VOWEL_MARKS = /[\u0640\u064b-\u0652]/g;
const ADMINISTRATIVE_PREFIX = /^(?:مدينة|محافظة|ولاية|إمارة|مركز|قضاء) /;
const LATIN_NAME = /^[A-Z][a-z][A-Za-z '-]+$/;
/** Signs of standard Arabic spelling, and of a Persian or Uyghur one. */
const SPELLING_SCORES: [RegExp, number][] = [
  [/^ال/, 2],
  [/[أإة]/, 1],
  [/[حصضطظعق]/, 1],
  [/[هى]$/, -1],
  [/^ئ/, -4],
  [ADMINISTRATIVE_PREFIX, -4],
];

const [packageDirectory] = process.argv.slice(2);
if (!packageDirectory) throw new Error('Usage: tsx scripts/generateCities.ts CITIES_PACKAGE_DIRECTORY');

const targetCountries = new Set(listInstitutions().map(({ country }) => country));

interface GeoName {
  name: string;
  alternateNames: string[];
  position: string[];
  country: string;
  adminCode: string;
  population: number;
  isCapital: boolean;
}

function parseGeoName(line: string): GeoName {
  const columns = line.split('\t');
  return {
    name: (columns[2] ?? '').replaceAll('`', ''),
    alternateNames: (columns[3] ?? '').split(','),
    position: columns.slice(4, 6).map((degrees) => Number(degrees).toFixed(3)),
    isCapital: columns[7] === CAPITAL_FEATURE_CODE,
    country: columns[8] ?? '',
    adminCode: columns[10] ?? '',
    population: Number(columns[14]),
  };
}

function isIncluded({ country, population, isCapital }: GeoName): boolean {
  return isCapital || population >= (targetCountries.has(country) ? MIN_TARGET_POPULATION : MIN_OTHER_POPULATION);
}

function scoreSpelling(name: string): number {
  return SPELLING_SCORES.reduce((sum, [pattern, score]) => sum + (pattern.test(name) ? score : 0), 0);
}

/** Returns the most likely standard spelling first. */
function listArabicNames({ country, name, alternateNames }: GeoName): string[] {
  const correctedName = ARABIC_CITY_NAMES[country]?.[name];
  const names = alternateNames
    .filter((alternateName) => ARABIC_NAME.test(alternateName))
    .map((alternateName) => alternateName.replace(VOWEL_MARKS, ''))
    .sort((first, second) => scoreSpelling(second) - scoreSpelling(first) || first.length - second.length);
  return correctedName ? [correctedName, ...names] : names;
}

/** An Arabic name has many Latin spellings. Those with another initial are mostly other languages' names. */
function listTransliterations({ country, name, alternateNames }: GeoName): string[] {
  if (new Intl.Locale(`und-${country}`).maximize().language !== 'ar') return [];
  const initial = getCityKey(name).charAt(0);
  return alternateNames.filter((spelling) => LATIN_NAME.test(spelling) && getCityKey(spelling).startsWith(initial));
}

function formatRow(city: GeoName): string {
  const arabicNames = listArabicNames(city);
  const keys = new Set([city.name, ...arabicNames, ...listTransliterations(city)].map(getCityKey));
  const state = city.country === 'US' ? city.adminCode : '';
  return [city.country, state, city.name, arabicNames[0], ...city.position, `|${[...keys].join('|')}|`].join(';');
}

const rows = readFileSync(join(packageDirectory, 'dist/cities500.txt'), 'utf8')
  .split('\n')
  .map(parseGeoName)
  .filter(isIncluded)
  .sort((first, second) => second.population - first.population)
  .map(formatRow);

writeGeneratedTable('packages/core/src/reference/cities/cities.generated.json', rows);
