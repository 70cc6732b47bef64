import type { Instant } from '@safi/core/calendar';
import { buildTransaction, findWallet, planActiveDay, rescaleSplits } from '@safi/core/ledger';
import {
  findInPartitions,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { getOccurrenceId, getOccurrenceLink, type Occurrence } from './occurrence';
import { findPayment } from './payments';

export type PostingData = Pick<AccountData, 'ledger' | 'wallets' | 'rates' | 'transactions'>;

/** Throws when `occurrence.walletId` is not a wallet of the ledger. */
export function buildOccurrenceTransaction(
  data: PostingData,
  occurrence: Occurrence,
  fields: Pick<Transaction, 'source' | 'occurredAt' | 'ruleEditedAt'>,
): Draft<Transaction> {
  const { walletId, direction, amountMinor, currency, isOwnTransfer, isExcludedFromBudget } = occurrence;
  const wallet = findWallet(data, walletId);
  if (!wallet) throw new RangeError(`walletId "${walletId}" is not in the ledger`);
  const genericType = direction === 'debit' ? 'expense' : 'income';
  return buildTransaction(data, {
    ...fields,
    id: getOccurrenceId(occurrence),
    link: getOccurrenceLink(occurrence),
    type: isOwnTransfer ? 'transfer' : genericType,
    merchant: occurrence.name,
    wallet,
    counterpartWallet: findWallet(data, occurrence.counterpartWalletId),
    direction,
    amountMinor,
    currency,
    ...rescaleSplits(occurrence, amountMinor),
    isOwnTransfer,
    isExcludedFromBudget,
  });
}

/** Returns `transaction` as the payment of `occurrence`. It keeps its amount, date, wallet and own splits. */
export function linkToOccurrence(
  data: PostingData,
  transaction: Draft<Transaction>,
  occurrence: Occurrence,
): Draft<Transaction> {
  const linked = {
    ...transaction,
    link: getOccurrenceLink(occurrence),
    ...rescaleSplits(transaction.splits ? transaction : occurrence, transaction.amountMinor),
    merchant: transaction.merchant ?? occurrence.name,
    isExcludedFromBudget: transaction.isExcludedFromBudget ?? occurrence.isExcludedFromBudget,
  };
  const wallet = findWallet(data, transaction.walletId);
  if (!occurrence.isOwnTransfer || transaction.counterpartWalletId !== undefined || !wallet) return linked;
  const otherWalletId =
    transaction.direction === occurrence.direction ? occurrence.counterpartWalletId : occurrence.walletId;
  const counterpartWallet = otherWalletId === wallet.id ? undefined : findWallet(data, otherWalletId);
  return buildTransaction(data, { ...linked, type: 'transfer', isOwnTransfer: true, wallet, counterpartWallet });
}

/** "Mark as paid". Returns no change when the occurrence already has a payment. */
export function planPayOccurrence(
  data: AccountData,
  occurrence: Occurrence,
  now: Instant,
  occurredAt = now,
): RecordChange[] {
  if (findPayment(data, occurrence)) return [];
  const payment = buildOccurrenceTransaction(data, occurrence, { source: 'manual', occurredAt });
  // A deleted record under a rule's derived id ends the occurrence, whereas undoing this payment must reopen it.
  const baseId = occurrence.kind === 'rule' ? `${payment.id}_paid` : payment.id;
  // After a change of schedule, the payment of another due date can hold `baseId`.
  const id = findInPartitions(data.transactions, baseId) ? `${baseId}_${now}` : baseId;
  return [{ collection: 'transactions', record: { ...payment, id } }, ...planActiveDay(data, now)];
}
