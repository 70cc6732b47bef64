import { countDaysBetween } from '@safi/core/calendar';
import { isOwnMovement } from '@safi/core/ledger';
import { MAX_TOLERANCE_DAY_COUNT, type Occurrence } from '@safi/core/plans';
import type { Draft, Transaction } from '@safi/core/records';

import { hasKnownCategory, type Verdict } from '../matching/match';

/** A bill or a salary varies; an installment or a contribution differs only by rounding or a small charge. */
const NEAR_DEVIATIONS: Record<Occurrence['kind'], number> = {
  rule: 0.1,
  installment: 0.02,
  circle: 0.02,
  circlePayout: 0.02,
};
/** Up to this deviation, a rule's payment to its own payee is suggested. */
export const MAX_DEVIATION = 0.5;
/** A text with no name or category must be this close to the due date to be certain. */
const UNNAMED_TOLERANCE_DAY_COUNT = 3;
/** These have about one payment a month, so the category identifies it. */
const DISTINCTIVE_CATEGORY_IDS = ['salary', 'housing'];

export interface OccurrenceEvidence {
  /** The difference between the amounts, as a share of the occurrence's. */
  deviation: number;
  /** The transaction names the occurrence, or the payee of an earlier payment. */
  isSamePayee: boolean;
}

export function getGapDayCount(stated: Draft<Transaction>, { dueDate }: Occurrence): number {
  return Math.abs(countDaysBetween(dueDate, stated.localDate));
}

export function isNearAmount({ kind }: Occurrence, deviation: number): boolean {
  return deviation <= NEAR_DEVIATIONS[kind];
}

/** The text of either wallet can settle a transfer between them. */
function compareOwnTransfer(stated: Draft<Transaction>, occurrence: Occurrence, evidence: OccurrenceEvidence): Verdict {
  const walletIds = [occurrence.walletId, occurrence.counterpartWalletId];
  const isSameSide = stated.direction === occurrence.direction;
  const [walletId, otherWalletId] = isSameSide ? walletIds : walletIds.reverse();
  const { counterpartWalletId = otherWalletId, merchant, type } = stated;
  if (stated.walletId !== walletId || counterpartWalletId !== otherWalletId) return 'separate';
  if (evidence.deviation > (isSameSide ? NEAR_DEVIATIONS.rule : 0)) return 'separate';
  if (stated.counterpartWalletId !== undefined || evidence.isSamePayee) return 'same';
  if ((type === 'expense' && merchant !== undefined) || stated.categoryId === 'salary') return 'separate';
  if (merchant === undefined) return evidence.deviation === 0 ? 'same' : 'ask';
  return evidence.deviation === 0 ? 'ask' : 'separate';
}

/** Without a payee or a distinctive category, an equal amount is the only evidence. */
function compareEqualAmount(stated: Draft<Transaction>, occurrence: Occurrence): Verdict {
  if (hasKnownCategory(stated) && stated.categoryId !== occurrence.categoryId) {
    // A lender's category says nothing about what was bought.
    return occurrence.kind === 'installment' ? 'ask' : 'separate';
  }
  if (occurrence.kind === 'circlePayout') return 'same';
  const isPaidToPerson = occurrence.kind === 'circle' || occurrence.categoryId === 'housing';
  const isTransfer = stated.type === 'transfer';
  const isUnnamedAndTimely =
    stated.merchant === undefined && getGapDayCount(stated, occurrence) <= UNNAMED_TOLERANCE_DAY_COUNT;
  return (isTransfer && stated.direction === 'debit' ? isPaidToPerson : isUnnamedAndTimely) ? 'same' : 'ask';
}

function comparePayment(
  stated: Draft<Transaction>,
  occurrence: Occurrence,
  { deviation, isSamePayee }: OccurrenceEvidence,
): Verdict {
  if (stated.direction !== occurrence.direction || isOwnMovement(stated)) return 'separate';
  const isSameWallet = (occurrence.walletId ?? stated.walletId) === stated.walletId;
  const isSameCategory = hasKnownCategory(stated) && stated.categoryId === occurrence.categoryId;
  const isNear = isNearAmount(occurrence, deviation);

  if (isSamePayee || (isSameCategory && DISTINCTIVE_CATEGORY_IDS.includes(stated.categoryId))) {
    if (deviation === 0 || (isNear && isSameWallet)) return 'same';
    return isNear || occurrence.kind === 'rule' ? 'ask' : 'separate';
  }
  if (!isSameWallet) return deviation === 0 && isSameCategory ? 'ask' : 'separate';
  if (deviation === 0) return compareEqualAmount(stated, occurrence);
  return isNear && stated.merchant === undefined && (isSameCategory || !hasKnownCategory(stated)) ? 'ask' : 'separate';
}

/** Returns how sure it is that `stated` is the payment of `occurrence`. */
export function compareOccurrence(
  stated: Draft<Transaction>,
  occurrence: Occurrence,
  evidence: OccurrenceEvidence,
): Verdict {
  if (getGapDayCount(stated, occurrence) > (occurrence.toleranceDayCount ?? MAX_TOLERANCE_DAY_COUNT)) return 'separate';
  return occurrence.isOwnTransfer
    ? compareOwnTransfer(stated, occurrence, evidence)
    : comparePayment(stated, occurrence, evidence);
}
