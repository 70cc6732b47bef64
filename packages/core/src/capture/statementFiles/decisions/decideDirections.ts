import type { Direction } from '@safi/core/records';

import { isCardRepaymentText, parseDirectionPhrase } from '../cells/labels';
import { AmbiguityError } from '../errors';
import { buildBalanceStep, type Entry } from '../rows/entry';
import { compareInOrder } from '../rows/runningBalance';
import { isDirectionSection, joinCells } from '../statement';
import {
  hasExplicitSigns,
  isNegativeEntry,
  readBalanceDirections,
  readStatedDirections,
  type DirectionByEntry,
} from './statedDirections';

export interface SignEvidence {
  answer?: boolean;
  /** The entries oldest first: one list, or both orders of the file when its dates fit both. */
  chronologies: readonly (readonly Entry[])[];
  /** The wallet or the statement is a card's, so a rising balance may be a rising debt. */
  isCard: boolean;
  /** The file prints a minimum payment or calls itself a credit card statement. */
  hasCardTitle: boolean;
}

/** In a quiet month, a card's repayment and refunds can outnumber its purchases by less than this. */
export const MIN_CARD_MAJORITY_COUNT = 3;

function getSignDirection(entry: Entry, isPositiveDebit: boolean): Direction {
  return isNegativeEntry(entry) === isPositiveDebit ? 'credit' : 'debit';
}

/** In a file with signs, the labelled rows show what a sign means. Without signs, "CR" on some rows makes the rest debits. */
function inferFromLabels(stated: DirectionByEntry, hasNegative: boolean): boolean | undefined {
  const labelledEntries = [...stated.keys()];
  if (labelledEntries.length === 0) return undefined;
  if (hasNegative) {
    return [false, true].find((isPositiveDebit) =>
      labelledEntries.every((entry) => stated.get(entry) === getSignDirection(entry, isPositiveDebit)),
    );
  }
  const labels = new Set(stated.values());
  const hasSections = labelledEntries.some(({ row }) => isDirectionSection(row.section));
  return labels.size === 1 && !hasSections ? labels.has('credit') : undefined;
}

function inferFromBalance({ chronologies }: SignEvidence): boolean | undefined {
  const stepLists = chronologies.map((entries) =>
    entries.map((entry) => buildBalanceStep(entry, getSignDirection(entry, false))),
  );
  const answers = [false, true].filter((isPositiveDebit) =>
    stepLists
      .map((steps) => compareInOrder(steps, isPositiveDebit ? -1 : 1))
      .some(({ matchCount, mismatchedRowNumbers }) => matchCount > mismatchedRowNumbers.length),
  );
  return answers.length === 1 ? answers[0] : undefined;
}

function inferFromSigns(unlabelled: readonly Entry[], evidence: SignEvidence): boolean | undefined {
  const negativeEntries = unlabelled.filter(isNegativeEntry);
  const positiveCount = unlabelled.length - negativeEntries.length;
  const hasPositiveMajority = positiveCount > negativeEntries.length;
  const isRepayment = ({ fields }: Entry): boolean => isCardRepaymentText(fields?.description ?? '');
  if (evidence.hasCardTitle && (hasPositiveMajority || negativeEntries.some(isRepayment))) return true;
  const balanceAnswer = evidence.isCard ? undefined : inferFromBalance(evidence);
  if (balanceAnswer !== undefined && positiveCount < negativeEntries.length) return balanceAnswer;
  if (negativeEntries.some(isRepayment)) return balanceAnswer || undefined;
  const hasClearMajority = negativeEntries.length - positiveCount >= MIN_CARD_MAJORITY_COUNT;
  const isAmbiguousCard = evidence.isCard && !hasClearMajority && !unlabelled.some(isRepayment);
  const isAmbiguous = (hasPositiveMajority && (evidence.isCard || !hasExplicitSigns(unlabelled))) || isAmbiguousCard;
  return balanceAnswer ?? (isAmbiguous ? undefined : false);
}

export function describeEntry(entry: Entry | undefined): string {
  const { dateText, description, amount } = entry?.fields ?? {};
  return joinCells([dateText, description, joinCells([amount?.sign, amount?.digits], '')], ' · ');
}

function throwSignAmbiguity(entries: readonly Entry[]): never {
  const entry = entries.find((candidate) => !isNegativeEntry(candidate)) ?? entries[0];
  const options = [true, false].map((isPositiveDebit) => ({
    answer: { isPositiveDebit },
    reading: entry ? getSignDirection(entry, isPositiveDebit) : '',
  }));
  throw new AmbiguityError({ setting: 'isPositiveDebit', example: describeEntry(entry), options });
}

/** `isPositiveDebit` is absent when no row takes its direction from its sign. */
export function decideDirections(
  entries: readonly Entry[],
  evidence: SignEvidence,
): { directions: DirectionByEntry; isPositiveDebit?: boolean } {
  const transactions = entries.filter(({ writtenMinor }) => writtenMinor !== 0);
  const hasNegative = transactions.some(isNegativeEntry);
  const directions = readStatedDirections(transactions);
  const listUndecided = (): Entry[] => transactions.filter((entry) => !directions.has(entry));
  if (directions.size === transactions.length) return { directions };

  const labelAnswer = inferFromLabels(directions, hasNegative);
  if (!hasNegative) {
    const balanceDirections = evidence.isCard ? undefined : readBalanceDirections(evidence.chronologies);
    for (const entry of listUndecided()) {
      const direction = entry.fields?.amount.sign === '+' ? 'credit' : balanceDirections?.get(entry);
      const directionText = entry.fields?.directionText ?? '';
      // An unsigned "Transfer" can go either way, whatever the other rows do.
      if (direction || directionText) directions.set(entry, direction ?? parseDirectionPhrase(directionText));
    }
  }
  const undecided = listUndecided();
  if (undecided.length === 0) return { directions };

  // Where unsigned amounts go both ways, the absence of a sign is no evidence.
  const isSignMeaningful = hasNegative || new Set(directions.values()).size < 2;
  const isPositiveDebit =
    evidence.answer ??
    labelAnswer ??
    (isSignMeaningful ? inferFromSigns(undecided, evidence) : undefined) ??
    throwSignAmbiguity(undecided);
  for (const entry of undecided) directions.set(entry, getSignDirection(entry, isPositiveDebit));
  return { directions, isPositiveDebit };
}
