import { addDays, getDayOfMonth, type LocalDate } from '@safi/core/calendar';
import { getMovementKind, isOwnMovement, isMemberTransfer, isProjection, listPaymentWallets } from '@safi/core/ledger';
import type { AccountData, Draft, RecurringRule, RuleTemplate, Transaction } from '@safi/core/records';

import { getNextDueDate } from '../schedule/dueDates';
import { findRule } from './ruleOccurrences';

/** What the user states about a rule. `anchorDay` defaults to the day of `nextDate`. */
export interface RuleInput extends Pick<
  RecurringRule,
  'name' | 'template' | 'frequency' | 'interval' | 'nextDate' | 'waitsForBank' | 'hasVaryingAmount'
> {
  anchorDay?: number;
}

/** A transfer rule debits a tracked wallet, so a credit from an untracked account cannot become one. */
export function canMakeRecurring(data: AccountData, transaction: Draft<Transaction>): boolean {
  const { link, isRefund } = transaction;
  const isLinked = link !== undefined && (link.kind !== 'rule' || findRule(data, link.id) !== undefined);
  if (isLinked || isRefund || isMemberTransfer(transaction)) return false;
  if (isOwnMovement(transaction))
    return transaction.direction === 'debit' || transaction.counterpartWalletId !== undefined;
  return getMovementKind(transaction) !== 'neutral';
}

function buildTemplate(transaction: Draft<Transaction>): RuleTemplate {
  const {
    direction,
    amountMinor,
    currency,
    categoryId,
    walletId,
    counterpartWalletId,
    merchant,
    isExcludedFromBudget,
  } = transaction;
  const fields = { amountMinor, currency, categoryId, walletId, counterpartWalletId, merchant, isExcludedFromBudget };
  if (!isOwnMovement(transaction)) return { ...fields, kind: direction === 'debit' ? 'expense' : 'income' };
  if (direction === 'debit' || counterpartWalletId === undefined) return { ...fields, kind: 'transfer' };
  return { ...fields, kind: 'transfer', walletId: counterpartWalletId, counterpartWalletId: walletId };
}

/**
 * Returns the monthly rule that repeats `transaction`. It starts after today, so saving it posts nothing at once.
 * It waits for the bank when a bank alert stated `transaction`.
 */
export function proposeRule(transaction: Draft<Transaction>, today: LocalDate): RuleInput {
  const { localDate, merchant = '', source } = transaction;
  const recurrence = { frequency: 'monthly', interval: 1, anchorDay: getDayOfMonth(localDate) } as const;
  const nextDate = getNextDueDate(
    { ...recurrence, startDate: localDate },
    addDays(localDate > today ? localDate : today, 1),
  );
  const waitsForBank = source === 'sms' || source === 'notification';
  return { ...recurrence, name: merchant, template: buildTemplate(transaction), nextDate, waitsForBank };
}

/** A rule that repeats a member's shared payment takes a wallet of the shared ledger, and waits for the next payment. */
export function replacePrivateWallet(data: AccountData, rule: RuleInput): RuleInput {
  const [wallet] = listPaymentWallets(data);
  if (!wallet || !isProjection(rule.template)) return rule;
  return { ...rule, template: { ...rule.template, walletId: wallet.id }, waitsForBank: true };
}
