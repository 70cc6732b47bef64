import { listPaymentWallets } from '@safi/core/ledger';
import {
  deriveId,
  MAX_NAME_LENGTH,
  MAX_WALLET_IDENTIFIER_COUNT,
  type AccountData,
  type Draft,
  type Wallet,
} from '@safi/core/records';
import { getInstitution, type Institution } from '@safi/core/reference';

import { getOccurredAt, type ParsedCapture } from '../captureFields';
import { getAccountLast4, listSenderWallets } from '../routing/routeWallet';
import { getSenderInstitutionId } from '../routing/walletIdentity';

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
export function getNewWalletName(data: AccountData, capture: ParsedCapture): string {
  const bankName = findSenderInstitution(data, capture)?.shortName ?? (capture.channel === 'sms' ? capture.sender : '');
  const last4 = getAccountLast4(capture.parsed);
  return `${bankName} ${last4 ? `••${last4}` : ''}`.trim().slice(-MAX_NAME_LENGTH) || capture.parsed.currency;
}

/** Returns a wallet for the account that sent `capture`. Its texts give its balance. */
export function buildWallet(data: AccountData, capture: ParsedCapture): Draft<Wallet> {
  const { sender, parsed } = capture;
  const { isCreditCard, availableLimit, balance, billed, type, currency } = parsed;
  const institutionKind = findSenderInstitution(data, capture)?.kind ?? 'bank';
  const accountType = institutionKind === 'bank' ? 'bank' : 'mobile';
  const last4 = getAccountLast4(parsed);
  const canBeForeign = type === 'expense' || type === 'atm' || parsed.isRefund;
  return {
    id: deriveId('wallet', capture.id),
    ledgerId: data.ledger.id,
    name: getNewWalletName(data, capture),
    type: isCreditCard || availableLimit ? 'card' : accountType,
    currency: (balance ?? availableLimit ?? billed)?.currency ?? (canBeForeign ? data.ledger.currency : currency),
    openingBalanceAt: getOccurredAt(capture, data.ledger.timeZone),
    senderPatterns: sender === '' ? [] : [sender],
    last4: last4 ? [last4] : [],
    institutionId: getSenderInstitutionId(capture, data.profile.country),
    archived: false,
  };
}

function mergeLists(first: string[], second: string[]): string[] {
  return [...new Set([...first, ...second])].slice(0, MAX_WALLET_IDENTIFIER_COUNT);
}

export function mergeIdentifiers(target: Draft<Wallet>, source: Draft<Wallet>): Draft<Wallet> {
  return {
    ...target,
    last4: mergeLists(target.last4, source.last4),
    senderPatterns: mergeLists(target.senderPatterns, source.senderPatterns),
    institutionId: target.institutionId ?? source.institutionId,
  };
}
