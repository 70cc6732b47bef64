import { getInstitution } from '../institutions';
import { splitIntoTokens } from '../merchants';
import type { Wallet } from '../records';
import { GENERIC_ATM_WORDS } from './atmNameWords';
import type { NearbyAtm } from './schemas';

export type MarkedAtm = NearbyAtm & { isOwnBank: boolean };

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

/** Whole names are compared: "Arab Bank" is not "Arab African International Bank". */
export function markOwnBankAtms(
  atms: readonly NearbyAtm[],
  wallets: readonly Pick<Wallet, 'institutionId' | 'archived'>[],
): MarkedAtm[] {
  const ownNames = wallets.flatMap(({ institutionId, archived }) => {
    const bank = institutionId && !archived ? getInstitution(institutionId) : undefined;
    return bank ? [bank.name, bank.shortName, bank.nameAr] : [];
  });
  const ownKeys = new Set(ownNames.flatMap((name) => listBankNameKeys(name)));
  return atms.map((atm) => ({
    ...atm,
    isOwnBank: [...listBankNameKeys(atm.name), ...listBankNameKeys(atm.nameAr)].some((key) => ownKeys.has(key)),
  }));
}
