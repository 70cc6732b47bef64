import { memoizeByPartition, type Wallet } from '@safi/core/records';
import { findInstitution, findMobileOperator, getInstitution, getSenderKey } from '@safi/core/reference';

import type { ParsedCapture } from '../captureFields';
import { includesName } from '../names/compareNames';

/** Banks show two, three or four digits of the same number. */
export function isSameLast4(first: string, second: string): boolean {
  return first.endsWith(second) || second.endsWith(first);
}

export function hasLast4(wallet: Wallet, last4: string | undefined): boolean {
  return last4 !== undefined && wallet.last4.some((digits) => isSameLast4(digits, last4));
}

/** A wallet that lists no digits contradicts none. */
export function contradictsLast4(wallet: Wallet, last4: string | undefined): boolean {
  return last4 !== undefined && wallet.last4.length > 0 && !hasLast4(wallet, last4);
}

/** Returns the institutions that the wallet's link, senders or name represent. */
export const listInstitutionIds = memoizeByPartition((wallet: Wallet, country: string): string[] =>
  [
    wallet.institutionId,
    ...[...wallet.senderPatterns, wallet.name].map((name) => findInstitution(name, country)?.id),
  ].filter((institutionId) => institutionId !== undefined),
);

/** A mobile operator represents its mobile wallet: its airtime texts are never stored. */
export function getSenderInstitutionId({ parsed, sender }: ParsedCapture, country: string): string | undefined {
  return (
    parsed.institutionId ?? findInstitution(sender, country)?.id ?? findMobileOperator(sender)?.walletIds?.[country]
  );
}

export function hasSenderPattern(wallet: Pick<Wallet, 'senderPatterns'>, sender: string): boolean {
  const senderKey = getSenderKey(sender);
  return senderKey !== '' && wallet.senderPatterns.some((pattern) => getSenderKey(pattern) === senderKey);
}

/** Returns the names of the wallet, its senders and its institutions. */
export function listWalletNames(wallet: Wallet, country: string): string[] {
  const institutionNames = listInstitutionIds(wallet, country)
    .map((institutionId) => getInstitution(institutionId))
    .flatMap((institution) => [institution?.name, institution?.shortName, institution?.nameAr]);
  return [wallet.name, ...wallet.senderPatterns, ...institutionNames].filter((name) => name !== undefined);
}

/** True when `text`, the other party of a payment, contains a name of the wallet or its institution. */
export function namesWallet(text: string | undefined, wallet: Wallet, country: string): boolean {
  return listWalletNames(wallet, country).some((name) => includesName(text, name));
}
