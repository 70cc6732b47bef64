import { normalizeForSearch } from '@safi/core/language';
import { findWallet } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction, Wallet } from '@safi/core/records';

import { CARD_PAYEE_WORDS, CARD_WORD } from '../names/cardPayeeWords';
import { listNameWords } from '../names/compareNames';
import { listWalletNames, namesWallet } from '../routing/walletIdentity';
import { hasCertainCategory } from './match';

function hasCardWord({ merchant = '' }: Draft<Transaction>): boolean {
  return CARD_WORD.test(normalizeForSearch(merchant));
}

/** A card's name also occurs in the shop that brands it, and in the loans and the customers of its bank. */
function isCardPayee(debit: Draft<Transaction>, card: Wallet, country: string): boolean {
  const allowedWords = [...listWalletNames(card, country).flatMap(listNameWords), ...CARD_PAYEE_WORDS];
  const isShop = hasCertainCategory(debit, country) && debit.categoryId !== 'bills';
  return !isShop && listNameWords(debit.merchant).every((word) => allowedWords.includes(word) || CARD_WORD.test(word));
}

/**
 * True when the payee alone shows that `debit` repays `card`: its issuer, with a word for a card. A direct debit or a
 * word for a payment is enough where the user has nothing else with that issuer.
 */
export function paysCardIssuer(
  { profile: { country }, wallets }: AccountData,
  debit: Draft<Transaction>,
  card: Wallet,
): boolean {
  const { direction, merchant, categoryId } = debit;
  if (direction !== 'debit' || merchant === undefined || card.type !== 'card') return false;
  const isBillPayment =
    categoryId === 'bills' || listNameWords(merchant).some((word) => CARD_PAYEE_WORDS.includes(word));
  if (!isBillPayment && !hasCardWord(debit)) return false;
  const namedWallets = wallets.filter((wallet) => namesWallet(merchant, wallet, country));
  return (
    namedWallets.includes(card) &&
    (hasCardWord(debit) || namedWallets.length === 1) &&
    isCardPayee(debit, card, country)
  );
}

/** True when the other party of `side` is the wallet of `otherSide`, or its institution. */
export function namesOtherWallet(data: AccountData, side: Draft<Transaction>, otherSide: Draft<Transaction>): boolean {
  const { country } = data.profile;
  const wallet = findWallet(data, otherSide.walletId);
  if (!wallet || side.merchant === undefined || !namesWallet(side.merchant, wallet, country)) return false;
  const isRepayment = wallet.type === 'card' && side.direction === 'debit' && otherSide.type !== 'topup';
  return !isRepayment || hasCardWord(side) || isCardPayee(side, wallet, country);
}
