import { strFromU8, unzipSync, type Unzipped } from 'fflate';

import { assertStatementSize, StatementError } from '../errors';
import { MAX_CELL_COUNT, MAX_SHEET_ROW_COUNT } from './readOptions';

interface Archive {
  isWorkbook: boolean;
  /** The CSV files by name. */
  textFiles: Unzipped;
}

/** Holds a workbook of 50,000 rows and 20 columns. SheetJS needs about six times as much memory. */
const MAX_UNPACKED_BYTES = 45 * 1024 * 1024;
const TEXT_ENTRY = /^(?!__MACOSX).*\.[ct]sv$/i;
/** Excel, OpenDocument and Numbers. */
const WORKBOOK_ENTRY = /^(?:\/?xl[/\\]|content\.xml$|Index[/.])/i;
const WORKSHEET_ENTRY = /^xl\/worksheets\/[^/]+\.xml$/i;
/** A smaller worksheet is parsed quickly enough to be refused afterwards. */
const LARGE_WORKSHEET_BYTES = 4 * 1024 * 1024;
const ROW_END = /<\/(?:\w+:)?row>/;
const CELL_VALUE = />[^<>]+<\/(?:\w+:)?[vt]>/g;

/** Counts only rows with two different values, because a blank row can repeat the index of an empty string. */
function assertWorksheetSize(worksheet: Uint8Array): void {
  let rowCount = 0;
  let cellCount = 0;
  for (const row of strFromU8(worksheet).split(ROW_END)) {
    const values = row.match(CELL_VALUE) ?? [];
    if (values.every((value) => value === values[0])) continue;
    rowCount += 1;
    cellCount += values.length;
    if (rowCount > MAX_SHEET_ROW_COUNT) throw new StatementError('tooManyRows');
    if (cellCount > MAX_CELL_COUNT) throw new StatementError('tooManyCells');
  }
}

/** Unpacks the CSV files and the large worksheets. */
function extractFiles(bytes: Uint8Array, entryNames: string[]): Unzipped {
  let unpackedBytes = 0;
  let textBytes = 0;
  try {
    return unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        const isText = TEXT_ENTRY.test(name);
        entryNames.push(name);
        unpackedBytes += originalSize;
        if (isText) textBytes += originalSize;
        assertStatementSize(textBytes);
        if (unpackedBytes > MAX_UNPACKED_BYTES) throw new StatementError('tooManyCells');
        return isText || (WORKSHEET_ENTRY.test(name) && originalSize > LARGE_WORKSHEET_BYTES);
      },
    });
  } catch (error) {
    throw error instanceof StatementError ? error : new StatementError('corrupt', undefined, { cause: error });
  }
}

/** Identifies a ZIP file from its directory, and refuses one that is too large before it is parsed. */
export function readArchive(bytes: Uint8Array): Archive {
  const entryNames: string[] = [];
  const textFiles: Unzipped = {};
  for (const [name, content] of Object.entries(extractFiles(bytes, entryNames))) {
    if (TEXT_ENTRY.test(name)) textFiles[name] = content;
    else assertWorksheetSize(content);
  }
  const isWorkbook = entryNames.some((name) => WORKBOOK_ENTRY.test(name));
  if (isWorkbook || Object.keys(textFiles).length > 0) return { isWorkbook, textFiles };
  throw new StatementError('unsupported', entryNames.includes('word/document.xml') ? 'Word' : 'ZIP');
}
