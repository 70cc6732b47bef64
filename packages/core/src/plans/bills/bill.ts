import { isDateInRange, type DateRange, type LocalDate } from '@safi/core/calendar';
import type { Money } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

/** The `link.kind` of the transaction that pays a bill. */
export const BILL_KINDS = ['rule', 'installment', 'circle'] as const;

/** One unpaid occurrence of a recurring expense, a plan, a card's statement or a due notice, in its own currency. */
export interface BillOccurrence extends Money {
  kind: (typeof BILL_KINDS)[number] | 'card' | 'dueNotice';
  /** The id of the rule, plan, circle, card or notice. */
  sourceId: string;
  name: string;
  categoryId: string;
  dueDate: LocalDate;
  /** Absent when any wallet can pay it. */
  walletId?: string;
  /** The position in a finite series. `number` starts at 1. */
  sequence?: { number: number; count: number };
  /** The part of a card's minimum payment that is unpaid. */
  minimumMinor?: number;
  /** The amount is a card's debt on its statement day, and not the bank's figure. */
  isEstimate?: boolean;
  /** The bill is listed as due and does not reduce safe-to-spend. */
  isExcludedFromBudget?: boolean;
}

export interface Bill extends BillOccurrence {
  /** The amount in the ledger's currency, or undefined when the exchange rate is missing. */
  ledgerMinor: number | undefined;
}

/** Returns the unpaid occurrences with a `dueDate` in `range`, past dates included. */
export type BillSource = (data: AccountData, range: DateRange, today: LocalDate) => BillOccurrence[];

function filterBillsByDueDate(bills: readonly Bill[], range: DateRange): Bill[] {
  return bills.filter(({ dueDate }) => isDateInRange(dueDate, range));
}

/** Returns the bills that reduce safe-to-spend in `period`. */
export function listBudgetedBills(bills: readonly Bill[], period: DateRange): Bill[] {
  return filterBillsByDueDate(bills, period).filter((bill) => !bill.isExcludedFromBudget);
}

/** Returns the total in the ledger's currency, without the bills whose exchange rate is missing. */
export function sumBills(bills: readonly Bill[]): number {
  return sumBy(bills, ({ ledgerMinor }) => ledgerMinor ?? 0);
}
