import type { BankPattern } from './bankPattern';

/** Only for a format whose meaning depends on who sent it. Any other fault belongs to the vocabulary or a stage. */
export const BUNDLED_BANK_PATTERNS: readonly BankPattern[] = [
  {
    // From a card issuer, this wording is a repayment; from a biller, it is the user's spending.
    id: 'us-amex-payment-received',
    country: 'US',
    senderIds: ['com.americanexpress.android.acctsvcs.us'],
    regex: String.raw`we received a payment on your account ending in (\d+).*amount: \$([\d,]+\.\d\d)`,
    fieldsMap: { direction: 'credit', type: 'transfer', isCardRepayment: true, last4: 1, amount: 2 },
    version: 1,
  },
  {
    // From a mobile carrier, the same words report a purchase of airtime.
    id: 'gb-revolut-top-up',
    country: 'GB',
    senderIds: ['Revolut', 'com.revolut.revolut'],
    regex: '^(?:revolut\\n)?you topped up ([£€])([\\d,]+(?:\\.\\d\\d)?)$',
    fieldsMap: { direction: 'credit', type: 'topup', currency: 1, amount: 2 },
    version: 1,
  },
];
