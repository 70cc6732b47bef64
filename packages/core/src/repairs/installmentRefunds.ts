import {
  getOccurrenceLink,
  getPaidAmount,
  getRefundablePrincipal,
  getSettlementIdPrefix,
  isRefundSettlement,
  listInstallmentProgress,
  listLinkedTransactions,
  scaleTransaction,
  type InstallmentProgress,
} from '@safi/core/plans';
import {
  isGeneratedRecord,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';
import { listRefunds } from '@safi/core/transactions';

import { planTransactionRepair } from './repairContext';

/** A settlement offsets its refund in the same wallet, day and category, and at the same exchange rate. */
function getOffsetFields(
  refund: Transaction,
  settledMinor: number,
  refundedMinor: number,
): Omit<Draft<Transaction>, 'id'> {
  const { ledgerId, walletId, currency, billedCurrency, fxRate, fxCurrency, occurredAt, localDate } = refund;
  return {
    ...scaleTransaction(refund, settledMinor, refundedMinor),
    ledgerId,
    walletId,
    currency,
    billedCurrency,
    fxRate,
    fxCurrency,
    occurredAt,
    localDate,
    merchant: refund.merchant,
    isExcludedFromBudget: refund.isExcludedFromBudget,
    type: 'expense',
    direction: 'debit',
    source: 'recurring',
  };
}

/** A settlement that the user deleted stays deleted: the bank paid the refund out and the payments go on. */
function listExpectedSettlements(
  data: AccountData,
  { plan, purchase, installments }: InstallmentProgress,
  storedSettlements: readonly Transaction[],
): Draft<Transaction>[] {
  const unpaidDates = installments.filter(({ isPaid }) => !isPaid).map(({ dueDate }) => dueDate);
  const oldestFirstRefunds = purchase ? listRefunds(data, purchase.id).reverse() : [];
  let owedMinor = getRefundablePrincipal(plan, installments);

  return oldestFirstRefunds.flatMap((refund) => {
    const idPrefix = getSettlementIdPrefix(plan.id, refund.id);
    const versions = storedSettlements.filter(({ id }) => id.startsWith(idPrefix));
    const refundedMinor = getPaidAmount(data, refund, plan.currency) ?? 0;
    const settledMinor = Math.min(refundedMinor, owedMinor);
    if (settledMinor === 0 || versions.some((version) => version.deleted && !isGeneratedRecord(version))) return [];
    owedMinor -= settledMinor;

    const fields = getOffsetFields(refund, settledMinor, refundedMinor);
    const stored = versions.find(({ deleted }) => !deleted);
    if (stored) return { ...stored, ...fields };
    // A partial refund takes the last due date, so that the next payment stays due.
    const dueDate = owedMinor === 0 ? unpaidDates.shift() : unpaidDates.pop();
    if (dueDate === undefined) return [];
    const link = getOccurrenceLink({ kind: 'installment', sourceId: plan.id, dueDate });
    // A generated change cannot restore a deleted record, so each version has its own id.
    return { ...fields, id: `${idPrefix}_${versions.length}`, link };
  });
}

/** Spending holds only the payments of a converted purchase, so its refund first cancels what is still owed. */
export function planRefundSettlements(data: AccountData): RecordChange[] {
  return listInstallmentProgress(data)
    .flatMap((progress) => {
      const stored = listLinkedTransactions(data, progress.plan.id).filter(isRefundSettlement);
      const expected = listExpectedSettlements(data, progress, stored);
      const storedTexts = stored.map((settlement) => JSON.stringify(settlement));
      const obsolete = stored.filter(({ id, deleted }) => !deleted && !expected.some((other) => other.id === id));
      return [
        ...expected.filter((settlement) => !storedTexts.includes(JSON.stringify(settlement))),
        ...obsolete.map((settlement) => ({ ...settlement, deleted: true })),
      ];
    })
    .map(planTransactionRepair);
}
