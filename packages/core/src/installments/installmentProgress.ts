import { isDateInRange, type DateRange, type LocalDate } from '../calendar';
import { getWalletAmount } from '../ledger';
import { sumBy } from '../lists';
import {
  findInPartitions,
  memoizeByPartition,
  type AccountData,
  type InstallmentPlan,
  type Transaction,
} from '../records';
import { getDueDate, getPaidAmount, listPayments, type Occurrence } from '../schedule';
import { splitIntoPayments } from './splitIntoPayments';

export interface Installment {
  /** Starts at 1. */
  number: number;
  dueDate: LocalDate;
  /** In the plan's currency: what was paid, or else what is due. */
  amountMinor: number;
  isPaid: boolean;
  /** Absent while unpaid, and for one of `priorPaymentCount`. */
  payment?: Transaction;
}

export interface InstallmentProgress {
  /** Has the current amount and category of `purchase`. */
  plan: InstallmentPlan;
  purchase?: Transaction;
  /** A plan is `cancelled` while its purchase is deleted: it keeps its payments and nothing more is due. */
  status: 'active' | 'completed' | 'cancelled';
  /** Shorter than `plan.paymentCount` after an early payoff or a cancellation. */
  installments: Installment[];
  nextInstallment?: Installment;
  paidCount: number;
  totalMinor: number;
  remainingMinor: number;
}

export function getInstallmentDate(
  { startDate, anchorDay }: Pick<InstallmentPlan, 'startDate' | 'anchorDay'>,
  index: number,
): LocalDate {
  return getDueDate({ frequency: 'monthly', interval: 1, startDate, anchorDay }, index);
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

function listScheduledInstallments(data: AccountData, plan: InstallmentPlan, totalMinor: number): Installment[] {
  const payments = listPayments(data, { kind: 'installment', sourceId: plan.id });
  return splitIntoPayments(totalMinor, plan.paymentCount).map((scheduledMinor, index) => {
    const dueDate = getInstallmentDate(plan, index);
    const payment = payments.find(({ link }) => link?.dueDate === dueDate);
    const amountMinor = (payment && getPaidAmount(data, payment, plan.currency)) ?? scheduledMinor;
    return {
      number: index + 1,
      dueDate,
      amountMinor,
      payment,
      isPaid: payment !== undefined || index < plan.priorPaymentCount,
    };
  });
}

/** Makes the unpaid installments sum to what is owed: a shortfall goes to the last, and an excess shortens the plan. */
function balanceInstallments(installments: Installment[], totalMinor: number): Installment[] {
  const lastUnpaid = installments.filter(({ isPaid }) => !isPaid).at(-1);
  let owedMinor = totalMinor - sumBy(installments, ({ isPaid, amountMinor }) => (isPaid ? amountMinor : 0));
  return installments.flatMap((installment) => {
    if (installment.isPaid) return installment;
    const amountMinor = installment === lastUnpaid ? owedMinor : Math.min(installment.amountMinor, owedMinor);
    owedMinor -= amountMinor;
    return amountMinor > 0 ? { ...installment, amountMinor } : [];
  });
}

function getProgress(data: AccountData, storedPlan: InstallmentPlan): InstallmentProgress {
  const { id, purchaseId } = storedPlan;
  const transaction = purchaseId === undefined ? undefined : findInPartitions(data.transactions, purchaseId);
  const purchase = transaction?.installmentPlanId === id ? transaction : undefined;
  const isCancelled = purchaseId !== undefined && !purchase;

  const plan = { ...storedPlan, ...(purchase && getPurchaseTerms(purchase)) };
  const totalMinor = plan.principalMinor + plan.feeMinor;
  const installments = balanceInstallments(
    listScheduledInstallments(data, plan, totalMinor),
    isCancelled ? 0 : totalMinor,
  );
  const unpaidInstallments = installments.filter(({ isPaid }) => !isPaid);
  const endedStatus = isCancelled ? 'cancelled' : 'completed';
  return {
    plan,
    purchase,
    status: unpaidInstallments.length > 0 ? 'active' : endedStatus,
    installments,
    nextInstallment: unpaidInstallments[0],
    paidCount: installments.length - unpaidInstallments.length,
    totalMinor,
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
    sequence: { number: installment.number, count: plan.paymentCount },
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
