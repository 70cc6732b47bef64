import { DAY_MS, type Instant } from '@safi/core/calendar';
import {
  getBalanceChange,
  getCreditLimit,
  isPostedGap,
  listRecordedObservations,
  orderBankTexts,
  type BankText,
} from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { Capture, Draft, Wallet } from '@safi/core/records';

import { getStatedAt, listSourceCaptures, type Batch } from '../batch/batch';
import { getUnstatedSideKey, getWalletKey } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { getStatedBalance } from '../captureFields';

/** The movements between two consecutive observations of one wallet. */
export interface BalanceStep {
  wallet: Wallet;
  startAt: Instant;
  endAt: Instant;
  /** Absent when the user gave the first observation. */
  startText?: BankText;
  startMinor: number;
  /** Oldest first. The last one states the second observation. */
  texts: BankText[];
  /** The change of the balance that `texts` leave unexplained. A foreign text with no billed amount explains none. */
  gapMinor: number;
}

type StepStart = Pick<BalanceStep, 'startAt' | 'startText' | 'startMinor'>;

/** Steps are searched among this many texts on each side of an instant, and at most this far from it. */
const MAX_TEXT_COUNT = 12;
export const MAX_STEP_MS = 182 * DAY_MS;

/** Returns the user's own observations as the bank would print them, oldest first. */
function listUserStarts({ data }: Batch, wallet: Wallet): StepStart[] {
  return listRecordedObservations(data, wallet).flatMap(({ kind, amountMinor, observedAt }) => {
    const limitMinor = getCreditLimit(wallet, observedAt);
    const isComparable = wallet.type !== 'card' || wallet.cardKind === 'prepaid' || limitMinor !== undefined;
    if (!isComparable || (kind !== 'opening' && kind !== 'user')) return [];
    return { startAt: observedAt, startMinor: amountMinor + (limitMinor ?? 0) };
  });
}

function sumChanges(texts: readonly BankText[]): number {
  return sumBy(texts, ({ changeMinor }) => changeMinor ?? 0);
}

function splitIntoSteps(wallet: Wallet, allTexts: readonly BankText[], userStarts: StepStart[]): BalanceStep[] {
  const steps: BalanceStep[] = [];
  let start: StepStart | undefined;
  let texts: BankText[] = [];
  for (const text of allTexts) {
    const { statedMinor, occurredAt } = text;
    texts.push(text);
    if (statedMinor === undefined) continue;
    // The bank's own figure is exact, so the user's serves only until there is one.
    const userStart = start ? undefined : userStarts.findLast(({ startAt }) => startAt < occurredAt);
    if (userStart) texts = texts.filter((other) => other.occurredAt > userStart.startAt);
    start ??= userStart;
    if (start) {
      const { startAt, startText, startMinor } = start;
      const gapMinor = statedMinor - startMinor - sumChanges(texts);
      steps.push({ wallet, startAt, endAt: occurredAt, startText, startMinor, texts, gapMinor });
    }
    start = { startAt: occurredAt, startText: text, startMinor: statedMinor };
    texts = [];
  }
  return steps;
}

function invertStep(step: BalanceStep): BalanceStep {
  return { ...step, gapMinor: 0 - step.gapMinor - 2 * sumChanges(step.texts) };
}

/** Counts the balanced steps whose texts are sure of their direction and do not call their figure available credit. */
function countBalancedSteps(steps: readonly BalanceStep[]): number {
  const isEvidence = ({ capture: { parsed } }: BankText): boolean =>
    !parsed?.isDirectionUnsure && !parsed?.isReversed && !parsed?.availableLimit;
  return steps.filter((step) => isBalanced(step) && step.texts.every(isEvidence)).length;
}

/** Returns the steps of `wallet` around `instant`, oldest first, as if `addedCaptures` were its texts too. */
export function listBalanceSteps(
  batch: Batch,
  wallet: Wallet,
  instant: Instant,
  addedCaptures: readonly Draft<Capture>[] = [],
): BalanceStep[] {
  const captures = batch.texts
    .listNearest([getWalletKey(wallet.id)], instant, getRangeAround(instant, MAX_STEP_MS), MAX_TEXT_COUNT)
    .filter(({ id }) => !addedCaptures.some((added) => added.id === id))
    .concat(addedCaptures);
  if (!captures.some(getStatedBalance)) return [];
  const texts = orderBankTexts(captures, wallet, batch.data.ledger.timeZone);
  const lastEarlierCapture = captures[MAX_TEXT_COUNT - 1];
  const hasOlderTexts = lastEarlierCapture !== undefined && getStatedAt(batch, lastEarlierCapture) <= instant;
  const steps = splitIntoSteps(wallet, texts, hasOlderTexts ? [] : listUserStarts(batch, wallet));
  if (wallet.type !== 'card' || steps.every(isBalanced)) return steps;
  // Some cards state their debt, which a purchase raises.
  const debtSteps = steps.map(invertStep);
  return countBalancedSteps(debtSteps) > countBalancedSteps(steps) ? debtSteps : steps;
}

export function hasCapture({ texts }: BalanceStep, captureId: string): boolean {
  return texts.some(({ capture }) => capture.id === captureId);
}

/** Returns the step whose movements include `capture`, read as a text of `wallet`. */
export function findBalanceStep(
  batch: Batch,
  wallet: Wallet,
  capture: Draft<Capture>,
  addedCaptures: readonly Draft<Capture>[] = [],
): BalanceStep | undefined {
  const steps = listBalanceSteps(batch, wallet, getStatedAt(batch, capture), [capture, ...addedCaptures]);
  return steps.find((step) => hasCapture(step, capture.id));
}

export function listUnbilledTexts({ texts }: BalanceStep): BankText[] {
  return texts.filter(({ changeMinor }) => changeMinor === undefined);
}

/** True when the texts alone explain the whole change of the balance. */
export function isBalanced({ gapMinor, texts }: BalanceStep): boolean {
  return gapMinor === 0 && texts.every(({ changeMinor }) => changeMinor !== undefined);
}

/** Returns the gap less the transactions that no text of the wallet states, other than `ignoredTransactionId`. */
export function getRemainingGap(batch: Batch, step: BalanceStep, ignoredTransactionId?: string): number {
  const { wallet, startAt, endAt, gapMinor } = step;
  const isOwnText = ({ walletId, channel }: Draft<Capture>): boolean => walletId === wallet.id && channel !== 'import';
  const transactions = batch.transactions
    .listNearest(
      [getUnstatedSideKey(wallet.id)],
      endAt,
      { startAt: Math.max(startAt + 1, endAt - MAX_STEP_MS), endAt },
      MAX_TEXT_COUNT,
    )
    .filter((transaction) => transaction.id !== ignoredTransactionId && !isPostedGap(transaction))
    .filter((transaction) => !listSourceCaptures(batch, transaction).some(isOwnText));
  return gapMinor - sumBy(transactions, (transaction) => getBalanceChange(transaction, wallet.id));
}

/** True when the step has no gap, with or without the transactions that have no text. */
export function isExplained(batch: Batch, step: BalanceStep): boolean {
  return isBalanced(step) || (listUnbilledTexts(step).length === 0 && getRemainingGap(batch, step) === 0);
}

/** True when the balances of `wallet` show the amount of `capture`, in the direction read. */
export function isConfirmedByBalance(batch: Batch, wallet: Wallet, capture: Draft<Capture>): boolean {
  const step = findBalanceStep(batch, wallet, capture);
  return step !== undefined && isExplained(batch, step);
}
