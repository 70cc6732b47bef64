import { getSpentAmount } from '../budgets';
import { shiftPeriod, type DateRange, type LocalDate } from '../calendar';
import { getRangeTotals, getTransactionsInRange, type CategoryAmount, type Totals } from '../ledger';
import type { AccountData } from '../records';
import { listLargestExpenses, rankCategories, rankMerchants, type MerchantSpending, type Ranked } from './rankings';
import {
  getElapsedRange,
  getPreviousReportRange,
  getRecentMonthsRange,
  getReportRange,
  hasHistoryFor,
  type ReportPeriod,
} from './reportRange';
import { buildStory, type StoryFact } from './story';
import {
  getCashFlow,
  listCategoryChanges,
  listCumulativeSpending,
  listRecordedPeriods,
  type CashFlow,
  type CategoryChange,
  type CumulativePoint,
} from './trends';

const YEAR_MONTH_COUNT = 12;
const CHART_MONTH_COUNTS: Record<ReportPeriod, number> = {
  thisMonth: 6,
  lastMonth: 6,
  quarter: 3,
  halfYear: 6,
  year: 12,
};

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
  fees: { amountMinor: number; yearMinor: number; yearRange: DateRange };
  story: StoryFact[];
}

export function getSummary(data: AccountData, period: ReportPeriod, today: LocalDate): Summary {
  const range = getReportRange(period, today, data.ledger.monthStartDay);
  const totals = getRangeTotals(data, range);
  return { period, range, totals, categories: rankCategories(totals.spentByCategory) };
}

function findComparison(data: AccountData, { period, totals }: Summary, today: LocalDate): Comparison | undefined {
  const previousRange = getPreviousReportRange(period, today, data.ledger.monthStartDay);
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
  const cashFlow = getCashFlow(data, range);
  const merchants = rankMerchants(data, transactions);
  const [largestExpense] = listLargestExpenses(data, transactions, 1);
  const yearRange = getRecentMonthsRange(today, data.ledger.monthStartDay, YEAR_MONTH_COUNT);
  const isOneMonth = period === 'thisMonth' || period === 'lastMonth';

  return {
    comparison,
    curves: isOneMonth
      ? {
          current: listCumulativeSpending(data, getElapsedRange(range, today)),
          previous: comparison ? listCumulativeSpending(data, shiftPeriod(range, -1)) : [],
        }
      : undefined,
    cashFlow,
    months: listRecordedPeriods(data, range.endDate, CHART_MONTH_COUNTS[period]).map((month) =>
      getCashFlow(data, month),
    ),
    merchants,
    fees: {
      amountMinor: getSpentAmount(totals, 'fees'),
      yearMinor: getSpentAmount(getRangeTotals(data, yearRange), 'fees'),
      yearRange,
    },
    story: buildStory({ cashFlow, topCategory: categories[0], merchants, largestExpense }),
  };
}
