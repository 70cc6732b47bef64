import { readFileSync, writeFileSync } from 'node:fs';

export function readJsonFile<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

/** Writes a JSON array with one row per line, so that a regenerated file has a readable diff. */
export function writeGeneratedTable(path: string, rows: readonly unknown[]): void {
  writeFileSync(path, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
  console.log(`Wrote ${rows.length} rows to ${path}`);
}
