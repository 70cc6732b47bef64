import { addDays, addMonths, getLocalDate, getMonth, type Month } from '@safi/core/calendar';
import type { LinkScope } from '@safi/core/capture';
import { getTransactionsInRange } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import {
  listMissingRecords,
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type MonthPartitions,
  type SyncedRecord,
  type Transaction,
} from '@safi/core/records';

import type { RepairContext } from './repairContext';

/** With no earlier snapshot, the matchers run on the transactions of this many days. */
const MATCHED_DAY_COUNT = 45;

function listPartitions({ transactions, captures }: AccountData): MonthPartition<SyncedRecord>[] {
  return [...transactions, ...captures];
}

function listMonthsAround(month: Month): Month[] {
  return [-1, 0, 1].map((offset) => getMonth(addMonths(`${month}-01`, offset)));
}

function listRecords<Value>(partitions: MonthPartitions<Value>, months?: ReadonlySet<Month>): Value[] {
  return partitions.filter(({ month }) => months?.has(month) ?? true).flatMap(({ records }) => records);
}

/** Covers whole months, since a record that arrives late can contradict one that has not changed. */
export function getLinkScope(data: AccountData, { repairedData }: RepairContext): LinkScope {
  if (!repairedData)
    return {
      captures: listRecords(data.captures),
      transactions: listRecords(data.transactions),
      replacedTransactions: [],
    };
  const unchanged = new Set(listPartitions(repairedData));
  const changed = listPartitions(data).filter((partition) => !unchanged.has(partition));
  const months = new Set(changed.flatMap(({ month }) => listMonthsAround(month)));
  return {
    captures: listRecords(data.captures, months),
    transactions: listRecords(data.transactions, months),
    replacedTransactions: listMissingRecords(repairedData.transactions, data.transactions),
  };
}

const listDeviceIds = memoizeByPartition(({ records }: MonthPartition<SyncedRecord>) => [
  ...new Set(records.map(({ deviceId }) => deviceId)),
]);

function hasSeveralDevices(data: AccountData, month: Month): boolean {
  const months = listMonthsAround(month);
  const partitions = listPartitions(data).filter((partition) => months.includes(partition.month));
  return new Set(partitions.flatMap((partition) => listDeviceIds(partition))).size > 1;
}

/** Returns the new or changed transactions around which more than one phone has written. */
export function listUnmatchedTransactions(
  data: AccountData,
  { now, repairedData, deviceId }: RepairContext,
): Transaction[] {
  const today = getLocalDate(now, data.ledger.timeZone);
  const transactions = repairedData
    ? listMissingRecords(data.transactions, repairedData.transactions).filter(
        (changed) => changed.deviceId !== deviceId,
      )
    : getTransactionsInRange(data, { startDate: addDays(today, -MATCHED_DAY_COUNT), endDate: addDays(today, 1) });
  return [...groupBy(transactions, ({ localDate }) => getMonth(localDate))].flatMap(([month, group]) =>
    hasSeveralDevices(data, month) ? group : [],
  );
}
