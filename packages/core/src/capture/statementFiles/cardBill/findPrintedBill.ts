import { addDays, countDaysBetween, type LocalDate } from '@safi/core/calendar';
import type { DecimalSeparator } from '@safi/core/language';
import { USUAL_GRACE_DAY_COUNT } from '@safi/core/ledger';

import { getSignedMinor, parseAmountCell } from '../cells/amountCell';
import { formatDateParts, parseDateCell, type DateParts } from '../cells/dateCell';
import type { PrintedBill } from '../statement';
import { readSummaryFields, type SummaryField } from './readSummaryFields';

/** The summary is at the top, and the terms and conditions after it have examples with figures of their own. */
const MAX_LINE_COUNT = 300;
/** A whole cycle with no rows, and the longest grace period. */
const MAX_DATE_DISTANCE_DAY_COUNT = 66;

interface BillContext {
  currency: string;
  separator: DecimalSeparator | undefined;
  lastRowDate: LocalDate;
  /** The closing balance that the rows prove, with a debt as negative. */
  closingBalanceMinor: number | undefined;
}

/** Of the readings of "03/04/2027" or "03/04" from `minDate` on, returns the one nearest to `expectedDate`. */
function readDate(text: string | undefined, minDate: LocalDate, expectedDate: LocalDate): LocalDate | undefined {
  const getDistance = (date: LocalDate): number => Math.abs(countDaysBetween(expectedDate, date));
  const minYear = Number(minDate.slice(0, 4));
  return Object.values(parseDateCell(text) ?? {})
    .flatMap((parts?: DateParts) => parts ?? [])
    .flatMap((parts) =>
      [minYear, minYear + 1].flatMap((year) => formatDateParts({ ...parts, year: parts.year ?? year }) ?? []),
    )
    .filter((date) => date >= minDate && getDistance(date) <= MAX_DATE_DISTANCE_DAY_COUNT)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Reads a card statement's bill from `lines`, its text without the transactions. It needs a due date and an amount. */
export function findPrintedBill(lines: readonly string[], context: BillContext): PrintedBill | undefined {
  const { currency, separator, lastRowDate, closingBalanceMinor } = context;
  const fields = readSummaryFields(lines.slice(0, MAX_LINE_COUNT));
  function readMagnitude(field: SummaryField): number | undefined {
    const amount = parseAmountCell(fields.get(field));
    return amount && getSignedMinor({ ...amount, sign: undefined }, currency, separator);
  }

  const statementDate = readDate(fields.get('statementDate'), lastRowDate, lastRowDate) ?? lastRowDate;
  const dueDate = readDate(fields.get('dueDate'), statementDate, addDays(statementDate, USUAL_GRACE_DAY_COUNT));
  const totalField = fields.has('total') ? 'total' : 'closingBalance';
  const totalMinor = readMagnitude(totalField);
  const minimumMinor = readMagnitude('minimum');
  if (!dueDate || (totalMinor ?? minimumMinor) === undefined) return undefined;

  // Banks print a debt with either sign, so a minus shows an overpaid card only when nothing is due.
  const { mark, sign } = parseAmountCell(fields.get(totalField)) ?? {};
  const isOverpaid = mark === 'credit' || (sign === '-' && (minimumMinor === 0 || closingBalanceMinor === totalMinor));
  return {
    statementDate,
    dueDate,
    totalMinor: isOverpaid && totalMinor ? -totalMinor : totalMinor,
    minimumMinor,
    creditLimitMinor: readMagnitude('creditLimit'),
  };
}
