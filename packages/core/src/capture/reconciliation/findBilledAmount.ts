import { DAY_MS, getLocalDate, type LocalDate } from '@safi/core/calendar';
import { convertOnDate } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import { memoizeByPartition, type Rate, type Wallet } from '@safi/core/records';

import { getStatedAt, type Batch } from '../batch/batch';
import { getUnbilledKey } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { findBalanceStep, getRemainingGap, listUnbilledTexts } from './balanceSteps';

const MAX_RATE_DEVIATION = 0.15;
const NEIGHBOUR_WINDOW_MS = 90 * DAY_MS;
/** On each side of a payment. The earlier side includes the payment itself. */
const MAX_NEIGHBOUR_COUNT = 2;

/** Leaves out the rates that the payments of `date` and later ones taught, which are no independent evidence. */
const listKnownRates = memoizeByPartition((rates: readonly Rate[], date: LocalDate) =>
  rates.filter((rate) => rate.source === 'user' || rate.date < date),
);

export function isWithinRateDeviation(value: number, reference: number | undefined): boolean {
  return reference !== undefined && Math.abs(value - reference) <= reference * MAX_RATE_DEVIATION;
}

/** Returns the amounts that close the gap around `capture`, with and without the transactions that have no text. */
function listImpliedAmounts(batch: Batch, wallet: Wallet, capture: ParsedCapture): number[] {
  const step = findBalanceStep(batch, wallet, capture);
  if (!step || listUnbilledTexts(step).length !== 1) return [];
  const { direction, fee } = capture.parsed;
  const feeMinor = fee?.currency === wallet.currency ? fee.amountMinor : 0;
  return [getRemainingGap(batch, step), step.gapMinor]
    .map((gapMinor) => (direction === 'debit' ? -1 : 1) * (gapMinor + feeMinor))
    .filter((amountMinor) => amountMinor > 0);
}

/** Returns the nearest other texts of the wallet that have the currency of `capture` and no billed amount, oldest first. */
export function listUnbilledNeighbours(batch: Batch, walletId: string, capture: ParsedCapture): ParsedCapture[] {
  const statedAt = getStatedAt(batch, capture);
  const key = getUnbilledKey(walletId, capture.parsed.currency);
  return batch.texts
    .listNearest([key], statedAt, getRangeAround(statedAt, NEIGHBOUR_WINDOW_MS), MAX_NEIGHBOUR_COUNT)
    .filter(isParsedCapture)
    .filter(({ id }) => id !== capture.id);
}

/**
 * Returns what the bank billed for a foreign text that does not say, from the gap between the balances around it. A gap
 * that no known rate and no other payment supports holds a missing text too, so the known rate gives the amount instead.
 */
export function findBilledAmount(batch: Batch, wallet: Wallet, capture: ParsedCapture): number | undefined {
  const { parsed, channel, state } = capture;
  if (parsed.currency === wallet.currency || parsed.billed || channel === 'import' || state === 'merged')
    return undefined;
  const impliedAmounts = listImpliedAmounts(batch, wallet, capture);
  if (impliedAmounts.length === 0) return undefined;

  const statedAt = getStatedAt(batch, capture);
  const date = getLocalDate(statedAt, batch.data.ledger.timeZone);
  const knownMinor = convertOnDate({ rates: listKnownRates(batch.data.rates, date) }, parsed, wallet.currency, date);
  const agreeingMinor = impliedAmounts.find((amountMinor) => isWithinRateDeviation(amountMinor, knownMinor));
  if (agreeingMinor !== undefined) return agreeingMinor;

  const convertAtRateOf = (other: ParsedCapture): number[] =>
    listImpliedAmounts(batch, wallet, other)
      .slice(0, 1)
      .map((billedMinor) => scaleAmount(billedMinor, parsed.amountMinor, other.parsed.amountMinor));
  const neighbours = listUnbilledNeighbours(batch, wallet.id, capture);
  const earlier = neighbours.filter((other) => getStatedAt(batch, other) <= statedAt).flatMap(convertAtRateOf);
  const later = neighbours.filter((other) => getStatedAt(batch, other) > statedAt).flatMap(convertAtRateOf);
  const supportedMinor = impliedAmounts.find((amountMinor) =>
    [...earlier, ...later].some((referenceMinor) => isWithinRateDeviation(amountMinor, referenceMinor)),
  );
  const laterMinor = later[0] !== undefined && isWithinRateDeviation(later[0], later[1]) ? later[0] : undefined;
  const estimatedMinor = knownMinor ?? earlier[0] ?? laterMinor;
  if (supportedMinor !== undefined || estimatedMinor === undefined) return supportedMinor ?? impliedAmounts[0];
  // A refund takes the rate of its purchase.
  return parsed.isRefund ? undefined : estimatedMinor;
}
