import type { DecimalSeparator } from '@safi/core/language';
import type { Direction } from '@safi/core/records';

import type { EntryKind } from './appExport';

export const APP_IDS = ['wallet', 'cashew', 'ivy', 'monefy', 'moneyManager', 'ynab', 'qif', 'safi'] as const;
export type AppId = (typeof APP_IDS)[number];

export type ExportField =
  | 'date'
  | 'dueDate'
  | 'time'
  | 'account'
  | 'currency'
  | 'amount'
  | 'outflow'
  | 'unpaidAmount'
  | 'fee'
  | 'type'
  | 'title'
  | 'note'
  | 'categoryGroup'
  | 'category'
  | 'subcategory'
  | 'splitAmounts'
  | 'transferFlag'
  | 'otherAccount'
  | 'receivedAmount'
  | 'receivedCurrency'
  | 'convertedAmount'
  | 'convertedCurrency'
  | 'originalAmount'
  | 'originalCurrency';

/** Applies to a row whose `field` matches. A capture group in `pattern` is the other account of a transfer. */
interface RowRule {
  field: ExportField;
  pattern: RegExp;
  kind?: EntryKind;
  /** The direction of a positive amount. */
  direction?: Direction;
  /** The matching cell stands for an empty one. */
  isPlaceholder?: boolean;
}

export interface AppLayout {
  appName: string;
  /** The fields whose columns together identify the app. */
  requiredFields: readonly ExportField[];
  /** Comma-separated headers. A row takes the first with a value. */
  headers: Partial<Record<ExportField, string>>;
  /** The first matching rule with a kind, and the first with a direction, apply. */
  rules: readonly RowRule[];
  /** Absent where the app formats numbers for the user's locale. */
  decimalSeparator?: DecimalSeparator;
  /** Every account starts at 0, or has a row for its starting balance. */
  hasFullBalances?: boolean;
  /** One row can stand for both sides of a transfer. */
  hasSingleRowTransfers?: boolean;
  /** A negative amount reverses the direction of its type. Elsewhere a minus only repeats that direction. */
  hasNegativeReversals?: boolean;
}

/** Stands for a header that is a currency code. */
export const CURRENCY_CODE_HEADER = 'iso code';
/** Follows a header that an earlier column also has. */
export const REPEATED_HEADER_SUFFIX = 'repeated';

