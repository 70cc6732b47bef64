import { findSourceCapture, getPaymentRuleKey, planCategoryRule } from '@safi/core/capture';
import { isLedgerOwner } from '@safi/core/ledger';
import type { AccountData, RecordChange, Transaction } from '@safi/core/records';

import { planReplaceTransaction } from '../editing/planUpdateTransaction';
import { listSortGroups } from './getSortQueue';

/** A later text states the payee as the bank does, also after the user renamed a transaction. */
function planPayeeRules(data: AccountData, transactions: readonly Transaction[], categoryId: string): RecordChange[] {
  const payments = transactions.flatMap((transaction) => [
    findSourceCapture(data, transaction)?.parsed ?? transaction,
    transaction,
  ]);
  const paymentByKey = new Map(payments.map((payment) => [getPaymentRuleKey(payment), payment]));
  return [...paymentByKey.values()].flatMap((payment) => planCategoryRule(data, payment, categoryId));
}

/** A payment that settles a recurring rule takes the rule's category. */
function planRecurringRules(
  data: AccountData,
  transactions: readonly Transaction[],
  categoryId: string,
): RecordChange[] {
  const linkedIds = new Set(transactions.map(({ link }) => link?.id));
  return data.recurringRules
    .filter((rule) => rule.template.categoryId === 'other' && linkedIds.has(rule.id))
    .map((rule) => ({ collection: 'recurringRules', record: { ...rule, template: { ...rule.template, categoryId } } }));
}

/** Gives `categoryId` to the past and the future payments of the group `groupKey`. Other keeps them out of Sort. */
export function planSortGroup(data: AccountData, groupKey: string, categoryId: string): RecordChange[] {
  const { transactions = [] } = listSortGroups(data).find(({ key }) => key === groupKey) ?? {};
  const payeeRules = planPayeeRules(data, transactions, categoryId);
  if (categoryId === 'other') return payeeRules;
  return [
    ...transactions.flatMap((original) => planReplaceTransaction(data, original, { ...original, categoryId })),
    ...payeeRules,
    ...(isLedgerOwner(data) ? planRecurringRules(data, transactions, categoryId) : []),
  ];
}
