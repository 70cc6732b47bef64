import { addMonths } from '@safi/core/calendar';
import { buildTransaction, findWallet, rescaleSplits } from '@safi/core/ledger';
import {
  canConvertToInstallments,
  isPayoff,
  isUnconfirmedPayment,
  listInstallmentProgress,
  releasePayment,
  type InstallmentProgress,
} from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import {
  findInPartitions,
  FIRST_SCHEMA_VERSION,
  getSchemaVersion,
  memoizeByPartition,
  type AccountData,
  type Draft,
  type MonthPartition,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { findDeletedRecord, planTransactionRepair, type RepairContext } from './repairContext';

function getPlanId({ installmentPlanId, link }: Transaction): string | undefined {
  return link?.kind === 'installment' ? link.id : installmentPlanId;
}

const listPlanTransactions = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter((transaction) => getPlanId(transaction) !== undefined),
);

/** Does to a purchase or a payment what deleting its plan would have done, had the deleting phone known this version. */
function releaseFromDeletedPlan(
  data: AccountData,
  context: RepairContext,
  transaction: Transaction,
): Draft<Transaction> | [] {
  const plan = findDeletedRecord(data, context, 'installmentPlans', getPlanId(transaction) ?? '');
  if (!plan) return [];
  if (transaction.installmentPlanId === plan.id) return { ...transaction, installmentPlanId: undefined };
  // In version 1 a payment that the user restored after deleting its plan counted as spending.
  if (getSchemaVersion(plan) === FIRST_SCHEMA_VERSION) return [];
  return releasePayment(
    data,
    { plan, purchase: findInPartitions(data.transactions, plan.purchaseId ?? '') },
    transaction,
  );
}

/** The plan record decides whether a purchase counts in full or through its payments. */
export function planConversions(data: AccountData, context: RepairContext): RecordChange[] {
  const released = data.transactions
    .flatMap((partition) => listPlanTransactions(partition))
    .flatMap((transaction) => releaseFromDeletedPlan(data, context, transaction));
  // Version 1 cancelled a plan for good when its purchase was posted again, and counted that purchase in full.
  const plans = data.installmentPlans.filter((plan) => getSchemaVersion(plan) > FIRST_SCHEMA_VERSION);
  const converted = plans.flatMap(({ id, purchaseId }) => {
    const purchase = purchaseId === undefined ? undefined : findInPartitions(data.transactions, purchaseId);
    return purchase && canConvertToInstallments(purchase) ? { ...purchase, installmentPlanId: id } : [];
  });
  return [...released, ...converted].map(planTransactionRepair);
}

/** A payoff covers the installments from its due date on, so it must not count what another phone paid of them. */
function reducePayoff(
  data: AccountData,
  { plan, installments, totalMinor }: InstallmentProgress,
): Draft<Transaction>[] {
  const excessMinor = sumBy(installments, ({ isPaid, amountMinor }) => (isPaid ? amountMinor : 0)) - totalMinor;
  const payments = installments
    .flatMap(({ payment, amountMinor, dueDate }) =>
      payment ? { payment, amountMinor, dueDate: payment.link?.dueDate ?? dueDate } : [],
    )
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
  const payoff = payments.find(({ payment }) => isPayoff(payment));
  const covered = payments.filter((other) => payoff && other !== payoff && other.dueDate >= payoff.dueDate);
  const lastCovered = covered.at(-1);
  if (excessMinor <= 0 || !payoff || !lastCovered) return [];

  const { payment } = payoff;
  if (!isUnconfirmedPayment(payment)) {
    const repeat = covered.find((other) => isUnconfirmedPayment(other.payment) && other.amountMinor <= excessMinor);
    return repeat ? [{ ...repeat.payment, deleted: true }] : [];
  }
  const amountMinor =
    payoff.amountMinor -
    Math.min(
      excessMinor,
      sumBy(covered, (other) => other.amountMinor),
    );
  if (amountMinor <= 0) return [{ ...payment, deleted: true }];
  const wallet = findWallet(data, payment.walletId);
  if (!wallet || !payment.link) return [];
  const link = { ...payment.link, dueDate: addMonths(lastCovered.dueDate, 1, plan.anchorDay) };
  const amounts = { amountMinor, currency: plan.currency, billedMinor: undefined };
  return [buildTransaction(data, { ...payment, ...amounts, ...rescaleSplits(payment, amountMinor), wallet, link })];
}

export function planPayoffs(data: AccountData): RecordChange[] {
  return listInstallmentProgress(data)
    .flatMap((progress) => reducePayoff(data, progress))
    .map(planTransactionRepair);
}
