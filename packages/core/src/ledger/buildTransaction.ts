import { getLocalDate } from '@safi/core/calendar';
import { calculateRate } from '@safi/core/money';
import type { AccountData, Draft, Transaction, Wallet } from '@safi/core/records';

import { convertOnDate, findPrice } from './rates';

type WalletReference = Pick<Wallet, 'id' | 'currency'>;
type PricingData = Pick<AccountData, 'ledger' | 'rates'>;

export interface TransactionInput extends Omit<
  Draft<Transaction>,
  'ledgerId' | 'localDate' | 'walletId' | 'billedCurrency' | 'counterpartWalletId'
> {
  wallet: WalletReference;
  counterpartWallet?: WalletReference;
}

function findLedgerRate(data: PricingData, transaction: Draft<Transaction>): string | undefined {
  const { currency, billedCurrency, billedMinor, localDate } = transaction;
  const ledgerCurrency = data.ledger.currency;
  if (currency === ledgerCurrency) return undefined;
  const isBilledInLedgerCurrency = billedCurrency === ledgerCurrency && billedMinor !== undefined;
  if (!isBilledInLedgerCurrency && transaction.fxCurrency === ledgerCurrency && transaction.fxRate)
    return transaction.fxRate;

  if (billedCurrency !== undefined && billedMinor !== undefined) {
    const amountMinor = convertOnDate(
      data,
      { amountMinor: billedMinor, currency: billedCurrency },
      ledgerCurrency,
      localDate,
    );
    if (amountMinor !== undefined) return calculateRate(transaction, { amountMinor, currency: ledgerCurrency });
  }
  return findPrice(data, currency, ledgerCurrency, localDate)?.price;
}

/**
 * Completes a transaction for posting. `billedMinor`, `counterpartAmountMinor` and `fxRate` are kept where `input` has
 * them, so an edit that changes the amount, currency or a wallet must leave out the ones that no longer hold.
 */
export function buildTransaction(data: PricingData, input: TransactionInput): Draft<Transaction> {
  const { wallet, counterpartWallet, ...fields } = input;
  const localDate = getLocalDate(input.occurredAt, data.ledger.timeZone);
  const isForeign = input.currency !== wallet.currency;
  const transaction: Draft<Transaction> = {
    ...fields,
    ledgerId: data.ledger.id,
    localDate,
    walletId: wallet.id,
    billedCurrency: isForeign ? wallet.currency : undefined,
    billedMinor: isForeign ? (input.billedMinor ?? convertOnDate(data, input, wallet.currency, localDate)) : undefined,
    counterpartWalletId: counterpartWallet?.id,
    counterpartCurrency: counterpartWallet?.currency,
    counterpartAmountMinor:
      counterpartWallet &&
      (input.counterpartAmountMinor ?? convertOnDate(data, input, counterpartWallet.currency, localDate)),
  };
  const fxRate = findLedgerRate(data, transaction);
  return { ...transaction, fxRate, fxCurrency: fxRate === undefined ? undefined : data.ledger.currency };
}
