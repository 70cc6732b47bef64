import { DAY_MS, type Instant } from '@safi/core/calendar';
import { sumBy } from '@safi/core/primitives';
import type { Draft, Wallet } from '@safi/core/records';

import { getBalanceChange, isPostedGap, listWalletTransactions } from '../balanceChanges';
import { getWalletAmount } from '../spending';
import { listConvertedPurchases } from './conversions';
import { GAP_CANCELLATION_MS, listDifferences, type Difference, type Gap } from './differences';
import { MAX_TEXT_DISTANCE_MS, type BalanceData } from './walletTexts';

/** Older gaps are no longer offered for posting. */
const MAX_GAP_AGE_MS = 60 * DAY_MS;

/** True when one tentative movement, or all of them, did not happen, or when one went the other way. */
function isExplainedByTentative({ amountMinor, tentativeChanges }: Difference): boolean {
  return (
    amountMinor === -sumBy(tentativeChanges, (changeMinor) => changeMinor) ||
    tentativeChanges.some((changeMinor) => amountMinor === -changeMinor || amountMinor === -2 * changeMinor)
  );
}

/** Returns the gaps of the last 60 days less what was posted for each, newest first. */
export function listGaps(data: BalanceData, wallet: Draft<Wallet>, now: Instant): Gap[] {
  const oldestAt = now - MAX_GAP_AGE_MS;
  const purchases = listConvertedPurchases(data, wallet.id);
  const isReversedPurchase = ({ amountMinor, endAt }: Gap): boolean =>
    purchases.some((purchase) => purchase.occurredAt <= endAt && getWalletAmount(purchase) === amountMinor);
  const differences = listDifferences(data, wallet, { startAt: oldestAt - GAP_CANCELLATION_MS, endAt: Infinity })
    .filter(({ amountMinor, endAt }) => amountMinor !== 0 && endAt > oldestAt)
    .filter((difference) => !isExplainedByTentative(difference) && !isReversedPurchase(difference));
  if (differences.length === 0) return [];

  const postedChanges = new Map(
    listWalletTransactions(data, wallet.id, { startAt: oldestAt - MAX_TEXT_DISTANCE_MS, endAt: Infinity })
      .filter(isPostedGap)
      .map((transaction) => [transaction.id, getBalanceChange(transaction, wallet.id)]),
  );
  return differences
    .map(({ id, startAt, endAt, amountMinor }) => ({
      id,
      startAt,
      endAt,
      amountMinor: amountMinor - (postedChanges.get(id) ?? 0),
    }))
    .filter(({ amountMinor }) => amountMinor !== 0)
    .reverse();
}
