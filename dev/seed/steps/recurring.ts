import { addDays, addMonths, getInstant } from '@safi/core/calendar';
import {
  buildOccurrenceTransaction,
  getInstallmentOccurrence,
  getOccurrenceLink,
  listInstallmentProgress,
  planSaveRule,
  proposeRule,
} from '@safi/core/plans';
import type { RecordChange } from '@safi/core/records';

import { WALLET_IDS } from '../data/wallets';
import { SEED_TIME_ZONE, type SeedContext } from '../seedContext';
import { translateText } from '../seedText';

/** Keys of `MONTHLY_TRANSACTIONS`. The others are detected as subscriptions. */
const RULE_NAMES = ['salary', 'rent', 'internet', 'phone'];
const PAID_INSTALLMENT_COUNT = 5;

/** Each rule has the monthly transactions so far as its history. */
export function seedRecurringRules({ data, now, today }: SeedContext): RecordChange[] {
  const transactions = data.transactions.flatMap(({ records }) => records);
  return RULE_NAMES.flatMap((name) => {
    const sourceId = `${name}Rule`;
    const payments = transactions.filter(({ id }) => id.startsWith(`${name}_`));
    const links = payments.map((payment): RecordChange => {
      const link = getOccurrenceLink({ kind: 'rule', sourceId, dueDate: payment.localDate });
      return { collection: 'transactions', record: { ...payment, link } };
    });
    return payments[0] ? [...planSaveRule(data, sourceId, proposeRule(payments[0], today), now), ...links] : [];
  });
}

export function seedInstallmentPlan({ data, today }: SeedContext): RecordChange[] {
  const record = {
    id: 'phonePlan',
    ledgerId: data.ledger.id,
    name: translateText({ en: 'Phone', ar: 'الهاتف' }, data.profile.language),
    principalMinor: 25_000_00,
    currency: data.ledger.currency,
    categoryId: 'shopping',
    feeMinor: 0,
    walletId: WALLET_IDS.bank,
    paymentCount: 12,
    priorPaymentCount: 3,
    startDate: addMonths(addDays(today, -1), 1 - PAID_INSTALLMENT_COUNT, 1),
    anchorDay: 1,
  };
  return [{ collection: 'installmentPlans', record }];
}

export function seedInstallmentPayments({ data, today }: SeedContext): RecordChange[] {
  return listInstallmentProgress(data).flatMap((progress) =>
    progress.installments
      .filter(({ isPaid, dueDate }) => !isPaid && dueDate < today)
      .map((installment) => ({
        collection: 'transactions',
        record: buildOccurrenceTransaction(data, getInstallmentOccurrence(progress, installment), {
          source: 'manual',
          occurredAt: getInstant(installment.dueDate, '11:00', SEED_TIME_ZONE),
        }),
      })),
  );
}
