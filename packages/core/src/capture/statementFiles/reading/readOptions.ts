import type { ProgressListener } from '@safi/core/primitives';

import { MAX_STATEMENT_ROW_COUNT } from '../errors';
import type { StatementSettings } from '../settings';

/** Where a reader stops. It leaves room for titles and totals; the exact limit applies to the transactions. */
export const MAX_SHEET_ROW_COUNT = MAX_STATEMENT_ROW_COUNT + 1000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_CELL_COUNT = MAX_STATEMENT_ROW_COUNT * 50;
export const SAMPLE_ROW_COUNT = 80;

export interface ReadOptions extends Pick<StatementSettings, 'encoding'> {
  password?: string;
  /** Reads only the first rows of a CSV file or a workbook, which identify its layout. */
  isSample?: boolean;
  onProgress?: ProgressListener;
}
