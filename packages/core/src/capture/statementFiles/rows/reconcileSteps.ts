import { sumBy } from '@safi/core/primitives';

import { isSummaryLabel } from '../cells/labels';
import type { BalanceCheck, SkipReason } from '../statement';
import type { EntryStep } from './entry';
import { findTotalSteps } from './findTotalSteps';
import { checkRunningBalance } from './runningBalance';
import { explainsChange, type StatedBalances } from './statedBalances';

type SkippedStep = [step: EntryStep, reason: SkipReason];

export interface Reconciliation {
  balanceCheck: BalanceCheck;
  /** The rows that the balances show not to be transactions of this statement. */
  skippedSteps: SkippedStep[];
}

function isTransaction({ changeMinor }: EntryStep): boolean {
  return changeMinor !== 0;
}

function hasSummaryDescription({ entry }: EntryStep): boolean {
  return isSummaryLabel(entry.fields?.description ?? '');
}

function getChangeMinor({ changeMinor }: EntryStep): number {
  return changeMinor;
}

export function skipSteps(steps: readonly EntryStep[], reason: SkipReason): SkippedStep[] {
  return steps.map((step) => [step, reason]);
}

function buildMatch(skippedSteps: SkippedStep[]): Reconciliation {
  return { balanceCheck: { status: 'matches' }, skippedSteps };
}

/** Where each row has a balance up to the closing line, the rows without one below that line are not posted yet. */
function matchWithoutUnpostedRows(steps: readonly EntryStep[], isCard: boolean): Reconciliation | undefined {
  const postedCount = steps.findLastIndex(({ balanceMinor }) => balanceMinor !== undefined) + 1;
  const postedSteps = steps.slice(0, postedCount);
  const isClosed =
    postedSteps.at(-1)?.entry.skipReason === 'summary' &&
    postedSteps.filter(isTransaction).every(({ balanceMinor }) => balanceMinor !== undefined) &&
    checkRunningBalance(postedSteps, isCard).status === 'matches';
  return isClosed ? buildMatch(skipSteps(steps.slice(postedCount).filter(isTransaction), 'pending')) : undefined;
}

/** A dated first or last row such as "New balance" is a balance, and no shop, when the other rows add up to it. */
function matchWithoutBalanceRows(
  transactions: readonly EntryStep[],
  { openingMinors, closingMinors }: StatedBalances,
  isCard: boolean,
): Reconciliation | undefined {
  const openingSteps = transactions.slice(0, 1).filter(hasSummaryDescription);
  const closingSteps = transactions.slice(-1).filter(hasSummaryDescription);
  const innerSteps = transactions.slice(openingSteps.length, transactions.length - closingSteps.length);
  const balances = {
    openingMinors: openingSteps.length > 0 ? openingSteps.map(getChangeMinor) : openingMinors,
    closingMinors: closingSteps.length > 0 ? closingSteps.map(getChangeMinor) : closingMinors,
  };
  const changeMinor = sumBy(innerSteps, getChangeMinor);
  const isExplained = changeMinor !== 0 && explainsChange(balances, changeMinor, isCard);
  return isExplained ? buildMatch(skipSteps([...openingSteps, ...closingSteps], 'summary')) : undefined;
}

function reconcileWithStatedBalances(
  transactions: readonly EntryStep[],
  balances: StatedBalances,
  isCard: boolean,
): Reconciliation {
  const lastStep = transactions.at(-1);
  if (!lastStep) return { balanceCheck: { status: 'absent' }, skippedSteps: [] };
  if (explainsChange(balances, sumBy(transactions, getChangeMinor), isCard)) return buildMatch([]);
  const match = matchWithoutBalanceRows(transactions, balances, isCard);
  if (match) return match;
  const isStated = balances.openingMinors.length > 0 && balances.closingMinors.length > 0;
  return {
    balanceCheck: isStated ? { status: 'differs', firstRowNumber: lastStep.rowNumber } : { status: 'absent' },
    skippedSteps: [],
  };
}

function reconcileWithoutTotals(
  transactions: readonly EntryStep[],
  balances: StatedBalances,
  isCard: boolean,
): Reconciliation {
  const totalSteps = new Set(findTotalSteps(transactions));
  const otherSteps = transactions.filter((step) => !totalSteps.has(step));
  const { balanceCheck, skippedSteps } = reconcileWithStatedBalances(otherSteps, balances, isCard);
  return { balanceCheck, skippedSteps: [...skippedSteps, ...skipSteps([...totalSteps], 'summary')] };
}

/** Checks the rows against the running balance or, without one, against the opening and closing balances. */
export function reconcileSteps(steps: readonly EntryStep[], balances: StatedBalances, isCard: boolean): Reconciliation {
  const balanceCheck = checkRunningBalance(steps, isCard);
  if (balanceCheck.status === 'matches') return buildMatch([]);
  if (balanceCheck.status === 'differs')
    return matchWithoutUnpostedRows(steps, isCard) ?? { balanceCheck, skippedSteps: [] };

  const transactions = steps.filter(isTransaction);
  const reconciliation = reconcileWithStatedBalances(transactions, balances, isCard);
  return reconciliation.balanceCheck.status === 'matches'
    ? reconciliation
    : reconcileWithoutTotals(transactions, balances, isCard);
}
