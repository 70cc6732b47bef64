import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from '@safi/core/calendar';
import { findWallet, hasClockTime } from '@safi/core/ledger';
import { getSenderKey } from '@safi/core/reference';

import { isApplePayTap } from '../alerts/applePay';
import { findAnswer, type AnswerKey } from '../answers/matchAnswers';
import { getStatedAt, type Batch } from '../batch/batch';
import { compareArrival, getStatedBalance, type ParsedCapture } from '../captureFields';
import { getRuleKey } from '../learning/merchantRules';
import { areNamesSimilar, hasNameConflict } from '../names/compareNames';
import { findBalanceStep, isExplained } from '../reconciliation/balanceSteps';
import { canBeOnePayment, hasOtherDigits } from './alertDetails';
import { canHaveSameSender, hasSameSource, hasSameText } from './alertSources';
import { hasSameReference, selectVerdict, type MatchRule, type Verdict } from './match';

interface AlertPair {
  batch: Batch;
  earlier: ParsedCapture;
  later: ParsedCapture;
  /** Between the stated times, or the arrivals where none is stated. */
  gapMs: number;
  isSameWallet: boolean;
  isSameText: boolean;
  isSameReference: boolean;
  isSameSource: boolean;
  /** The two come by different sources, and neither payment has a report from the other's source yet. */
  isNewSource: boolean;
  isPasted: boolean;
  hasOtherName: boolean;
  /** Absent unless both state a balance or available credit. */
  balanceChangeMinor: number | undefined;
}

const SIMULTANEOUS_WINDOW_MS = MINUTE_MS / 2;
const DOUBLE_WINDOW_MS = 2 * MINUTE_MS;
const DELIVERY_WINDOW_MS = 10 * MINUTE_MS;
const DELAYED_DELIVERY_WINDOW_MS = 12 * HOUR_MS;
// A standing order can repeat its reference every week or month.
const REFERENCE_WINDOW_MS = 6 * DAY_MS;
const POSSIBLE_REFERENCE_WINDOW_MS = 20 * DAY_MS;

function statesSameTime({ earlier, later }: AlertPair): boolean {
  return earlier.parsed.occurredAt === later.parsed.occurredAt && hasClockTime(earlier);
}

function hasOtherReference({ earlier, later, isSameSource }: AlertPair): boolean {
  const [first, second] = [earlier.parsed.reference, later.parsed.reference];
  return isSameSource && first !== undefined && second !== undefined && first !== second;
}

/** True when both state a time, and the times are too far apart for one payment. */
function hasOtherTime({ earlier, later }: AlertPair): boolean {
  const [firstAt, secondAt] = [earlier.parsed.occurredAt, later.parsed.occurredAt];
  if (firstAt === undefined || secondAt === undefined) return false;
  return Math.abs(secondAt - firstAt) > (hasClockTime(earlier) && hasClockTime(later) ? DOUBLE_WINDOW_MS : DAY_MS);
}

/** The balance came back in between, so the later text takes it down again. */
function isRepeatByBalance(pair: AlertPair): boolean {
  const { batch, earlier, later, balanceChangeMinor, isSameReference } = pair;
  if (balanceChangeMinor !== 0 || isSameReference || statesSameTime(pair)) return false;
  const wallet = findWallet(batch.data, later.walletId);
  const step =
    wallet && findBalanceStep(batch, wallet, { ...later, state: 'posted' }, [{ ...earlier, state: 'posted' }]);
  if (!step?.startText) return false;
  // Ordering by balance can move another text in between the two, which proves nothing.
  const startAt = getStatedAt(batch, step.startText.capture);
  const isBetween = startAt >= getStatedAt(batch, earlier) && startAt <= getStatedAt(batch, later) + DOUBLE_WINDOW_MS;
  return isBetween && isExplained(batch, step);
}

function isRepeatAfterReversal({ batch, earlier, later, isSameSource }: AlertPair): boolean {
  if (!isSameSource) return false;
  const range = { startAt: getStatedAt(batch, earlier), endAt: getStatedAt(batch, later) };
  return batch.texts
    .listNearest([later.parsed.amountMinor], range.endAt, range)
    .some(({ walletId, parsed }) => walletId === earlier.walletId && parsed?.direction !== later.parsed.direction);
}

/** Nobody is paid one salary, or repays one card by one amount, twice in a day. */
function isOneOffPayment(pair: AlertPair): boolean {
  const isOneOff = ({ parsed }: ParsedCapture): boolean =>
    parsed.categoryId === 'salary' || parsed.isCardRepayment === true;
  return pair.isSameWallet && isOneOff(pair.earlier) && isOneOff(pair.later) && !pair.hasOtherName;
}

function hasSameContent({ isSameText, isSameWallet, earlier, later, gapMs }: AlertPair): boolean {
  return (
    isSameText ||
    ((isSameWallet || gapMs <= HOUR_MS) && areNamesSimilar(earlier.parsed.merchant, later.parsed.merchant))
  );
}

