import type { Instant } from '@safi/core/calendar';
import { getShareAmount, type RatePair } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Debt, Direction, Draft, Goal, PlanEntry, Transaction } from '@safi/core/records';

import { getPaidAmount } from '../schedule/linkCandidates';
import { listLinkedTransactions } from '../schedule/payments';
import { listSharedTransactions } from '../shares/sharedTransactions';

/** A plan whose balance is the sum of its entries and linked transactions. */
export type BalancePlan = Draft<Goal> | Draft<Debt>;

/** One change of a plan's balance. */
export interface PlanMovement {
  id: string;
  occurredAt: Instant;
  isIncrease: boolean;
  /** Signed, in the plan's currency. 0 while `missingRate` is set. */
  amountMinor: number;
  missingRate?: RatePair;
  transaction?: Transaction;
  entry?: PlanEntry;
  /** The amount is one person's share of `transaction`, a purchase or its refund. */
  isShare?: boolean;
}

export function isDebt(plan: BalancePlan): plan is Draft<Debt> {
  return 'direction' in plan;
}

/** Returns the direction of the transactions that increase `debt`. */
export function getLoanDirection({ direction }: Pick<Debt, 'direction'>): Direction {
  return direction === 'owedToMe' ? 'debit' : 'credit';
}

/** Returns the direction of the transaction that would record `entry`. */
export function getEntryDirection(debt: Pick<Debt, 'direction'>, entry: Pick<PlanEntry, 'amountMinor'>): Direction {
  return entry.amountMinor > 0 === (getLoanDirection(debt) === 'debit') ? 'debit' : 'credit';
}

export function toTransactionMovement(
  data: AccountData,
  transaction: Transaction,
  currency: string,
  isIncrease: boolean,
): PlanMovement {
  const { id, occurredAt } = transaction;
  const paidMinor = getPaidAmount(data, transaction, currency);
  const missingRate = paidMinor === undefined ? { asset: transaction.currency, currency } : undefined;
  const amountMinor = paidMinor === undefined ? 0 : (isIncrease ? 1 : -1) * paidMinor;
  return { id, occurredAt, isIncrease, transaction, amountMinor, missingRate };
}

function toShareMovement(data: AccountData, plan: BalancePlan, transaction: Transaction): PlanMovement {
  const { shares = [], direction } = transaction;
  const movement = toTransactionMovement(data, transaction, plan.currency, direction === 'debit');
  return { ...movement, amountMinor: getShareAmount(shares, movement.amountMinor, plan.id), isShare: true };
}

function toEntryMovement(entry: PlanEntry): PlanMovement {
  const { id, occurredAt, amountMinor } = entry;
  return { id, occurredAt, amountMinor, isIncrease: amountMinor > 0, entry };
}

function increasesBalance(plan: BalancePlan, { direction, link }: Transaction): boolean {
  return isDebt(plan) ? direction === getLoanDirection(plan) : !link?.isWithdrawal;
}

function isWriteOff({ entry }: PlanMovement): boolean {
  return entry?.isWriteOff === true;
}

/** Limits each write-off to the balance before it, so that reducing or deleting a loan cannot reverse the debt. */
function limitWriteOffs(oldestFirstMovements: readonly PlanMovement[]): PlanMovement[] {
  const movements: PlanMovement[] = [];
  for (const movement of oldestFirstMovements) {
    if (!isWriteOff(movement)) {
      movements.push(movement);
      continue;
    }
    const sign = Math.sign(movement.amountMinor);
    const magnitudeMinor = Math.min(Math.abs(movement.amountMinor), -sign * sumMovements(movements));
    if (magnitudeMinor > 0) movements.push({ ...movement, amountMinor: sign * magnitudeMinor });
  }
  return movements;
}

/** Returns the shares and live linked transactions of `plan`, and the entries that none replaces, newest first. */
export function listMovements(data: AccountData, plan: BalancePlan): PlanMovement[] {
  const transactions = listLinkedTransactions(data, plan.id).filter(({ deleted }) => !deleted);
  const replacedIds = new Set(transactions.map(({ link }) => link?.entryId));
  const entryMovements = data.planEntries
    .filter(({ id, planId }) => planId === plan.id && !replacedIds.has(id))
    .map(toEntryMovement);
  const transactionMovements = transactions.map((transaction) =>
    toTransactionMovement(data, transaction, plan.currency, increasesBalance(plan, transaction)),
  );
  const shareMovements = listSharedTransactions(data, plan.id).map((shared) => toShareMovement(data, plan, shared));
  const oldestFirstMovements = [...entryMovements, ...shareMovements, ...transactionMovements].sort(
    (first, second) => first.occurredAt - second.occurredAt || Number(isWriteOff(first)) - Number(isWriteOff(second)),
  );
  return limitWriteOffs(oldestFirstMovements).reverse();
}

export function sumMovements(movements: readonly PlanMovement[]): number {
  return sumBy(movements, ({ amountMinor }) => amountMinor);
}
