import { addDays, countDaysBetween, getInstant, type Instant, type LocalDate } from '@safi/core/calendar';
import { getWalletBalance, isCreditWallet, listCardStatements, type CardStatement } from '@safi/core/ledger';
import type { AccountData, Wallet } from '@safi/core/records';

import { findStatementDate, getCardCycle, getNextDateOnDay, getPreviousDateOnDay, type CardCycle } from './cardCycle';
import { sumRepayments } from './repayments';

interface BillTerms {
  /** Later repayments pay this bill, and later purchases go on the next one. */
  closedAt: Instant;
  /** Absent when only a reminder or an undated text states the bill. */
  statementDate?: LocalDate;
  /** Absent until a text or the user gives a due day. */
  dueDate?: LocalDate;
  totalMinor: number;
  minimumMinor?: number;
  /** No statement gives the total, so it is the card's debt at `closedAt`. */
  isEstimate: boolean;
}

/** A credit card's latest bill, in the card's currency. */
export interface CardBill extends BillTerms {
  wallet: Wallet;
  nextStatementDate?: LocalDate;
  paidMinor: number;
  remainingMinor: number;
  /** 0 once the minimum is paid, and when the statement gives none. */
  remainingMinimumMinor: number;
  isMinimumPaid: boolean;
}

/** How far a statement's text can be from the card's statement day. */
const MAX_STATEMENT_DELAY_DAY_COUNT = 5;

function getDayEnd({ ledger }: AccountData, date: LocalDate): Instant {
  return getInstant(addDays(date, 1), '00:00', ledger.timeZone) - 1;
}

function findDebt(data: AccountData, wallet: Wallet, instant: Instant): number | undefined {
  const balanceMinor = getWalletBalance(data, wallet, instant);
  return balanceMinor !== undefined && balanceMinor < 0 ? -balanceMinor : undefined;
}

function readTerms(data: AccountData, wallet: Wallet, statement: CardStatement): BillTerms | undefined {
  const { issuedAt, dueDate, minimumMinor } = statement;
  const totalMinor = statement.totalMinor ?? findDebt(data, wallet, issuedAt) ?? minimumMinor;
  if (totalMinor === undefined) return undefined;
  return {
    closedAt: issuedAt,
    statementDate: findStatementDate(statement),
    dueDate,
    totalMinor: Math.max(0, totalMinor),
    minimumMinor,
    isEstimate: statement.totalMinor === undefined,
  };
}

/** A card with typed days has a bill in every cycle: the bank's statement, else an estimate. */
function findTerms(data: AccountData, wallet: Wallet, cycle: CardCycle, today: LocalDate): BillTerms | undefined {
  const statement = listCardStatements(data, wallet).at(-1);
  const statedTerms = statement && readTerms(data, wallet, statement);
  if (cycle.statementDay === undefined || (wallet.statementDay ?? wallet.dueDay) === undefined) return statedTerms;

  const statementDate = getPreviousDateOnDay(today, cycle.statementDay);
  if (statement && countDaysBetween(statement.issueDate, statementDate) <= MAX_STATEMENT_DELAY_DAY_COUNT)
    return statedTerms;
  const closedAt = getDayEnd(data, statementDate);
  const balanceMinor = getWalletBalance(data, wallet, closedAt);
  if (balanceMinor === undefined) return statedTerms;
  return { closedAt, statementDate, totalMinor: Math.max(0, -balanceMinor), isEstimate: true };
}

/** No more of a bill is unpaid than the whole debt that the user typed after it closed. */
function getTypedDebtLimit({ observations }: AccountData, wallet: Wallet, closedAt: Instant): number {
  const debts = observations
    .filter(({ walletId, kind, observedAt }) => walletId === wallet.id && kind === 'user' && observedAt > closedAt)
    .map(({ amountMinor }) => -amountMinor);
  return Math.min(...debts);
}

/** Returns the latest bill, which includes whatever was left of the ones before it. */
export function findCardBill(data: AccountData, wallet: Wallet, today: LocalDate): CardBill | undefined {
  if (wallet.type !== 'card') return undefined;
  const cycle = getCardCycle(data, wallet);
  const terms = findTerms(data, wallet, cycle, today);
  if (!terms || !isCreditWallet(data, wallet)) return undefined;

  const { closedAt, statementDate, totalMinor, minimumMinor = 0 } = terms;
  const unpaidMinor = totalMinor - sumRepayments(data, wallet, closedAt);
  const remainingMinor = Math.max(0, Math.min(unpaidMinor, getTypedDebtLimit(data, wallet, closedAt)));
  const paidMinor = totalMinor - remainingMinor;
  const findDateAfterStatement = (day: number | undefined): LocalDate | undefined =>
    statementDate && day ? getNextDateOnDay(addDays(statementDate, MAX_STATEMENT_DELAY_DAY_COUNT), day) : undefined;
  return {
    ...terms,
    wallet,
    dueDate: terms.dueDate ?? findDateAfterStatement(cycle.dueDay),
    nextStatementDate: findDateAfterStatement(cycle.statementDay),
    paidMinor,
    remainingMinor,
    remainingMinimumMinor: Math.max(0, Math.min(minimumMinor - paidMinor, remainingMinor)),
    isMinimumPaid: terms.minimumMinor !== undefined && paidMinor >= minimumMinor,
  };
}

/** Once the due date passes with the minimum paid, the rest goes on the next bill and is not late. */
export function isCarriedOver({ isMinimumPaid, remainingMinor, dueDate }: CardBill, today: LocalDate): boolean {
  return isMinimumPaid && remainingMinor > 0 && dueDate !== undefined && dueDate < today;
}

/** Returns the bills of the active cards that have a due date and something left to pay by it. */
export function listUnpaidCardBills(data: AccountData, today: LocalDate): (CardBill & { dueDate: LocalDate })[] {
  return data.wallets.flatMap((wallet) => {
    const bill = wallet.archived ? undefined : findCardBill(data, wallet, today);
    return bill?.dueDate && bill.remainingMinor > 0 && !isCarriedOver(bill, today)
      ? { ...bill, dueDate: bill.dueDate }
      : [];
  });
}
