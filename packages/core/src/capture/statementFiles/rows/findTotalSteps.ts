import { isQualifiedSummaryLabel } from '../cells/labels';
import type { EntryStep } from './entry';

const MIN_SUMMED_ROW_COUNT = 2;
const EMPTY_SUM = { rowCount: 0, debitMinor: 0, creditMinor: 0 };

/** Finds dated rows such as "Total for March" that repeat a sum of the `transactions` since the previous total. */
export function findTotalSteps(transactions: readonly EntryStep[]): EntryStep[] {
  const totalSteps: EntryStep[] = [];
  let sum = EMPTY_SUM;
  for (const step of transactions) {
    const { rowCount, debitMinor, creditMinor } = sum;
    const isSum =
      rowCount >= MIN_SUMMED_ROW_COUNT &&
      [-debitMinor, creditMinor, creditMinor - debitMinor].includes(step.changeMinor);
    if (isSum && isQualifiedSummaryLabel(step.entry.fields?.description ?? '')) {
      totalSteps.push(step);
      sum = EMPTY_SUM;
    } else {
      sum = {
        rowCount: rowCount + 1,
        debitMinor: debitMinor + Math.max(0, -step.changeMinor),
        creditMinor: creditMinor + Math.max(0, step.changeMinor),
      };
    }
  }
  return totalSteps;
}
