import { getInstant, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import { buildTransaction, findWallet, planActiveDay, type TransactionInput } from '@safi/core/ledger';
import type { AccountData, Debt, Draft, PlanEntry, RecordChange } from '@safi/core/records';

import { getLoanDirection, isDebt, type BalancePlan } from './movements';

const BACKDATED_TIME = '12:00';

export interface MovementInput {
  /** The id of the entry or transaction to create. */
  id: string;
  isIncrease: boolean;
  /** Positive, in the plan's currency. */
  amountMinor: number;
  date: LocalDate;
  note?: string;
  /** Absent when no money moves. For a goal, the wallet that the transfer debits. */
  walletId?: string;
  /** The wallet that a goal's transfer credits. */
  destinationWalletId?: string;
}

type LinkFields = Pick<
  TransactionInput,
  'direction' | 'categoryId' | 'link' | 'merchant' | 'counterpartWallet' | 'isOwnTransfer'
>;

/** Returns `instant` when it falls on `date`, and otherwise noon of `date`. */
export function getInstantOnDate({ ledger }: AccountData, date: LocalDate, instant: Instant): Instant {
  return getLocalDate(instant, ledger.timeZone) === date ? instant : getInstant(date, BACKDATED_TIME, ledger.timeZone);
}

function getDebtFields(debt: Draft<Debt>, { isIncrease }: MovementInput): LinkFields {
  const isDebit = isIncrease === (getLoanDirection(debt) === 'debit');
  return {
    direction: isDebit ? 'debit' : 'credit',
    categoryId: isDebit ? 'other' : 'otherIncome',
    merchant: debt.name,
    link: { kind: 'debt', id: debt.id },
  };
}

function getGoalFields(data: AccountData, goalId: string, input: MovementInput): LinkFields {
  const counterpartWallet = findWallet(data, input.destinationWalletId);
  return {
    direction: 'debit',
    categoryId: 'other',
    counterpartWallet,
    isOwnTransfer: counterpartWallet ? undefined : true,
    link: { kind: 'goal', id: goalId, isWithdrawal: !input.isIncrease },
  };
}

/** Creates a linked transaction when `input.walletId` is set, and otherwise an entry. Throws for an unknown wallet. */
export function planAddMovement(
  data: AccountData,
  plan: BalancePlan,
  input: MovementInput,
  now: Instant,
): RecordChange[] {
  const { id, isIncrease, amountMinor, note, walletId } = input;
  const fields = { id, note, occurredAt: getInstantOnDate(data, input.date, now) };
  if (walletId === undefined) {
    const entry = { ...fields, ledgerId: data.ledger.id, planId: plan.id };
    return [{ collection: 'planEntries', record: { ...entry, amountMinor: isIncrease ? amountMinor : -amountMinor } }];
  }

  const wallet = findWallet(data, walletId);
  if (!wallet) throw new RangeError(`walletId "${walletId}" is not in the ledger`);
  const record = buildTransaction(data, {
    ...fields,
    ...(isDebt(plan) ? getDebtFields(plan, input) : getGoalFields(data, plan.id, input)),
    type: 'transfer',
    source: 'manual',
    currency: plan.currency,
    amountMinor,
    wallet,
  });
  return [{ collection: 'transactions', record }, ...planActiveDay(data, now)];
}

/** The entry keeps its sign. */
export function planEditEntry(
  data: AccountData,
  entry: PlanEntry,
  { amountMinor, date, note }: Pick<MovementInput, 'amountMinor' | 'date' | 'note'>,
): RecordChange[] {
  const occurredAt = getInstantOnDate(data, date, entry.occurredAt);
  const record = { ...entry, note, occurredAt, amountMinor: Math.sign(entry.amountMinor) * amountMinor };
  return [{ collection: 'planEntries', record }];
}

export function planDeleteEntry(entry: PlanEntry): RecordChange[] {
  return [{ collection: 'planEntries', record: { ...entry, deleted: true } }];
}
