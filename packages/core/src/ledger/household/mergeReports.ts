import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';
import type { Transaction } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

import { getMovementKind } from '../spending';
import { isProjection, JOINT_WALLET_ID } from './projection';

/** The texts of one movement reach two phones within this time. */
const SIMULTANEOUS_GAP_MS = 10 * MINUTE_MS;
/** A statement row or a typed entry has no exact time. */
export const MAX_REPORT_GAP_MS = DAY_MS;

export interface TransactionPatch {
  hiddenIds: string[];
  replacements: Transaction[];
}

interface MergeRule {
  applies: (kept: Transaction, hidden: Transaction, gapMs: number) => boolean;
  getMergedFields: (hidden: Transaction) => Partial<Transaction>;
}

function hasSameMerchant(first: Transaction, second: Transaction): boolean {
  return first.merchant !== undefined && getMerchantKey(first.merchant) === getMerchantKey(second.merchant ?? '');
}

function canNameAuthor({ type, otherMemberId }: Transaction, { createdBy }: Transaction): boolean {
  return type === 'transfer' && (otherMemberId ?? createdBy) === createdBy;
}

const JOINT_CHARGE_RULE: MergeRule = {
  applies: (kept, hidden, gapMs) =>
    kept.createdBy < hidden.createdBy &&
    [kept, hidden].every(({ walletId, isOwnTransfer }) => walletId === JOINT_WALLET_ID && !isOwnTransfer) &&
    kept.direction === hidden.direction &&
    (gapMs <= SIMULTANEOUS_GAP_MS || hasSameMerchant(kept, hidden)),
  getMergedFields: ({ createdBy }) => ({ otherMemberId: createdBy }),
};

const MEMBER_TRANSFER_RULE: MergeRule = {
  applies: (debit, credit, gapMs) =>
    debit.direction === 'debit' &&
    credit.direction === 'credit' &&
    debit.createdBy !== credit.createdBy &&
    isProjection(debit) &&
    canNameAuthor(debit, credit) &&
    canNameAuthor(credit, debit) &&
    (gapMs <= SIMULTANEOUS_GAP_MS || (debit.otherMemberId ?? credit.otherMemberId) !== undefined),
  getMergedFields: ({ createdBy }) => ({ otherMemberId: createdBy, isOwnTransfer: true, link: undefined }),
};

/** A member who shares past dates may already have typed some of those payments into the shared ledger. */
const TYPED_ENTRY_RULE: MergeRule = {
  applies: (typed, projection) =>
    !isProjection(typed) &&
    typed.createdBy === projection.createdBy &&
    getMovementKind(typed) === getMovementKind(projection) &&
    (hasSameMerchant(typed, projection) ||
      (typed.localDate === projection.localDate && typed.categoryId === projection.categoryId)),
  getMergedFields: () => ({}),
};

const MERGE_RULES = [JOINT_CHARGE_RULE, MEMBER_TRANSFER_RULE, TYPED_ENTRY_RULE];

interface ReportPair {
  kept: Transaction;
  hidden: Transaction;
  gapMs: number;
}

/** `reports` have one amount and are ordered newest first. Only a projection is ever hidden. */
function listPairs(reports: readonly Transaction[]): ReportPair[] {
  const pairs: ReportPair[] = [];
  reports.forEach((newer, newerIndex) => {
    for (let index = newerIndex + 1; index < reports.length; index += 1) {
      const older = reports[index] as Transaction;
      const gapMs = newer.occurredAt - older.occurredAt;
      if (gapMs > MAX_REPORT_GAP_MS) break;
      if (newer.currency !== older.currency) continue;
      if (isProjection(older)) pairs.push({ kept: newer, hidden: older, gapMs });
      if (isProjection(newer)) pairs.push({ kept: older, hidden: newer, gapMs });
    }
  });
  return pairs;
}

/**
 * Finds the movements that `transactions`, newest first, report twice. The closest pairs merge first, and a
 * transaction takes at most one report from each member.
 */
export function mergeReports(transactions: readonly Transaction[]): TransactionPatch {
  const pairs = [...groupBy(transactions, ({ amountMinor }) => amountMinor).values()]
    .flatMap(listPairs)
    .sort((first, second) => first.gapMs - second.gapMs);
  const hiddenIds = new Set<string>();
  const mergeKeys = new Set<string>();
  const mergedById = new Map<string, Transaction>();
  for (const { applies, getMergedFields } of MERGE_RULES) {
    for (const { kept, hidden, gapMs } of pairs) {
      const mergeKey = `${kept.id} ${hidden.createdBy}`;
      if (hiddenIds.has(kept.id) || hiddenIds.has(hidden.id) || mergeKeys.has(mergeKey)) continue;
      if (!applies(kept, hidden, gapMs)) continue;
      const merged = mergedById.get(kept.id) ?? kept;
      mergedById.set(kept.id, { ...merged, link: merged.link ?? hidden.link, ...getMergedFields(hidden) });
      mergeKeys.add(mergeKey);
      hiddenIds.add(hidden.id);
    }
  }
  return { hiddenIds: [...hiddenIds], replacements: [...mergedById.values()] };
}
