import type { LocalDate } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';
import { createTransactionSelector, type FilterResult, type TransactionFilter } from '@safi/core/transactions';

import type { Query } from '../query';
import type { Answer } from './answer';

export type Answerer = (data: AccountData, query: Query, today: LocalDate) => Answer;

export function createFilter({ measure, range, categoryId, merchants, walletId, member }: Query): TransactionFilter {
  const filter = {
    range,
    categoryId,
    walletId,
    spenderId: member?.userId,
    merchantKeys: merchants?.map(({ merchantKey }) => merchantKey),
  };
  if (measure === 'income' || measure === 'averageIncome' || measure === 'lastIncome')
    return { ...filter, kind: 'income' };
  if (measure === 'refunds') return { ...filter, kind: 'refund' };
  if (measure === 'paymentCount' || measure === 'lastPayment') return { ...filter, kind: 'spending' };
  return filter;
}

/** The list that an answer links to makes this same selection. */
export function selectTransactions(data: AccountData, filter: TransactionFilter): FilterResult {
  return createTransactionSelector(data, filter)(data.transactions);
}
