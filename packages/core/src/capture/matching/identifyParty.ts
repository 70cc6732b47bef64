import { HOUR_MS, MINUTE_MS } from '@safi/core/calendar';
import { findWallet, isOwnMovement } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { findAnswer, type AnswerKey } from '../answers/matchAnswers';
import type { Batch } from '../batch/batch';
import { findMerchantRule, getRuleKey } from '../learning/merchantRules';
import { listNameWords } from '../names/compareNames';
import { comparePersons, isUnambiguousPerson, type PersonRelation } from '../names/comparePersons';
import { TRANSFER_WORDS } from '../names/transferWords';
import { contradictsLast4, hasLast4 } from '../routing/walletIdentity';
import { getGapMs, hasEqualAmount, hasCertainCategory } from './match';
import { namesOtherWallet } from './namesOtherWallet';
import { getStatedCounterpartId, getStatedName, hasExactTime, isStatedRepayment } from './transferSides';

/**
 * Whom one side of a possible own transfer names as its other party.
 * - `own`: the user, or the wallet of the other side.
 * - `unnamed`: nobody. A phone number, an IBAN or a description such as "funds transfer" is no name.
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

function isTransferDescription(name: string): boolean {
  const words = listNameWords(name);
  return words.length > 0 && words.every((word) => TRANSFER_WORDS.has(word));
}

function findAnsweredParty(data: AccountData, name: string): Party | undefined {
  const answer = findAnswer(data, getOwnNameKey(name));
  if (answer) return answer.verdict === 'same' ? 'own' : 'excluded';
  return findMerchantRule(data, name)?.isOwnName ? 'own' : undefined;
}

/** True when `name` shows a transfer to be the user's own without a text or a gap on the other side. */
export function isCertainOwnName(data: AccountData, name: string): boolean {
  const answeredParty = findAnsweredParty(data, name);
  return answeredParty ? answeredParty === 'own' : isUnambiguousPerson(name, data.profile.displayName);
}

/** Compares a name that a bank states with the user's answers, then with the profile's name. */
export function identifyName(data: AccountData, name: string | undefined): Party {
  if (name === undefined || ACCOUNT_NUMBER.test(name) || isTransferDescription(name)) return 'unnamed';
  const answeredParty = findAnsweredParty(data, name);
  if (answeredParty) return answeredParty;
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

/** A bank that cuts a payee's name short leaves too little of it to tell a person from a shop. */
function isTruncatedOwnName(data: AccountData, name: string | undefined): boolean {
  return name !== undefined && ['own', 'compatible'].includes(identifyName(data, `${name}*`));
}

export function identifyParty(batch: Batch, side: Draft<Transaction>, otherSide: Draft<Transaction>): Party {
  const { data } = batch;
  const otherWallet = findWallet(data, otherSide.walletId);
  if (!otherWallet || side.categoryId === 'salary' || side.isRefund) return 'excluded';
  const parsed = batch.captures.findById(side.captureId)?.parsed;
  const name = getStatedName(batch, side);
  if (side.type === 'expense') {
    if (isFundingCharge(data, side, otherSide) || identifyName(data, name) === 'own') return 'own';
    if (isTruncatedOwnName(data, name) && identifyName(data, getStatedName(batch, otherSide)) === 'own')
      return 'compatible';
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
