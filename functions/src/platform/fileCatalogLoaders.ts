import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ATM_CATALOG_FILE, PRICE_CATALOG_FILE, type CatalogLoaders } from '../places/catalogFiles';

/** The importers validated every row, so the file is not validated again. */
function readCatalog<Catalog>(path: string): Catalog | undefined {
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as Catalog) : undefined;
}

export function createFileCatalogLoaders(directory: string): CatalogLoaders {
  return {
    loadAtmCatalog: () => readCatalog(join(directory, ATM_CATALOG_FILE)),
    loadPriceCatalog: () => readCatalog(join(directory, PRICE_CATALOG_FILE)),
  };
}
