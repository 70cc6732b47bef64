import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from '@safi/core/calendar';
import { normalizeForSearch } from '@safi/core/language';
import type { Money } from '@safi/core/money';
import type { AccountData } from '@safi/core/records';
import { getSenderKey } from '@safi/core/reference';

import { getOccurredAt, hasClockTime, type ParsedCapture } from '../captureFields';
import { areNamesSimilar, hasNameConflict } from '../names/compareNames';
import { routeWallet } from '../routing/routeWallet';
import { isSameLast4 } from '../routing/walletIdentity';
import { hasSameReference } from './match';

/**
 * - `redelivery`: the texts themselves prove one payment.
 * - `otherSource`: one payment, provided that each source reports it once.
 * - `suspected`: only the user can tell.
 */
export type AlertRelation = 'redelivery' | 'otherSource' | 'suspected' | 'distinct';

interface AlertPair {
  first: ParsedCapture;
  second: ParsedCapture;
  gapMs: number;
  isSameWallet: boolean;
}

const SIMULTANEOUS_WINDOW_MS = MINUTE_MS / 2;
const DOUBLE_WINDOW_MS = 2 * MINUTE_MS;
const OTHER_SOURCE_WINDOW_MS = 10 * MINUTE_MS;
const DELAYED_SOURCE_WINDOW_MS = HOUR_MS;
const SUSPECTED_SOURCE_WINDOW_MS = 6 * HOUR_MS;
// A standing order can repeat its reference every week or month.
const REFERENCE_WINDOW_MS = 6 * DAY_MS;
const SUSPECTED_REFERENCE_WINDOW_MS = 20 * DAY_MS;

export function hasSameText(first: ParsedCapture, second: ParsedCapture): boolean {
  const normalizeText = ({ rawText }: ParsedCapture): string => normalizeForSearch(rawText).replace(/\s+/g, '');
  return first.rawText === second.rawText || normalizeText(first) === normalizeText(second);
}

function hasSameSender(first: ParsedCapture, second: ParsedCapture): boolean {
  return first.sender === second.sender || getSenderKey(first.sender) === getSenderKey(second.sender);
}

/** One source sends one alert per payment. The intake URL and the phone are two sources only for the same text. */
export function hasSameSource(first: ParsedCapture, second: ParsedCapture): boolean {
  if (first.channel !== second.channel) return false;
  if (hasSameText(first, second)) return first.deviceSource === second.deviceSource && hasSameSender(first, second);
  return first.sender === '' || second.sender === '' || hasSameSender(first, second);
}

function isEqualMoney(first: Money | undefined, second: Money | undefined): boolean {
  return first !== undefined && first.amountMinor === second?.amountMinor && first.currency === second.currency;
}

function hasBalanceConflict({ first, second }: AlertPair): boolean {
  const [firstBalance, secondBalance] = [first.parsed.balance, second.parsed.balance];
  return firstBalance !== undefined && secondBalance !== undefined && !isEqualMoney(firstBalance, secondBalance);
}

function isEitherPasted(first: ParsedCapture, second: ParsedCapture): boolean {
  return first.channel === 'share' || second.channel === 'share';
}

function compareEqualReferences(pair: AlertPair): AlertRelation {
  if (pair.gapMs <= REFERENCE_WINDOW_MS) return hasBalanceConflict(pair) ? 'suspected' : 'redelivery';
  return pair.gapMs <= SUSPECTED_REFERENCE_WINDOW_MS || isEitherPasted(pair.first, pair.second)
    ? 'suspected'
    : 'distinct';
}

