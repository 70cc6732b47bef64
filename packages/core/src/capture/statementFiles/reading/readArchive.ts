import { unzipSync, type Unzipped } from 'fflate';

import { assertStatementSize, StatementError } from '../errors';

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

function extractTextFiles(bytes: Uint8Array, entryNames: string[]): Unzipped {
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
        return isText;
      },
    });
  } catch (error) {
    throw error instanceof StatementError ? error : new StatementError('corrupt', undefined, { cause: error });
  }
}

/** Identifies a ZIP file from its directory, and refuses one that is too large before it is unpacked. */
export function readArchive(bytes: Uint8Array): Archive {
  const entryNames: string[] = [];
  const textFiles = extractTextFiles(bytes, entryNames);
  const isWorkbook = entryNames.some((name) => WORKBOOK_ENTRY.test(name));
  if (isWorkbook || Object.keys(textFiles).length > 0) return { isWorkbook, textFiles };
  throw new StatementError('unsupported', entryNames.includes('word/document.xml') ? 'Word' : 'ZIP');
}