function isLateForStatedDate({ batch, earlier, later }: AlertPair): boolean {
  if (earlier.parsed.occurredAt === undefined) return false;
  const getDate = (instant: number): string => getLocalDate(instant, batch.data.ledger.timeZone);
  const isSameStatedDate = getDate(getStatedAt(batch, earlier)) === getDate(getStatedAt(batch, later));
  return isSameStatedDate && getDate(earlier.receivedAt) !== getDate(later.receivedAt);
}

function getArrivalGapMs({ earlier, later }: AlertPair): number {
  return later.receivedAt - earlier.receivedAt;
}

/** The queue dates a text by its sending, and some SMS apps store only its delivery. */
function hasSameDelivery({ earlier, later, isSameText, isNewSource }: AlertPair): boolean {
  const gapMs = Math.abs((earlier.deliveredAt ?? Infinity) - later.receivedAt);
  return isSameText && isNewSource && gapMs <= DOUBLE_WINDOW_MS;
}

function isTapAndBankAlert({ earlier, later, isNewSource }: AlertPair): boolean {
  return isNewSource && isApplePayTap(earlier) !== isApplePayTap(later);
}

/** The first rule that applies decides. Balances and references come before names and times. */
const DUPLICATE_RULES: readonly MatchRule<AlertPair>[] = [
  { id: 'sameDelivery', verdict: 'same', applies: hasSameDelivery },
  { id: 'repeatByBalance', verdict: 'separate', applies: isRepeatByBalance },
  {
    id: 'amountAgain',
    verdict: 'separate',
    applies: ({ balanceChangeMinor = 0, later: { parsed } }) =>
      balanceChangeMinor !== 0 &&
      balanceChangeMinor % ((parsed.billed ?? parsed).amountMinor + (parsed.fee?.amountMinor ?? 0)) === 0,
  },
  {
    id: 'sameReference',
    verdict: 'same',
    applies: (pair) => pair.isSameReference && pair.gapMs <= REFERENCE_WINDOW_MS && !pair.balanceChangeMinor,
  },
  {
    id: 'sameBalance',
    verdict: 'same',
    applies: (pair) =>
      pair.balanceChangeMinor === 0 &&
      !hasOtherReference(pair) &&
      !hasOtherTime(pair) &&
      (pair.isSameText || !pair.isSameSource || pair.gapMs <= DAY_MS) &&
      (!pair.hasOtherName || (pair.isNewSource && pair.gapMs <= DELAYED_DELIVERY_WINDOW_MS)),
  },
  {
    id: 'sameBalanceOtherDetails',
    verdict: 'ask',
    applies: (pair) => pair.balanceChangeMinor === 0 && pair.gapMs <= DAY_MS,
  },
  {
    id: 'reusedReference',
    verdict: 'ask',
    applies: ({ isSameReference, isPasted, gapMs, balanceChangeMinor }) =>
      isSameReference &&
      (balanceChangeMinor ? gapMs <= REFERENCE_WINDOW_MS : isPasted || gapMs <= POSSIBLE_REFERENCE_WINDOW_MS),
  },
  {
    id: 'otherBalanceByOtherSource',
    verdict: 'ask',
    applies: (pair) =>
      pair.balanceChangeMinor !== undefined && pair.isNewSource && !pair.hasOtherName && pair.gapMs <= DOUBLE_WINDOW_MS,
  },
  { id: 'otherBalance', verdict: 'separate', applies: (pair) => pair.balanceChangeMinor !== undefined },
  { id: 'otherReferenceOrTime', verdict: 'separate', applies: (pair) => hasOtherReference(pair) || hasOtherTime(pair) },
  {
    id: 'sameTextAndTime',
    verdict: 'same',
    applies: (pair) =>
      pair.isSameText && statesSameTime(pair) && (pair.isNewSource || getArrivalGapMs(pair) > DOUBLE_WINDOW_MS),
  },
  { id: 'repeatAfterReversal', verdict: 'separate', applies: isRepeatAfterReversal },
  { id: 'oneOffPayment', verdict: 'same', applies: (pair) => pair.gapMs <= DAY_MS && isOneOffPayment(pair) },
  {
    id: 'lateOneOffPayment',
    verdict: 'ask',
    applies: (pair) => pair.gapMs <= REFERENCE_WINDOW_MS && isOneOffPayment(pair),
  },
  {
    // The time of a paste says nothing about the time of the payment.
    id: 'pastedCopy',
    verdict: 'ask',
    applies: (pair) =>
      pair.isPasted &&
      (pair.isSameText
        ? getArrivalGapMs(pair) > DELIVERY_WINDOW_MS
        : pair.isNewSource &&
          !pair.hasOtherName &&
          pair.gapMs <= (hasSameContent(pair) ? DELAYED_DELIVERY_WINDOW_MS : DELIVERY_WINDOW_MS)),
  },
  {
    // A bank's alert can be late, but a tap is reported as it happens.
    id: 'tapAfterBankAlert',
    verdict: 'separate',
    applies: (pair) =>
      isTapAndBankAlert(pair) && isApplePayTap(pair.later) && getArrivalGapMs(pair) > DELIVERY_WINDOW_MS,
  },
  {
    id: 'sameContentByOtherSource',
    verdict: 'same',
    applies: (pair) => pair.isNewSource && pair.gapMs <= DELAYED_DELIVERY_WINDOW_MS && hasSameContent(pair),
  },
  {
    id: 'otherSource',
    verdict: 'same',
    applies: (pair) =>
      pair.isNewSource && !pair.hasOtherName && pair.gapMs <= (pair.isSameWallet ? HOUR_MS : DOUBLE_WINDOW_MS),
  },
  {
    // Wallet states no digits, and has its own names for merchants.
    id: 'applePayTap',
    verdict: 'same',
    applies: (pair) =>
      isTapAndBankAlert(pair) &&
      pair.gapMs <=
        (areNamesSimilar(pair.earlier.parsed.merchant, pair.later.parsed.merchant) ? DAY_MS : DELIVERY_WINDOW_MS),
  },
  {
    id: 'lateAlertAfterTap',
    verdict: 'ask',
    applies: (pair) => isTapAndBankAlert(pair) && pair.gapMs <= DELAYED_DELIVERY_WINDOW_MS,
  },
  {
    id: 'lateOtherSource',
    verdict: 'ask',
    applies: (pair) =>
      pair.isNewSource &&
      !pair.hasOtherName &&
      pair.gapMs <= (pair.isSameWallet ? DELAYED_DELIVERY_WINDOW_MS : DELIVERY_WINDOW_MS),
  },
  {
    // An app can show the brand, or an Arabic name, where the text has the card network's descriptor.
    id: 'otherNameByOtherSource',
    verdict: 'ask',
    applies: (pair) => pair.isNewSource && pair.isSameWallet && pair.gapMs <= SIMULTANEOUS_WINDOW_MS,
  },
  {
    id: 'possibleDoubleCharge',
    verdict: 'ask',
    applies: ({ isSameSource, gapMs, earlier, later }) =>
      isSameSource && gapMs <= DOUBLE_WINDOW_MS && !hasOtherDigits(earlier.parsed.last4, later.parsed.last4),
  },
  { id: 'lateForStatedDate', verdict: 'ask', applies: (pair) => pair.isSameText && isLateForStatedDate(pair) },
];

