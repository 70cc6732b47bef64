import { assertStatementSize, StatementError } from '../errors';
import type { Sheet } from '../statement';
import { readCsv } from './readCsv';
import type { ReadOptions } from './readOptions';

const SIGNATURE_LENGTH = 1024;
const PDF_SIGNATURE = /%PDF-\d/;
const WORKBOOK_SIGNATURE = /^(?:PK\x03\x04|\xd0\xcf\x11\xe0)/;
const IMAGE_SIGNATURE = /^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF|[^]{4}ftyp)/;
const MARKUP = /^\s*<|^MIME-Version/;

/**
 * Reads a file into sheets of cells. The format comes from the content, because banks misname their files.
 * The PDF, workbook and encoding libraries are evaluated on first use, and not at app start.
 */
export async function readStatementFile(bytes: Uint8Array, options: ReadOptions = {}): Promise<Sheet[]> {
  assertStatementSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (IMAGE_SIGNATURE.test(signature)) throw new StatementError('scanned');
  if (PDF_SIGNATURE.test(signature)) {
    const { readPdf } = await import('./pdf/readPdf');
    return [await readPdf(bytes, options)];
  }

  const { decodeText } = await import('./decodeText');
  const content = WORKBOOK_SIGNATURE.test(signature) ? bytes : decodeText(bytes, options.encoding);
  if (typeof content !== 'string' || MARKUP.test(content)) {
    const { readWorkbook } = await import('./readWorkbook');
    return readWorkbook(content, options.onProgress);
  }
  if (content.trim() === '') throw new StatementError('empty');
  return [await readCsv(content, options.onProgress)];
}
