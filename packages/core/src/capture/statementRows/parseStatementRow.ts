import type { LocalDate } from '@safi/core/calendar';
import { normalizeForSearch } from '@safi/core/language';
import { MAX_NAME_LENGTH, type Direction, type ParsedAlert, type Wallet } from '@safi/core/records';
import { cleanMerchantName } from '@safi/core/reference';

import { ROW_PHRASES } from './rowPhrases';

export interface ImportRow {
  date: LocalDate;
  direction: Direction;
  /** Greater than 0. */
  amountMinor: number;
  description: string;
  /** Defaults to the wallet's currency. */
  currency?: string;
}

type RowKind = Pick<ParsedAlert, 'type' | 'categoryId' | 'isRefund' | 'isCardRepayment' | 'isCashDeposit'>;

const NON_LETTERS = /[^a-z\u0621-\u064a]+/g;

function compilePhrases(phrases: readonly string[]): RegExp {
  return new RegExp(` (?:${phrases.join('|')}) `);
}

const FEE = compilePhrases(ROW_PHRASES.fee);
const CARD_REPAYMENT = compilePhrases(ROW_PHRASES.cardRepayment);
const PAYMENT = compilePhrases(ROW_PHRASES.payment);
const REFUND = compilePhrases(ROW_PHRASES.refund);
const CASH_DEPOSIT = compilePhrases(ROW_PHRASES.cashDeposit);
const WITHDRAWAL = compilePhrases(ROW_PHRASES.withdrawal);
const SALARY = compilePhrases(ROW_PHRASES.salary);
const TRANSFER = compilePhrases(ROW_PHRASES.transfer);

function classifyDebit(words: string): RowKind {
  const isBankFee = FEE.test(words) && (WITHDRAWAL.test(words) || TRANSFER.test(words));
  if (isBankFee) return { type: 'expense', categoryId: 'fees' };
  if (CARD_REPAYMENT.test(words)) return { type: 'transfer', isCardRepayment: true };
  if (WITHDRAWAL.test(words)) return { type: 'atm' };
  return { type: TRANSFER.test(words) ? 'transfer' : 'expense' };
}

function classifyCredit(words: string, wallet: Wallet): RowKind {
  const isCard = wallet.type === 'card';
  if (REFUND.test(words)) return { type: 'income', isRefund: true };
  if (CARD_REPAYMENT.test(words) || (isCard && PAYMENT.test(words))) return { type: 'transfer', isCardRepayment: true };
  if (CASH_DEPOSIT.test(words)) return { type: 'income', isCashDeposit: true };
  if (SALARY.test(words)) return { type: 'income', categoryId: 'salary' };
  return { type: TRANSFER.test(words) ? 'transfer' : 'income' };
}

/** Returns the row in the form of a parsed alert, so that it takes the same path as a text. */
export function parseStatementRow(row: ImportRow, wallet: Wallet): ParsedAlert {
  const { direction, amountMinor, currency = wallet.currency } = row;
  const description = row.description.trim().slice(0, MAX_NAME_LENGTH);
  const words = ` ${normalizeForSearch(description).replace(NON_LETTERS, ' ')} `;
  const merchant = cleanMerchantName(description).slice(0, MAX_NAME_LENGTH) || undefined;
  const kind = direction === 'debit' ? classifyDebit(words) : classifyCredit(words, wallet);
  return { ...kind, direction, amountMinor, currency, merchant, spans: [] };
}
