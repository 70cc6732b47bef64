import type { AccountData, Draft, MonthPartitions, Transaction } from '@safi/core/records';

/** The `walletId` of a projection. No wallet has either id, so a projection changes no balance. */
export const PRIVATE_WALLET_ID = 'privateWallet';
export const JOINT_WALLET_ID = 'jointWallet';

/** Takes the place of a user id for the charges of a joint account that several members reported. */
export const JOINT_SPENDER_ID = 'joint';

/** True for the copy of a personal transaction in a shared ledger. */
export function isProjection({ walletId }: Pick<Transaction, 'walletId'>): boolean {
  return walletId === PRIVATE_WALLET_ID || walletId === JOINT_WALLET_ID;
}

/** False for a projection, which only follows its source. */
export function isEditableBy(transaction: Transaction, userId: string): boolean {
  return transaction.createdBy === userId && !isProjection(transaction);
}

export function isMemberTransfer({ otherMemberId, isOwnTransfer }: Draft<Transaction>): boolean {
  return otherMemberId !== undefined && isOwnTransfer === true;
}

export function getSpenderId({ otherMemberId, isOwnTransfer, createdBy }: Transaction): string {
  return otherMemberId !== undefined && !isOwnTransfer ? JOINT_SPENDER_ID : createdBy;
}

/** Includes the transactions that `resolveHousehold` hides. */
export function getStoredTransactions(data: AccountData): MonthPartitions<Transaction> {
  return data.storedTransactions ?? data.transactions;
}
