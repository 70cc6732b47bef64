import {
  createCodeEntry,
  getBuiltInMeanings,
  getPhraseKey,
  type Lexicon,
  type LexiconEntry,
  type WalletHint,
} from '@safi/core/language';
import { isLedgerOwner, listPaymentWallets, planCashWallet } from '@safi/core/ledger';
import { GENERATED_UPDATED_AT, memoizeByPartition, type AccountData, type Wallet } from '@safi/core/records';
import { getInstitution } from '@safi/core/reference';

/** A name without a letter is left out, because it would hide an amount. */
function listWalletEntries({ id, type, name, institutionId }: Wallet): LexiconEntry[] {
  const institution = institutionId === undefined ? undefined : getInstitution(institutionId);
  return [name, institution?.name ?? '', institution?.shortName ?? '', institution?.nameAr ?? '']
    .filter((phrase) => /\p{L}/u.test(phrase))
    .map((phrase) => [getPhraseKey(phrase), { role: 'wallet', wallet: { id, type } }]);
}

const getOwnMeanings = memoizeByPartition((wallets: readonly Wallet[], ledgerCurrency: string) => {
  const entriesByWallet = listPaymentWallets({ wallets }).map(listWalletEntries).reverse();
  const ownNameEntries = entriesByWallet.flatMap((entries) => entries.slice(0, 1));
  return new Map([...entriesByWallet.flat(), ...ownNameEntries, createCodeEntry(ledgerCurrency)]);
});

/** The user's wallet names come before the built-in vocabulary. */
export function createLexicon(wallets: readonly Wallet[], ledgerCurrency: string): Lexicon {
  const ownMeanings = getOwnMeanings(wallets, ledgerCurrency);
  return (phraseKey) => ownMeanings.get(phraseKey) ?? getBuiltInMeanings().get(phraseKey);
}

/** Returns `data` with the Cash wallet that saving would create. A member of a shared ledger cannot create one. */
export const includeCashWallet = memoizeByPartition((data: AccountData): AccountData => {
  const { wallet, changes } = planCashWallet(data, data.ledger.currency);
  if (changes.length === 0 || !isLedgerOwner(data)) return data;
  const { createdBy, deviceId } = data.ledger;
  const cashWallet = { ...wallet, createdBy, deviceId, updatedAt: GENERATED_UPDATED_AT, deleted: false };
  return { ...data, wallets: [...data.wallets.filter(({ id }) => id !== wallet.id), cashWallet] };
});

/** A debit card is a bank wallet, so "card" falls back to one. */
export function listHintedWallets(data: AccountData, hint: WalletHint | undefined): Wallet[] {
  if (!hint) return [];
  const wallets = listPaymentWallets(includeCashWallet(data));
  const matches = wallets.filter(({ id, type }) => (hint.id === undefined ? type === hint.type : id === hint.id));
  return matches.length === 0 && hint.type === 'card' ? listHintedWallets(data, { type: 'bank' }) : matches;
}
