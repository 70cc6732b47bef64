import { addDays, addMonths, countDaysBetween, getDayOfMonth, type LocalDate } from '@safi/core/calendar';
import { listCardStatements, type CardStatement } from '@safi/core/ledger';
import type { AccountData, Wallet } from '@safi/core/records';

/** Days of the month. A shorter month uses its last day. */
export type CardCycle = Pick<Wallet, 'statementDay' | 'dueDay'>;

/** A text that is closer than this to its due date is a reminder, so its date is not the statement's. */
const MIN_GRACE_DAY_COUNT = 10;

export function findStatementDate({ isDated, issueDate, dueDate }: CardStatement): LocalDate | undefined {
  const isReminder = dueDate !== undefined && countDaysBetween(issueDate, dueDate) < MIN_GRACE_DAY_COUNT;
  return isDated && !isReminder ? issueDate : undefined;
}

/** `dates` are oldest first. After 31 January, 28 February is still day 31. */
function findDayOfMonth(dates: readonly LocalDate[]): number | undefined {
  const latestDate = dates.at(-1);
  if (latestDate === undefined) return undefined;
  const previousDay = getDayOfMonth(dates.at(-2) ?? latestDate);
  return addMonths(latestDate, 0, previousDay) === latestDate ? previousDay : getDayOfMonth(latestDate);
}

/** Returns the days that the user typed, else those of the card's latest statements. */
export function getCardCycle(data: AccountData, wallet: Wallet): CardCycle {
  const statements = listCardStatements(data, wallet);
  return {
    statementDay:
      wallet.statementDay ?? findDayOfMonth(statements.flatMap((statement) => findStatementDate(statement) ?? [])),
    dueDay: wallet.dueDay ?? findDayOfMonth(statements.flatMap(({ dueDate }) => dueDate ?? [])),
  };
}

/** Returns the first date after `date` that falls on `day` of its month. */
export function getNextDateOnDay(date: LocalDate, day: number): LocalDate {
  const sameMonthDate = addMonths(date, 0, day);
  return sameMonthDate > date ? sameMonthDate : addMonths(date, 1, day);
}

/** Returns the last date before `date` that falls on `day` of its month. */
export function getPreviousDateOnDay(date: LocalDate, day: number): LocalDate {
  return addMonths(getNextDateOnDay(addDays(date, -1), day), -1, day);
}
