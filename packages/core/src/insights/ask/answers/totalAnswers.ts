import { findFirstTransactionDate, hasHistoryFor } from '@safi/core/budgets';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from '@safi/core/calendar';
import { getLedgerAmount, getSpenderId } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';
import type { TransactionFilter } from '@safi/core/transactions';

import { rankMerchants } from '../../rankings';
import { getElapsedRange } from '../../reportRange';
import { listRecordedPeriods } from '../../trends';
import type { Query, TimeUnit } from '../query';
import { addUnits } from '../reading/periodRanges';
import type { Answer, MemberAmount, RangeAmount } from './answer';
import { createFilter, selectTransactions } from './selection';

const TREND_MONTH_COUNT = 6;
const MIN_TREND_MONTH_COUNT = 2;

type Total = Required<Pick<Answer, 'amountMinor' | 'count' | 'isRateMissing' | 'filter'>>;

export function getTotal(data: AccountData, filter: TransactionFilter): Total {
  const { transactionCount, getTotals } = selectTransactions(data, filter);
  const { spentMinor, incomeMinor, missingRateCount } = getTotals();
  const signedMinor = filter.kind === 'refund' ? 0 - spentMinor : spentMinor;
  return {
    amountMinor: filter.kind === 'income' ? incomeMinor : signedMinor,
    count: transactionCount,
    isRateMissing: missingRateCount > 0,
    filter,
  };
}

function findTrend(data: AccountData, filter: TransactionFilter, today: LocalDate): RangeAmount[] | undefined {
  const trend = listRecordedPeriods(data, today, TREND_MONTH_COUNT).map((range) => ({
    range,
    amountMinor: getTotal(data, { ...filter, range }).amountMinor,
  }));
  return trend.filter(({ amountMinor }) => amountMinor !== 0).length >= MIN_TREND_MONTH_COUNT ? trend : undefined;
}

function compareTotals(data: AccountData, total: Total, range: DateRange, comparisonRange: DateRange): Answer {
  if (!hasHistoryFor(data, comparisonRange))
    return { outcome: 'shortHistory', detailMinor: total.amountMinor, filter: total.filter };
  const other = getTotal(data, { ...total.filter, range: comparisonRange });
  const changeMinor = total.amountMinor - other.amountMinor;
  const largestMinor = Math.max(1, total.amountMinor, other.amountMinor);
  const direction = changeMinor > 0 ? 'more' : 'less';
  return {
    ...total,
    outcome: changeMinor === 0 ? 'same' : direction,
    detailMinor: Math.abs(changeMinor),
    isRateMissing: total.isRateMissing || other.isRateMissing,
    comparedRanges: [
      { range, amountMinor: total.amountMinor, ratio: total.amountMinor / largestMinor },
      { range: comparisonRange, amountMinor: other.amountMinor, ratio: other.amountMinor / largestMinor },
    ],
  };
}

/** Returns each merchant's part when the name fits several that have spending. */
function rankNamedMerchants(data: AccountData, query: Query): Answer['merchants'] {
  if (query.measure !== 'spending' || (query.merchants?.length ?? 0) < 2) return undefined;
  const filter = createFilter(query);
  const ranking = rankMerchants(data, selectTransactions(data, filter).listTransactions(), filter);
  return ranking.length > 1 ? ranking : undefined;
}

/** In a shared ledger "I" may mean the reader or everyone, so a total lists each member's part. */
function listMemberAmounts(data: AccountData, filter: TransactionFilter): MemberAmount[] | undefined {
  if (!data.ledger.isShared || filter.spenderId !== undefined) return undefined;
  return [...new Set(selectTransactions(data, filter).listTransactions().map(getSpenderId))]
    .map((spenderId) => ({ spenderId, amountMinor: getTotal(data, { ...filter, spenderId }).amountMinor }))
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort((first, second) => second.amountMinor - first.amountMinor);
}

export function answerTotal(data: AccountData, query: Query, today: LocalDate): Answer {
  const total = getTotal(data, createFilter(query));
  if (query.range && query.comparisonRange) return compareTotals(data, total, query.range, query.comparisonRange);
  if (query.unusedName !== undefined) {
    // The category's total is not the queried figure, so it appears only in the sentence.
    return { ...total, outcome: 'unusedName', amountMinor: undefined, detailMinor: total.amountMinor };
  }
  const hasSubject = query.categoryId !== undefined || query.merchants !== undefined;
  const outcome = query.merchants ? 'merchantTotal' : 'total';
  return {
    ...total,
    outcome: total.count === 0 ? 'noTransactions' : outcome,
    merchants: rankNamedMerchants(data, query),
    members: listMemberAmounts(data, total.filter),
    trend: hasSubject ? findTrend(data, total.filter, today) : undefined,
  };
}

