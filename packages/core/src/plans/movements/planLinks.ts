import { findActiveShares, isLedgerOwner, isOwnMovement, isEditableBy } from '@safi/core/ledger';
import {
  findInPartitions,
  type AccountData,
  type RecordChange,
  type Transaction,
  type TransactionLink,
} from '@safi/core/records';

import { canSettleOccurrence } from '../schedule/linkCandidates';

/** Only a goal accepts a movement between own wallets: for a debt or a circle it would create money. */
export function canLinkToPlan(data: AccountData, transaction: Transaction, kind: TransactionLink['kind']): boolean {
  if (findActiveShares(transaction)) return false;
  const isChangeable = isLedgerOwner(data) && isEditableBy(transaction, data.profile.id);
  return isChangeable && canSettleOccurrence(transaction) && (kind === 'goal' || !isOwnMovement(transaction));
}

/** Throws when the transaction is unknown or cannot take `link`. */
export function planLinkTransaction(data: AccountData, transactionId: string, link: TransactionLink): RecordChange[] {
  const transaction = findInPartitions(data.transactions, transactionId);
  if (!transaction || !canLinkToPlan(data, transaction, link.kind))
    throw new RangeError(`transactionId "${transactionId}" cannot take a link of kind "${link.kind}"`);
  return [{ collection: 'transactions', record: { ...transaction, link } }];
}

export function planUnlinkTransaction(data: AccountData, transactionId: string): RecordChange[] {
  const transaction = findInPartitions(data.transactions, transactionId);
  return transaction ? [{ collection: 'transactions', record: { ...transaction, link: undefined } }] : [];
}
