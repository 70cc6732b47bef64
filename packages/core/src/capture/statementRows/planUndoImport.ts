import type { Instant } from '@safi/core/calendar';
import type { AccountData, Capture, Draft, RecordChange } from '@safi/core/records';

import { createBatch, listChanges, listMergedCaptures, type Batch } from '../batch/batch';
import { isParsedCapture, listImportIds } from '../captureFields';
import { unpostCapture } from '../posting/unpostCapture';
import { listImports } from '../statementFiles/listImports';
import { inferSharedRows } from './inferSharedRows';
import { listImportedCaptures, stageImportIds, stageRowDeletion } from './storedRows';

function removeRow(batch: Batch, row: Draft<Capture>): void {
  if (isParsedCapture(row) && (row.state === 'posted' || row.state === 'merged')) unpostCapture(batch, row);
  stageRowDeletion(batch, row);
}

/** A row that another file lists passes to that import, so its transaction keeps the user's edits. */
function releaseRow(batch: Batch, rowId: string, importId: string): void {
  const row = batch.captures.findById(rowId);
  if (!row || row.deleted) return;
  const copies = listMergedCaptures(batch, row);
  const remainingIds = [row, ...copies].flatMap(listImportIds).filter((id) => id !== importId);
  for (const copy of copies) removeRow(batch, copy);
  if (remainingIds.length > 0) stageImportIds(batch, rowId, remainingIds);
  else removeRow(batch, row);
}

/** The closing balance passes to another statement of the wallet that ends on the same date. */
function planReleaseBalance(data: AccountData, importId: string): RecordChange[] {
  const observations = data.observations.filter((observation) => observation.importId === importId);
  if (observations.length === 0) return [];
  const imports = listImports(data);
  const endDate = imports.find((other) => other.importId === importId)?.range.endDate;
  return observations.map((observation) => {
    const successor = imports.find(
      (other) =>
        other.importId !== importId && other.walletId === observation.walletId && other.range.endDate === endDate,
    );
    const record = successor ? { ...observation, importId: successor.importId } : { ...observation, deleted: true };
    return { collection: 'observations', record };
  });
}

/** Removes what only this import brought: rows, their transactions, its balance and its bill. */
export function planUndoImport(data: AccountData, importId: string, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  inferSharedRows(batch, importId);
  for (const capture of listImportedCaptures(data))
    if (listImportIds(capture).includes(importId)) releaseRow(batch, capture.id, importId);
  return [...listChanges(batch), ...planReleaseBalance(data, importId)];
}
