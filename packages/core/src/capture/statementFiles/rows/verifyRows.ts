import { groupBy, sumBy } from '@safi/core/primitives';

import { isNoticeText, isSummaryLabel } from '../cells/labels';
import { isUnreadableRow, type BalanceCheck, type SkippedRow, type StatementRow, type Table } from '../statement';
import { checkRunningBalance, listConfirmedRowNumbers, type BalanceStep } from './runningBalance';
import { explainsChange, type StatedBalances } from './statedBalances';

interface Rows {
  rows: StatementRow[];
  skippedRows: SkippedRow[];
}

interface RowEvidence extends Pick<Table, 'doubtfulRowNumbers'> {
  balanceCheck: BalanceCheck;
  postedSteps: readonly BalanceStep[];
  statedBalances: StatedBalances;
  statedTotalMinors: readonly number[];
  isDebt: boolean;
  /** Present when every account of the file is read at once. */
  accountByRowNumber?: ReadonlyMap<number, string>;
}

function agreesWithTotals({ postedSteps, statedTotalMinors }: RowEvidence): boolean {
  const debitMinor = sumBy(postedSteps, ({ changeMinor }) => Math.max(0, -changeMinor));
  const creditMinor = sumBy(postedSteps, ({ changeMinor }) => Math.max(0, changeMinor));
  const isStated = (totalMinor: number): boolean => statedTotalMinors.includes(totalMinor);
  return isStated(Math.abs(debitMinor - creditMinor)) || (isStated(debitMinor) && isStated(creditMinor));
}

/** The balances of several accounts are one total or each account's own, whichever confirms more rows. */
function listTrustedRowNumbers({ postedSteps, isDebt, accountByRowNumber }: RowEvidence): Set<number> {
  const confirmedRowNumbers = listConfirmedRowNumbers(postedSteps, isDebt);
  const accounts = [...groupBy(postedSteps, ({ rowNumber }) => accountByRowNumber?.get(rowNumber) ?? '')]
    .filter(([name]) => name !== '')
    .map(([, steps]) => ({ steps, confirmed: listConfirmedRowNumbers(steps, isDebt) }));
  if (accounts.length < 2 || sumBy(accounts, ({ confirmed }) => confirmed.size) < confirmedRowNumbers.size)
    return confirmedRowNumbers;
  return new Set(
    accounts.flatMap(({ steps, confirmed }) =>
      checkRunningBalance(steps, isDebt).status === 'differs'
        ? [...confirmed]
        : steps.map(({ rowNumber }) => rowNumber),
    ),
  );
}

function createDoubtTest(evidence: RowEvidence): (row: StatementRow) => boolean {
  const { balanceCheck, doubtfulRowNumbers } = evidence;
  if (balanceCheck.status === 'differs') {
    const trustedRowNumbers = listTrustedRowNumbers(evidence);
    return ({ rowNumber }) => !trustedRowNumbers.has(rowNumber);
  }
  if (balanceCheck.status === 'matches' || !doubtfulRowNumbers || agreesWithTotals(evidence)) return () => false;
  return ({ rowNumber, description }) =>
    doubtfulRowNumbers.has(rowNumber) || isNoticeText(description) || isSummaryLabel(description);
}

/** An unreadable line of a PDF is no transaction when the balances around it agree without it. */
function explainUnreadableRows(skippedRows: SkippedRow[], evidence: RowEvidence): SkippedRow[] {
  const { balanceCheck, postedSteps, statedBalances, isDebt, doubtfulRowNumbers } = evidence;
  if (!doubtfulRowNumbers || balanceCheck.status !== 'matches') return skippedRows;
  const totalMinor = sumBy(postedSteps, ({ changeMinor }) => changeMinor);
  const isComplete = explainsChange(statedBalances, totalMinor, isDebt);
  const confirmedRowNumbers = listConfirmedRowNumbers(postedSteps, isDebt);
  return skippedRows.map((row) =>
    isUnreadableRow(row) && (isComplete || confirmedRowNumbers.has(row.rowNumber))
      ? { ...row, reason: 'outsideBalance' }
      : row,
  );
}

/** Marks the rows that the balances contradict or, in a PDF without balances or totals, that may be no transaction. */
export function verifyRows({ rows, skippedRows }: Rows, evidence: RowEvidence): Rows {
  const isDoubtful = createDoubtTest(evidence);
  return {
    rows: rows.map((row) => (isDoubtful(row) ? { ...row, isDoubtful: true } : row)),
    skippedRows: explainUnreadableRows(skippedRows, evidence),
  };
}
