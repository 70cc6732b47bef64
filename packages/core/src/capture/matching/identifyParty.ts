import { HOUR_MS, MINUTE_MS } from '@safi/core/calendar';
import { findWallet, isOwnMovement } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { findAnswer, type AnswerKey } from '../answers/matchAnswers';
import type { Batch } from '../batch/batch';
import { findMerchantRule, getRuleKey } from '../learning/merchantRules';
import { comparePersons, type PersonRelation } from '../names/comparePersons';
import { contradictsLast4, hasLast4 } from '../routing/walletIdentity';
import { getGapMs, hasEqualAmount, hasCertainCategory } from './match';
import { namesOtherWallet } from './namesOtherWallet';
import { getStatedCounterpartId, getStatedName, hasExactTime, isStatedRepayment } from './transferSides';

/**
 * Whom one side of a possible own transfer names as its other party.
 * - `own`: the user, or the wallet of the other side.
 * - `unnamed`: nobody. A phone number or an IBAN is no name.
 * - `compatible`: initials or digits that can be the user's.
 * - `namesake`: somebody with the user's first name, or anybody while the profile has no name.
 * - `other`: another person.
 * - `excluded`: a shop, an employer, or a name that the user said is not theirs.
 */
export type Party = 'own' | 'unnamed' | 'compatible' | 'namesake' | 'other' | 'excluded';

const PARTY_BY_RELATION: Record<PersonRelation, Party> = {
  same: 'own',
  compatible: 'compatible',
  namesake: 'namesake',
  different: 'other',
};
const ACCOUNT_NUMBER = /^(?:iban\s*)?(?:[a-z]{2}\d{2}[a-z]{0,4})?[\p{Nd}\s+*#x.-]+(?:@\w+)?$/iu;
/** A top-up charges its funding card at once, so a charge hours apart is another payment. */
const FUNDING_WINDOW_MS = 6 * HOUR_MS;
const OPERATOR_CHARGE_WINDOW_MS = 2 * MINUTE_MS;

export function getOwnNameKey(name: string): AnswerKey {
  return { kind: 'ownName', subject: [getRuleKey(name) || name] };
}

/** Compares a name that a bank states with the user's answers, then with the profile's name. */
export function identifyName(data: AccountData, name: string | undefined): Party {
  if (name === undefined || ACCOUNT_NUMBER.test(name)) return 'unnamed';
  const answer = findAnswer(data, getOwnNameKey(name));
  if (answer) return answer.verdict === 'same' ? 'own' : 'excluded';
  if (findMerchantRule(data, name)?.isOwnName) return 'own';
  const { displayName } = data.profile;
  return displayName === '' ? 'namesake' : PARTY_BY_RELATION[comparePersons(name, displayName)];
}

/** A bank words a top-up by card as a purchase, from the wallet's operator, its company or nobody. */
function isFundingCharge(data: AccountData, purchase: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  if (!isOwnMovement(credit)) return false;
  if (namesOtherWallet(data, purchase, credit)) return true;
  if (getStatedCounterpartId(credit) !== purchase.walletId) return false;
  const gapMs = [purchase, credit].every(hasExactTime) ? getGapMs(purchase, credit) : undefined;
  if (purchase.merchant === undefined) return (gapMs ?? 0) <= FUNDING_WINDOW_MS;
  if (credit.type !== 'topup' || hasCertainCategory(purchase, data.profile.country)) return false;
  return gapMs !== undefined && gapMs <= OPERATOR_CHARGE_WINDOW_MS && hasEqualAmount(purchase, credit);
}

function isCardCredit(batch: Batch, credit: Draft<Transaction>): boolean {
  return isStatedRepayment(batch, credit) || findWallet(batch.data, credit.walletId)?.type === 'card';
}

export function identifyParty(batch: Batch, side: Draft<Transaction>, otherSide: Draft<Transaction>): Party {
  const { data } = batch;
  const otherWallet = findWallet(data, otherSide.walletId);
  if (!otherWallet || side.categoryId === 'salary' || side.isRefund) return 'excluded';
  const parsed = batch.captures.findById(side.captureId)?.parsed;
  const name = getStatedName(batch, side);
  if (side.type === 'expense') {
    if (isFundingCharge(data, side, otherSide) || identifyName(data, name) === 'own') return 'own';
    return parsed?.isBareDebit && name === undefined ? 'unnamed' : 'excluded';
  }

  if (getStatedCounterpartId(side) === otherWallet.id || hasLast4(otherWallet, parsed?.counterpartLast4)) return 'own';
  const hasOtherDigits = contradictsLast4(otherWallet, parsed?.counterpartLast4);
  if (parsed?.isCardRepayment) {
    if (side.direction === 'debit' && (hasOtherDigits || !isCardCredit(batch, otherSide))) return 'other';
    return hasOtherDigits ? 'compatible' : 'own';
  }
  const party = namesOtherWallet(data, side, otherSide) ? 'own' : identifyName(data, name);
  if (party === 'unnamed' && hasOtherDigits) return 'compatible';
  // The description of a statement's transfer and the place of a withdrawal are not a person's name.
  const isDescription = (side.source === 'import' && side.type === 'transfer') || isOwnMovement(side);
  return party !== 'own' && isDescription ? 'unnamed' : party;
}
