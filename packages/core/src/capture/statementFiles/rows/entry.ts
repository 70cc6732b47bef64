import type { DecimalSeparator } from '@safi/core/language';
import type { Direction } from '@safi/core/records';

import { getBalanceMinor, getSignedMinor } from '../cells/amountCell';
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
  /** Signed as in the file. */
  feeMinor: number;
  balanceMinor?: number;
}

export interface EntryStep extends BalanceStep {
  entry: Entry;
}

export function buildEntry(fields: RowFields | RejectedRow, currency: string, separator?: DecimalSeparator): Entry {
  const { row, balance } = fields;
  const balanceMinor = balance && getBalanceMinor(balance, currency, separator);
  if ('reason' in fields) return { row, skipReason: fields.reason, writtenMinor: 0, feeMinor: 0, balanceMinor };

  const writtenMinor = getSignedMinor(fields.amount, currency, separator);
  const feeMinor = fields.fee ? getSignedMinor(fields.fee, currency, separator) : 0;
  if (writtenMinor === undefined || feeMinor === undefined) {
    return { row, skipReason: 'unreadableAmount', writtenMinor: 0, feeMinor: 0 };
  }
  return { row, fields, writtenMinor, feeMinor, balanceMinor };
}

export function buildBalanceStep(entry: Entry, direction: Direction | undefined, deductedFeeMinor = 0): EntryStep {
  const magnitudeMinor = direction ? Math.abs(entry.writtenMinor) : 0;
  const changeMinor = (direction === 'debit' ? -magnitudeMinor : magnitudeMinor) - deductedFeeMinor;
  return { entry, rowNumber: entry.row.rowNumber, changeMinor, balanceMinor: entry.balanceMinor };
}
