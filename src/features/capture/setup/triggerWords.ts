/** How banks write each currency. An automation matches one exact word, so these are not normalized. */
const TRIGGER_WORDS_BY_CURRENCY: Record<string, readonly string[]> = {
  AED: ['AED', 'درهم'],
  BHD: ['BHD', 'د.ب'],
  DZD: ['DZD', 'DA', 'دج'],
  EGP: ['EGP', 'جم', 'جنيه'],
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
  SAR: ['SAR', 'ريال', 'ر.س'],
  SDG: ['SDG', 'جنيه'],
  SYP: ['SYP', 'ل.س'],
  TND: ['TND', 'DT', 'دينار'],
  USD: ['$', 'USD'],
  YER: ['YER', 'ريال', 'ر.ي'],
};

export function listTriggerWords(currency: string): readonly string[] {
  return TRIGGER_WORDS_BY_CURRENCY[currency] ?? [currency];
}
