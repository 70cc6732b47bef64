import { sumBy } from '@safi/core/primitives';

import type { EntryStep } from './entry';
import { checkRunningBalance, listConfirmedRowNumbers } from './runningBalance';
import { explainsChange, type StatedBalances } from './statedBalances';

/** More unconfirmed rows than this show a misread layout, and not a notice. */
const MAX_CANDIDATE_COUNT = 20;

function findByRunningBalance(steps: readonly EntryStep[], isCard: boolean): EntryStep[] {
  const confirmedRowNumbers = listConfirmedRowNumbers(steps, isCard);
  const unbalancedSteps = steps.filter(
    ({ changeMinor, balanceMinor }) => changeMinor !== 0 && balanceMinor === undefined,
  );
  const candidates = unbalancedSteps.filter(({ rowNumber }) => !confirmedRowNumbers.has(rowNumber));
  if (candidates.length > MAX_CANDIDATE_COUNT) return [];
  const hasBalanceOnEveryRow =
    candidates.length === unbalancedSteps.length && candidates.length < confirmedRowNumbers.size;
  if (hasBalanceOnEveryRow) return candidates;
  const lastBalanceRowNumber = steps.findLast(({ balanceMinor }) => balanceMinor !== undefined)?.rowNumber ?? 0;
  const notices = candidates.filter((candidate) => {
    const otherSteps = steps.filter((step) => step !== candidate);
    return candidate.rowNumber < lastBalanceRowNumber && checkRunningBalance(otherSteps, isCard).status === 'matches';
  });
  return notices.length === 1 ? notices : [];
}

/** Finds the dated lines that were read as transactions, but that the statement's balances do not include. */
export function findNoticeSteps(steps: readonly EntryStep[], balances: StatedBalances, isCard: boolean): EntryStep[] {
  if (checkRunningBalance(steps, isCard).status !== 'absent') return findByRunningBalance(steps, isCard);
  const totalMinor = sumBy(steps, ({ changeMinor }) => changeMinor);
  const notices = steps.filter(({ changeMinor }) => explainsChange(balances, totalMinor - changeMinor, isCard));
  return notices.length === 1 ? notices : [];
}
