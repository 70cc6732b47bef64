import { assertStatementSize, StatementError } from '../errors';
import type { Sheet } from '../statement';
import { detectBinaryFormat, detectTextFormat } from './detectFormat';
import { readCsv } from './readCsv';
import type { ReadOptions } from './readOptions';
import { readQif } from './readQif';

async function loadWorkbook(content: Uint8Array | string, options: ReadOptions): Promise<Sheet[]> {
  const { readWorkbook } = await import('./readWorkbook');
  return readWorkbook(content, options);
}

async function readText(bytes: Uint8Array, options: ReadOptions): Promise<Sheet[]> {
  const { decodeText } = await import('./decodeText');
  const text = decodeText(bytes, options.encoding);
  const format = detectTextFormat(text);
  if (format === 'csv') return [await readCsv(text, options)];
  if (format === 'qif') return [readQif(text)];
  if (format === 'markup') return loadWorkbook(text, options);
  const { readOfx } = await import('./readOfx');
  return [await readOfx(text, options)];
}

/** Each CSV file of an archive is a sheet. */
async function readZip(bytes: Uint8Array, options: ReadOptions): Promise<Sheet[]> {
  const { readArchive } = await import('./readArchive');
  const { isWorkbook, textFiles } = readArchive(bytes);
  if (isWorkbook) return loadWorkbook(bytes, options);
  const sheets: Sheet[] = [];
  for (const [name, textBytes] of Object.entries(textFiles))
    sheets.push(...(await readText(textBytes, options)).map((sheet) => ({ ...sheet, name })));
  return sheets;
}

/** Reads a file into sheets of cells. Each format's library is evaluated on first use, and not at app start. */
export async function readStatementFile(bytes: Uint8Array, options: ReadOptions = {}): Promise<Sheet[]> {
  assertStatementSize(bytes.length);
  const format = detectBinaryFormat(bytes);
  if (!format) return readText(bytes, options);
  if (format === 'image') throw new StatementError('scanned');
  if (format === 'zip') return readZip(bytes, options);
  if (format === 'xls') return loadWorkbook(bytes, options);
  const { readPdf } = await import('./pdf/readPdf');
  return [await readPdf(bytes, options)];
}
