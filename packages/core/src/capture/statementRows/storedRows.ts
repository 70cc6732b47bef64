import { MAX_OTHER_IMPORT_COUNT, type AccountData, type Capture, type Draft } from '@safi/core/records';

import { stageCapture, type Batch } from '../batch/batch';
import { isParsedCapture, listImportIds, type ParsedCapture } from '../captureFields';

/** Includes the printed bills of card statements. */
export function listImportedCaptures(data: AccountData): Draft<Capture>[] {
  return data.captures.flatMap(({ records }) => records.filter(({ channel }) => channel === 'import'));
}

export function listStoredRows(data: AccountData): ParsedCapture[] {
  return listImportedCaptures(data).filter(isParsedCapture);
}

/** Sets the imports whose files list the row `rowId`. The row stays until the last of them is undone. */
export function stageImportIds(batch: Batch, rowId: string, importIds: readonly string[]): void {
  const row = batch.captures.findById(rowId);
  const [importId, ...otherIds] = new Set(importIds);
  const otherImportIds = otherIds.length > 0 ? otherIds.slice(-MAX_OTHER_IMPORT_COUNT) : undefined;
  if (row && listImportIds(row).join() !== listImportIds({ importId, otherImportIds }).join())
    stageCapture(batch, { ...row, importId, otherImportIds });
}

export function stageRowDeletion(batch: Batch, row: Draft<Capture>): void {
  stageCapture(batch, { ...row, state: 'discarded', deleted: true });
}
