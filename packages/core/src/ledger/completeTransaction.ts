import type { AccountData, Transaction } from '@safi/core/records';

import { buildTransaction } from './buildTransaction';
import { getLedgerAmount } from './spending';
import { findWallet } from './wallets';

/** A cheap test that holds for every transaction with a missing rate, and for a few others. */
export function isUnconverted(transaction: Transaction, ledgerCurrency: string): boolean {
  return (
    (transaction.currency !== ledgerCurrency && transaction.fxCurrency !== ledgerCurrency) ||
    (transaction.billedCurrency !== undefined && transaction.billedMinor === undefined) ||
    (transaction.counterpartWalletId !== undefined && transaction.counterpartAmountMinor === undefined)
  );
}

/** Fills the converted amounts that `transaction` lacks. Those that it has stay as they are. */
export function completeTransaction(
  data: Pick<AccountData, 'ledger' | 'rates' | 'wallets'>,
  transaction: Transaction,
): Transaction {
  const wallet = { id: transaction.walletId, currency: transaction.billedCurrency ?? transaction.currency };
  const counterpartWallet = findWallet(data, transaction.counterpartWalletId);
  // An amount that follows from the transaction's own rate outranks one from the rate table.
  const billedMinor = transaction.billedMinor ?? getLedgerAmount(transaction, wallet.currency);
  const completed = buildTransaction(data, { ...transaction, wallet, counterpartWallet, billedMinor });
  const isCounted = getLedgerAmount(transaction, data.ledger.currency) !== undefined;
  const { fxRate, fxCurrency } = isCounted ? transaction : completed;
  return {
    ...transaction,
    billedMinor: completed.billedMinor,
    counterpartAmountMinor: transaction.counterpartAmountMinor ?? completed.counterpartAmountMinor,
    fxRate,
    fxCurrency,
  };
}
