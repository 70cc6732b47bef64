import { isPhoneNumber } from '@safi/core/language';
import { listPaymentWallets } from '@safi/core/ledger';
import type { AccountData, Capture, Draft } from '@safi/core/records';
import { findInstitution, findMobileOperator } from '@safi/core/reference';

import { MESSAGING_PACKAGES } from '../alerts/vocabulary/messagingApps';
import { contradictsLast4, hasLast4, hasSenderPattern } from '../routing/walletIdentity';
import { hasBankWording } from './bankWording';
import { classifyOperatorText, type OperatorTextKind } from './operatorTexts';
import { findSenderDecision, type DecisionData } from './senderDecisions';

export type TrustData = DecisionData & Pick<AccountData, 'wallets'>;

/** True when the text has a wallet's digits, or can belong to only one wallet. */
function identifiesWallet(data: TrustData, { parsed, notice, walletId }: Draft<Capture>): boolean {
  const last4 = (parsed ?? notice)?.last4;
  if (walletId !== undefined || data.wallets.some((wallet) => hasLast4(wallet, last4))) return true;
  const wallets = listPaymentWallets(data).filter(
    (wallet) => wallet.type !== 'cash' && !contradictsLast4(wallet, last4),
  );
  const accountMoney = parsed?.balance ?? parsed?.availableLimit ?? parsed?.billed ?? parsed ?? notice?.balance;
  return wallets.length === 1 || wallets.filter(({ currency }) => currency === accountMoney?.currency).length === 1;
}

/** True when the directory lists `sender`, a wallet has it, or the user confirmed it. */
export function isTrustedSender(data: TrustData, sender: string): boolean {
  return (
    findInstitution(sender, data.profile.country) !== undefined ||
    data.wallets.some((wallet) => hasSenderPattern(wallet, sender)) ||
    findSenderDecision(data, sender)?.status === 'confirmed'
  );
}

/** True when the user shared or imported the text, or chose its app. People write a messenger's notifications. */
export function isChosenByUser({ channel, sender }: Draft<Capture>): boolean {
  if (channel === 'notification') return !MESSAGING_PACKAGES.has(sender) && !isPhoneNumber(sender);
  return channel !== 'sms';
}

/** Returns undefined unless a mobile operator sent the text. */
export function getOperatorTextKind(capture: Draft<Capture>, country: string): OperatorTextKind | undefined {
  const { sender, rawText, parsed } = capture;
  if (isChosenByUser(capture) || !findMobileOperator(sender) || findInstitution(sender, country)) return undefined;
  return classifyOperatorText(rawText, parsed?.reference !== undefined);
}

/** Only a trusted text can look right, be an observation or leave the phone. */
export function isTrustedCapture(data: TrustData, capture: Draft<Capture>): boolean {
  const { sender, state } = capture;
  const { country } = data.profile;
  if (isChosenByUser(capture)) return true;
  if (sender === '') {
    return state === 'posted' || state === 'merged' || (identifiesWallet(data, capture) && hasBankWording(capture));
  }
  const operatorTextKind = getOperatorTextKind(capture, country);
  if (operatorTextKind === 'airtime') return false;
  if (operatorTextKind === 'wallet' && findMobileOperator(sender)?.walletIds?.[country]) return true;
  return isTrustedSender(data, sender);
}

/** True when the text waits under "Is this your bank?". A bank's text with no sender only lacks its wallet. */
export function isSenderInQuestion(data: TrustData, capture: Draft<Capture>): boolean {
  return !isTrustedCapture(data, capture) && (capture.sender !== '' || !hasBankWording(capture));
}

/** A mute spares the trusted texts of its sender, such as those of an operator's mobile wallet. */
export function isMutedCapture(data: TrustData, capture: Draft<Capture>): boolean {
  return findSenderDecision(data, capture.sender)?.status === 'muted' && !isTrustedCapture(data, capture);
}

/** True for a new text that is not stored at all: one about airtime, or one of a muted sender. */
export function isIgnoredCapture(data: TrustData, capture: Draft<Capture>): boolean {
  return getOperatorTextKind(capture, data.profile.country) === 'airtime' || isMutedCapture(data, capture);
}
