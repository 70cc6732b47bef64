import { addDays, countDaysBetween } from '@safi/core/calendar';
import { isStatedByBank } from '@safi/core/capture';
import { isLedgerOwner, isOwnMovement } from '@safi/core/ledger';
import {
  canSettleOccurrence,
  findPayment,
  getAmountDeviation,
  isUnconfirmedPayment,
  listOccurrences,
  type Occurrence,
} from '@safi/core/plans';
import { groupBy } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';

import { createSearchPredicates } from '../list/search';
import { canLinkRecords, type RecordLinkKind } from './planLinkRecords';

const MAX_RECORD_COUNT = 50;
/** A bill can be paid up to two months early or late. */
const OCCURRENCE_RANGE_DAY_COUNT = 62;

const groupByJoinedToId = memoizeByPartition(({ deletedRecords }: MonthPartition<Transaction>) =>
  groupBy(
    deletedRecords.filter((transaction) => !isStatedByBank(transaction)),
    ({ joinedToId }) => joinedToId,
  ),
);

/** Returns the entries that the user joined to `transactionId`, which no longer count by themselves. */
export function listJoinedEntries(data: AccountData, transactionId: string): Transaction[] {
  return data.transactions.flatMap((partition) => groupByJoinedToId(partition).get(transactionId) ?? []);
}

/** Reads the months outward from that of `origin`, and stops once it has `MAX_RECORD_COUNT` from both sides. */
function listNearest(
  data: AccountData,
  origin: Transaction,
  predicate: (other: Transaction) => boolean,
): Transaction[] {
  const getGapMs = ({ occurredAt }: Transaction): number => Math.abs(occurredAt - origin.occurredAt);
  const originIndex = data.transactions.findIndex(({ month }) => origin.localDate.startsWith(month));
  const matches: Transaction[] = [];
  for (let offset = 0; offset < data.transactions.length; offset += 1) {
    for (const index of new Set([originIndex - offset, originIndex + offset]))
      matches.push(...(data.transactions[index]?.records.filter(predicate) ?? []));
    if (offset > 0 && matches.length >= MAX_RECORD_COUNT) break;
  }
  return matches.sort((first, second) => getGapMs(first) - getGapMs(second)).slice(0, MAX_RECORD_COUNT);
}

/** Returns the transactions of any age that match `query` and can take the link: equal amounts first, then the nearest. */
export function listLinkableTransactions(
  data: AccountData,
  transaction: Transaction,
  kind: RecordLinkKind,
  query: string,
): Transaction[] {
  const predicates = createSearchPredicates(data, query);
  const isCandidate = (other: Transaction): boolean =>
    predicates.every((predicate) => predicate(other)) && canLinkRecords(data, kind, transaction, other);
  const { amountMinor } = transaction;
  return [
    ...listNearest(data, transaction, (other) => other.amountMinor === amountMinor && isCandidate(other)),
    ...listNearest(data, transaction, (other) => other.amountMinor !== amountMinor && isCandidate(other)),
  ];
}

/** Returns the occurrences around its date that `transaction` can pay: the closest amount first, then the nearest. */
export function listLinkableOccurrences(data: AccountData, transaction: Transaction): Occurrence[] {
  if (!isLedgerOwner(data) || !canSettleOccurrence(transaction)) return [];
  const { localDate, direction } = transaction;
  const range = {
    startDate: addDays(localDate, -OCCURRENCE_RANGE_DAY_COUNT),
    endDate: addDays(localDate, OCCURRENCE_RANGE_DAY_COUNT),
  };
  const getDeviation = (occurrence: Occurrence): number => getAmountDeviation(data, transaction, occurrence);
  const getGapDayCount = ({ dueDate }: Occurrence): number => Math.abs(countDaysBetween(dueDate, localDate));
  return listOccurrences(data, range)
    .filter(
      (occurrence) => occurrence.direction === direction && (occurrence.isOwnTransfer || !isOwnMovement(transaction)),
    )
    .filter((occurrence) => {
      const payment = findPayment(data, occurrence);
      return payment ? isUnconfirmedPayment(payment) : occurrence.isOpen;
    })
    .sort(
      (first, second) => getDeviation(first) - getDeviation(second) || getGapDayCount(first) - getGapDayCount(second),
    );
}
