import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listMissingCatalogs } from './catalogIo';

const directory = mkdtempSync(join(tmpdir(), 'safi-catalogs-'));
afterAll(() => rmSync(directory, { recursive: true }));

test('lists the catalogue that was not imported', () => {
  writeFileSync(join(directory, 'atms.json'), '{}');

  expect(listMissingCatalogs(directory)).toEqual(['prices.json']);
});
