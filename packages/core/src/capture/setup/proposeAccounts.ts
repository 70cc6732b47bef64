import type { Instant } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import {
  deriveId,
  MAX_NAME_LENGTH,
  MAX_WALLET_IDENTIFIER_COUNT,
  type AccountData,
  type Capture,
  type Draft,
  type Wallet,
} from '@safi/core/records';
import { getInstitution } from '@safi/core/reference';

import { listInstitutionIds } from '../routing/walletIdentity';
import { getIssuer, readAccountText } from './accountTexts';
import { listChainLinks, orderAsOneAccount } from './balanceChain';
import { mergeGroups } from './mergeGroups';
import { groupTexts, hasIssuer, isUnnamedWallet, type TextGroup } from './textGroups';

const NAME_WORDS = {
  en: {
    account: 'Account',
    mobileWallet: 'Mobile wallet',
    creditCard: 'Credit card',
    getCardName: (bankName: string) => `${bankName} credit card`,
  },
  ar: {
    account: 'حساب',
    mobileWallet: 'محفظة إلكترونية',
    creditCard: 'بطاقة ائتمان',
    getCardName: (bankName: string) => `بطاقة ائتمان ${bankName}`,
  },
};

export interface AccountProposal {
  /** A new wallet with the account's digits and senders. Its balance comes from the texts. */
  wallet: Draft<Wallet>;
  /** The user's wallet that has its digits or is probably the same account. */
  existingWalletId: string | undefined;
  debitCardLast4: string[];
  captures: Draft<Capture>[];
  /** The texts with no digits that their balances or the word "wallet" tie to the account. */
  chainedCaptureIds: string[];
  /** The last balance or available credit that the bank stated. */
  statedMinor: number | undefined;
  /** No text tells a debit card from a credit card. It is proposed as credit, which adds no wealth. */
  isCardKindUnknown: boolean;
}

/** Without a balance of its own, a lender, a payment app or a text with no identifier reports other accounts' money. */
function isAccount({ issuer, last4, texts, wallet }: TextGroup, hasOtherAccounts: boolean): boolean {
  const kind = getInstitution(issuer)?.kind;
  if (wallet || texts.some(({ statedBalance }) => statedBalance)) return true;
  if (kind === 'bnpl') return false;
  return last4.length > 0 || !hasOtherAccounts || (kind !== 'paymentApp' && issuer !== '');
}

function buildName(data: AccountData, { issuer, last4: [digits], role, texts }: TextGroup): string {
  const words = NAME_WORDS[data.profile.language];
  if (isUnnamedWallet({ texts })) return words.mobileWallet;
  const sender = texts.find(({ capture }) => capture.channel === 'sms' && capture.sender)?.capture.sender;
  const bankName = getInstitution(issuer)?.shortName ?? sender;
  const cardName = bankName ? words.getCardName(bankName) : words.creditCard;
  const name = role === 'creditCard' ? cardName : (bankName ?? words.account);
  return (digits ? `${name} ••${digits}` : name).slice(-MAX_NAME_LENGTH);
}

function buildProposal(data: AccountData, group: TextGroup, now: Instant): AccountProposal {
  const { issuer, last4, role, currency, texts } = group;
  const institution = getInstitution(issuer);
  const captures = texts.map(({ capture }) => capture);
  const senders = captures.filter((capture) => getIssuer(data, capture) === issuer).map(({ sender }) => sender);
  const statedMinor = orderAsOneAccount(texts, currency, data.ledger.timeZone)
    .flatMap((text) => text.statedMinor ?? [])
    .at(-1);
  const isMobileWallet = isUnnamedWallet(group);
  const chainedTexts = isMobileWallet ? texts : listChainLinks(texts, data.ledger.timeZone).flat();
  const accountType = (institution?.kind ?? 'bank') === 'bank' && !isMobileWallet ? 'bank' : 'mobile';
  const isCardKindUnknown =
    !group.wallet &&
    !role &&
    accountType === 'bank' &&
    last4.length > 0 &&
    texts.some(({ statedBalance }) => statedBalance);
  const isCreditCard = role === 'creditCard' || isCardKindUnknown;
  const wallet: Draft<Wallet> = {
    id: deriveId('account', issuer, currency, isMobileWallet ? 'mobile' : (last4[0] ?? role ?? '')),
    ledgerId: data.ledger.id,
    name: buildName(data, group),
    type: isCreditCard ? 'card' : accountType,
    cardKind: isCreditCard ? 'credit' : role && 'prepaid',
    currency,
    openingBalanceAt: now,
    senderPatterns: [...new Set(senders)].filter(Boolean).slice(0, MAX_WALLET_IDENTIFIER_COUNT),
    last4: last4.slice(0, MAX_WALLET_IDENTIFIER_COUNT),
    institutionId: institution?.id,
    archived: false,
  };
  return {
    wallet,
    existingWalletId: group.wallet?.id,
    captures,
    chainedCaptureIds: chainedTexts.flatMap(({ capture }) =>
      capture.parsed && !capture.parsed.last4 ? capture.id : [],
    ),
    statedMinor,
    debitCardLast4: role === 'creditCard' ? [] : last4.slice(1),
    isCardKindUnknown,
  };
}

/** Prefers a wallet of the same issuer to one that has no identifier yet, such as the first wallet. */
function findLikelyWallet(
  data: AccountData,
  issuer: string,
  proposed: Draft<Wallet>,
  wallets: Iterable<Wallet>,
): Wallet | undefined {
  const candidates = [...wallets].filter(
    ({ type, currency, last4 }) =>
      type === proposed.type && currency === proposed.currency && (type !== 'card' || last4.length === 0),
  );
  const hasNoIdentifier = (wallet: Wallet): boolean =>
    [...wallet.last4, ...wallet.senderPatterns, ...listInstitutionIds(wallet, data.profile.country)].length === 0;
  return candidates.find((wallet) => hasIssuer(data, wallet, issuer)) ?? candidates.find(hasNoIdentifier);
}

/** Returns the real accounts behind `bankTexts`, the one with the most texts first. */
export function proposeAccounts(
  data: AccountData,
  bankTexts: readonly Draft<Capture>[],
  now: Instant,
  separateLast4: readonly string[] = [],
): AccountProposal[] {
  const texts = bankTexts.flatMap((capture) => readAccountText(data, capture) ?? []);
  const bySeparation = groupBy(groupTexts(data, texts), ({ last4 }) =>
    last4.some((digits) => separateLast4.includes(digits)),
  );
  const allGroups = [
    ...mergeGroups(bySeparation.get(false) ?? [], data.ledger.timeZone),
    ...(bySeparation.get(true) ?? []),
  ];
  const hasOtherAccounts = allGroups.length > 1 || listPaymentWallets(data).some(({ type }) => type !== 'cash');
  const groups = allGroups.filter((group) => isAccount(group, hasOtherAccounts));
  const unmatchedWallets = new Set(
    listPaymentWallets(data).filter((wallet) => !groups.some((group) => group.wallet === wallet)),
  );
  return groups.map((group) => {
    const proposal = buildProposal(data, group, now);
    const likelyWallet = group.wallet ?? findLikelyWallet(data, group.issuer, proposal.wallet, unmatchedWallets);
    if (likelyWallet) unmatchedWallets.delete(likelyWallet);
    return { ...proposal, existingWalletId: likelyWallet?.id };
  });
}
