import { DAY_MS, getLocalDate, type Instant } from '@safi/core/calendar';
import { convertOnDate } from '@safi/core/ledger';
import type { Money } from '@safi/core/money';
import { groupBy, sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
} from '@safi/core/records';

import { isWaitingCapture } from '../captureFields';
import { BOOKING_DAY_COUNT } from '../matching/findRecordedTransaction';

export interface WaitingSummary {
  waitingCount: number;
  hasStatementRows: boolean;
  /** The spending that waits, in the ledger's currency. */
  uncountedMinor: number;
  /** `uncountedMinor` leaves out an amount whose exchange rate is missing. */
  isRateMissing: boolean;
}

type CaptureData = Pick<AccountData, 'captures'>;

function listSpending({ parsed, sender, isSenderUnconfirmed }: Capture): Money[] {
  if (parsed?.direction !== 'debit' || (isSenderUnconfirmed && sender !== '')) return [];
  const isSpending = (parsed.type === 'expense' || parsed.type === 'transfer') && !parsed.isCardRepayment;
  return [isSpending ? (parsed.billed ?? parsed) : undefined, parsed.fee].filter((money) => money !== undefined);
}

function sumByCurrency(amounts: Money[]): Money[] {
  return [...groupBy(amounts, ({ currency }) => currency)].map(([currency, group]) => ({
    currency,
    amountMinor: Math.min(
      sumBy(group, ({ amountMinor }) => amountMinor),
      Number.MAX_SAFE_INTEGER,
    ),
  }));
}

const summarizePartition = memoizeByPartition(({ records }: MonthPartition<Capture>) => {
  const captures = records.filter(isWaitingCapture);
  const rows = captures.filter(({ channel }) => channel === 'import');
  return {
    captures,
    alerts: captures.filter(({ channel }) => channel !== 'import'),
    debitRowsByAmount: groupBy(
      rows.filter(({ parsed }) => parsed?.direction === 'debit'),
      ({ parsed }) => parsed?.amountMinor,
    ),
    spending: sumByCurrency(captures.flatMap(listSpending)),
  };
});

type PartitionSummary = ReturnType<typeof summarizePartition>;

/** Returns the statement rows that repeat the amount of a waiting text within the booking days, one per text. */
function listRepeatedRows(summaries: PartitionSummary[]): Capture[] {
  const repeatedRows = new Set<Capture>();
  for (const [index, { alerts }] of summaries.entries()) {
    const adjacentSummaries = summaries.slice(Math.max(0, index - 1), index + 2);
    for (const { parsed, receivedAt } of alerts) {
      if (parsed?.direction !== 'debit') continue;
      const { amountMinor, currency } = parsed.billed ?? parsed;
      const repeatedRow = adjacentSummaries
        .flatMap(({ debitRowsByAmount }) => debitRowsByAmount.get(amountMinor) ?? [])
        .find(
          (row) =>
            !repeatedRows.has(row) &&
            row.parsed?.currency === currency &&
            Math.abs(row.receivedAt - receivedAt) <= BOOKING_DAY_COUNT * DAY_MS,
        );
      if (repeatedRow) repeatedRows.add(repeatedRow);
    }
  }
  return [...repeatedRows];
}

const sumWaitingSpending = memoizeByPartition((partitions: CaptureData['captures']): Money[] => {
  const summaries = partitions.map((partition) => summarizePartition(partition));
  const deductions = listRepeatedRows(summaries)
    .flatMap(listSpending)
    .map(({ amountMinor, currency }) => ({ amountMinor: -amountMinor, currency }));
  return sumByCurrency([...summaries.flatMap(({ spending }) => spending), ...deductions]);
});

/** Returns the pending and unreadable captures, newest first. */
export function listWaitingCaptures(data: CaptureData): Capture[] {
  return data.captures.flatMap((partition) => summarizePartition(partition).captures);
}

/** Returns the waiting captures other than statement rows, newest first. */
export function listWaitingAlerts(data: CaptureData): Draft<Capture>[] {
  return data.captures.flatMap((partition) => summarizePartition(partition).alerts);
}

/** Reads only memoized sums and does no matching, so Home can call it after every edit. */
export function getWaitingSummary(
  data: Pick<AccountData, 'captures' | 'ledger' | 'rates'>,
  now: Instant,
): WaitingSummary {
  const today = getLocalDate(now, data.ledger.timeZone);
  const amounts = sumWaitingSpending(data.captures).map((money) =>
    convertOnDate(data, money, data.ledger.currency, today),
  );
  const summaries = data.captures.map((partition) => summarizePartition(partition));
  return {
    waitingCount: sumBy(summaries, ({ captures }) => captures.length),
    hasStatementRows: summaries.some(({ captures, alerts }) => captures.length > alerts.length),
    uncountedMinor: sumBy(amounts, (amountMinor) => amountMinor ?? 0),
    isRateMissing: amounts.includes(undefined),
  };
}
