import { fitsEitherCardKind, getOccurredAt, listPaymentWallets } from '@safi/core/ledger';
import {
  deriveId,
  MAX_NAME_LENGTH,
  mergeIdentifierLists,
  type AccountData,
  type Capture,
  type Draft,
  type Wallet,
} from '@safi/core/records';
import { getInstitution, type Institution } from '@safi/core/reference';

import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { areCreditCardDigits, indexDigitEvidence, namesAccount } from '../creditCards/digitEvidence';
import { getAccountLast4, listSenderWallets } from '../routing/routeWallet';
import { getSenderInstitutionId } from '../routing/walletIdentity';
import { readAccountText } from '../setup/accountTexts';

function findSenderInstitution(data: AccountData, capture: ParsedCapture): Institution | undefined {
  const institutionId = getSenderInstitutionId(capture, data.profile.country);
  return institutionId === undefined ? undefined : getInstitution(institutionId);
}

/** True when the sender is a bank or a mobile wallet at which the user has no wallet yet. */
export function isFromUntrackedInstitution(data: AccountData, capture: ParsedCapture): boolean {
  const kind = findSenderInstitution(data, capture)?.kind;
  if (kind !== 'bank' && kind !== 'wallet') return false;
  return listSenderWallets(listPaymentWallets(data), capture, data.profile.country).length === 0;
}

/** Returns a name such as "CIB ••4417". */
export function formatWalletName(institutionId: string | undefined, sender: string, last4: string | undefined): string {
  const bankName = getInstitution(institutionId ?? '')?.shortName ?? sender;
  return `${bankName} ${last4 ? `••${last4}` : ''}`.trim().slice(-MAX_NAME_LENGTH);
}

export function getNewWalletName(data: AccountData, capture: ParsedCapture): string {
  const { channel, sender, parsed } = capture;
  const institutionId = getSenderInstitutionId(capture, data.profile.country);
  return formatWalletName(institutionId, channel === 'sms' ? sender : '', getAccountLast4(parsed)) || parsed.currency;
}

/** Returns what `capture`, or any other text with its digits, shows its card to be. */
function findCardKind(data: AccountData, capture: ParsedCapture): Wallet['cardKind'] {
  const { parsed } = capture;
  const last4 = getAccountLast4(parsed) ?? '';
  if (readAccountText(data, capture)?.role === 'creditCard' || areCreditCardDigits(indexDigitEvidence(data), last4))
    return 'credit';
  return parsed.isDebitCard || namesAccount(capture, last4) ? 'prepaid' : undefined;
}

/** True when the balance in a bank's text can be money or available credit, and no text shows which. */
export function needsCardKind(data: AccountData, capture: Draft<Capture>): boolean {
  if (!isParsedCapture(capture) || (findSenderInstitution(data, capture)?.kind ?? 'bank') !== 'bank') return false;
  const { last4, balance } = capture.parsed;
  return (
    last4 !== undefined && balance !== undefined && fitsEitherCardKind(capture.parsed) && !findCardKind(data, capture)
  );
}

/** Returns a wallet for the account that sent `capture`. Its texts give its balance. */
export function buildWallet(
  data: AccountData,
  capture: ParsedCapture,
  cardKind: Wallet['cardKind'] = findCardKind(data, capture),
): Draft<Wallet> {
  const { sender, parsed } = capture;
  const { availableLimit, balance, billed, type, currency } = parsed;
  const institutionKind = findSenderInstitution(data, capture)?.kind ?? 'bank';
  const accountType = institutionKind === 'bank' ? 'bank' : 'mobile';
  const last4 = getAccountLast4(parsed);
  const canBeForeign = type === 'expense' || type === 'atm' || parsed.isRefund;
  return {
    id: deriveId('wallet', capture.id),
    ledgerId: data.ledger.id,
    name: getNewWalletName(data, capture),
    type: cardKind === 'credit' ? 'card' : accountType,
    cardKind,
    currency: (balance ?? availableLimit ?? billed)?.currency ?? (canBeForeign ? data.ledger.currency : currency),
    openingBalanceAt: getOccurredAt(capture, data.ledger.timeZone),
    senderPatterns: sender === '' ? [] : [sender],
    last4: last4 ? [last4] : [],
    institutionId: getSenderInstitutionId(capture, data.profile.country),
    archived: false,
  };
}

export function mergeIdentifiers(target: Draft<Wallet>, source: Draft<Wallet>): Draft<Wallet> {
  return {
    ...target,
    last4: mergeIdentifierLists(target.last4, source.last4),
    senderPatterns: mergeIdentifierLists(target.senderPatterns, source.senderPatterns),
    institutionId: target.institutionId ?? source.institutionId,
  };
}
