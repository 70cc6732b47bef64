import type { Batch } from '../batch/batch';
import { listImportIds, type ParsedCapture } from '../captureFields';
import { listStoredRows, stageImportIds } from './storedRows';

/** A row's id ends with its index in the file that added it. */
function getRowIndex({ id }: ParsedCapture): number {
  return Number(id.slice(id.lastIndexOf('_') + 1));
}

/** Returns the rows of other imports that precede, in the file's order, the first row that `importId` added. */
function listLeadingRows(walletRows: ParsedCapture[], importId: string): ParsedCapture[] {
  const addedRows = walletRows
    .filter(({ id }) => id.startsWith(`${importId}_`))
    .sort((first, second) => getRowIndex(first) - getRowIndex(second));
  const [firstRow, lastRow] = [addedRows[0], addedRows.at(-1)];
  if (!firstRow || !lastRow || getRowIndex(firstRow) === 0) return [];
  const otherRows = walletRows.filter((row) => !listImportIds(row).includes(importId));
  const hasRecordedSharing = otherRows.length + addedRows.length < walletRows.length;
  if (hasRecordedSharing) return [];
  const getOffsetMs = ({ receivedAt }: ParsedCapture): number => receivedAt - firstRow.receivedAt;
  return otherRows
    .filter((row) => getOffsetMs(row) * getOffsetMs(lastRow) <= 0)
    .sort((first, second) => Math.abs(getOffsetMs(first)) - Math.abs(getOffsetMs(second)))
    .slice(0, getRowIndex(firstRow));
}

/** Version 1 skipped the rows that a second file shared with `importId`, and did not record that it lists them. */
export function inferSharedRows(batch: Batch, importId: string): void {
  const storedRows = listStoredRows(batch.data);
  const walletId = storedRows.find((row) => row.importId === importId)?.walletId;
  const walletRows = storedRows.filter((row) => row.walletId === walletId);
  for (const otherId of new Set(walletRows.map((row) => row.importId))) {
    if (otherId === undefined || otherId === importId) continue;
    for (const row of listLeadingRows(walletRows, otherId))
      if (row.importId === importId)
        stageImportIds(batch, row.id, [...listImportIds(batch.captures.findById(row.id) ?? row), otherId]);
  }
}