/** The export of each app. The first layout that fits a file applies. */
export const APP_LAYOUTS: Record<AppId, AppLayout> = {
  wallet: {
    appName: 'Wallet',
    requiredFields: ['date', 'account', 'category', 'currency', 'amount', 'convertedAmount'],
    headers: {
      date: 'date',
      account: 'account',
      currency: 'currency',
      amount: 'amount',
      convertedAmount: 'ref_currency_amount',
      type: 'type',
      title: 'payee',
      note: 'note',
      category: 'category',
      transferFlag: 'transfer',
    },
    rules: [
      { field: 'transferFlag', pattern: /^true$/i, kind: 'transfer' },
      { field: 'type', pattern: /^expenses?$/i, direction: 'debit' },
      { field: 'type', pattern: /^income$/i, direction: 'credit' },
    ],
  },
  cashew: {
    appName: 'Cashew',
    requiredFields: ['date', 'account', 'category', 'currency', 'amount', 'type'],
    headers: {
      date: 'date',
      account: 'account',
      currency: 'currency',
      amount: 'amount',
      unpaidAmount: 'amount unpaid',
      type: 'income',
      title: 'title, name',
      note: 'note',
      category: 'category name',
      subcategory: 'subcategory name, subcategory',
    },
    rules: [
      { field: 'category', pattern: /^balance correction$/i, kind: 'transfer' },
      // The category's name is translated, but the arrow between the two accounts is not.
      { field: 'note', pattern: / → /, kind: 'possibleTransfer' },
    ],
    decimalSeparator: '.',
    hasFullBalances: true,
  },
  ivy: {
    appName: 'Ivy Wallet',
    requiredFields: ['date', 'account', 'category', 'amount', 'type', 'otherAccount', 'dueDate'],
    headers: {
      date: 'date',
      dueDate: 'due date',
      account: 'account',
      currency: 'transfer currency, currency',
      amount: 'transfer amount, amount',
      type: 'type',
      title: 'title',
      note: 'description',
      category: 'category',
      otherAccount: 'to account',
      receivedAmount: 'receive amount',
      receivedCurrency: 'receive currency',
    },
    rules: [
      { field: 'type', pattern: /^transfer$/i, kind: 'transfer', direction: 'debit' },
      { field: 'type', pattern: /^expense$/i, direction: 'debit' },
      { field: 'type', pattern: /^income$/i, direction: 'credit' },
      { field: 'title', pattern: /^adjust balance$/i, kind: 'correction' },
    ],
    hasFullBalances: true,
    hasSingleRowTransfers: true,
  },
  monefy: {
    appName: 'Monefy',
    requiredFields: ['date', 'account', 'category', 'currency', 'amount', 'convertedAmount'],
    headers: {
      date: 'date',
      account: 'account',
      currency: 'currency',
      amount: 'amount',
      convertedAmount: 'converted amount',
      convertedCurrency: `currency ${REPEATED_HEADER_SUFFIX}`,
      title: 'description',
      category: 'category',
    },
    rules: [
      { field: 'category', pattern: /^(?:to|from) '(.+)'$/i, kind: 'transfer' },
      { field: 'category', pattern: /^(?:expense|income)transfer$/i, kind: 'transfer' },
      { field: 'category', pattern: /^initial ?balance(?: '.+')?$/i, kind: 'opening' },
    ],
    hasFullBalances: true,
  },
  moneyManager: {
    appName: 'Money Manager',
    requiredFields: ['date', 'account', 'category', 'amount', 'type'],
    headers: {
      date: 'date, period',
      account: 'account, accounts',
      currency: 'currency',
      amount: `amount, ${CURRENCY_CODE_HEADER}`,
      convertedAmount: CURRENCY_CODE_HEADER,
      type: 'income/expense',
      title: 'note, contents',
      note: 'description, details',
      category: 'category',
      subcategory: 'subcategory',
      otherAccount: 'category',
    },
    rules: [
      { field: 'type', pattern: /^transfer(?:-out)?$/i, kind: 'transfer', direction: 'debit' },
      { field: 'type', pattern: /^transfer-in$/i, kind: 'transfer', direction: 'credit' },
      { field: 'type', pattern: /^income/i, direction: 'credit' },
      { field: 'type', pattern: / balance$/i, kind: 'correction' },
      { field: 'category', pattern: /^modified bal/i, kind: 'correction' },
      { field: 'type', pattern: /^exp/i, kind: 'purchase', direction: 'debit' },
    ],
    hasSingleRowTransfers: true,
    hasNegativeReversals: true,
  },
  ynab: {
    appName: 'YNAB',
    requiredFields: ['date', 'account', 'title', 'category', 'amount', 'outflow'],
    headers: {
      date: 'date',
      account: 'account',
      amount: 'inflow',
      outflow: 'outflow',
      title: 'payee',
      note: 'memo',
      categoryGroup: 'category group, master category',
      category: 'sub category, category',
    },
    rules: [
      { field: 'title', pattern: /^transfer ?: (.+)$/i, kind: 'transfer' },
      { field: 'title', pattern: /^starting balance$/i, kind: 'opening' },
      { field: 'title', pattern: /^(?:reconciliation|manual) balance adjustment$/i, kind: 'correction' },
      { field: 'categoryGroup', pattern: /^(?!inflow$|income$)./i, kind: 'purchase' },
    ],
    hasFullBalances: true,
  },
  /** The columns that `readQif` gives a file of several accounts. */
  qif: {
    appName: 'QIF',
    requiredFields: ['date', 'account', 'title', 'note', 'category', 'amount', 'outflow', 'otherAccount'],
    headers: {
      date: 'date',
      account: 'account',
      amount: 'credit',
      outflow: 'debit',
      title: 'payee',
      note: 'memo',
      category: 'category',
      otherAccount: 'transfer account',
    },
    rules: [
      { field: 'title', pattern: /^opening balance$/i, kind: 'opening' },
      { field: 'otherAccount', pattern: /./, kind: 'transfer' },
    ],
  },
  safi: {
    appName: 'Safi',
    requiredFields: ['date', 'time', 'account', 'category', 'currency', 'amount', 'type', 'originalAmount'],
    headers: {
      date: 'date, التاريخ',
      time: 'time, الوقت',
      account: 'wallet, المحفظة',
      currency: 'currency, العملة',
      amount: 'amount, المبلغ',
      fee: 'fee, الرسوم',
      type: 'type, النوع',
      title: 'description, البيان',
      note: 'note, ملاحظة',
      category: 'category, الفئة',
      splitAmounts: 'split, التقسيم',
      originalAmount: 'original amount, المبلغ الأصلي',
      originalCurrency: 'original currency, العملة الأصلية',
    },
    rules: [
      { field: 'type', pattern: /^(?:transfer|تحويل)$/i, kind: 'transfer' },
      { field: 'type', pattern: /^(?:cash withdrawal|سحب نقدي)$/i, kind: 'atm' },
      { field: 'type', pattern: /^(?:top-up|شحن محفظة)$/i, kind: 'topup' },
      { field: 'type', pattern: /^(?:refund|استرداد)$/i, kind: 'purchase' },
      { field: 'type', pattern: /^(?:balance adjustment|تسوية رصيد)$/i, kind: 'correction' },
      { field: 'title', pattern: /^(?:transfer|cash withdrawal|top-up|تحويل|سحب نقدي|شحن محفظة): (.+)$/i },
      { field: 'title', pattern: /^(?:Transfer|تحويل)$/, isPlaceholder: true },
    ],
    decimalSeparator: '.',
  },
};
