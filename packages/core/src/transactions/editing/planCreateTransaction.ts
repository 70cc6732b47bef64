import { assignTrip } from '@safi/core/account';
import type { Instant } from '@safi/core/calendar';
import { planTypedEntries } from '@safi/core/capture';
import { findWallet, planActiveDay } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import {
  findInPartitions,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { buildEntryTransaction } from './buildEntryTransaction';
import { getEntryInstant, type TransactionEntry } from './entry';
import { getRefundSplits } from './planUpdateTransaction';

export interface NewTransaction {
  id: string;
  entry: TransactionEntry;
  /** The purchase that a `refund` entry returns. */
  refundOfId?: string;
}

/** A whole refund cancels its purchase exactly, unless `entry.billedMinor` states that the bank used another rate. */
function getPurchaseRates(
  data: AccountData,
  entry: TransactionEntry,
  purchase: Transaction,
): Pick<Transaction, 'billedMinor' | 'fxRate' | 'fxCurrency'> {
  const { amountMinor, currency, billedCurrency = currency, billedMinor, fxRate, fxCurrency } = purchase;
  const isSamePair = entry.currency === currency && findWallet(data, entry.walletId)?.currency === billedCurrency;
  const scaledMinor = billedMinor && scaleAmount(billedMinor, entry.amountMinor, amountMinor);
  if (!isSamePair || (entry.billedMinor ?? scaledMinor) !== scaledMinor) return {};
  return {
    ...(scaledMinor !== undefined && { billedMinor: scaledMinor }),
    ...(fxCurrency === data.ledger.currency && { fxRate, fxCurrency }),
  };
}

export function buildNewTransaction(
  data: AccountData,
  { id, entry, refundOfId }: NewTransaction,
  now: Instant,
): Draft<Transaction> {
  const occurredAt = getEntryInstant(entry, data.ledger.timeZone, now);
  const transaction = buildEntryTransaction(data, entry, { id, source: 'manual', occurredAt });
  const purchase = refundOfId === undefined ? undefined : findInPartitions(data.transactions, refundOfId);
  if (!purchase || entry.kind !== 'refund') return assignTrip(data, transaction, now);
  return {
    ...transaction,
    ...getPurchaseRates(data, entry, purchase),
    refundOfId,
    shares: purchase.shares,
    isExcludedFromBudget: purchase.isExcludedFromBudget,
    splits: entry.categoryId === purchase.categoryId ? getRefundSplits(transaction, purchase) : undefined,
  };
}

export function planCreateTransaction(data: AccountData, newTransaction: NewTransaction, now: Instant): RecordChange[] {
  const transaction = buildNewTransaction(data, newTransaction, now);
  return [...planTypedEntries(data, [transaction], now), ...planActiveDay(data, now)];
}
