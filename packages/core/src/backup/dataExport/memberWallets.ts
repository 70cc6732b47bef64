import { findMemberName } from '@safi/core/account';
import { isProjection } from '@safi/core/ledger';
import {
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

const DELETED_MEMBER_NAME = '–';

function getMemberWalletId({ createdBy, currency }: Transaction): string {
  return `member_${createdBy}_${currency}`;
}

/** Moves a projection, which has no wallet, to one of `listMemberWallets`. */
export function assignMemberWallet(transaction: Transaction): Transaction {
  return isProjection(transaction) ? { ...transaction, walletId: getMemberWalletId(transaction) } : transaction;
}

const listSampleProjections = memoizeByPartition(({ records }: MonthPartition<Transaction>) => [
  ...new Map(records.filter(isProjection).map((projection) => [getMemberWalletId(projection), projection])),
]);

/** Returns a wallet with no balance for each member and currency that has projections. None is stored. */
export function listMemberWallets({ ledger, transactions }: AccountData): Wallet[] {
  const samplesById = new Map(
    transactions.flatMap((partition) => (ledger.isShared ? listSampleProjections(partition) : [])),
  );
  return [...samplesById].map(([id, { ledgerId, createdBy, updatedAt, deviceId, currency }]) => ({
    id,
    ledgerId,
    createdBy,
    updatedAt,
    deviceId,
    deleted: false,
    name: findMemberName(ledger, createdBy) ?? DELETED_MEMBER_NAME,
    type: 'bank',
    currency,
    openingBalanceAt: 0,
    senderPatterns: [],
    last4: [],
    archived: false,
  }));
}
