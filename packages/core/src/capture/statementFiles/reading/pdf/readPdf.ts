import './polyfills';

import { getDocument, Util } from 'unpdf/pdfjs';

import { StatementError } from '../../errors';
import type { Sheet } from '../../statement';
import { MAX_SHEET_ROW_COUNT, type ReadOptions } from '../readOptions';
import { buildLines, type Line, type TextItem } from './buildLines';
import { buildRows } from './buildRows';
import { removeKeyLength } from './removeKeyLength';

type PdfDocument = Awaited<ReturnType<typeof getDocument>['promise']>;

/** A row with a wrapped description takes several lines. */
const MAX_LINE_COUNT = MAX_SHEET_ROW_COUNT * 3;
const MAX_BASELINE_SLOPE = 0.1;

async function readTextItems(pdf: PdfDocument, pageNumber: number): Promise<TextItem[]> {
  const page = await pdf.getPage(pageNumber);
  const { transform } = page.getViewport({ scale: 1 });
  // pdf.js would expand an Arabic ligature before it reverses the text, which swaps the ligature's letters.
  const { items } = await page.getTextContent({ disableNormalization: true });
  page.cleanup();
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [scaleX = 0, skewY = 0, , scaleY = 0, left = 0, baseline = 0] = Util.transform(
      transform,
      item.transform,
    ) as number[];
    // Watermarks and margin notes are rotated.
    if (Math.abs(skewY) > Math.abs(scaleX) * MAX_BASELINE_SLOPE) return [];
    return [{ text: item.str, left, right: left + item.width, baseline, fontSize: Math.abs(scaleY) }];
  });
}

async function readDocument(bytes: Uint8Array, { password, onProgress }: ReadOptions): Promise<Sheet> {
  function refuseFile(error: Error): never {
    if (error.name !== 'PasswordException') throw new StatementError('corrupt', undefined, { cause: error });
    throw new StatementError(password ? 'passwordIncorrect' : 'passwordRequired');
  }

  const loadingTask = getDocument({
    // pdf.js detaches the buffer that it receives.
    data: new Uint8Array(bytes),
    password,
    useSystemFonts: true,
    disableFontFace: true,
    useWorkerFetch: false,
    // By default a damaged page yields part of its text.
    stopAtErrors: true,
    verbosity: 0,
  });
  try {
    const pdf = await loadingTask.promise.catch(refuseFile);
    const lines: Line[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      lines.push(...buildLines(await readTextItems(pdf, pageNumber).catch(refuseFile)));
      if (lines.length > MAX_LINE_COUNT) throw new StatementError('tooManyRows');
      await onProgress?.(pageNumber / pdf.numPages);
    }
    if (lines.length === 0) throw new StatementError('scanned');
    return { name: '', ...buildRows(lines) };
  } finally {
    await loadingTask.destroy();
  }
}

export async function readPdf(bytes: Uint8Array, options: ReadOptions): Promise<Sheet> {
  try {
    return await readDocument(bytes, options);
  } catch (error) {
    const isLocked = error instanceof StatementError && error.reason.startsWith('password');
    const correctedBytes = isLocked ? removeKeyLength(bytes) : undefined;
    if (!correctedBytes) throw error;
    return readDocument(correctedBytes, options);
  }
}
