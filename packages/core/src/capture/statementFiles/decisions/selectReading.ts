import type { Direction } from '@safi/core/records';

import { isCardRepaymentText } from '../cells/labels';
import { AmbiguityError } from '../errors';
import { buildBalanceStep, type Entry, type EntryStep } from '../rows/entry';
import { findNoticeSteps } from '../rows/findNoticeSteps';
import { reconcileSteps, skipSteps, type Reconciliation } from '../rows/reconcileSteps';
import { compareBalances } from '../rows/runningBalance';
import type { StatedBalances } from '../rows/statedBalances';
import { decideDirections, describeEntry, MIN_CARD_MAJORITY_COUNT, type SignEvidence } from './decideDirections';
import { readBalanceDirections, type DirectionByEntry } from './statedDirections';

interface ReadingEvidence extends SignEvidence {
  statedBalances: StatedBalances;
  /** The rows were inferred from the lines of a PDF, so one may be no transaction. */
  isInferred: boolean;
}

/** One interpretation of the rows, with its result against the balances. */
export interface Reading extends Reconciliation {
  directions: DirectionByEntry;
  steps: EntryStep[];
  /** The balances may be amounts owed. */
  isDebt: boolean;
  /** Absent when the file states every direction and its balances agree. */
  isPositiveDebit?: boolean;
}

const OPPOSITE_DIRECTIONS: Record<Direction, Direction> = { debit: 'credit', credit: 'debit' };

/** A fee is charged on top of the amount, unless the running balance shows that it is included or refunded. */
function listBalanceSteps(entries: readonly Entry[], directions: DirectionByEntry): EntryStep[] {
  const buildSteps = (getDeductedMinor: (feeMinor: number) => number): EntryStep[] =>
    entries.map((entry) => buildBalanceStep(entry, directions.get(entry), getDeductedMinor(entry.feeMinor)));
  const stepsWithFees = buildSteps(Math.abs);
  if (entries.every(({ feeMinor }) => feeMinor === 0)) return stepsWithFees;
  const stepsWithoutFees = buildSteps(() => 0);
  const stepsWithSignedFees = buildSteps((feeMinor) => feeMinor);
  return [stepsWithFees, stepsWithoutFees, stepsWithSignedFees].reduce((bestSteps, steps) =>
    compareBalances(steps).matchCount > compareBalances(bestSteps).matchCount ? steps : bestSteps,
  );
}

function isBalanced({ balanceCheck }: Reconciliation): boolean {
  return balanceCheck.status === 'matches';
}

function buildReading(entries: readonly Entry[], directions: DirectionByEntry, evidence: ReadingEvidence): Reading {
  const { statedBalances, isCard: isDebt, isInferred } = evidence;
  const steps = listBalanceSteps(entries, directions);
  const reading = { directions, steps, isDebt, ...reconcileSteps(steps, statedBalances, isDebt) };
  if (!isInferred || reading.balanceCheck.status !== 'differs') return reading;

  const noticeSteps = new Set(findNoticeSteps(steps, statedBalances, isDebt));
  const otherSteps = steps.filter((step) => !noticeSteps.has(step));
  const reconciliation = reconcileSteps(otherSteps, statedBalances, isDebt);
  const skippedSteps = [...reconciliation.skippedSteps, ...skipSteps([...noticeSteps], 'outsideBalance')];
  return isBalanced(reconciliation) ? { ...reading, ...reconciliation, skippedSteps } : reading;
}

function invertDirections(directions: DirectionByEntry): DirectionByEntry {
  return new Map([...directions].map(([entry, direction]) => [entry, direction && OPPOSITE_DIRECTIONS[direction]]));
}

/**
 * Balances that rise with every stated debit are either a debt or proof that the labels are swapped. Here
 * `isPositiveDebit` describes the change of the balance.
 */
function decideIsDebt({ steps }: Reading, answer: boolean | undefined): boolean {
  if (answer !== undefined) return answer;
  const debits = steps.filter(({ changeMinor }) => changeMinor < 0);
  const credits = steps.filter(({ changeMinor }) => changeMinor > 0);
  if (credits.some(({ entry }) => isCardRepaymentText(entry.fields?.description ?? ''))) return true;
  // Most rows of any account are money out.
  if (debits.length <= credits.length) return false;
  const options = [true, false].map((isDebt) => ({
    answer: { isPositiveDebit: isDebt },
    reading: isDebt ? 'debit' : 'credit',
  }));
  throw new AmbiguityError({ setting: 'isPositiveDebit', example: describeEntry(debits[0]?.entry), options });
}

/**
 * A card's debt can have either sign, so its balances only divide the rows in two. Money in is the part that has the
 * repayments or, without any, clearly fewer rows.
 */
function findCardReading(entries: readonly Entry[], stated: Reading, evidence: ReadingEvidence): Reading | undefined {
  const balanceDirections: DirectionByEntry =
    readBalanceDirections(evidence.chronologies) ?? new Map<Entry, Direction>();
  const repayments = entries.filter(({ fields }) => isCardRepaymentText(fields?.description ?? ''));

  function isPlausible(directions: DirectionByEntry): boolean {
    if (repayments.length > 0) return repayments.every((entry) => directions.get(entry) === 'credit');
    const countRows = (direction: Direction): number =>
      [...directions.values()].filter((value) => value === direction).length;
    return countRows('debit') - countRows('credit') >= MIN_CARD_MAJORITY_COUNT;
  }

  const directions = [balanceDirections, invertDirections(balanceDirections)].find(isPlausible);
  const reading = directions && buildReading(entries, new Map([...stated.directions, ...directions]), evidence);
  return reading && isBalanced(reading) ? { ...reading, isPositiveDebit: stated.isPositiveDebit } : undefined;
}

/** Returns the reading that the file's labels and signs give, unless only another one agrees with its balances. */
export function selectReading(entries: readonly Entry[], evidence: ReadingEvidence): Reading {
  const { directions, isPositiveDebit } = decideDirections(entries, evidence);
  const stated = { ...buildReading(entries, directions, evidence), isPositiveDebit };
  const isSignAnswered = isPositiveDebit !== undefined && evidence.answer !== undefined;
  if (stated.balanceCheck.status !== 'differs') return stated;
  if (evidence.isCard) return findCardReading(entries, stated, evidence) ?? stated;
  if (isSignAnswered) return stated;

  const inverted = buildReading(entries, invertDirections(directions), evidence);
  if (isBalanced(inverted)) {
    const isDebt = decideIsDebt(stated, isPositiveDebit ?? evidence.answer);
    const reading = isDebt ? buildReading(entries, directions, { ...evidence, isCard: true }) : inverted;
    // With signed amounts, both a debt and an inversion leave the positive ones as debits.
    return { ...reading, isPositiveDebit: isPositiveDebit === undefined ? isDebt : true };
  }
  const balanceDirections = readBalanceDirections(evidence.chronologies) ?? [];
  const corrected = buildReading(entries, new Map([...directions, ...balanceDirections]), evidence);
  return isBalanced(corrected) ? corrected : stated;
}
