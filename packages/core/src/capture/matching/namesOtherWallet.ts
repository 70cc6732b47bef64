import { normalizeForSearch } from '@safi/core/language';
import { findWallet } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction, Wallet } from '@safi/core/records';

import { CARD_PAYEE_WORDS, CARD_WORD } from '../names/cardPayeeWords';
import { listNameWords } from '../names/compareNames';
import { listWalletNames, namesWallet } from '../routing/walletIdentity';
import { hasKnownCategory } from './match';

/** A card's name also occurs in the shop that brands it, and in the loans and the customers of its bank. */
function isCardPayee(debit: Draft<Transaction>, card: Wallet, country: string): boolean {
  if (CARD_WORD.test(normalizeForSearch(debit.merchant ?? ''))) return true;
  const allowedWords = [...listWalletNames(card, country).flatMap(listNameWords), ...CARD_PAYEE_WORDS];
  return !hasKnownCategory(debit) && listNameWords(debit.merchant).every((word) => allowedWords.includes(word));
}

/** True when the other party of `side` is the wallet of `otherSide`, or its institution. */
export function namesOtherWallet(data: AccountData, side: Draft<Transaction>, otherSide: Draft<Transaction>): boolean {
  const { country } = data.profile;
  const wallet = findWallet(data, otherSide.walletId);
  if (!wallet || !namesWallet(side.merchant, wallet, country)) return false;
  const isRepayment = wallet.type === 'card' && side.direction === 'debit' && otherSide.type !== 'topup';
  return !isRepayment || isCardPayee(side, wallet, country);
}
