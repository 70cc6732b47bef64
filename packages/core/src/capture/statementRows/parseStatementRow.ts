import type { LocalDate } from '@safi/core/calendar';
import { containsPhrase, createPhraseSet, normalizeForSearch, parseTermList } from '@safi/core/language';
import { memoizeByText } from '@safi/core/primitives';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type Direction, type ParsedAlert, type Wallet } from '@safi/core/records';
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
  /** The file's own name for the row's category. */
  categoryName?: string;
  note?: string;
  /** The file's balances contradict the row, or it may be no transaction. */
  isDoubtful?: boolean;
}

type RowKind = Pick<ParsedAlert, 'type' | 'categoryId' | 'isRefund' | 'isCardRepayment' | 'isCashDeposit'>;

const NON_LETTERS = /[^a-z\u0621-\u064a]+/g;

const PAYER_REFERENCE = /\sref(?:erence)?[\s.:]+(.+)/i;

const getPhraseSet = memoizeByText((phrases) => createPhraseSet(parseTermList(normalizeForSearch(phrases))));

function hasPhrase(words: readonly string[], kind: keyof typeof ROW_PHRASES): boolean {
  return containsPhrase(getPhraseSet(ROW_PHRASES[kind]), words);
}

function classifyDebit(words: readonly string[]): RowKind {
  const isBankFee = hasPhrase(words, 'fee') && (hasPhrase(words, 'withdrawal') || hasPhrase(words, 'transfer'));
  if (isBankFee) return { type: 'expense', categoryId: 'fees' };
  if (hasPhrase(words, 'cardRepayment')) return { type: 'transfer', isCardRepayment: true };
  if (hasPhrase(words, 'withdrawal')) return { type: 'atm' };
  return { type: hasPhrase(words, 'transfer') ? 'transfer' : 'expense' };
}

function classifyCredit(words: readonly string[], wallet: Wallet, isCreditCard: boolean): RowKind {
  const isCard = wallet.type === 'card';
  if (hasPhrase(words, 'refund')) return { type: 'income', isRefund: true };
  if (hasPhrase(words, 'cardRepayment') || (isCard && hasPhrase(words, 'payment')))
    return { type: 'transfer', isCardRepayment: true };
  if (hasPhrase(words, 'cashDeposit')) return { type: 'income', isCashDeposit: true };
  if (hasPhrase(words, 'salary')) return { type: 'income', categoryId: 'salary' };
  if (hasPhrase(words, 'transfer')) return { type: 'transfer' };
  // A credit card's statement lists a refund under the shop's name alone.
  return isCreditCard && !hasPhrase(words, 'reward') ? { type: 'income', isRefund: true } : { type: 'income' };
}

/** Returns the row in the form of a parsed alert, so that it takes the same path as a text. */
export function parseStatementRow(row: ImportRow, wallet: Wallet, isCreditCard: boolean): ParsedAlert {
  const { direction, amountMinor, currency = wallet.currency } = row;
  const description = row.description.trim().slice(0, MAX_NAME_LENGTH);
  const words = normalizeForSearch(description).split(NON_LETTERS);
  // A debit keeps its reference in the name, because a reference such as RENT gives the category.
  const [name = '', reference] = direction === 'credit' ? description.split(PAYER_REFERENCE) : [description];
  const merchant = cleanMerchantName(name).slice(0, MAX_NAME_LENGTH) || undefined;
  const kind = direction === 'debit' ? classifyDebit(words) : classifyCredit(words, wallet, isCreditCard);
  return {
    ...kind,
    direction,
    amountMinor,
    currency,
    merchant,
    note: (row.note ?? reference)?.slice(0, MAX_NOTE_LENGTH),
    spans: [],
  };
}
