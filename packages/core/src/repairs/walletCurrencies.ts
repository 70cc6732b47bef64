import { buildTransaction, convertOnDate, findPrice, findWallet, isLedgerOwner } from '@safi/core/ledger';
import {
  MAX_NAME_LENGTH,
  memoizeByPartition,
  type AccountData,
  type Draft,
  type MonthPartition,
  type RecordChange,
  type Transaction,
  type Wallet,
} from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';

import { planTransactionRepair } from './repairContext';
import { planWalletRestoration } from './walletReferences';

interface Side {
  walletField: 'walletId' | 'counterpartWalletId';
  /** Returns the currency that the side's wallet had when the transaction was written. */
  getCurrency: (transaction: Transaction) => string | undefined;
  convertSide: (data: AccountData, transaction: Transaction, wallet: Wallet) => Draft<Transaction>;
}

function getWalletCurrency({ billedCurrency, currency }: Transaction): string {
  return billedCurrency ?? currency;
}

const SIDES: readonly Side[] = [
  {
    walletField: 'walletId',
    getCurrency: getWalletCurrency,
    convertSide(data, transaction, wallet) {
      const { billedCurrency, billedMinor } = buildTransaction(data, {
        ...transaction,
        wallet,
        billedMinor: undefined,
      });
      const fee = { amountMinor: transaction.feeMinor ?? 0, currency: getWalletCurrency(transaction) };
      const feeMinor = convertOnDate(data, fee, wallet.currency, transaction.localDate) || undefined;
      return { ...transaction, billedCurrency, billedMinor, feeMinor, isBilledByUser: undefined };
    },
  },
  {
    walletField: 'counterpartWalletId',
    getCurrency: ({ counterpartCurrency }) => counterpartCurrency,
    convertSide: (data, transaction, { currency }) => ({
      ...transaction,
      counterpartCurrency: currency,
      counterpartAmountMinor: convertOnDate(data, transaction, currency, transaction.localDate),
    }),
  },
];

/** Returns the sides that were written in another currency than their wallet has now. At most one per transaction. */
const listMismatches = memoizeByPartition(({ records }: MonthPartition<Transaction>, currenciesJson: string) => {
  const currencyByWalletId = new Map<string | undefined, string>(JSON.parse(currenciesJson) as [string, string][]);
  const mismatches = new Map<Transaction, { transaction: Transaction; side: Side; currency: string }>();
  for (const side of SIDES) {
    for (const transaction of records) {
      const currency = side.getCurrency(transaction);
      if (currency !== undefined && currency !== (currencyByWalletId.get(transaction[side.walletField]) ?? currency))
        mismatches.set(transaction, { transaction, side, currency });
    }
  }
  return [...mismatches.values()];
});

function buildFormerCurrencyWallet({ id, ledgerId, name, type }: Wallet, currency: string): Draft<Wallet> {
  return {
    id: `${id}_${currency}`,
    ledgerId,
    name: `${name} ${currency}`.slice(-MAX_NAME_LENGTH),
    type,
    currency,
    openingBalanceMinor: 0,
    openingBalanceAt: 0,
    senderPatterns: [],
    last4: [],
    archived: false,
  };
}

/**
 * Repairs the transactions that were written before a change of their wallet's currency arrived. They are converted at
 * a known rate. With none, they move to a wallet in their own currency, so that their money still counts.
 */
export function planWalletCurrencies(data: AccountData): RecordChange[] {
  const currenciesJson = JSON.stringify(data.wallets.map(({ id, currency }) => [id, currency]).sort());
  const mismatches = data.transactions.flatMap((partition) => listMismatches(partition, currenciesJson));
  return mismatches.flatMap(({ transaction, side, currency }): RecordChange[] => {
    const wallet = findWallet(data, transaction[side.walletField]);
    if (!wallet || !canChangeTransaction(data, transaction)) return [];
    const hasRates = [transaction.currency, currency].every(
      (asset) => asset === wallet.currency || findPrice(data, asset, wallet.currency, transaction.localDate),
    );
    // A member cannot add a wallet, so the transaction asks for its rate.
    if (hasRates || !isLedgerOwner(data)) return [planTransactionRepair(side.convertSide(data, transaction, wallet))];
    const record = buildFormerCurrencyWallet(wallet, currency);
    const move = planTransactionRepair({ ...transaction, [side.walletField]: record.id });
    return findWallet(data, record.id) ? [move] : [planWalletRestoration(record), move];
  });
}
