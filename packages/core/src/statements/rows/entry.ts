import type { DecimalSeparator } from '../../money';
import type { Direction } from '../../records';
import { getSignedMinor } from '../cells/amountCell';
import type { SkipReason, TableRow } from '../statement';
import type { RejectedRow, RowFields } from './createRowReader';
import type { BalanceStep } from './runningBalance';

/** A row with its amounts in minor units. It has either `fields` or a `skipReason`. */
export interface Entry {
  row: TableRow;
  fields?: RowFields;
  skipReason?: SkipReason;
  /** Signed as in the file. 0 for a skipped row. */
  writtenMinor: number;
  feeMinor: number;
  balanceMinor?: number;
}

export function buildEntry(fields: RowFields | RejectedRow, currency: string, separator?: DecimalSeparator): Entry {
  const { row, balance } = fields;
  const writtenBalanceMinor = balance && getSignedMinor(balance, currency, separator);
  const balanceMinor =
    writtenBalanceMinor && balance?.mark === 'debit' ? -Math.abs(writtenBalanceMinor) : writtenBalanceMinor;
  if ('reason' in fields) return { row, skipReason: fields.reason, writtenMinor: 0, feeMinor: 0, balanceMinor };

  const writtenMinor = getSignedMinor(fields.amount, currency, separator);
  const feeMinor = fields.fee ? getSignedMinor(fields.fee, currency, separator) : 0;
  if (writtenMinor === undefined || feeMinor === undefined) {
    return { row, skipReason: 'unreadableAmount', writtenMinor: 0, feeMinor: 0 };
  }
  return { row, fields, writtenMinor, feeMinor: Math.abs(feeMinor), balanceMinor };
}

export function buildBalanceStep(entry: Entry, direction: Direction | undefined, isFeeDeducted: boolean): BalanceStep {
  const magnitudeMinor = direction ? Math.abs(entry.writtenMinor) : 0;
  const changeMinor = (direction === 'debit' ? -magnitudeMinor : magnitudeMinor) - (isFeeDeducted ? entry.feeMinor : 0);
  return { rowNumber: entry.row.rowNumber, changeMinor, balanceMinor: entry.balanceMinor };
}
