import { isCurrencyCode, parseAmount } from '../money';
import type { Alert, AlertContext, AlertResult } from './alert';

const CURRENCY_AND_AMOUNT = /([A-Z]{3}) ?(\d[\d,]{0,15}(?:\.\d{1,3})?)/;

export function parseAlert(alert: Alert, _context: AlertContext): AlertResult {
  if (/\botp\b/i.test(alert.text)) return { isTransaction: false, reason: 'otp' };
  const [, currency = '', number = ''] = CURRENCY_AND_AMOUNT.exec(alert.text) ?? [];
  const amount = isCurrencyCode(currency) ? parseAmount(number, currency) : undefined;
  if (!amount?.isValid) return { isTransaction: false, reason: 'unparseable' };
  const isCredit = /credited|received/i.test(alert.text);
  return {
    isTransaction: true,
    confidence: 0.5,
    parsed: {
      direction: isCredit ? 'credit' : 'debit',
      type: isCredit ? 'income' : 'expense',
      amountMinor: amount.amountMinor,
      currency,
      spans: [],
    },
  };
}
