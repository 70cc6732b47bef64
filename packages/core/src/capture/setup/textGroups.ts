import { findWallet } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import type { AccountData, Wallet } from '@safi/core/records';
import { getCountry, getInstitution } from '@safi/core/reference';

import { analyzeAlert } from '../alerts/analysis/analyzeAlert';
import { hasLast4, hasSenderPattern, isSameLast4, listInstitutionIds } from '../routing/walletIdentity';
import { isRepaymentDebit, isUnnamedWalletText, type AccountRole, type AccountText } from './accountTexts';

const WORDING_SAMPLE_COUNT = 5;

/** Texts that come from one account or card. */
export interface TextGroup {
  issuer: string;
  /** An account's digits come before those of its cards. */
  last4: string[];
  role: AccountRole | undefined;
  currency: string;
  texts: AccountText[];
  /** The wallet that the user already has for it. */
  wallet: Wallet | undefined;
}

function findMostCommon(values: readonly string[]): string | undefined {
  return [...groupBy(values, (value) => value)].sort(([, first], [, second]) => second.length - first.length)[0]?.[0];
}

/** A purchase can be in a foreign currency, so its own counts only where it is the bank's home currency. */
function findCurrency(data: AccountData, issuer: string, texts: readonly AccountText[]): string {
  const accountCurrency = findMostCommon(
    texts.flatMap(({ statedBalance, role, capture: { parsed, notice } }) => {
      const money = statedBalance ?? parsed?.billed ?? notice?.total ?? (role === 'account' ? parsed : undefined);
      return money?.currency ?? [];
    }),
  );
  const paymentCurrency = findMostCommon(texts.flatMap(({ capture }) => capture.parsed?.currency ?? []));
  const homeCurrency = getCountry(getInstitution(issuer)?.country ?? '')?.currency;
  return accountCurrency ?? (paymentCurrency === homeCurrency ? homeCurrency : undefined) ?? data.ledger.currency;
}

function namesOnlyAccounts({ capture }: AccountText): boolean {
  const { accounts } = analyzeAlert(capture.rawText);
  return accounts.length > 0 && !accounts.some(({ isCard }) => isCard);
}

function isCreditToCard({ capture: { parsed, rawText }, last4 }: AccountText): boolean {
  if (parsed?.direction !== 'credit' || last4 === undefined) return false;
  return analyzeAlert(rawText).accounts.some((mention) => mention.isCard && mention.last4?.digits === last4);
}

function findRole(texts: readonly AccountText[], isRepaid: boolean): AccountRole | undefined {
  const textsByRole = groupBy(texts, ({ role }) => role);
  const countTexts = (role: AccountRole): number => textsByRole.get(role)?.length ?? 0;
  const holdsOwnMoney = texts.some(({ capture: { parsed } }) => parsed?.isDebitCard || parsed?.categoryId === 'salary');
  if (!holdsOwnMoney && (isRepaid || countTexts('creditCard') > 0)) return 'creditCard';
  if (countTexts('debitCard') > countTexts('account')) return 'debitCard';
  const accountTexts = textsByRole.get('account')?.slice(0, WORDING_SAMPLE_COUNT) ?? [];
  // Money that arrives on a card can be a repayment.
  if (holdsOwnMoney || !accountTexts.every(isCreditToCard)) return 'account';
  return texts.slice(0, WORDING_SAMPLE_COUNT).every(namesOnlyAccounts) ? 'account' : undefined;
}

export function hasIssuer(data: AccountData, wallet: Wallet, issuer: string): boolean {
  return hasSenderPattern(wallet, issuer) || listInstitutionIds(wallet, data.profile.country).includes(issuer);
}

function findOwnWallet(
  data: AccountData,
  { issuer, last4: [digits], role, texts }: Omit<TextGroup, 'wallet'>,
): Wallet | undefined {
  const routedWallet = findWallet(data, texts.find(({ capture }) => capture.walletId)?.capture.walletId);
  if (routedWallet) return routedWallet;
  const issuerWallets = data.wallets.filter((wallet) => hasIssuer(data, wallet, issuer));
  if (digits === undefined) return issuerWallets.find(({ type }) => (type === 'card') === (role === 'creditCard'));
  const isAtOtherBank = (wallet: Wallet): boolean =>
    getInstitution(issuer) !== undefined && listInstitutionIds(wallet, data.profile.country).length > 0;
  return [...issuerWallets, ...data.wallets.filter((wallet) => !isAtOtherBank(wallet))].find((wallet) =>
    hasLast4(wallet, digits),
  );
}

/** A payment app, an unlisted app and a text with no sender can report any bank's card. */
function isRelay({ issuer, capture }: AccountText): boolean {
  const kind = getInstitution(issuer)?.kind;
  return kind ? kind === 'paymentApp' || kind === 'bnpl' : issuer === '' || capture.channel === 'notification';
}

/** Gives each text the issuer and the longest form of its digits, as the bank's own texts state them. */
function normalizeIdentifiers(texts: readonly AccountText[]): AccountText[] {
  const identifiers = [...groupBy(texts, ({ issuer, last4 }) => `${issuer} ${last4}`).values()]
    .flatMap(([text]) => (text?.last4 ? [{ issuer: text.issuer, last4: text.last4, isRelay: isRelay(text) }] : []))
    .sort(
      (first, second) => Number(first.isRelay) - Number(second.isRelay) || second.last4.length - first.last4.length,
    );
  return texts.map((text) => {
    const identifier = identifiers.find(
      ({ issuer, last4 }) => text.last4 && isSameLast4(last4, text.last4) && (issuer === text.issuer || isRelay(text)),
    );
    return identifier ? { ...text, issuer: identifier.issuer, last4: identifier.last4 } : text;
  });
}

/** Without digits, the texts of a credit card and those of a mobile wallet are kept apart from the rest. */
function getGroupKey(text: AccountText): string {
  if (isUnnamedWalletText(text)) return 'mobileWallet';
  return text.last4 ?? (text.role === 'creditCard' ? 'creditCard' : 'other');
}

export function isUnnamedWallet({ texts }: Pick<TextGroup, 'texts'>): boolean {
  return texts.every(isUnnamedWalletText);
}

/** Returns one group for each issuer and digits. */
export function groupTexts(data: AccountData, allTexts: readonly AccountText[]): TextGroup[] {
  const repaidDigits = new Set(
    allTexts.flatMap(
      ({ capture: { parsed } }) => (parsed && isRepaymentDebit(parsed) && parsed.counterpartLast4) || [],
    ),
  );
  return [...groupBy(normalizeIdentifiers(allTexts), ({ issuer }) => issuer)].flatMap(([issuer, issuerTexts]) =>
    [...groupBy(issuerTexts, getGroupKey).values()].map((texts) => {
      const last4 = texts[0]?.last4 === undefined ? [] : [texts[0].last4];
      const role = findRole(
        texts,
        last4.some((digits) => repaidDigits.has(digits)),
      );
      const group = { issuer, last4, role, currency: findCurrency(data, issuer, texts), texts };
      return { ...group, wallet: findOwnWallet(data, group) };
    }),
  );
}
