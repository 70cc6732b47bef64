import { DAY_MS } from '@safi/core/calendar';
import { sumBy } from '@safi/core/primitives';
import type { Draft, Wallet } from '@safi/core/records';

import { POSTED_GAP_ID_PREFIX, type Interval } from '../balanceChanges';
import { listBankMovements, type BankMovement } from './bankMovements';
import { getStatedKind, getCreditLimit } from './credit';
import { holdsSeveralAccounts } from './holdsSeveralAccounts';
import { listObservations } from './listObservations';
import type { Observation } from './observation';
import { listBankTexts, MAX_TEXT_DISTANCE_MS, type BalanceData } from './walletTexts';

/** The part of the change between two consecutive observations that nothing explains. */
export interface Gap extends Interval {
  /** Derived from the later observation. The transaction that posts the gap has this id. */
  id: string;
  /** Negative when money left the wallet. */
  amountMinor: number;
}

/** A gap of any amount, 0 included, with the changes of the waiting and scheduled movements in its interval. */
export interface Difference extends Gap {
  tentativeChanges: number[];
  hasWaitingText: boolean;
}

export const GAP_CANCELLATION_MS = 7 * DAY_MS;

/** Changes in available credit serve as observations also while the limit is unknown or outdated. */
function listComparableObservations(data: BalanceData, wallet: Draft<Wallet>, interval: Interval): Observation[] {
  const texts =
    getStatedKind(data, wallet) === 'availableCredit' && !holdsSeveralAccounts(data, wallet)
      ? listBankTexts(data, wallet, interval.startAt - MAX_TEXT_DISTANCE_MS, interval.endAt)
      : [];
  const creditReadings = texts.flatMap(({ capture, statedMinor, occurredAt: observedAt }): Observation | [] => {
    if (statedMinor === undefined || statedMinor < 0) return [];
    const amountMinor = statedMinor - (getCreditLimit(wallet, observedAt) ?? 0);
    return { id: capture.id, kind: 'text', amountMinor, observedAt };
  });
  if (creditReadings.length > 0) return creditReadings;
  return listObservations(data, wallet, interval).filter(({ kind }) => kind !== 'cardStatement');
}

function compareObservedChange(start: Observation, end: Observation, movements: BankMovement[]): Difference | [] {
  if (movements.some(({ changeMinor }) => changeMinor === undefined)) return [];
  const amountMinor = end.amountMinor - start.amountMinor - sumBy(movements, ({ changeMinor = 0 }) => changeMinor);
  return {
    id: `${POSTED_GAP_ID_PREFIX}${end.id}`,
    startAt: start.observedAt,
    endAt: end.observedAt,
    // More than an assumed start explains was there from the start.
    amountMinor: start.kind === 'assumed' ? Math.min(0, amountMinor) : amountMinor,
    tentativeChanges: movements.filter(({ status }) => status !== 'recorded').map(({ changeMinor = 0 }) => changeMinor),
    hasWaitingText: movements.some(({ status }) => status === 'waiting'),
  };
}

/** Returns the `recent` differences that cancel `difference`: its exact opposite, or the last few taken together. */
function findCancelling(difference: Difference, recent: readonly Difference[]): Difference[] {
  const opposite = recent.findLast(({ amountMinor }) => amountMinor === -difference.amountMinor);
  if (opposite) return [opposite];
  let totalMinor = difference.amountMinor;
  const startIndex = recent.findLastIndex(({ amountMinor }) => (totalMinor += amountMinor) === 0);
  return startIndex === -1 ? [] : recent.slice(startIndex);
}

/** Sets opposite differences within a week to 0: a movement was recorded on the wrong side of an observation. */
function cancelOpposites(differences: readonly Difference[]): void {
  let recent: Difference[] = [];
  for (const difference of differences) {
    if (difference.amountMinor === 0) continue;
    recent = recent.filter(
      ({ amountMinor, endAt }) => amountMinor !== 0 && difference.endAt - endAt <= GAP_CANCELLATION_MS,
    );
    const cancelling = findCancelling(difference, recent);
    if (cancelling.length === 0) recent.push(difference);
    else for (const cancelled of [...cancelling, difference]) cancelled.amountMinor = 0;
  }
}

/** Compares each observation in `interval` with the one before it, oldest first. Skips a pair with a missing rate. */
export function listDifferences(data: BalanceData, wallet: Draft<Wallet>, interval: Interval): Difference[] {
  const [first, ...observations] = listComparableObservations(data, wallet, interval);
  const last = observations.at(-1);
  if (!first || !last) return [];
  const movements = listBankMovements(data, wallet, { startAt: first.observedAt, endAt: last.observedAt });
  let endIndex = 0;
  const differences = observations.flatMap((observation, index) => {
    const startIndex = endIndex;
    while ((movements[endIndex]?.occurredAt ?? Infinity) <= observation.observedAt) endIndex += 1;
    return compareObservedChange(observations[index - 1] ?? first, observation, movements.slice(startIndex, endIndex));
  });
  cancelOpposites(differences);
  return differences;
}
