import { findWallet, getTransactionEffect } from '@safi/core/ledger';
import type { AccountData, Draft, Rate, Transaction } from '@safi/core/records';

/** Returns the first currency pair whose missing rate keeps `transaction` out of a balance or a total. */
export function findMissingRate(
  data: Pick<AccountData, 'ledger' | 'wallets'>,
  transaction: Draft<Transaction>,
): Pick<Rate, 'asset' | 'currency'> | undefined {
  const { currency: asset, billedCurrency, billedMinor, counterpartWalletId, counterpartAmountMinor } = transaction;
  if (billedCurrency !== undefined && billedMinor === undefined) return { asset, currency: billedCurrency };

  const counterpartWallet = findWallet(data, counterpartWalletId);
  if (counterpartWallet && counterpartAmountMinor === undefined) return { asset, currency: counterpartWallet.currency };

  const { currency } = data.ledger;
  return getTransactionEffect(transaction, currency).isRateMissing ? { asset, currency } : undefined;
}
