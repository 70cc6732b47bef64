import { createReadStream, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';

import { ATM_CATALOG_FILE, PRICE_CATALOG_FILE } from '../../functions/src/places/catalogFiles';

const CATALOG_DIRECTORY = join(__dirname, '../../functions/catalogs');

/** Streams the rows, because an export can exceed the size limit of a string. */
export async function* readGzippedJsonLines(path: string): AsyncGenerator<unknown> {
  const input = createReadStream(path).compose<NodeJS.ReadableStream>(createGunzip());
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    if (line.trim() !== '') yield JSON.parse(line);
  }
}

export function listMissingCatalogs(directory = CATALOG_DIRECTORY): string[] {
  return [ATM_CATALOG_FILE, PRICE_CATALOG_FILE].filter((fileName) => !existsSync(join(directory, fileName)));
}

export function writeCatalog(fileName: string, catalog: object, summary: string): void {
  const outputPath = join(CATALOG_DIRECTORY, fileName);
  mkdirSync(CATALOG_DIRECTORY, { recursive: true });
  writeFileSync(outputPath, JSON.stringify(catalog));
  console.log(`Wrote ${summary} to ${outputPath}`);
}
