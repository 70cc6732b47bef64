// Writes the price catalogue of the functions from an Open Prices export. Usage: see docs/places.md.
import { getLocalDate } from '@safi/core/calendar';
import { listInstitutions } from '@safi/core/reference';
import { join } from 'node:path';

import { PRICE_CATALOG_FILE } from '../functions/src/places/catalogFiles';
import { buildPriceCatalog } from './places/buildPriceCatalog';
import { readGzippedJsonLines, writeCatalog } from './places/catalogIo';

const [exportDirectory, ...countryCodes] = process.argv.slice(2);
if (!exportDirectory) throw new Error('Usage: tsx scripts/importPrices.ts EXPORT_DIRECTORY [COUNTRY_CODE...]');

const countries = new Set(countryCodes.length > 0 ? countryCodes : listInstitutions().map(({ country }) => country));
const source = {
  locations: readGzippedJsonLines(join(exportDirectory, 'locations.jsonl.gz')),
  prices: readGzippedJsonLines(join(exportDirectory, 'prices.jsonl.gz')),
  products: readGzippedJsonLines(join(exportDirectory, 'products.jsonl.gz')),
};

void buildPriceCatalog(source, countries, getLocalDate(Date.now(), 'UTC')).then((catalog) =>
  writeCatalog(PRICE_CATALOG_FILE, catalog, `${Object.keys(catalog.products).length} products`),
);
