import { findWallet, listPaymentWallets } from '@safi/core/ledger';
import type { AccountData, ParsedAlert, Wallet } from '@safi/core/records';

import { isApplePayTap } from '../alerts/applePay';
import type { ParsedCapture } from '../captureFields';
import { findAnsweredWallet } from './walletAnswers';
import {
  contradictsLast4,
  getSenderInstitutionId,
  hasLast4,
  hasSenderPattern,
  listInstitutionIds,
} from './walletIdentity';

export interface WalletRoute {
  /** Absent when the wallet is unsure. */
  wallet?: Wallet;
  /** The wallets to offer when it is unsure, the most likely first. */
  walletOptions: Wallet[];
  /** The card or account digits that no wallet lists. */
  unknownLast4?: string;
}

type RoutingData = Pick<AccountData, 'wallets' | 'profile' | 'matchAnswers'>;

/** Returns the currency of the account that sent the alert, as far as the text shows it. */
function getAccountCurrency({ balance, availableLimit, billed, currency }: ParsedAlert): string {
  return (balance ?? availableLimit ?? billed)?.currency ?? currency;
}

export function isIncomingTopUp({ type, direction }: ParsedAlert): boolean {
  return type === 'topup' && direction === 'credit';
}

/** Returns the digits of the account that sent the alert. Those in a top-up's text are often the funding card's. */
export function getAccountLast4(parsed: ParsedAlert): string | undefined {
  return isIncomingTopUp(parsed) ? undefined : parsed.last4;
}

/** Applies `predicate` unless it would leave no wallet. */
function narrowWallets(wallets: Wallet[], predicate: (wallet: Wallet) => boolean): Wallet[] {
  const matches = wallets.filter(predicate);
  return matches.length > 0 ? matches : wallets;
}

function fitsWalletType(parsed: ParsedAlert, { type }: Wallet): boolean {
  if (parsed.isCardRepayment) return (type === 'card') === (parsed.direction === 'credit');
  if (isIncomingTopUp(parsed)) return type === 'mobile';
  if (parsed.isCreditCard) return type === 'card';
  return parsed.type === 'expense' || parsed.isRefund === true || type !== 'card';
}

export function listSenderWallets(wallets: Wallet[], capture: ParsedCapture, country: string): Wallet[] {
  const institutionId = getSenderInstitutionId(capture, country);
  return wallets.filter(
    (wallet) =>
      hasSenderPattern(wallet, capture.sender) ||
      (institutionId !== undefined && listInstitutionIds(wallet, country).includes(institutionId)),
  );
}

/** For a wallet that the sender did not select: true when the alert evidently belongs to another account. */
function contradictsWallet(capture: ParsedCapture, wallet: Wallet, country: string): boolean {
  const { parsed, sender, channel } = capture;
  const statesWalletType = parsed.isCardRepayment || parsed.isCreditCard || isIncomingTopUp(parsed);
  if (statesWalletType && !fitsWalletType(parsed, wallet)) return true;
  if (getSenderInstitutionId(capture, country) && listInstitutionIds(wallet, country).length > 0) return true;
  return channel === 'sms' && sender !== '' && wallet.senderPatterns.length > 0;
}

/** Returns the wallets that the strongest evidence selects: digits, then sender, then merchant rule, then currency. */
function listCandidates(data: RoutingData, capture: ParsedCapture, ruleWalletId: string | undefined): Wallet[] {
  const { parsed } = capture;
  const { country } = data.profile;
  const wallets = listPaymentWallets(data);
  const senderWallets = listSenderWallets(wallets, capture, country);
  const last4 = getAccountLast4(parsed);

  const last4Wallets = wallets.filter((wallet) => hasLast4(wallet, last4));
  if (last4Wallets.length > 0) return narrowWallets(last4Wallets, (wallet) => senderWallets.includes(wallet));
  // An archived wallet's text waits for the user to restore that wallet.
  if (data.wallets.some((wallet) => hasLast4(wallet, last4))) return [];
  if (senderWallets.length > 0) {
    // The texts of an untracked credit card must not move the balance of the same bank's account.
    const isCardText = parsed.isCreditCard || parsed.isCardRepayment;
    return senderWallets.filter(
      (wallet) => !contradictsLast4(wallet, last4) && (!isCardText || fitsWalletType(parsed, wallet)),
    );
  }

  const ruleWallet = wallets.find((wallet) => wallet.id === ruleWalletId && !contradictsLast4(wallet, last4));
  // A tap names its card, and the same shop may have been paid with another.
  if (ruleWallet && !isApplePayTap(capture)) return [ruleWallet];

  const currencyWallets = wallets.filter(
    ({ type, currency }) => type !== 'cash' && currency === getAccountCurrency(parsed),
  );
  if (currencyWallets.length > 1) return [];
  return currencyWallets.filter(
    (wallet) => !contradictsLast4(wallet, last4) && !contradictsWallet(capture, wallet, country),
  );
}

function listWalletOptions(data: RoutingData, capture: ParsedCapture, candidates: Wallet[]): Wallet[] {
  const wallets = narrowWallets(listPaymentWallets(data), ({ type }) => type !== 'cash');
  const currencyWallets = wallets.filter(({ currency }) => currency === getAccountCurrency(capture.parsed));
  return [
    ...new Set([
      ...candidates,
      ...listSenderWallets(wallets, capture, data.profile.country),
      ...currencyWallets.filter((wallet) => fitsWalletType(capture.parsed, wallet)),
      ...currencyWallets,
      ...wallets,
    ]),
  ];
}

export function routeWallet(data: RoutingData, capture: ParsedCapture, ruleWalletId?: string): WalletRoute {
  const assignedWallet = findWallet(data, capture.walletId) ?? findAnsweredWallet(data, capture);
  if (assignedWallet) return { wallet: assignedWallet, walletOptions: [] };

  const { parsed } = capture;
  let candidates = listCandidates(data, capture, ruleWalletId);
  candidates = narrowWallets(candidates, ({ currency }) => currency === getAccountCurrency(parsed));
  candidates = narrowWallets(candidates, (wallet) => fitsWalletType(parsed, wallet));
  candidates = narrowWallets(candidates, ({ id }) => id === ruleWalletId);
  if (candidates.length === 1) return { wallet: candidates[0], walletOptions: [] };

  const isLast4Known =
    isIncomingTopUp(parsed) || listPaymentWallets(data).some((wallet) => hasLast4(wallet, parsed.last4));
  return {
    walletOptions: listWalletOptions(data, capture, candidates),
    unknownLast4: isLast4Known ? undefined : parsed.last4,
  };
}
