import { getLocalDate, getLocalTime, type Instant } from '@safi/core/calendar';
import { findWallet, listPaymentWallets } from '@safi/core/ledger';
import { formatDecimal, scaleAmount } from '@safi/core/money';
import { groupBy } from '@safi/core/primitives';
import type { AccountData, Draft, Transaction, Wallet } from '@safi/core/records';
import {
  getUnrefundedAmount,
  suggestCategoryId,
  toTransactionEntry,
  type EntryKind,
  type TransactionEntry,
} from '@safi/core/transactions';

/** The counterpart of a transfer to an account that has no wallet. No record id contains a slash. */
export const UNTRACKED_WALLET_ID = '/untracked';

const RECENT_MONTH_COUNT = 3;

/** Amounts are the typed text, and the empty string represents no value. */
export interface TransactionFormValues extends Pick<
  TransactionEntry,
  'kind' | 'transferDirection' | 'currency' | 'walletId' | 'categoryId' | 'date' | 'time'
> {
  amount: string;
  billedAmount: string;
  fee: string;
  counterpartWalletId: string;
  counterpartAmount: string;
  merchant: string;
  note: string;
}

export interface FormDefaults {
  kind?: EntryKind;
  walletId?: string;
  /** The wallet that a transfer credits. */
  destinationWalletId?: string;
}

/**
 * A transfer starts from a bank account, and anything else from the wallet of the latest typed expense. Where that leaves
 * a choice, the wallet with the most transactions in recent months wins, then the oldest.
 */
function findDefaultWallet(data: AccountData, { kind, destinationWalletId }: FormDefaults): Wallet | undefined {
  const recentTransactions = data.transactions.slice(0, RECENT_MONTH_COUNT).flatMap(({ records }) => records);
  const transactionsByWalletId = groupBy(recentTransactions, ({ walletId }) => walletId);
  const countTransactions = ({ id }: Wallet): number => transactionsByWalletId.get(id)?.length ?? 0;
  const wallets = listPaymentWallets(data)
    .filter(({ id }) => id !== destinationWalletId)
    .sort(
      (first, second) =>
        countTransactions(second) - countTransactions(first) || first.openingBalanceAt - second.openingBalanceAt,
    );
  const lastTyped = recentTransactions.find(({ source, type }) => source === 'manual' && type === 'expense');
  const preferredWallet = wallets.find(({ id, type }) =>
    kind === 'transfer' ? type === 'bank' : id === lastTyped?.walletId,
  );
  return preferredWallet ?? wallets[0];
}

export function getBlankFormValues(
  data: AccountData,
  now: Instant,
  defaults: FormDefaults = {},
): TransactionFormValues {
  const { kind = 'expense', walletId, destinationWalletId = '' } = defaults;
  const wallet = findWallet(data, walletId) ?? findDefaultWallet(data, defaults);
  return {
    kind,
    transferDirection: 'debit',
    amount: '',
    currency: wallet?.currency ?? data.ledger.currency,
    walletId: wallet?.id ?? '',
    billedAmount: '',
    fee: '',
    counterpartWalletId: destinationWalletId,
    counterpartAmount: '',
    categoryId: suggestCategoryId(data, kind, ''),
    merchant: '',
    note: '',
    date: getLocalDate(now, data.ledger.timeZone),
    time: getLocalTime(now, data.ledger.timeZone),
  };
}

export function getRefundFormValues(data: AccountData, now: Instant, purchase: Transaction): TransactionFormValues {
  const { currency, categoryId, merchant = '', walletId, billedMinor = 0, billedCurrency } = purchase;
  const refundMinor = getUnrefundedAmount(data, purchase);
  return {
    ...getBlankFormValues(data, now, { kind: 'refund', walletId }),
    amount: formatDecimal(refundMinor, currency),
    billedAmount: formatOptionalAmount(scaleAmount(billedMinor, refundMinor, purchase.amountMinor), billedCurrency),
    currency,
    categoryId,
    merchant,
  };
}

function formatOptionalAmount(amountMinor: number | undefined, currency: string | undefined): string {
  return amountMinor && currency ? formatDecimal(amountMinor, currency) : '';
}

export function toFormValues(data: AccountData, transaction: Draft<Transaction>): TransactionFormValues {
  const { amountMinor, billedMinor, feeMinor, counterpartAmountMinor, ...entry } = toTransactionEntry(
    transaction,
    data.ledger.timeZone,
  );
  const counterpartWallet = findWallet(data, entry.counterpartWalletId);
  return {
    ...entry,
    amount: formatDecimal(amountMinor, entry.currency),
    billedAmount: formatOptionalAmount(billedMinor, transaction.billedCurrency),
    fee: formatOptionalAmount(feeMinor, transaction.billedCurrency ?? entry.currency),
    counterpartWalletId: counterpartWallet?.id ?? (entry.kind === 'transfer' ? UNTRACKED_WALLET_ID : ''),
    counterpartAmount: formatOptionalAmount(counterpartAmountMinor, counterpartWallet?.currency),
    merchant: entry.merchant ?? '',
    note: entry.note ?? '',
  };
}
