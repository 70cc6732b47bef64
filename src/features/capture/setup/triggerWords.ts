import { listInstitutionIds } from '@safi/core/capture';
import type { Wallet } from '@safi/core/records';

/** How banks write each currency. An automation matches one exact word, so these are not normalized. */
const TRIGGER_WORDS_BY_CURRENCY: Record<string, readonly string[]> = {
  AED: ['AED', 'درهم'],
  BHD: ['BHD', 'BD', 'د.ب'],
  DZD: ['DZD', 'DA', 'دج'],
  EGP: ['EGP', 'جم', 'ج.م', 'جنيه'],
  EUR: ['€', 'EUR'],
  GBP: ['£', 'GBP'],
  ILS: ['ILS', 'NIS', 'شيكل'],
  IQD: ['IQD', 'دينار'],
  JOD: ['JOD', 'دينار'],
  KWD: ['KWD', 'KD', 'د.ك'],
  LBP: ['LBP', 'ل.ل'],
  LYD: ['LYD', 'د.ل', 'دينار'],
  MAD: ['MAD', 'DH', 'درهم'],
  NZD: ['$', 'NZD'],
  OMR: ['OMR', 'ر.ع'],
  QAR: ['QAR', 'ر.ق'],
  SAR: ['SAR', 'SR', 'ريال', 'ر.س'],
  SDG: ['SDG', 'جنيه'],
  SYP: ['SYP', 'ل.س'],
  TND: ['TND', 'DT', 'دينار'],
  USD: ['$', 'USD'],
  YER: ['YER', 'ريال', 'ر.ي'],
};

/** Replaces the default words for a bank that writes some texts with no currency, or with a foreign one alone. */
const TRIGGER_WORDS_BY_INSTITUTION: Record<string, readonly string[]> = {
  'eg-e-and-money': ['محفظتك', 'ج.م', 'جنيه', 'EGP'],
  'eg-vodafone-cash': ['رصيد', 'جنيه', 'EGP', 'L.E'],
  'ly-ncb': ['حسابكم', 'د.ل'],
  'sa-al-rajhi': ['SR', 'SAR', 'مبلغ', 'Amount'],
  'sa-snb': ['SAR', 'ريال', 'مبلغ'],
};

/** A purchase abroad can be in any currency, but its text names the card. */
const ENGLISH_CARD_WORDS = ['card', 'Card'];
/** The stem of both بطاقة and بطاقتك. */
const ARABIC_CARD_WORD = 'بطاق';
const ARABIC_LETTER = /[\u0621-\u064a]/;

function listDefaultWords(currency: string): string[] {
  const currencyWords = TRIGGER_WORDS_BY_CURRENCY[currency] ?? [currency];
  const hasArabicTexts = currencyWords.some((word) => ARABIC_LETTER.test(word));
  return [...currencyWords, ...ENGLISH_CARD_WORDS, ...(hasArabicTexts ? [ARABIC_CARD_WORD] : [])];
}

/** Returns the words for the intake URL's automations: those of each wallet's bank, else those of `currency`. */
export function listTriggerWords(wallets: readonly Wallet[], country: string, currency: string): string[] {
  const words = wallets
    .filter(({ type }) => type !== 'cash')
    .flatMap((wallet) => {
      const [institutionId = ''] = listInstitutionIds(wallet, country);
      return TRIGGER_WORDS_BY_INSTITUTION[institutionId] ?? listDefaultWords(wallet.currency);
    });
  return [...new Set(words.length > 0 ? words : listDefaultWords(currency))];
}
