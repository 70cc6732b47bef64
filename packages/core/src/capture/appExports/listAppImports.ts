import type { DateRange } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { findExportImportId, findImportAppId } from './importIds';
import type { AppId } from './layouts';
import { isConfirmedByBank } from './planUndoAppExport';

export interface PastAppImport {
  importId: string;
  appId?: AppId;
  range: DateRange;
  transactionCount: number;
}

/** Lists the imports of apps' exports that can be undone. */
export function listAppImports(data: AccountData): PastAppImport[] {
  const transactions = data.transactions.flatMap(({ records }) =>
    records.filter((transaction) => findExportImportId(transaction.id) && !isConfirmedByBank(transaction)),
  );
  return [...groupBy(transactions, ({ id }) => findExportImportId(id) ?? '')].map(([importId, group]) => {
    const dates = [...new Set(group.map(({ localDate }) => localDate))].sort();
    const range = { startDate: dates[0] ?? '', endDate: dates.at(-1) ?? '' };
    return { importId, appId: findImportAppId(importId), range, transactionCount: group.length };
  });
}
