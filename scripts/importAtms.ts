// Writes the ATM catalogue of the functions from OpenStreetMap exports. Usage: see docs/places.md.
import { ATM_CATALOG_FILE } from '../functions/src/places/catalogFiles';
import { readJsonFile } from './generatedTable';
import { buildAtmCatalog } from './places/buildAtmCatalog';
import { writeCatalog } from './places/catalogIo';

const exportPaths = process.argv.slice(2);
if (exportPaths.length === 0) throw new Error('Usage: tsx scripts/importAtms.ts EXPORT_FILE...');

const catalog = buildAtmCatalog(exportPaths.map((path) => readJsonFile<unknown>(path)));
writeCatalog(ATM_CATALOG_FILE, catalog, `${catalog.atms.length} ATMs`);
