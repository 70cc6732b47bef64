import { getBuiltInMeanings, getPhraseKey, parseTermList, type Token } from '@safi/core/language';
import { findWallet, isAssetWallet, listPaymentWallets } from '@safi/core/ledger';
import type { AccountData, Wallet } from '@safi/core/records';
import { createLexicon, listHintedWallets } from '@safi/core/wallets';

import { ASSET_WORDS } from '../vocabulary/assets';
import { listStems } from '../vocabulary/lexicon';
import { searchByName } from './findMerchants';
import type { TermMeaning } from './term';

export function toWalletMeaning(recordIds: string[]): TermMeaning {
  if (recordIds.length === 0) return { kind: 'unsupported' };
  return recordIds.length === 1 ? { kind: 'wallet', id: recordIds[0], recordIds } : { kind: 'walletList', recordIds };
}

/** A bank's name fits each of its wallets. A type prefers those in the ledger's currency. */
function listNamedWallets(data: AccountData, { text, wallet: hint }: Token): Wallet[] {
  if (hint?.id !== undefined && !getBuiltInMeanings().has(text)) {
    const wallets = listPaymentWallets(data);
    const nameMatches = searchByName(wallets, text);
    const isAlias = (wallet: Wallet): boolean =>
      createLexicon([wallet], data.ledger.currency)(text)?.wallet?.id === wallet.id;
    return wallets.filter((wallet) => wallet.id === hint.id || nameMatches.includes(wallet) || isAlias(wallet));
  }
  const wallets = listHintedWallets(data, hint).filter(({ id }) => findWallet(data, id));
  const localWallets = wallets.filter(({ currency }) => currency === data.ledger.currency);
  return localWallets.length === 1 ? localWallets : wallets;
}

export function readWallet(data: AccountData, token: Token): TermMeaning {
  return toWalletMeaning(listNamedWallets(data, token).map(({ id }) => id));
}

/** Reads "gold" or "dollars" as the wallets that hold it. */
export function readHolding(data: AccountData, { text, currencies = [] }: Token): TermMeaning | undefined {
  const keys = [text, ...listStems(text)];
  const isHeldBy = (wallet: Wallet): boolean =>
    isAssetWallet(wallet)
      ? parseTermList(ASSET_WORDS[wallet.type] ?? '').some((word) => keys.includes(getPhraseKey(word)))
      : currencies.includes(wallet.currency);
  const recordIds = data.wallets.filter((wallet) => !wallet.archived && isHeldBy(wallet)).map(({ id }) => id);
  return recordIds.length > 0 ? { kind: 'holding', recordIds } : undefined;
}
