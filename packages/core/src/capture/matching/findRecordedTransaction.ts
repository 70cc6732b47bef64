import { countDaysBetween, DAY_MS, HOUR_MS, type LocalDate } from '@safi/core/calendar';
import { getBalanceChange, isOwnMovement } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';

import { listSourceCaptures, type Batch } from '../batch/batch';
import {
  getEnteredKey,
  getForeignPaymentKey,
  getPurchaseKey,
  getUnstatedSideKey,
  listTransactionAmounts,
} from '../batch/indexKeys';
import type { TimeRange } from '../batch/recordIndex';
import { listImportIds, type ParsedCapture } from '../captureFields';
import { areNamesSimilar, hasNameConflict } from '../names/compareNames';
import { isTypedEntry } from '../occurrences/comparePayees';
import { isTypedLoan } from '../occurrences/typedLoans';
import { identifyParty } from './identifyParty';
import {
  getGapMs,
  hasEqualAmount,
  hasCertainCategory,
  hasFractionalAmount,
  isFromStatement,
  selectBestMatch,
  type TransactionMatch,
  type Verdict,
} from './match';
import { hasExactTime, isConfirmedMovement } from './transferSides';

/** A bank books a payment up to this many days after it was made. */
export const BOOKING_DAY_COUNT = 4;
/** A shop can claim its payment later. After a full week, an equal amount may be a weekly payment. */
export const NAMED_BOOKING_DAY_COUNT = 6;
const POSSIBLE_BOOKING_DAY_COUNT = 10;

const MANUAL_ENTRY_WINDOW_MS = 3 * HOUR_MS;
const MAX_RATE_DEVIATION = 0.1;
/** People round what they type. */
const MAX_ROUNDING_DEVIATION = 0.05;

/** A row follows its payment, so the range reaches further back from a row and further ahead from a text. */
function getBookingRange(occurredAt: number, isRow: boolean): TimeRange {
  const [nearMs, farMs] = [(BOOKING_DAY_COUNT + 1) * DAY_MS, (POSSIBLE_BOOKING_DAY_COUNT + 1) * DAY_MS];
  return { startAt: occurredAt - (isRow ? farMs : nearMs), endAt: occurredAt + (isRow ? nearMs : farMs) };
}

/** Returns the transactions near `occurredAt` that have one of `amounts` or are foreign payments to `merchant`. */
export function listRecordedCandidates(
  batch: Batch,
  amounts: number[],
  { occurredAt, merchant }: Pick<Transaction, 'occurredAt' | 'merchant'>,
): Draft<Transaction>[] {
  const range = getBookingRange(occurredAt, true);
  return batch.transactions.listByKeys([...amounts, getForeignPaymentKey(merchant)], range);
}

/** A statement's rows are matched together, so each needs every candidate. A text needs only the nearest. */
function listCandidates(batch: Batch, stated: Draft<Transaction>): Draft<Transaction>[] {
  const amounts = listTransactionAmounts(stated);
  if (stated.source === 'import') return listRecordedCandidates(batch, amounts, stated);
  const { occurredAt, walletId } = stated;
  const keys = [...amounts.map(getEnteredKey), getUnstatedSideKey(walletId)];
  if (stated.billedCurrency !== undefined) keys.push(getPurchaseKey(stated.merchant));
  const range = getBookingRange(occurredAt, false);
  return batch.transactions.listNearest([...amounts, ...keys], occurredAt, range);
}

function hasSimilarName(stated: Draft<Transaction>, recorded: Draft<Transaction>): boolean {
  return areNamesSimilar(stated.merchant, recorded.merchant ?? recorded.note);
}

function hasSamePurpose(stated: Draft<Transaction>, recorded: Draft<Transaction>, country: string): boolean {
  return (
    (hasCertainCategory(stated, country) && stated.categoryId === recorded.categoryId) ||
    hasSimilarName(stated, recorded)
  );
}

function hasPurposeConflict(stated: Draft<Transaction>, recorded: Draft<Transaction>, country: string): boolean {
  const isKnown = (transaction: Draft<Transaction>): boolean =>
    hasCertainCategory(transaction, country) || transaction.type === 'atm';
  const areBothWithdrawals = stated.type === 'atm' && recorded.type === 'atm';
  const namesOtherParty =
    recorded.captureId === undefined &&
    stated.source !== 'import' &&
    hasNameConflict(stated.merchant, recorded.merchant);
  const hasConflict = namesOtherParty || (isKnown(stated) && isKnown(recorded));
  return hasConflict && !areBothWithdrawals && !hasSamePurpose(stated, recorded, country);
}

