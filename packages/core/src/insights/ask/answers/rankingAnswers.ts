import { calculateTotals } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { listLargestExpenses, rankCategories, rankMerchants } from '../../rankings';
import type { Query } from '../query';
import type { Answer } from './answer';
import { createFilter, selectTransactions } from './selection';
import { getTotal } from './totalAnswers';

const DEFAULT_ROW_COUNT = 5;

export function answerLargest(data: AccountData, query: Query): Answer {
  const filter = createFilter(query);
  const matches = selectTransactions(data, filter).listTransactions();
  const expenses = listLargestExpenses(data, matches, query.rowCount ?? DEFAULT_ROW_COUNT, query.categoryId);
  if (!expenses[0]) return { outcome: 'noTransactions' };
  return {
    outcome: 'largest',
    amountMinor: expenses[0].amountMinor,
    transactions: expenses.map(({ transaction }) => transaction),
    filter,
  };
}

export function answerTopDay(data: AccountData, query: Query): Answer {
  const [topDay] = selectTransactions(data, createFilter(query))
    .listDays(Infinity)
    .map(({ transactions }) => ({
      date: transactions[0]?.localDate,
      ...calculateTotals(transactions, data.ledger.currency),
    }))
    .sort((first, second) => second.spentMinor - first.spentMinor);
  if (!topDay?.date || topDay.spentMinor <= 0) return { outcome: 'noTransactions' };
  const { date } = topDay;
  return { ...getTotal(data, { range: { startDate: date, endDate: date } }), outcome: 'topDay', date };
}

export function answerCategories(data: AccountData, query: Query): Answer {
  const filter = createFilter(query);
  // The counterpart wallet of a movement does not pay its fee.
  const matches = selectTransactions(data, filter)
    .listTransactions()
    .filter(({ walletId }) => query.walletId === undefined || walletId === query.walletId);
  const { spentMinor, spentByCategory, missingRateCount } = calculateTotals(matches, data.ledger.currency);
  const answer = { isRateMissing: missingRateCount > 0, filter };
  if (query.categoryIds) {
    const categories = rankCategories(new Map(query.categoryIds.map((id) => [id, spentByCategory.get(id) ?? 0])));
    const amountMinor = sumBy(categories, (category) => category.amountMinor);
    return { ...answer, outcome: categories.length === 0 ? 'noTransactions' : 'listTotal', amountMinor, categories };
  }
  const categories = rankCategories(spentByCategory).slice(0, query.rowCount ?? DEFAULT_ROW_COUNT);
  return {
    ...answer,
    outcome: matches.length === 0 ? 'noTransactions' : 'ranking',
    amountMinor: spentMinor,
    categories,
  };
}

export function answerMerchants(data: AccountData, query: Query): Answer {
  const total = getTotal(data, createFilter(query));
  const ranking = rankMerchants(data, selectTransactions(data, total.filter).listTransactions(), total.filter);
  if (total.count === 0) return { ...total, outcome: 'noTransactions' };
  if (query.merchants) return { ...total, outcome: 'listTotal', merchants: ranking };
  return { ...total, outcome: 'ranking', merchants: ranking.slice(0, query.rowCount ?? DEFAULT_ROW_COUNT) };
}

export function answerPaymentCount(data: AccountData, query: Query): Answer {
  const { amountMinor, ...total } = getTotal(data, createFilter(query));
  return { ...total, outcome: total.count === 0 ? 'noTransactions' : 'paymentCount', detailMinor: amountMinor };
}

export function answerLastPayment(data: AccountData, query: Query): Answer {
  const filter = createFilter(query);
  const { rowCount = 1 } = query;
  const transactions = selectTransactions(data, filter)
    .listDays(rowCount)
    .flatMap((day) => day.transactions)
    .slice(0, rowCount);
  if (!transactions[0]) return { outcome: 'noTransactions' };
  const { amountMinor, currency } = transactions[0];
  return { outcome: 'lastPayment', amountMinor, currency, transactions, filter };
}
