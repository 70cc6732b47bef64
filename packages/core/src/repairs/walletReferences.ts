import { includeMovedChoices, planKeepPrivate } from '@safi/core/account';
import { findWallet, isLedgerOwner } from '@safi/core/ledger';
import { listRules } from '@safi/core/plans';
import {
  GENERATED_UPDATED_AT,
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
  type RecordChange,
  type Transaction,
  type Wallet,
} from '@safi/core/records';
import { planMoveReferences } from '@safi/core/wallets';

import { canWriteChange, findDeletedRecord, type RepairContext } from './repairContext';

type WalletFields = Partial<Pick<Transaction, 'walletId' | 'counterpartWalletId'>>;

function listWalletIds(records: readonly WalletFields[]): string[] {
  const walletIds = new Set<string | undefined>();
  for (const { walletId, counterpartWalletId } of records) walletIds.add(walletId).add(counterpartWalletId);
  return [...walletIds].filter((walletId) => walletId !== undefined);
}

const listMonthWalletIds = memoizeByPartition(({ records }: MonthPartition<Transaction | Capture>) =>
  listWalletIds(records),
);

/** Returns the wallets that hold money or will move it. */
function listUsedWalletIds(data: AccountData): Set<string> {
  const templates = listRules(data).map(({ template }) => template);
  return new Set([
    ...data.transactions.flatMap((partition) => listMonthWalletIds(partition)),
    ...listWalletIds([...data.observations, ...data.installmentPlans, ...data.circles, ...templates]),
  ]);
}

/** Follows `mergedIntoId` to a live wallet or to the last deleted one. Undefined while a wallet has not arrived. */
function findSuccessor(
  data: AccountData,
  context: RepairContext,
  walletId: string,
  visitedIds: string[] = [],
): Wallet | undefined {
  const wallet = findWallet(data, walletId) ?? findDeletedRecord(data, context, 'wallets', walletId);
  if (!wallet?.deleted || wallet.mergedIntoId === undefined || visitedIds.includes(walletId)) return wallet;
  return findSuccessor(data, context, wallet.mergedIntoId, [...visitedIds, walletId]);
}

/** A generated change never restores a record, so this gets the same `updatedAt` without that flag. */
export function planWalletRestoration(wallet: Draft<Wallet>): RecordChange {
  const record = { ...wallet, deleted: false, mergedIntoId: undefined };
  return { collection: 'wallets', record, updatedAt: GENERATED_UPDATED_AT };
}

/** Moves the records of one merged wallet to its successor, or restores one deleted wallet that is in use. */
export function planWalletReferences(data: AccountData, context: RepairContext): RecordChange[] {
  const usedIds = listUsedWalletIds(data);
  const capturedIds = data.ledger.isShared ? [] : data.captures.flatMap((partition) => listMonthWalletIds(partition));
  for (const walletId of [...new Set([...usedIds, ...capturedIds])].sort()) {
    const successor = findSuccessor(data, context, walletId);
    if (successor?.deleted && usedIds.has(walletId) && isLedgerOwner(data)) return [planWalletRestoration(successor)];
    if (!successor || successor.deleted || successor.id === walletId) continue;
    const moves = planMoveReferences(data, walletId, successor.id);
    if (moves.some((move) => canWriteChange(data, context, move)))
      return planKeepPrivate(includeMovedChoices(data, walletId), moves, GENERATED_UPDATED_AT);
  }
  return [];
}