/** A statement has the settled amount of a foreign purchase, for which the text gave an estimate or nothing. */
function isSettledAmount(row: Draft<Transaction>, purchase: Draft<Transaction>): boolean {
  if (row.source !== 'import' || purchase.billedCurrency !== row.currency || !hasSimilarName(row, purchase))
    return false;
  return Math.abs((purchase.billedMinor ?? row.amountMinor) - row.amountMinor) <= row.amountMinor * MAX_RATE_DEVIATION;
}

/** A statement can list a fee as a row of its own. */
export function isFeeRow({ channel, parsed }: ParsedCapture, { feeMinor, amountMinor }: Draft<Transaction>): boolean {
  return (
    channel === 'import' && parsed.direction === 'debit' && parsed.amountMinor === feeMinor && feeMinor !== amountMinor
  );
}

function hasMatchingAmount(capture: ParsedCapture, stated: Draft<Transaction>, recorded: Draft<Transaction>): boolean {
  if (hasEqualAmount(stated, recorded)) return true;
  const changeMinor = getBalanceChange(stated, stated.walletId);
  if (changeMinor !== 0 && changeMinor === getBalanceChange(recorded, stated.walletId)) return true;
  if (stated.walletId !== recorded.walletId) return false;
  return isFeeRow(capture, recorded) || isSettledAmount(stated, recorded) || isSettledAmount(recorded, stated);
}

/** True for a typed entry of the same day, wallet and shop whose amount is a little off. */
export function isRoundedEntry(stated: Draft<Transaction>, entry: Draft<Transaction>): boolean {
  if (entry.captureId !== undefined || entry.matchedCaptureIds || entry.link || stated.source === 'import')
    return false;
  const differenceMinor = Math.abs(entry.amountMinor - stated.amountMinor);
  const isSameSide = entry.walletId === stated.walletId && entry.direction === stated.direction;
  const isNear = entry.currency === stated.currency && differenceMinor <= stated.amountMinor * MAX_ROUNDING_DEVIATION;
  const hasSameEffect =
    differenceMinor === 0 || getBalanceChange(entry, entry.walletId) === getBalanceChange(stated, entry.walletId);
  return (
    isSameSide && isNear && !hasSameEffect && entry.localDate === stated.localDate && hasSimilarName(stated, entry)
  );
}

/** Each side of a transaction takes one text and one statement row, which keeps matching one-to-one. */
export function findConflictingCapture(
  batch: Batch,
  capture: ParsedCapture,
  stated: Draft<Transaction>,
  recorded: Draft<Transaction>,
): ParsedCapture | undefined {
  return listSourceCaptures(batch, recorded).find(
    (source) =>
      source.id !== capture.id &&
      source.state !== 'merged' &&
      (source.channel === 'import') === (capture.channel === 'import') &&
      isFeeRow(source, recorded) === isFeeRow(capture, recorded) &&
      (recorded.counterpartWalletId === undefined || source.walletId === stated.walletId),
  );
}

/** `stated` is on the other side of a movement that the ledger has from one text or from a manual transfer. */
function compareCounterpartSide(batch: Batch, stated: Draft<Transaction>, recorded: Draft<Transaction>): Verdict {
  const party = identifyParty(batch, stated, recorded);
  if (party === 'own' || party === 'unnamed' || party === 'compatible') return 'same';
  return party === 'namesake' || stated.source === 'import' || stated.merchant === undefined ? 'ask' : 'separate';
}

/** An export has the user's own titles and categories, so only dates and amounts can link it to a statement. */
function isBookedExportEntry(row: Draft<Transaction>, entry: Draft<Transaction>): boolean {
  if (!isFromStatement(row) || entry.source !== 'import' || isFromStatement(entry)) return false;
  return row.localDate === entry.localDate || (row.localDate > entry.localDate && hasFractionalAmount(row));
}

/** People date an entry up to a day before or after the payment. */
export function isWithinOneDay(first: Draft<Transaction>, second: Draft<Transaction>): boolean {
  return Math.abs(countDaysBetween(first.localDate, second.localDate)) <= 1;
}

/** A typed name is the user's own word, so only two certain categories rule out an entry of the adjacent day. */
function canBeMisdatedEntry(stated: Draft<Transaction>, entry: Draft<Transaction>, country: string): boolean {
  if (!isTypedEntry(entry) || !isWithinOneDay(stated, entry)) return false;
  return !hasCertainCategory(stated, country) || !hasCertainCategory(entry, country);
}

