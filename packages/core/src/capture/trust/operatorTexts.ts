import { normalizeForSearch } from '@safi/core/language';

/** `unclear`: only the user can say whether a mobile wallet sent it. */
export type OperatorTextKind = 'airtime' | 'wallet' | 'unclear';

// The words are in the form that `normalizeForSearch` returns.
const WALLET_WORDS =
  'wallet|portefeuille|\\bcash\\b|zaincash|\\bmoney\\b|hawala|(?:we|du|stc|mobily|jawwal|friendi|om|\\bi) ?pay\\b|محفظ|كاش(?! ?باك)|وي باي';
const BALANCE_WORDS = 'balance|\\bbal\\b|solde|رصيد';
const WITHIN_CLAUSE = '[^.,،\\d]{0,30}';

const WALLET = new RegExp(WALLET_WORDS);
const BALANCE = new RegExp(BALANCE_WORDS);
const WALLET_BALANCE = new RegExp(
  `(?:${WALLET_WORDS})${WITHIN_CLAUSE}(?:${BALANCE_WORDS})|(?:${BALANCE_WORDS})${WITHIN_CLAUSE}(?:${WALLET_WORDS})`,
);
const AIRTIME =
  /airtime|bundle|package|data plan|your (?:plan|line|call)|last call|recharg|prepaid|roaming|minutes|\d ?[mg][bo]\b|forfait|باق[هت]|باقات|فليكس|شحن|خطك|مكالم|دقايق|دقائق|دقيقه|ميجا|جيجا|سلفني|تجوال/;
const BANK_ACCOUNT = /card|account|\ba\/?c\b|acct|carte|compte|بطاق|حساب/;

/** Classifies a text from a mobile operator's own sender id, which its mobile wallet can share. */
export function classifyOperatorText(rawText: string, hasReference: boolean): OperatorTextKind {
  const text = normalizeForSearch(rawText);
  if (WALLET_BALANCE.test(text)) return 'wallet';
  const walletIndex = text.search(WALLET);
  const balanceIndex = text.search(BALANCE);
  if (AIRTIME.test(text)) return walletIndex >= 0 && balanceIndex < 0 ? 'unclear' : 'airtime';
  if (walletIndex < 0) return hasReference ? 'unclear' : 'airtime';
  // After the balance, the wallet's name can be an advertisement.
  return balanceIndex < 0 || walletIndex < balanceIndex ? 'wallet' : 'unclear';
}

/** For a text with no sender: true when it is about a phone line and names no account, card or wallet. */
export function hasAirtimeWording(rawText: string): boolean {
  const text = normalizeForSearch(rawText);
  return AIRTIME.test(text) && !WALLET.test(text) && !BANK_ACCOUNT.test(text);
}