/** An answer holds for the two sources and the names that they use. */
export function getDuplicateKey(first: ParsedCapture, second: ParsedCapture): AnswerKey {
  const describeSource = ({ channel, sender, parsed }: ParsedCapture): string =>
    [channel, getSenderKey(sender), getRuleKey(parsed.merchant)].join(' ');
  return { kind: 'duplicate', subject: [describeSource(first), describeSource(second)].sort() };
}

/** An answer about a source's habits says nothing about a paste, or against a balance or a reference. */
function findAnsweredVerdict(pair: AlertPair): Verdict | undefined {
  const { batch, earlier, later, isPasted, isSameReference, balanceChangeMinor } = pair;
  if (isPasted || isSameReference || balanceChangeMinor !== undefined || batch.data.matchAnswers.length === 0)
    return undefined;
  return findAnswer(batch.data, getDuplicateKey(earlier, later))?.verdict;
}

/**
 * Decides whether two texts or notifications state one payment. `isSourceTaken`: one of the two payments already has a
 * report from the source of the other.
 */
export function compareAlerts(
  batch: Batch,
  first: ParsedCapture,
  second: ParsedCapture,
  isSourceTaken = false,
): Verdict {
  if (!canBeOnePayment(first, second)) return 'separate';
  const isSameText = hasSameText(first, second);
  const hasWallets = first.walletId !== undefined && second.walletId !== undefined;
  // The user may have posted one copy of a text to another wallet than the one that it routes to.
  const isSameWallet =
    (hasWallets && first.walletId === second.walletId) || (isSameText && canHaveSameSender(first, second));
  if (!isSameWallet && (hasWallets || hasOtherDigits(first.parsed.last4, second.parsed.last4))) return 'separate';

  const [earlier, later] = compareArrival(first, second) < 0 ? [first, second] : [second, first];
  const [earlierBalance, laterBalance] = [getStatedBalance(earlier), getStatedBalance(later)];
  const isSameSource = hasSameSource(first, second);
  const pair: AlertPair = {
    batch,
    earlier,
    later,
    gapMs: Math.abs(getStatedAt(batch, first) - getStatedAt(batch, second)),
    isSameWallet,
    isSameText,
    isSameReference: hasSameReference(first.parsed, second.parsed),
    isSameSource,
    isNewSource: !isSameSource && !isSourceTaken,
    isPasted: first.channel === 'share' || second.channel === 'share',
    hasOtherName: hasNameConflict(first.parsed.merchant, second.parsed.merchant),
    balanceChangeMinor: earlierBalance && laterBalance && laterBalance.amountMinor - earlierBalance.amountMinor,
  };
  const verdict = selectVerdict(DUPLICATE_RULES, pair);
  return verdict === 'ask' ? (findAnsweredVerdict(pair) ?? verdict) : verdict;
}