export function compareSameSide(stated: Draft<Transaction>, recorded: Draft<Transaction>, country: string): Verdict {
  const isSameDay = stated.localDate === recorded.localDate || getGapMs(stated, recorded) <= MANUAL_ENTRY_WINDOW_MS;
  if (stated.walletId !== recorded.walletId) {
    // A typed entry often keeps the default wallet.
    return recorded.captureId === undefined && isSameDay && hasSamePurpose(stated, recorded, country)
      ? 'ask'
      : 'separate';
  }
  if (isBookedExportEntry(stated, recorded)) return 'same';
  if (isSameDay || isFromStatement(stated) || isFromStatement(recorded)) {
    const isAfterBooking =
      isFromStatement(recorded) && stated.source !== 'share' && stated.localDate > recorded.localDate;
    if (isAfterBooking) return 'separate';
    return hasPurposeConflict(stated, recorded, country) ? 'ask' : 'same';
  }
  if (canBeMisdatedEntry(stated, recorded, country)) return 'ask';
  const areBothOwnMovements = isOwnMovement(stated) && isOwnMovement(recorded);
  return areBothOwnMovements || hasSamePurpose(stated, recorded, country) ? 'ask' : 'separate';
}

/** Beyond `BOOKING_DAY_COUNT`, only the shop's name links a row to an earlier payment. */
function compareLateBooking(stated: Draft<Transaction>, recorded: Draft<Transaction>): Verdict {
  const [row, payment] = stated.source === 'import' ? [stated, recorded] : [recorded, stated];
  const dayCount = countDaysBetween(payment.localDate, row.localDate);
  const isSameSide = row.walletId === payment.walletId && row.direction === payment.direction;
  if (!isFromStatement(row) || !isSameSide) return 'separate';
  if (dayCount < 0 || dayCount > POSSIBLE_BOOKING_DAY_COUNT || !hasSimilarName(stated, recorded)) return 'separate';
  return dayCount <= NAMED_BOOKING_DAY_COUNT ? 'same' : 'ask';
}

export function compareRecorded(
  batch: Batch,
  capture: ParsedCapture,
  stated: Draft<Transaction>,
  recorded: Draft<Transaction>,
  endDate: LocalDate,
): Verdict {
  const isSameSide = recorded.direction === stated.direction;
  const isSameWallet = stated.walletId === (isSameSide ? recorded.walletId : recorded.counterpartWalletId);
  if (recorded.id === stated.id || (!isSameSide && !isSameWallet)) return 'separate';
  // `findTransferCounterpart` decides between two texts.
  const areBothTexts = stated.source !== 'import' && recorded.captureId !== undefined && recorded.source !== 'import';
  if (!isSameSide && areBothTexts && !recorded.link && !isConfirmedMovement(batch, recorded)) return 'separate';
  if (!hasMatchingAmount(capture, stated, recorded)) return isRoundedEntry(stated, recorded) ? 'ask' : 'separate';

  const conflictingCapture = findConflictingCapture(batch, capture, stated, recorded);
  if (conflictingCapture) {
    // Two phones can each import one format of a statement, which `matchFiles` then never compared.
    const isFromOtherFile =
      capture.channel === 'import' &&
      !listImportIds(conflictingCapture).some((importId) => listImportIds(capture).includes(importId));
    return isFromOtherFile && isSameWallet && conflictingCapture.receivedAt === capture.receivedAt ? 'ask' : 'separate';
  }
  if (Math.abs(countDaysBetween(stated.localDate, recorded.localDate)) > BOOKING_DAY_COUNT)
    return compareLateBooking(stated, recorded);
  if (!isSameSide) return compareCounterpartSide(batch, stated, recorded);

  const verdict = compareSameSide(stated, recorded, batch.data.profile.country);
  // A statement cannot list a payment that was made after its end. Only a typed or scheduled date can be late.
  const isAfterStatement = capture.channel === 'import' && recorded.localDate > endDate;
  if (!isAfterStatement || verdict === 'separate' || recorded.source === 'recurring') return verdict;
  return hasExactTime(recorded) ? 'separate' : 'ask';
}

/**
 * Returns the transactions that may already record `stated`, the transaction that `capture` would create. For a row,
 * `endDate` is the last date of its file.
 */
export function listRecordedMatches(
  batch: Batch,
  capture: ParsedCapture,
  stated: Draft<Transaction>,
  endDate = stated.localDate,
): TransactionMatch[] {
  return listCandidates(batch, stated).flatMap((transaction) => {
    const verdict = compareRecorded(batch, capture, stated, transaction, endDate);
    return verdict === 'separate' ? [] : { kind: 'recorded', verdict, transaction };
  });
}

/** Leaves a typed loan to `findTypedLoan`, which also compares the person. */
export function findRecordedTransaction(
  batch: Batch,
  capture: ParsedCapture,
  stated: Draft<Transaction>,
): TransactionMatch | undefined {
  const matches = listRecordedMatches(batch, capture, stated).filter(({ transaction }) => !isTypedLoan(transaction));
  return selectBestMatch(matches, (recorded) => getMatchCost(stated, recorded));
}

/** A similar name takes precedence over any difference in time. */
export function getMatchCost(stated: Draft<Transaction>, recorded: Draft<Transaction>): number {
  return getGapMs(stated, recorded) + (hasSimilarName(stated, recorded) ? 0 : 2 * BOOKING_DAY_COUNT * DAY_MS);
}
