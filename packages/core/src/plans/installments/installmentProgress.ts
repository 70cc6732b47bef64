import { isDateInRange, type DateRange } from '@safi/core/calendar';
import { getWalletAmount } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import {
  findInPartitions,
  memoizeByPartition,
  type AccountData,
  type InstallmentPlan,
  type Transaction,
} from '@safi/core/records';

import type { Occurrence } from '../schedule/occurrence';
import { listInstallments, type Installment } from './installmentSchedule';
import { isClosedByRefund } from './refundSettlements';

export interface InstallmentProgress {
  /** Has the current amount and category of `purchase`. */
  plan: InstallmentPlan;
  purchase?: Transaction;
  /** A plan is `cancelled` while its purchase is deleted. Then, and once `refunded`, it keeps its payments and nothing more is due. */
  status: 'active' | 'completed' | 'cancelled' | 'refunded';
  /** Shorter than `plan.paymentCount` after an early payoff or a cancellation, and longer after an underpayment. */
  installments: Installment[];
  nextInstallment?: Installment;
  paidCount: number;
  totalMinor: number;
  remainingMinor: number;
}

/** The principal is what the purchase took from its wallet, so the liability equals the debit that it replaces. */
export function getPurchaseTerms(
  purchase: Transaction,
): Pick<InstallmentPlan, 'principalMinor' | 'currency' | 'categoryId'> {
  const { amountMinor, currency, billedCurrency = currency, categoryId } = purchase;
  const walletMinor = getWalletAmount(purchase);
  return walletMinor
    ? { principalMinor: walletMinor, currency: billedCurrency, categoryId }
    : { principalMinor: amountMinor, currency, categoryId };
}

/** When the purchase has moved to another currency, the fee keeps its ratio to the principal. */
function applyPurchaseTerms(plan: InstallmentPlan, purchase: Transaction): InstallmentPlan {
  const terms = getPurchaseTerms(purchase);
  if (terms.currency === plan.currency) return { ...plan, ...terms };
  return { ...plan, ...terms, feeMinor: scaleAmount(plan.feeMinor, terms.principalMinor, plan.principalMinor) };
}

function getProgress(data: AccountData, storedPlan: InstallmentPlan): InstallmentProgress {
  const { id, purchaseId } = storedPlan;
  const transaction = purchaseId === undefined ? undefined : findInPartitions(data.transactions, purchaseId);
  const purchase = transaction?.installmentPlanId === id ? transaction : undefined;
  const isCancelled = purchaseId !== undefined && !purchase;

  const plan = purchase ? applyPurchaseTerms(storedPlan, purchase) : storedPlan;

  const schedule = listInstallments(data, plan);
  const isRefunded = isClosedByRefund(plan, schedule);
  const installments = schedule.filter(({ isPaid }) => isPaid || !(isCancelled || isRefunded));
  const unpaidInstallments = installments.filter(({ isPaid }) => !isPaid);
  const paidStatus = isRefunded ? 'refunded' : 'completed';
  const endedStatus = isCancelled ? 'cancelled' : paidStatus;
  return {
    plan,
    purchase,
    status: unpaidInstallments.length > 0 ? 'active' : endedStatus,
    installments,
    nextInstallment: unpaidInstallments[0],
    paidCount: installments.length - unpaidInstallments.length,
    totalMinor: plan.principalMinor + plan.feeMinor,
    remainingMinor: sumBy(unpaidInstallments, ({ amountMinor }) => amountMinor),
  };
}

function getSortInstant({ nextInstallment }: InstallmentProgress): number {
  return nextInstallment ? Date.parse(nextInstallment.dueDate) : Number.MAX_SAFE_INTEGER;
}

/** Returns every plan, ordered by its next due date, with the ended ones last. */
export const listInstallmentProgress = memoizeByPartition((data: AccountData): readonly InstallmentProgress[] =>
  data.installmentPlans
    .map((plan) => getProgress(data, plan))
    .sort((first, second) => getSortInstant(first) - getSortInstant(second)),
);

export function findInstallmentProgress(
  data: AccountData,
  planId: string | undefined,
): InstallmentProgress | undefined {
  return listInstallmentProgress(data).find(({ plan }) => plan.id === planId);
}

export function getInstallmentOccurrence(
  { plan, purchase }: InstallmentProgress,
  installment: Installment,
): Occurrence {
  return {
    kind: 'installment',
    sourceId: plan.id,
    name: plan.name,
    merchant: purchase?.merchant,
    categoryId: plan.categoryId,
    splits: purchase?.splits,
    walletId: plan.walletId,
    direction: 'debit',
    amountMinor: installment.amountMinor,
    currency: plan.currency,
    dueDate: installment.dueDate,
    sequence: { number: installment.number, count: Math.max(plan.paymentCount, installment.number) },
    isExcludedFromBudget: purchase?.isExcludedFromBudget,
    isOpen: !installment.isPaid,
  };
}

export function listInstallmentOccurrences(data: AccountData, range: DateRange): Occurrence[] {
  return listInstallmentProgress(data).flatMap((progress) =>
    progress.installments
      .filter(({ dueDate }) => isDateInRange(dueDate, range))
      .map((installment) => getInstallmentOccurrence(progress, installment)),
  );
}
