import type { DateRange } from '@safi/core/calendar';
import {
  calculateTotals,
  createExclusionTest,
  getExclusionKey,
  getTransactionsInRange,
  getSpenderId,
  getMovementKind,
  isMemberTransfer,
  type TotalsScope,
} from '@safi/core/ledger';
import { groupBy, sumBy } from '@safi/core/primitives';
import type { AccountData, Ledger, Transaction } from '@safi/core/records';

const RECENT_ENTRY_COUNT = 3;

export interface MemberSpending {
  /** `JOINT_SPENDER_ID` for the charges that several members reported. */
  userId: string;
  /** In the ledger's currency. Negative when refunds exceed purchases. */
  spentMinor: number;
  /** The member's part of all positive spending, from 0 to 1. */
  ratio: number;
  transactionIds: string[];
}

export interface LedgerSpending {
  spentMinor: number;
  missingRateCount: number;
  /** Every member, and each former member with a transaction in the range. Highest spending first. */
  members: MemberSpending[];
}

/** Returns undefined for a user who deleted their account. */
export function findMemberName(ledger: Pick<Ledger, 'memberNames'>, userId: string): string | undefined {
  return ledger.memberNames?.find((member) => member.userId === userId)?.displayName;
}

/** Leaves out the reader and former members. */
export function listOtherMembers({ ledger, profile }: AccountData): NonNullable<Ledger['memberNames']> {
  return (ledger.memberNames ?? []).filter(({ userId }) => userId !== profile.id && ledger.memberIds.includes(userId));
}

/** Returns the newest spending, income and transfers between members. */
export function listRecentEntries({ transactions }: AccountData): Transaction[] {
  return transactions
    .slice(0, RECENT_ENTRY_COUNT)
    .flatMap(({ records }) => records)
    .filter((transaction) => isMemberTransfer(transaction) || getMovementKind(transaction) !== 'neutral')
    .slice(0, RECENT_ENTRY_COUNT);
}

export function getSpendingByMember(
  data: Pick<AccountData, 'ledger' | 'transactions' | 'trips'>,
  range: DateRange,
  scope: TotalsScope = 'all',
  omittedIds?: ReadonlySet<string>,
): LedgerSpending {
  const isExcluded = createExclusionTest(getExclusionKey(data));
  const counted = getTransactionsInRange(data, range).filter(
    (transaction) => !omittedIds?.has(transaction.id) && (scope === 'all' || !isExcluded(transaction)),
  );
  const transactionsByUser = groupBy(counted, getSpenderId);
  const rows = [...new Set([...data.ledger.memberIds, ...transactionsByUser.keys()])].map((userId) => {
    const transactions = transactionsByUser.get(userId) ?? [];
    return { userId, transactions, ...calculateTotals(transactions, data.ledger.currency) };
  });
  const positiveTotalMinor = sumBy(rows, ({ spentMinor }) => Math.max(0, spentMinor));

  return {
    spentMinor: sumBy(rows, ({ spentMinor }) => spentMinor),
    missingRateCount: sumBy(rows, ({ missingRateCount }) => missingRateCount),
    members: rows
      .map(({ userId, spentMinor, transactions }) => ({
        userId,
        spentMinor,
        ratio: spentMinor > 0 ? spentMinor / positiveTotalMinor : 0,
        transactionIds: transactions.map(({ id }) => id),
      }))
      .sort((first, second) => second.spentMinor - first.spentMinor),
  };
}
