import { HOUR_MS, MINUTE_MS, type Instant } from '@safi/core/calendar';
import { findWallet, isOwnMovement } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { listSourceCaptures, type Batch } from '../batch/batch';
import { findMerchantRule } from '../learning/merchantRules';
import { includesName, isFullName } from '../names/compareNames';
import { hasSameFirstName, isAbbreviation, isSamePerson } from '../names/isSamePerson';
import { contradictsLast4, hasLast4 } from '../routing/walletIdentity';
import { getGapMs, hasEqualAmount, hasKnownCategory } from './match';
import { namesOtherWallet } from './namesOtherWallet';

const FUNDING_WINDOW_MS = 6 * HOUR_MS;
/** Both banks report an instant transfer within this window. */
const INSTANT_TRANSFER_WINDOW_MS = 2 * MINUTE_MS;

/** Returns the debit, then the credit. */
export function orderSides(
  first: Draft<Transaction>,
  second: Draft<Transaction>,
): [Draft<Transaction>, Draft<Transaction>] {
  return first.direction === 'debit' ? [first, second] : [second, first];
}

export function isStatedRepayment(batch: Batch, { captureId }: Draft<Transaction>): boolean {
  return batch.captures.findById(captureId)?.parsed?.isCardRepayment === true;
}

/** Returns the name that the bank states on `side`, which a rename does not change. */
export function getStatedName(batch: Batch, side: Draft<Transaction>): string | undefined {
  return batch.captures.findById(side.captureId)?.parsed?.merchant ?? side.merchant;
}

/** True when `side` has the profile's full name in any spelling or word order, or a name that the user confirmed. */
export function namesUser(batch: Batch, side: Draft<Transaction>): boolean {
  const { displayName } = batch.data.profile;
  // A child's name contains the father's, so one name inside the other is too little.
  const hasSameWords = includesName(side.merchant, displayName) && includesName(displayName, side.merchant);
  if (isFullName(side.merchant) && (hasSameWords || isSamePerson(side.merchant, displayName))) return true;
  return findMerchantRule(batch.data, getStatedName(batch, side))?.isOwnName === true;
}

/** True when a capture of the counterpart wallet states the other side of `movement`. */
export function isConfirmedMovement(batch: Batch, movement: Draft<Transaction>): boolean {
  if (movement.counterpartWalletId === undefined) return false;
  return listSourceCaptures(batch, movement).some(({ walletId }) => walletId === movement.counterpartWalletId);
}

/** A paste, a statement row and a typed entry have no reliable time of day. */
export function hasExactTime({ source }: Draft<Transaction>): boolean {
  return source === 'sms' || source === 'notification';
}

function areSimultaneous(first: Draft<Transaction>, second: Draft<Transaction>): boolean {
  return [first, second].every(hasExactTime) && getGapMs(first, second) <= INSTANT_TRANSFER_WINDOW_MS;
}

/** True when `otherSide` shows that the unknown person on `side` is the holder of the other wallet. */
function namesAccountHolder(batch: Batch, side: Draft<Transaction>, otherSide: Draft<Transaction>): boolean {
  const namesAccount = otherSide.counterpartWalletId === side.walletId;
  const namesSamePerson = isSamePerson(side.merchant, otherSide.merchant);
  if (namesAccount && namesSamePerson) return true;
  if (!areSimultaneous(side, otherSide)) return false;
  const { displayName } = batch.data.profile;
  if (isAbbreviation(side.merchant, displayName)) return true;
  const canBeUser = displayName === '' || hasSameFirstName(side.merchant, displayName);
  return canBeUser && (namesAccount || namesSamePerson || isStatedRepayment(batch, otherSide));
}

/** True when `otherSide` names the card of `purchase`. An operator can charge it under a company name. */
function isFundingCharge(purchase: Draft<Transaction>, otherSide: Draft<Transaction>): boolean {
  if (otherSide.counterpartWalletId !== purchase.walletId) return false;
  if (purchase.merchant === undefined) return true;
  if (otherSide.type !== 'topup' || hasKnownCategory(purchase)) return false;
  return areSimultaneous(purchase, otherSide) && hasEqualAmount(purchase, otherSide);
}

/** A top-up charges its funding card at once, so an alert of that card hours apart is another payment. */
function isOutsideFundingWindow(debit: Draft<Transaction>, topUp: Draft<Transaction>): boolean {
  const isFundedTopUp =
    topUp.type === 'topup' && topUp.direction === 'credit' && topUp.counterpartWalletId === debit.walletId;
  return isFundedTopUp && [debit, topUp].every(hasExactTime) && getGapMs(debit, topUp) > FUNDING_WINDOW_MS;
}

/** True when nothing in `side` points to a shop, an employer or a third party instead of the wallet of `otherSide`. */
export function canBeOwnTransferSide(batch: Batch, side: Draft<Transaction>, otherSide: Draft<Transaction>): boolean {
  const { data } = batch;
  const otherWallet = findWallet(data, otherSide.walletId);
  if (!otherWallet || side.categoryId === 'salary' || side.isRefund) return false;
  const isOtherWalletNamed = namesOtherWallet(data, side, otherSide);
  if (!isOtherWalletNamed && !isOwnMovement(side) && isOutsideFundingWindow(side, otherSide)) return false;
  const parsed = batch.captures.findById(side.captureId)?.parsed;
  if (side.type === 'expense') {
    // A bank words a top-up by card as a purchase from the wallet's operator.
    return (
      (parsed?.isBareDebit === true && side.merchant === undefined) ||
      isFundingCharge(side, otherSide) ||
      (isOtherWalletNamed && isOwnMovement(otherSide))
    );
  }

  if (hasLast4(otherWallet, parsed?.counterpartLast4)) return true;
  if (contradictsLast4(otherWallet, parsed?.counterpartLast4)) return false;
  // The description of a transfer in a statement is not a person's name.
  if (side.source === 'import' && side.type === 'transfer') return true;
  if (side.merchant === undefined || isOwnMovement(side) || isOtherWalletNamed) return true;
  return namesUser(batch, side) || namesAccountHolder(batch, side, otherSide);
}

/**
 * Returns the time for the one movement that replaces two sides, or undefined when either time would move a side
 * across its wallet's `openingBalanceAt` and so change that balance.
 */
export function findSharedInstant(data: AccountData, sides: readonly Draft<Transaction>[]): Instant | undefined {
  const keepsBalance = (side: Draft<Transaction>, instant: Instant): boolean => {
    const openingBalanceAt = findWallet(data, side.walletId)?.openingBalanceAt ?? 0;
    return instant < openingBalanceAt === side.occurredAt < openingBalanceAt;
  };
  return sides
    .map(({ occurredAt }) => occurredAt)
    .sort((first, second) => first - second)
    .find((instant) => sides.every((side) => keepsBalance(side, instant)));
}
