import type { Instant } from '@safi/core/calendar';
import { NOTICE_CATEGORY_ID, planAnswerNotice, type NoticeBill } from '@safi/core/plans';
import type { AccountData, RecordChange, Wallet } from '@safi/core/records';

import type { TransactionEntry } from './entry';
import { planCreateTransaction } from './planCreateTransaction';

/** A payment as the user states it, in its bill's currency. */
export interface BillPayment extends Pick<TransactionEntry, 'amountMinor' | 'date' | 'time'> {
  /** The id of the new transaction. */
  id: string;
  /** The paying wallet. Undefined for an untracked account. */
  walletId: string | undefined;
}

/** Records a repayment as one transfer into `card`, which is neither spending nor income. */
export function planCardPayment(data: AccountData, card: Wallet, payment: BillPayment, now: Instant): RecordChange[] {
  const { id, walletId, ...fields } = payment;
  const entry: TransactionEntry = {
    ...fields,
    kind: 'transfer',
    transferDirection: 'credit',
    walletId: card.id,
    counterpartWalletId: walletId,
    currency: card.currency,
    categoryId: 'other',
  };
  return planCreateTransaction(data, { id, entry }, now);
}

/** Records the payment of a lender's bill as an expense. */
export function planNoticePayment(
  data: AccountData,
  bill: NoticeBill,
  payment: BillPayment,
  now: Instant,
): RecordChange[] {
  const { id, walletId, ...fields } = payment;
  if (walletId === undefined) throw new RangeError('payment.walletId is required for an expense');
  const entry: TransactionEntry = {
    ...fields,
    kind: 'expense',
    transferDirection: 'debit',
    walletId,
    currency: bill.currency,
    categoryId: NOTICE_CATEGORY_ID,
    merchant: bill.lender || bill.name,
  };
  return [...planCreateTransaction(data, { id, entry }, now), ...planAnswerNotice(bill, 'accepted', id)];
}
