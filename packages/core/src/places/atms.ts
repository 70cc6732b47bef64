import { splitIntoTokens } from '@safi/core/language';
import type { Wallet } from '@safi/core/records';
import { findInstitution, getInstitution, type Institution } from '@safi/core/reference';

import { GENERIC_ATM_WORDS } from './atmNameWords';
import type { NearbyAtm } from './schemas';

export type MarkedAtm = NearbyAtm & { isOwnBank: boolean };

type WalletBank = Pick<Wallet, 'institutionId' | 'senderPatterns' | 'archived'>;

const GENERIC_TOKENS = new Set(splitIntoTokens(GENERIC_ATM_WORDS));
const LATIN_LETTERS = /[a-z]/g;
const OTHER_CHARACTERS = /[^a-z]/g;

/** Returns one key for each script of `name`, because a mapped name often states the bank in two languages. */
export function listBankNameKeys(name = ''): string[] {
  const text = splitIntoTokens(name)
    .filter((token) => !GENERIC_TOKENS.has(token))
    .join('');
  return [text.replace(OTHER_CHARACTERS, ''), text.replace(LATIN_LETTERS, '')].filter((key) => key !== '');
}

function listWalletBanks({ institutionId, senderPatterns }: WalletBank, userCountry: string): Institution[] {
  const bank = institutionId && getInstitution(institutionId);
  return bank ? [bank] : senderPatterns.flatMap((sender) => findInstitution(sender, userCountry) ?? []);
}

/** Whole names are compared: "Arab Bank" is not "Arab African International Bank". */
export function markOwnBankAtms(
  atms: readonly NearbyAtm[],
  wallets: readonly WalletBank[],
  userCountry: string,
): MarkedAtm[] {
  const ownNames = wallets
    .filter(({ archived }) => !archived)
    .flatMap((wallet) => listWalletBanks(wallet, userCountry))
    .flatMap(({ name, shortName, nameAr }) => [name, shortName, nameAr]);
  const ownKeys = new Set(ownNames.flatMap((name) => listBankNameKeys(name)));
  return atms.map((atm) => ({
    ...atm,
    isOwnBank: [...listBankNameKeys(atm.name), ...listBankNameKeys(atm.nameAr)].some((key) => ownKeys.has(key)),
  }));
}
