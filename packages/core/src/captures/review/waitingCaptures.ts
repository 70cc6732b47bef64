import { DAY_MS, getLocalDate, type Instant } from '../../calendar';
import { convertOnDate } from '../../ledger';
import { groupBy, sumBy } from '../../lists';
import type { Money } from '../../money';
import { memoizeByPartition, type AccountData, type Capture, type Draft, type MonthPartition } from '../../records';
import { isWaitingCapture } from '../captureFields';
import { AUTO_POST_CONFIDENCE } from '../confidence';
import { BOOKING_DAY_COUNT } from '../matching/findRecordedTransaction';

export interface WaitingSummary {
  waitingCount: number;
  /** The spending that waits, in the ledger's currency. */
  uncountedMinor: number;
  /** `uncountedMinor` leaves out an amount whose exchange rate is missing. */
  isRateMissing: boolean;
}

type CaptureData = Pick<AccountData, 'captures'>;

function listSpending({ parsed }: Capture): Money[] {
  if (parsed?.direction !== 'debit') return [];
  const isSpending = (parsed.type === 'expense' || parsed.type === 'transfer') && !parsed.isCardRepayment;
  return [isSpending ? (parsed.billed ?? parsed) : undefined, parsed.fee].filter((money) => money !== undefined);
}

/** Returns the statement rows that repeat the amount of one of `captures`' texts within the booking days, one per text. */
function selectRepeatedRows(captures: Capture[]): Set<Capture> {
  const debits = captures.filter(({ parsed }) => parsed?.direction === 'debit');
  const rowsByAmount = groupBy(
    debits.filter(({ channel }) => channel === 'import'),
    ({ parsed }) => parsed?.amountMinor,
  );
  const repeatedRows = new Set<Capture>();
  for (const { channel, parsed, receivedAt } of debits) {
    if (channel === 'import' || !parsed) continue;
    const { amountMinor, currency } = parsed.billed ?? parsed;
    const repeatedRow = rowsByAmount
      .get(amountMinor)
      ?.find(
        (row) =>
          !repeatedRows.has(row) &&
          row.parsed?.currency === currency &&
          Math.abs(row.receivedAt - receivedAt) <= BOOKING_DAY_COUNT * DAY_MS,
      );
    if (repeatedRow) repeatedRows.add(repeatedRow);
  }
  return repeatedRows;
}

const summarizePartition = memoizeByPartition(({ records }: MonthPartition<Capture>) => {
  const captures = records.filter(isWaitingCapture);
  const repeatedRows = selectRepeatedRows(captures);
  const payments = captures.filter((capture) => !repeatedRows.has(capture));
  const spendingByCurrency = groupBy(payments.flatMap(listSpending), ({ currency }) => currency);
  return {
    captures,
    alerts: captures.filter(({ channel }) => channel !== 'import'),
    confidentRowCount: captures.filter(
      ({ channel, confidence }) => channel === 'import' && confidence >= AUTO_POST_CONFIDENCE,
    ).length,
    spending: [...spendingByCurrency].map(([currency, amounts]) => ({
      currency,
      amountMinor: Math.min(
        sumBy(amounts, ({ amountMinor }) => amountMinor),
        Number.MAX_SAFE_INTEGER,
      ),
    })),
  };
});

/** Returns the pending and unreadable captures, newest first. */
export function listWaitingCaptures(data: CaptureData): Capture[] {
  return data.captures.flatMap((partition) => summarizePartition(partition).captures);
}

/** Returns the waiting captures other than statement rows, newest first. */
export function listWaitingAlerts(data: CaptureData): Draft<Capture>[] {
  return data.captures.flatMap((partition) => summarizePartition(partition).alerts);
}

export function countConfidentRows(data: CaptureData): number {
  return sumBy(data.captures, (partition) => summarizePartition(partition).confidentRowCount);
}

/** Reads only memoized sums and does no matching, so Home can call it after every edit. */
export function getWaitingSummary(
  data: Pick<AccountData, 'captures' | 'ledger' | 'rates'>,
  now: Instant,
): WaitingSummary {
  const summaries = data.captures.map((partition) => summarizePartition(partition));
  const today = getLocalDate(now, data.ledger.timeZone);
  const amounts = summaries
    .flatMap(({ spending }) => spending)
    .map((money) => convertOnDate(data, money, data.ledger.currency, today));
  return {
    waitingCount: sumBy(summaries, ({ captures }) => captures.length),
    uncountedMinor: sumBy(amounts, (amountMinor) => amountMinor ?? 0),
    isRateMissing: amounts.includes(undefined),
  };
}
