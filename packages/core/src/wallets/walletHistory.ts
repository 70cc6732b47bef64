import { addDays, addMonths, type DateRange, type LocalDate } from '@safi/core/calendar';
import { getBalanceChange, getTransactionsInRange, isAssetWallet } from '@safi/core/ledger';
import { getCurrencyExponent } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import { getCurrentCutoff, getEndOfDayCutoff, getWalletValuation, type Cutoff } from './valuation';

const TREND_MONTH_COUNT = 6;
const TREND_DAY_COUNT = 30;
const LAST_DAY_OF_MONTH = 31;

export interface TrendPoint {
  date: LocalDate;
  amountMinor: number;
}

/** Returns the end of each of the last five months, then today. */
export function listMonthlyCutoffs(today: LocalDate, timeZone: string): Cutoff[] {
  const monthEnds = Array.from({ length: TREND_MONTH_COUNT - 1 }, (_, index) =>
    getEndOfDayCutoff(addMonths(today, index + 1 - TREND_MONTH_COUNT, LAST_DAY_OF_MONTH), timeZone),
  );
  return [...monthEnds, getCurrentCutoff(today)];
}

/** Starts with the end of the day before the 30 days, so the trend covers the same days as `getRecentFlows`. */
function listDailyCutoffs(today: LocalDate, timeZone: string): Cutoff[] {
  const dayEnds = Array.from({ length: TREND_DAY_COUNT }, (_, index) =>
    getEndOfDayCutoff(addDays(today, index - TREND_DAY_COUNT), timeZone),
  );
  return [...dayEnds, getCurrentCutoff(today)];
}

/** In the wallet's currency, oldest first: six months for an asset, else 30 days. Empty without a price. */
export function getWalletTrend(data: AccountData, wallet: Wallet, today: LocalDate): TrendPoint[] {
  const listCutoffs = isAssetWallet(wallet) ? listMonthlyCutoffs : listDailyCutoffs;
  return listCutoffs(today, data.ledger.timeZone).flatMap((cutoff) => {
    const { amountMinor } = getWalletValuation(data, wallet, cutoff);
    return amountMinor === undefined ? [] : { date: cutoff.date, amountMinor };
  });
}

/** Returns the highest, middle and lowest amount of a trend, each rounded to a whole unit. Empty for a flat trend. */
export function listTrendTicks(points: readonly TrendPoint[], currency: string): number[] {
  const unitMinor = 10 ** getCurrencyExponent(currency);
  const amounts = points.map(({ amountMinor }) => amountMinor);
  const highMinor = Math.max(...amounts);
  const lowMinor = Math.min(...amounts);
  if (highMinor - lowMinor < 2 * unitMinor) return [];
  return [highMinor, (highMinor + lowMinor) / 2, lowMinor].map((minor) => Math.round(minor / unitMinor) * unitMinor);
}

/** Sums what entered and left the wallet in the last 30 days, transfers and fees included. */
export function getRecentFlows(
  data: AccountData,
  walletId: string,
  today: LocalDate,
): { inflowMinor: number; outflowMinor: number } {
  const range: DateRange = { startDate: addDays(today, 1 - TREND_DAY_COUNT), endDate: today };
  const changes = getTransactionsInRange(data, range).map((transaction) => getBalanceChange(transaction, walletId));
  return {
    inflowMinor: sumBy(changes, (changeMinor) => Math.max(changeMinor, 0)),
    outflowMinor: sumBy(changes, (changeMinor) => Math.max(-changeMinor, 0)),
  };
}

const filterByWallet = memoizeByPartition(({ records }: MonthPartition<Transaction>, id: string) =>
  records.filter(({ walletId, counterpartWalletId }) => walletId === id || counterpartWalletId === id),
);

/** Returns the newest `maxCount` transactions on either side of which the wallet stands. */
export function listRecentTransactions(data: AccountData, walletId: string, maxCount: number): Transaction[] {
  const transactions: Transaction[] = [];
  for (const partition of data.transactions) {
    transactions.push(...filterByWallet(partition, walletId).slice(0, maxCount - transactions.length));
    if (transactions.length === maxCount) break;
  }
  return transactions;
}
