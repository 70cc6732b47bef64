import { findActiveShares, getShareAmount } from '@safi/core/ledger';
import { findPlan, listMovements, settleShares, type LoanBalance } from '@safi/core/plans';
import type { AccountData, Debt, Transaction } from '@safi/core/records';

export interface PersonShare {
  debtId: string;
  /** Undefined once the debt is deleted. Its share stays out of spending. */
  debt?: Debt;
  /** In the purchase's currency. */
  amountMinor: number;
  /** In the debt's currency. */
  remainingMinor: number;
  status: 'unpaid' | 'partlyPaid' | 'settled' | 'refunded' | 'untracked';
}

interface ShareSummary {
  /** In the purchase's currency. */
  ownMinor: number;
  people: PersonShare[];
}

function getStatus({ amountMinor, remainingMinor }: LoanBalance): PersonShare['status'] {
  if (amountMinor === 0) return 'refunded';
  if (remainingMinor === 0) return 'settled';
  return remainingMinor < amountMinor ? 'partlyPaid' : 'unpaid';
}

function getProgress(
  data: AccountData,
  purchaseId: string,
  debt?: Debt,
): Pick<PersonShare, 'status' | 'remainingMinor'> {
  if (!debt) return { status: 'untracked', remainingMinor: 0 };
  const pricedMovements = listMovements(data, debt).filter(({ missingRate }) => !missingRate);
  const balance = settleShares(pricedMovements).find(({ id }) => id === purchaseId);
  return { status: balance ? getStatus(balance) : 'unpaid', remainingMinor: balance?.remainingMinor ?? 0 };
}

/** Says who shares `purchase` and who has paid. Undefined unless it is a split purchase. */
export function findShareSummary(data: AccountData, purchase: Transaction): ShareSummary | undefined {
  const shares = findActiveShares(purchase);
  if (!shares || purchase.direction === 'credit') return undefined;
  const people = shares.flatMap(({ debtId }) => {
    if (debtId === undefined) return [];
    const debt = findPlan(data.debts, debtId);
    const amountMinor = getShareAmount(shares, purchase.amountMinor, debtId);
    return { debtId, debt, amountMinor, ...getProgress(data, purchase.id, debt) };
  });
  return { ownMinor: getShareAmount(shares, purchase.amountMinor), people };
}
