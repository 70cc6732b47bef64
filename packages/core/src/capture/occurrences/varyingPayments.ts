import { isOwnMovement } from '@safi/core/ledger';
import { isNameOfBill, type Occurrence } from '@safi/core/plans';
import type { Draft, Transaction } from '@safi/core/records';

import { hasKnownCategory } from '../matching/match';
import { getGapDayCount } from './compareOccurrence';

/** Under half of the shortest month, so a date is near one occurrence of a monthly rule at most. */
export const VARYING_TOLERANCE_DAY_COUNT = 13;
/** The factor by which a payment can exceed, or fall short of, the amount of its rule. */
export const MAX_AMOUNT_FACTOR = 2;
/** A utility bill follows the season. */
const MAX_UTILITY_AMOUNT_FACTOR = 4;

export function isUtilityBill({ categoryId }: Occurrence): boolean {
  return categoryId === 'bills';
}

export function isTypedEntry({ source }: Draft<Transaction>): boolean {
  return source === 'manual' || source === 'voice';
}

/** True when `stated` has the name of `occurrence` and no other word: "Shop rent" does not name "Rent". */
export function namesOccurrence({ merchant = '' }: Draft<Transaction>, occurrence: Occurrence): boolean {
  return [occurrence.name, occurrence.merchant ?? ''].some((name) => isNameOfBill(merchant, name));
}

/** True when the category, date and amount of `stated` fit a rule whose payments vary. `paidMinor` is in the rule's currency. */
export function fitsVaryingPayment(stated: Draft<Transaction>, occurrence: Occurrence, paidMinor = 0): boolean {
  const { kind, direction, isOwnTransfer, categoryId, amountMinor } = occurrence;
  if (kind !== 'rule' || isOwnTransfer || stated.direction !== direction || isOwnMovement(stated)) return false;
  if (hasKnownCategory(stated) && stated.categoryId !== categoryId) return false;
  const maxFactor = isUtilityBill(occurrence) ? MAX_UTILITY_AMOUNT_FACTOR : MAX_AMOUNT_FACTOR;
  return (
    paidMinor <= amountMinor * maxFactor &&
    amountMinor <= paidMinor * maxFactor &&
    getGapDayCount(stated, occurrence) <= (occurrence.toleranceDayCount ?? VARYING_TOLERANCE_DAY_COUNT)
  );
}
