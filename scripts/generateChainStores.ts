// Writes the chain store table of @safi/core/merchants. Usage: see docs/data.md.
import { splitIntoTokens } from '@safi/core/language';
import { groupBy } from '@safi/core/primitives';
import { listInstitutions } from '@safi/core/reference';
import { join } from 'node:path';

import { readJsonFile, writeGeneratedTable } from './generatedTable';
import { readBrandNames } from './merchants/readBrandNames';

const WORLDWIDE_REGION = '001';
const MIN_SINGLE_TOKEN_LENGTH = 5;

const [brandDirectory, wordDirectory] = process.argv.slice(2);
if (!brandDirectory || !wordDirectory) {
  throw new Error('Usage: tsx scripts/generateChainStores.ts NSI_DIRECTORY SUBTLEX_DIRECTORY');
}

const commonWords = new Set(
  readJsonFile<{ word: string }[]>(join(wordDirectory, 'index.json')).flatMap(({ word }) => splitIntoTokens(word)),
);
const targetRegions = new Set([WORLDWIDE_REGION, ...listInstitutions().map(({ country }) => country.toLowerCase())]);

/** A single token may be an ordinary word or a person's name. No word list is at hand to clear an Arabic one. */
function isDistinctiveName(name: string): boolean {
  const joinedName = name.replaceAll(' ', '');
  if (joinedName.length < MIN_SINGLE_TOKEN_LENGTH || commonWords.has(joinedName)) return false;
  return name.includes(' ') || (/^[a-z\d]+$/.test(name) && !commonWords.has(name.replace(/s$/, '')));
}

const stores = readBrandNames(brandDirectory)
  .filter(({ name, regions }) => regions.some((region) => targetRegions.has(region)) && isDistinctiveName(name))
  .map(({ name, categoryId }) => ({ key: name.replaceAll(' ', ''), categoryId }));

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
