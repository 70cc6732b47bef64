/** Matches a payee, as `normalizeForSearch` returns it, that is a card and not another product of its issuer. */
export const CARD_WORD = /\b(?:cards?|crd|cc|crcardpmt)\b|بطاق/;

/** Words that a bank adds to the issuer's name in the payee of a card repayment. */
export const CARD_PAYEE_WORDS: readonly string[] = [
  ...['ach', 'autopay', 'bill', 'credit', 'dd', 'debit', 'direct', 'epay', 'epayment', 'mobile', 'online'],
  ...['payments', 'pmt', 'pymt', 'mastercard', 'visa'],
];