/** Has no `filter`, because no list of transactions can leave out a category or a merchant. */
export function answerTotalWithout(data: AccountData, query: Query): Answer {
  const { amountMinor, isRateMissing } = getTotal(data, { range: query.range });
  const excludedMinor = getTotal(data, createFilter(query)).amountMinor;
  return {
    outcome: 'totalWithout',
    amountMinor: amountMinor - excludedMinor,
    detailMinor: excludedMinor,
    isRateMissing,
  };
}

export function answerNet(data: AccountData, query: Query): Answer {
  const filter = createFilter(query);
  const { incomeMinor, spentMinor, missingRateCount } = selectTransactions(data, filter).getTotals();
  return {
    outcome: spentMinor > incomeMinor ? 'deficit' : 'surplus',
    amountMinor: incomeMinor - spentMinor,
    detailMinor: incomeMinor,
    isRateMissing: missingRateCount > 0,
    filter,
  };
}

/** Sums every debit to the payee, including transfers that are not spending. */
export function answerSent(data: AccountData, query: Query): Answer {
  const debits = selectTransactions(data, createFilter(query))
    .listTransactions()
    .filter(({ direction }) => direction === 'debit');
  const amounts = debits.map((debit) => getLedgerAmount(debit, data.ledger.currency));
  return {
    outcome: debits.length === 0 ? 'noTransactions' : 'merchantTotal',
    amountMinor: sumBy(amounts, (amountMinor) => amountMinor ?? 0),
    count: debits.length,
    isRateMissing: amounts.includes(undefined),
    filter: { transactionIds: debits.map(({ id }) => id) },
  };
}

/** A reversed withdrawal is subtracted. A deposit at an ATM does not count. */
export function answerWithdrawals(data: AccountData, { range }: Query): Answer {
  const { currency } = data.ledger;
  const withdrawals = selectTransactions(data, { range })
    .listTransactions()
    .filter(({ type, direction, isRefund }) => type === 'atm' && (direction === 'debit' || isRefund));
  return {
    outcome: withdrawals.length === 0 ? 'noTransactions' : 'total',
    amountMinor: sumBy(
      withdrawals,
      (withdrawal) => (withdrawal.direction === 'debit' ? 1 : -1) * (getLedgerAmount(withdrawal, currency) ?? 0),
    ),
    count: withdrawals.length,
    isRateMissing: withdrawals.some((withdrawal) => getLedgerAmount(withdrawal, currency) === undefined),
    filter: { transactionIds: withdrawals.map(({ id }) => id) },
  };
}

/** Returns the length of `range` in whole units plus the fraction of the last one. */
function countUnits({ startDate, endDate }: DateRange, unit: TimeUnit): number {
  const nextDate = addDays(endDate, 1);
  if (unit === 'day') return countDaysBetween(startDate, nextDate);
  let wholeCount = 0;
  while (addUnits(startDate, unit, wholeCount + 1) <= nextDate) wholeCount += 1;
  const lastStartDate = addUnits(startDate, unit, wholeCount);
  return (
    wholeCount +
    countDaysBetween(lastStartDate, nextDate) / countDaysBetween(lastStartDate, addUnits(lastStartDate, unit, 1))
  );
}

/** Days after today and days before the records begin do not count. Less than one unit is not extrapolated. */
export function answerAverage(data: AccountData, query: Query, today: LocalDate): Answer {
  const { range = { startDate: today, endDate: today }, unit = 'month' } = query;
  const { amountMinor, filter, isRateMissing } = getTotal(data, createFilter(query));
  const startDate = hasHistoryFor(data, range) ? range.startDate : (findFirstTransactionDate(data) ?? today);
  const unitCount = countUnits({ ...getElapsedRange(range, today), startDate }, unit);
  const answer = { detailMinor: amountMinor, filter, isRateMissing };
  if (unitCount < 1) return { ...answer, outcome: 'shortHistory' };
  return {
    ...answer,
    outcome: 'average',
    amountMinor: scaleAmount(amountMinor, 1, unitCount),
    trend: unit === 'month' ? findTrend(data, filter, today) : undefined,
  };
}
