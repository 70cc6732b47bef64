import { isPhoneNumber } from '@safi/core/language';
import { listPaymentWallets } from '@safi/core/ledger';
import { memoizeByText } from '@safi/core/primitives';
import type { AccountData, Capture, Draft } from '@safi/core/records';
import { findInstitution } from '@safi/core/reference';

import { analyzeAlert } from '../alerts/analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, hasLabelledAmount, hasNameAt } from '../alerts/analysis/evidence';
import { hasAnyCue, type Cue } from '../alerts/analysis/readSentences';
import { MESSAGING_PACKAGES } from '../alerts/vocabulary/messagingApps';
import { contradictsLast4, hasLast4, hasSenderPattern } from '../routing/walletIdentity';
import { getSenderStatus } from './senderDecisions';

export type TrustData = Pick<AccountData, 'profile' | 'wallets' | 'senderDecisions'>;

/** A person writes "transferred to your account" too, so neither of those words is among them. */
const BANK_CUES: readonly Cue[] = ['card', 'purchase', 'withdrawal', 'reference', 'transaction', 'debit', 'fee'];

const hasBankCues = memoizeByText((text): boolean => {
  const analysis = analyzeAlert(text);
  if (hasAccountDigits(analysis) || hasBalance(analysis) || hasLabelledAmount(analysis)) return true;
  return hasAnyCue(analysis.cues, BANK_CUES) || hasNameAt(analysis, 'at');
});

/** True when the text has something that a bank's program writes and a person does not. */
export function hasBankWording({ parsed, rawText }: Draft<Capture>): boolean {
  return (parsed?.last4 ?? parsed?.balance ?? parsed?.reference) !== undefined || hasBankCues(rawText);
}

/** True when the text has a wallet's digits, or can belong to only one wallet. */
function identifiesWallet(data: TrustData, { parsed, notice, walletId }: Draft<Capture>): boolean {
  const last4 = (parsed ?? notice)?.last4;
  if (walletId !== undefined || data.wallets.some((wallet) => hasLast4(wallet, last4))) return true;
  const wallets = listPaymentWallets(data).filter(
    (wallet) => wallet.type !== 'cash' && !contradictsLast4(wallet, last4),
  );
  const accountCurrency = (parsed?.balance ?? parsed?.availableLimit ?? parsed?.billed ?? parsed ?? notice?.balance)
    ?.currency;
  return wallets.length === 1 || wallets.filter(({ currency }) => currency === accountCurrency).length === 1;
}

/** True when the directory lists `sender`, a wallet has it, or the user confirmed it. */
export function isTrustedSender(data: TrustData, sender: string): boolean {
  return (
    findInstitution(sender, data.profile.country) !== undefined ||
    data.wallets.some((wallet) => hasSenderPattern(wallet, sender)) ||
    getSenderStatus(data, sender) === 'confirmed'
  );
}

/** Notifications are read only from the apps that the user chose. People write those of a messenger. */
function isFromChosenApp({ channel, sender }: Draft<Capture>): boolean {
  return channel === 'notification' && !MESSAGING_PACKAGES.has(sender) && !isPhoneNumber(sender);
}

/** Only a trusted text can look right, be an observation or leave the phone. */
export function isTrustedCapture(data: TrustData, capture: Draft<Capture>): boolean {
  const { channel, sender } = capture;
  if (channel === 'share' || channel === 'import' || isFromChosenApp(capture)) return true;
  return sender === '' ? hasBankWording(capture) && identifiesWallet(data, capture) : isTrustedSender(data, sender);
}
