import type { Instant } from '@safi/core/calendar';
import { sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type Draft,
  type MonthPartitions,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import { getBalanceChange, listWalletTransactions, sumBalanceChanges } from './balanceChanges';
import type { BankText } from './observations/bankText';
import { getUnpaidPrincipal, includesFullDebit, listConvertedPurchases } from './observations/conversions';
import { findObservation } from './observations/listObservations';
import type { Observation } from './observations/observation';
import {
  getMonthTexts,
  indexByTransaction,
  listTextPartitions,
  MAX_TEXT_DISTANCE_MS,
  type BalanceData,
} from './observations/walletTexts';

/** Lists the changes whose text in the wallet has another time than their transaction, such as a transfer's arrival. */
const createRetimedChangeReader = memoizeByPartition((transactions: MonthPartitions<Transaction>, walletId: string) =>
  memoizeByPartition((texts: readonly BankText[]) => {
    const textByTransactionId = indexByTransaction(texts);
    const startAt = (texts[0]?.occurredAt ?? Infinity) - MAX_TEXT_DISTANCE_MS;
    const endAt = (texts.at(-1)?.occurredAt ?? -Infinity) + MAX_TEXT_DISTANCE_MS;
    return listWalletTransactions({ transactions }, walletId, { startAt, endAt }).flatMap((transaction) => {
      const recordedAt = transaction.occurredAt;
      const statedAt = textByTransactionId.get(transaction.id)?.occurredAt ?? recordedAt;
      if (statedAt === recordedAt) return [];
      return { recordedAt, statedAt, changeMinor: getBalanceChange(transaction, walletId) };
    });
  }),
);

/** Returns what the sum of the changes up to `instant` gains when each takes the time of its text in the wallet. */
function getRetimingOffset(data: BalanceData, wallet: Draft<Wallet>, instant: Instant): number {
  const listRetimedChanges = createRetimedChangeReader(data.transactions, wallet.id);
  const changes = listTextPartitions(data, wallet, instant - MAX_TEXT_DISTANCE_MS)
    .filter(({ records }) => (records.at(-1)?.receivedAt ?? 0) <= instant + MAX_TEXT_DISTANCE_MS)
    .flatMap((partition) => listRetimedChanges(getMonthTexts(data, wallet, partition)));
  return sumBy(
    changes,
    ({ recordedAt, statedAt, changeMinor }) =>
      (statedAt <= instant ? changeMinor : 0) - (recordedAt <= instant ? changeMinor : 0),
  );
}

/** A converted purchase that the bank debited in full moves the wallet once, so its payments do not move it again. */
function getConversionOffset(
  data: BalanceData,
  wallet: Draft<Wallet>,
  observation: Observation,
  instant: Instant,
): number {
  return sumBy(listConvertedPurchases(data, wallet.id), (purchase) => {
    const paidMinor =
      getUnpaidPrincipal(data, purchase, observation.observedAt) - getUnpaidPrincipal(data, purchase, instant);
    return paidMinor !== 0 && includesFullDebit(data, wallet, observation, purchase) ? paidMinor : 0;
  });
}

/**
 * Returns the balance in the wallet's currency after every transaction up to and including `instant`: its nearest
 * observation and the transactions in between. Undefined when the wallet has no observation.
 */
export function getWalletBalance(
  data: BalanceData,
  wallet: Draft<Wallet>,
  instant: Instant = Infinity,
): number | undefined {
  const observation = findObservation(data, wallet, instant);
  if (!observation) return undefined;
  const { amountMinor, observedAt } = observation;
  const changeMinor =
    instant < observedAt
      ? -sumBalanceChanges(data, wallet.id, { startAt: instant, endAt: observedAt })
      : sumBalanceChanges(data, wallet.id, { startAt: observedAt, endAt: instant });
  const retimingMinor = getRetimingOffset(data, wallet, instant) - getRetimingOffset(data, wallet, observedAt);
  return amountMinor + changeMinor + retimingMinor + getConversionOffset(data, wallet, observation, instant);
}

/** Returns the unpaid part of a converted `purchase` that its wallet's balance already includes. */
export function getDebitedPrincipal(
  data: BalanceData,
  wallet: Draft<Wallet>,
  purchase: Transaction,
  instant: Instant,
): number {
  const observation = findObservation(data, wallet, instant);
  const isDebited = observation !== undefined && includesFullDebit(data, wallet, observation, purchase);
  return isDebited ? getUnpaidPrincipal(data, purchase, instant) : 0;
}

/** True when the wallet's latest observation already covers `instant`, so a movement then leaves today's balance alone. */
export function isCoveredByObservation(data: BalanceData, wallet: Draft<Wallet>, instant: Instant): boolean {
  return instant <= (findObservation(data, wallet)?.observedAt ?? -Infinity);
}
