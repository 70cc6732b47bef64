import { getSpentAmount, hasHistoryFor } from '@safi/core/budgets';
import type { DateRange, LocalDate } from '@safi/core/calendar';
import {
  getPayPeriod,
  getRangeTotals,
  getTransactionsInRange,
  sumTotals,
  type CategoryAmount,
  type Totals,
} from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import { listLargestExpenses, rankCategories, rankMerchants, type MerchantSpending, type Ranked } from './rankings';
import {
  getElapsedRange,
  getPreviousReportRange,
  getReportRange,
  MONTH_COUNTS,
  type ReportPeriod,
} from './reportRange';
import { buildStory, type StoryFact } from './story';
import {
  createCashFlow,
  getCashFlow,
  listCategoryChanges,
  listCumulativeSpending,
  listRecordedPeriods,
  type CashFlow,
  type CategoryChange,
  type CumulativePoint,
} from './trends';

/** The free part of Insights. Amounts are in the ledger's currency. */
export interface Summary {
  period: ReportPeriod;
  range: DateRange;
  totals: Totals;
  categories: Ranked<CategoryAmount>[];
}

export interface Comparison {
  /** Positive when spending rose. */
  changeMinor: number;
  categoryChanges: CategoryChange[];
}

/** The Pro part of Insights. */
export interface Report {
  /** Undefined while the history is too short. */
  comparison: Comparison | undefined;
  /** Only for a period of one month. `previous` is empty without a comparison. */
  curves: { current: CumulativePoint[]; previous: CumulativePoint[] } | undefined;
  cashFlow: CashFlow;
  months: CashFlow[];
  merchants: Ranked<MerchantSpending>[];
  fees: { amountMinor: number; yearMinor: number };
  story: StoryFact[];
}

/** Summing month by month shares the cached totals with the charts. */
function sumMonths(data: AccountData, { endDate }: DateRange, monthCount: number): Totals {
  return sumTotals(listRecordedPeriods(data, endDate, monthCount).map((month) => getRangeTotals(data, month)));
}

export function getSummary(data: AccountData, period: ReportPeriod, today: LocalDate): Summary {
  const range = getReportRange(period, today, data);
  const totals =
    MONTH_COUNTS[period] === 1 ? getRangeTotals(data, range) : sumMonths(data, range, MONTH_COUNTS[period]);
  return { period, range, totals, categories: rankCategories(totals.spentByCategory) };
}

function findComparison(data: AccountData, { period, totals }: Summary, today: LocalDate): Comparison | undefined {
  const previousRange = getPreviousReportRange(period, today, data);
  if (!hasHistoryFor(data, previousRange)) return undefined;
  const previousTotals = getRangeTotals(data, previousRange);
  return {
    changeMinor: totals.spentMinor - previousTotals.spentMinor,
    categoryChanges: listCategoryChanges(totals, previousTotals),
  };
}

export function getReport(data: AccountData, summary: Summary, today: LocalDate): Report {
  const { period, range, totals, categories } = summary;
  const transactions = getTransactionsInRange(data, range);
  const comparison = findComparison(data, summary, today);
  const cashFlow = createCashFlow(range, totals);
  const merchants = rankMerchants(data, transactions);
  const [largestExpense] = listLargestExpenses(data, transactions, 1);
  const isOneMonth = period === 'thisMonth' || period === 'lastMonth';

  return {
    comparison,
    curves: isOneMonth
      ? {
          current: listCumulativeSpending(data, getElapsedRange(range, today)),
          previous: comparison ? listCumulativeSpending(data, getPayPeriod(data, range.endDate, -1)) : [],
        }
      : undefined,
    cashFlow,
    months: listRecordedPeriods(data, range.endDate, isOneMonth ? MONTH_COUNTS.halfYear : MONTH_COUNTS[period]).map(
      (month) => getCashFlow(data, month),
    ),
    merchants,
    fees: {
      amountMinor: getSpentAmount(totals, 'fees'),
      yearMinor: getSpentAmount(getSummary(data, 'year', today).totals, 'fees'),
    },
    story: buildStory({ cashFlow, categories, merchants, largestExpense }),
  };
}
