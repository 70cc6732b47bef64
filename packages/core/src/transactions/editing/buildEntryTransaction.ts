import { buildTransaction, findWallet } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { classifyEntry, type TransactionEntry } from './entry';

type BaseFields = Partial<Draft<Transaction>> & Pick<Transaction, 'id' | 'source' | 'occurredAt'>;

/** Returns `baseFields` with the fields of `entry`, and with the converted amounts that `entry` leaves undefined. */
export function buildEntryTransaction(
  data: AccountData,
  entry: TransactionEntry,
  baseFields: BaseFields,
): Draft<Transaction> {
  const { kind, transferDirection, date, time, walletId, counterpartWalletId, ...fields } = entry;
  const wallet = findWallet(data, walletId);
  if (!wallet) throw new RangeError(`walletId "${walletId}" is not in the ledger`);
  const counterpartWallet = kind === 'transfer' ? findWallet(data, counterpartWalletId) : undefined;
  if (counterpartWallet === wallet) throw new RangeError('counterpartWalletId must differ from walletId');
  return buildTransaction(data, { ...baseFields, ...fields, ...classifyEntry(entry), wallet, counterpartWallet });
}
