import { addMonths, getDayOfMonth, type Instant } from '@safi/core/calendar';
import { buildTransaction, findWallet, getMovementKind, getWalletAmount } from '@safi/core/ledger';
import {
  deriveId,
  findInPartitions,
  type AccountData,
  type Draft,
  type InstallmentPlan,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';
import { getCategory } from '@safi/core/reference';

import { isUnconfirmedPayment } from '../schedule/payments';
import { planPayOccurrence } from '../schedule/planPayments';
import {
  findInstallmentProgress,
  getInstallmentOccurrence,
  getPurchaseTerms,
  type InstallmentProgress,
} from './installmentProgress';
import { getInstallmentDate } from './installmentSchedule';
import { isRefundSettlement } from './refundSettlements';
import { scaleTransaction } from './scaleTransaction';

const PAYOFF_ID_SUFFIX = '_payoff';

export function canConvertToInstallments(transaction: Transaction): boolean {
  return (
    getMovementKind(transaction) === 'spending' &&
    !transaction.link &&
    !transaction.shares &&
    Boolean(getWalletAmount(transaction))
  );
}

/** Returns the plan with no fee that starts a month after `purchase`. Its id is derived, so a purchase has one plan. */
export function proposeInstallmentPlan(
  data: AccountData,
  purchase: Transaction,
  paymentCount: number,
): Draft<InstallmentPlan> {
  const { name, nameAr = name } = getCategory(data, purchase.categoryId);
  return {
    ...getPurchaseTerms(purchase),
    id: deriveId('installmentPlan', purchase.id),
    ledgerId: purchase.ledgerId,
    purchaseId: purchase.id,
    walletId: purchase.walletId,
    name: purchase.merchant ?? (data.profile.language === 'ar' ? nameAr : name),
    feeMinor: 0,
    paymentCount,
    priorPaymentCount: 0,
    startDate: addMonths(purchase.localDate, 1),
    anchorDay: getDayOfMonth(purchase.localDate),
  };
}

/** Returns the number of the last scheduled installment that has a transaction, or 0. `paymentCount` cannot go below it. */
export function getLastRecordedNumber(progress: InstallmentProgress | undefined): number {
  if (!progress) return 0;
  const lastNumber = progress.installments.filter(({ payment }) => payment).at(-1)?.number ?? 0;
  return Math.min(lastNumber, progress.plan.paymentCount);
}

function planConversion(data: AccountData, { id, purchaseId }: Draft<InstallmentPlan>): RecordChange[] {
  if (purchaseId === undefined) return [];
  const purchase = findInPartitions(data.transactions, purchaseId);
  if (purchase?.installmentPlanId === id) return [];
  if (!purchase || !canConvertToInstallments(purchase))
    throw new RangeError(`purchaseId "${purchaseId}" cannot be converted`);
  return [{ collection: 'transactions', record: { ...purchase, installmentPlanId: id } }];
}

/** Creates or edits a plan and converts its purchase. Each payment keeps its number when the due dates change. */
export function planSaveInstallmentPlan(data: AccountData, plan: Draft<InstallmentPlan>): RecordChange[] {
  const progress = findInstallmentProgress(data, plan.id);
  if (plan.paymentCount < getLastRecordedNumber(progress)) {
    throw new RangeError(`paymentCount ${plan.paymentCount} is below the number of a recorded payment`);
  }
  const movedPayments = (progress?.installments ?? []).flatMap(({ number, payment }): RecordChange[] => {
    const dueDate = getInstallmentDate(plan, number - 1);
    if (!payment?.link || payment.link.dueDate === dueDate) return [];
    return [{ collection: 'transactions', record: { ...payment, link: { ...payment.link, dueDate } } }];
  });
  return [{ collection: 'installmentPlans', record: plan }, ...planConversion(data, plan), ...movedPayments];
}

/**
 * Returns `payment` as it is once its plan is deleted. A converted purchase counts in full again, so a payment that was
 * only marked as paid is deleted too, and any other becomes a transfer to the purchase's wallet, with its share of the
 * plan's fee. Without a purchase, a payment stays as an ordinary expense.
 */
export function releasePayment(
  data: AccountData,
  { plan, purchase }: Pick<InstallmentProgress, 'plan' | 'purchase'>,
  payment: Transaction,
): Draft<Transaction> {
  if (!purchase) return { ...payment, link: undefined };
  if (isUnconfirmedPayment(payment)) return { ...payment, deleted: true };
  const repayment = {
    ...payment,
    ...scaleTransaction(payment, plan.principalMinor, plan.principalMinor + plan.feeMinor),
  };
  const interestMinor = (getWalletAmount(payment) ?? 0) - (getWalletAmount(repayment) ?? 0);
  return buildTransaction(data, {
    ...repayment,
    link: undefined,
    splits: undefined,
    type: 'transfer',
    isOwnTransfer: true,
    feeMinor: (payment.feeMinor ?? 0) + interestMinor || undefined,
    wallet: { id: payment.walletId, currency: payment.billedCurrency ?? payment.currency },
    counterpartWallet: findWallet(data, purchase.walletId),
  });
}

export function planDeleteInstallmentPlan(data: AccountData, planId: string): RecordChange[] {
  const progress = findInstallmentProgress(data, planId);
  if (!progress) return [];
  const { plan, purchase, installments } = progress;
  const transactions: Draft<Transaction>[] = installments.flatMap(({ payment }) =>
    payment ? releasePayment(data, progress, payment) : [],
  );
  // A deleted purchase is released too, so that restoring it counts it.
  const converted =
    purchase ??
    data.transactions
      .flatMap(({ deletedRecords }) => deletedRecords)
      .find(({ installmentPlanId }) => installmentPlanId === planId);
  if (converted) transactions.push({ ...converted, installmentPlanId: undefined });
  return [
    { collection: 'installmentPlans', record: { ...plan, deleted: true } },
    // Without `isGenerated`, a settlement counts as deleted by the user, and a later plan of the purchase gets none.
    ...transactions.map((record): RecordChange => ({
      collection: 'transactions',
      record,
      isGenerated: isRefundSettlement(record),
    })),
  ];
}

export function isPayoff({ id }: Draft<Transaction>): boolean {
  return id.endsWith(PAYOFF_ID_SUFFIX);
}

/** Records one payment of everything that is left. Its own id keeps another phone's single payment from replacing it. */
export function planPayOffInstallments(data: AccountData, planId: string, now: Instant): RecordChange[] {
  const progress = findInstallmentProgress(data, planId);
  if (!progress?.nextInstallment) return [];
  const payoff = { ...progress.nextInstallment, amountMinor: progress.remainingMinor };
  return planPayOccurrence(data, getInstallmentOccurrence(progress, payoff), now).map((change) => {
    if (change.collection !== 'transactions') return change;
    const { id } = change.record;
    // An earlier payoff can have moved to another due date and still hold the id.
    const baseId = findInPartitions(data.transactions, id + PAYOFF_ID_SUFFIX) ? `${id}_${now}` : id;
    return { ...change, record: { ...change.record, id: baseId + PAYOFF_ID_SUFFIX } };
  });
}
