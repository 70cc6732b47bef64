import { getLocalDate, type DateRange } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { isWaitingCapture, listImportIds } from '../captureFields';

export interface PastImport {
  importId: string;
  walletId: string | undefined;
  range: DateRange;
  rowCount: number;
  waitingCount: number;
}

/** Lists the imports that can be undone, the latest statement first. */
export function listImports(data: AccountData): PastImport[] {
  const { timeZone } = data.ledger;
  const rows = data.captures.flatMap(({ records }) => records.filter(({ importId, notice }) => importId && !notice));
  const entries = rows.flatMap((capture) => listImportIds(capture).map((importId) => ({ importId, capture })));
  return [...groupBy(entries, ({ importId }) => importId)]
    .map(([importId, group]) => {
      const captures = group.map(({ capture }) => capture);
      const instants = captures.map(({ receivedAt }) => receivedAt).sort((first, second) => first - second);
      return {
        importId,
        walletId: captures[0]?.walletId,
        range: {
          startDate: getLocalDate(instants[0] ?? 0, timeZone),
          endDate: getLocalDate(instants.at(-1) ?? 0, timeZone),
        },
        rowCount: captures.length,
        waitingCount: captures.filter(isWaitingCapture).length,
      };
    })
    .sort((first, second) => second.range.endDate.localeCompare(first.range.endDate));
}
