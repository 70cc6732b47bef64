import { planAcceptAll, planImportRows, type ImportPlan, type ImportRow } from '@safi/core/capture';

import type { TestInbox } from './testInbox';
import { TEST_NOW } from './testRecords';

/** Reads each line as "2026-03-14 -12 Bakery", in whole pounds. */
export function buildTestRows(...lines: string[]): ImportRow[] {
  return lines.map((line) => {
    const [date = '', amount = '', ...words] = line.split(' ');
    const direction = amount.startsWith('-') ? 'debit' : 'credit';
    return { date, direction, amountMinor: Math.abs(Number(amount)) * 100, description: words.join(' ') };
  });
}

/** Imports `rows` and, by default, adds those that look right. */
export function importTestRows(
  inbox: TestInbox,
  rows: readonly ImportRow[],
  { walletId = 'bank', isAccepted = true } = {},
): ImportPlan {
  const plan = planImportRows(inbox.getData(), walletId, rows, TEST_NOW);
  inbox.commitPlan(() => plan.changes);
  if (isAccepted) inbox.commitPlan(planAcceptAll);
  return plan;
}