function compareEqualTexts({ first, second, gapMs }: AlertPair, timeZone: string): AlertRelation {
  const { balance, availableLimit, occurredAt } = first.parsed;
  const statesBalance = (balance ?? availableLimit) !== undefined;
  const arrivalGapMs = Math.abs(first.receivedAt - second.receivedAt);
  const statesSameTime = hasClockTime(first) && occurredAt === second.parsed.occurredAt;

  if (statesBalance && (statesSameTime || arrivalGapMs <= OTHER_SOURCE_WINDOW_MS)) return 'redelivery';
  if (!hasSameSource(first, second) && (statesSameTime || arrivalGapMs <= OTHER_SOURCE_WINDOW_MS)) return 'otherSource';
  if (arrivalGapMs <= DOUBLE_WINDOW_MS) return 'suspected';
  if (statesSameTime) return 'redelivery';

  // The time of a paste says nothing about the time of the payment.
  if (isEitherPasted(first, second)) return 'suspected';
  const getDate = (instant: number): string => getLocalDate(instant, timeZone);
  const isLateForStatedDate =
    occurredAt !== undefined &&
    getDate(first.receivedAt) !== getDate(second.receivedAt) &&
    getDate(getOccurredAt(first, timeZone)) === getDate(getOccurredAt(second, timeZone));
  return isLateForStatedDate || (statesBalance && gapMs <= REFERENCE_WINDOW_MS) ? 'suspected' : 'distinct';
}

function compareSources(pair: AlertPair): AlertRelation {
  const { first, second, gapMs, isSameWallet } = pair;
  if (hasNameConflict(first.parsed.merchant, second.parsed.merchant)) {
    // An app can show the brand, or an Arabic name, where the text has the card network's descriptor.
    return isSameWallet && gapMs <= SIMULTANEOUS_WINDOW_MS ? 'suspected' : 'distinct';
  }
  const isSameMerchant = areNamesSimilar(first.parsed.merchant, second.parsed.merchant);
  if (gapMs > (isSameMerchant ? SUSPECTED_SOURCE_WINDOW_MS : OTHER_SOURCE_WINDOW_MS)) return 'distinct';
  if (isEitherPasted(first, second) || hasBalanceConflict(pair) || gapMs > DELAYED_SOURCE_WINDOW_MS) return 'suspected';
  return isSameMerchant || isSameWallet || gapMs <= DOUBLE_WINDOW_MS ? 'otherSource' : 'suspected';
}

/** A cheap test that rules out most captures of a recurring amount, such as a daily fare. */
export function isComparable(capture: ParsedCapture, other: ParsedCapture): boolean {
  if (other.channel === 'import') return false;
  const gapMs = Math.abs(
    (capture.parsed.occurredAt ?? capture.receivedAt) - (other.parsed.occurredAt ?? other.receivedAt),
  );
  return (
    gapMs <= REFERENCE_WINDOW_MS || isEitherPasted(capture, other) || hasSameReference(capture.parsed, other.parsed)
  );
}

/** Decides whether two texts or notifications state one payment. */
export function compareAlerts(data: AccountData, first: ParsedCapture, second: ParsedCapture): AlertRelation {
  const { direction, billed, last4 } = first.parsed;
  const other = second.parsed;
  const isEqualAmount =
    isEqualMoney(first.parsed, other) || isEqualMoney(billed, other) || isEqualMoney(first.parsed, other.billed);
  if (direction !== other.direction || !isEqualAmount) return 'distinct';

  const { timeZone } = data.ledger;
  const gapMs = Math.abs(getOccurredAt(first, timeZone) - getOccurredAt(second, timeZone));
  const isSameReference = hasSameReference(first.parsed, other);
  const isSameText = hasSameText(first, second);
  if (gapMs > SUSPECTED_SOURCE_WINDOW_MS && !isSameReference && !isSameText) return 'distinct';

  // The user may have posted one copy of a text to another wallet than the one that it routes to.
  const isCopy = isSameText && (first.sender === '' || second.sender === '' || hasSameSender(first, second));
  const [firstWallet, secondWallet] = isCopy ? [] : [first, second].map((capture) => routeWallet(data, capture).wallet);
  const isSameWallet = isCopy || (firstWallet !== undefined && firstWallet === secondWallet);
  const hasLast4Conflict = last4 !== undefined && other.last4 !== undefined && !isSameLast4(last4, other.last4);
  if (!isSameWallet && (hasLast4Conflict || (firstWallet && secondWallet))) return 'distinct';

  const pair = { first, second, gapMs, isSameWallet };
  if (isSameReference) return compareEqualReferences(pair);
  if (isSameText) return compareEqualTexts(pair, timeZone);
  if (!hasSameSource(first, second)) return compareSources(pair);
  return gapMs <= DOUBLE_WINDOW_MS && !hasLast4Conflict ? 'suspected' : 'distinct';
}
