import { DAY_MS, type Instant } from '@safi/core/calendar';
import { sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type Draft,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import { getBalanceChange, POSTED_GAP_ID_PREFIX, sumBalanceChanges, type Interval } from '../balanceChanges';
import { findAvailableCreditText } from './credit';
import { isCardKindUnknown } from './isCardKindUnknown';
import { compareObservations, isBankObservation, type Observation } from './observation';
import { findMonthReader } from './textObservations';
import { listTextPartitions, mayHoldLaterText, type BalanceData } from './walletTexts';

const listAdjustments = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(({ id, type }) => type === 'adjustment' && !id.startsWith(POSTED_GAP_ID_PREFIX)),
);

const listAllAdjustments = memoizeByPartition((partitions: MonthPartitions<Transaction>) =>
  partitions.flatMap((partition) => listAdjustments(partition)),
);

/** Format version 1 stored a correction as an adjustment: the difference from the opening balance and what followed. */
function findAdjustedBalance(data: BalanceData, wallet: Draft<Wallet>): Observation | undefined {
  const { openingBalanceMinor, openingBalanceAt } = wallet;
  if (openingBalanceMinor === undefined) return undefined;
  const adjustment = listAllAdjustments(data.transactions).find(
    ({ walletId, occurredAt }) => walletId === wallet.id && occurredAt >= openingBalanceAt,
  );
  if (!adjustment) return undefined;
  const { id, occurredAt: observedAt } = adjustment;
  const changeMinor = sumBalanceChanges(data, wallet.id, { startAt: openingBalanceAt - 1, endAt: observedAt });
  return { id, kind: 'user', amountMinor: openingBalanceMinor + changeMinor, observedAt };
}

const listTypedTransfers = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(({ type, source }) => type === 'transfer' && (source === 'manual' || source === 'voice')),
);

/** Sums the typed transfers of `cash` up to `setupAt` that changed another wallet's balance at `setupAt`. */
function sumEarlierTransfers(data: BalanceData, cash: Draft<Wallet>, setupAt: Instant): number {
  const transfers = data.transactions
    .flatMap((partition) => listTypedTransfers(partition))
    .filter((transfer) => transfer.occurredAt <= setupAt && getBalanceChange(transfer, cash.id) !== 0);
  const otherWallets = data.wallets.filter(
    ({ id, type, openingBalanceMinor }) => id !== cash.id && (type !== 'cash' || openingBalanceMinor !== undefined),
  );
  return sumBy(otherWallets, (wallet) => {
    const walletTransfers = transfers.filter((transfer) => getBalanceChange(transfer, wallet.id) !== 0);
    if (walletTransfers.length === 0) return 0;
    const observedAt = findObservation(data, wallet, setupAt)?.observedAt ?? Infinity;
    return sumBy(walletTransfers, (transfer) =>
      transfer.occurredAt > observedAt ? getBalanceChange(transfer, cash.id) : 0,
    );
  });
}

/** Cash with no starting balance starts at set-up with only what typed transfers moved there. Withdrawals add none. */
function findOpeningBalance(data: BalanceData, wallet: Draft<Wallet>): Observation | undefined {
  const { id, type, openingBalanceMinor: amountMinor, openingBalanceAt } = wallet;
  // Format version 1, which had no `cardKind`, stored a blank field as 0. That 0 yields to available credit too.
  if (amountMinor === 0 && wallet.cardKind === undefined && findAvailableCreditText(data, wallet)) return undefined;
  if (amountMinor !== undefined)
    return { id, kind: amountMinor === 0 ? 'assumed' : 'opening', amountMinor, observedAt: openingBalanceAt - 1 };
  if (type !== 'cash') return undefined;
  const observedAt = Math.min(openingBalanceAt, data.profile.createdAt) - 1;
  return { id, kind: 'assumed', amountMinor: Math.max(0, sumEarlierTransfers(data, wallet, observedAt)), observedAt };
}

/** Returns the observations of `wallet` that no text gives, oldest first. */
export function listRecordedObservations(data: BalanceData, wallet: Draft<Wallet>): Observation[] {
  const records = data.observations.filter(({ walletId }) => walletId === wallet.id);
  // Format version 1 took the opening balance from a text, so it may be available credit too.
  if (isCardKindUnknown(data, wallet)) return records.sort(compareObservations);
  return [findOpeningBalance(data, wallet), findAdjustedBalance(data, wallet), ...records]
    .filter((observation) => observation !== undefined)
    .sort(compareObservations);
}

/** Keeps the sorted `observations` in the interval, and the last one before it. */
function selectInterval(observations: readonly Observation[], { startAt, endAt }: Interval): Observation[] {
  const startIndex = observations.findLastIndex(({ observedAt }) => observedAt <= startAt);
  const endIndex = observations.findLastIndex(({ observedAt }) => observedAt <= endAt);
  return observations.slice(Math.max(0, startIndex), endIndex + 1);
}

/** The texts of a statement's closing date outrank its balance. */
function isOutranked({ kind, observedAt }: Observation, observations: readonly Observation[]): boolean {
  const isTextOfSameDay = (other: Observation): boolean =>
    other.kind === 'text' && other.observedAt <= observedAt && observedAt - other.observedAt < DAY_MS;
  return kind === 'statement' && observations.some(isTextOfSameDay);
}

/** Returns the observations in `interval` and the last one before it, oldest first. Reads no older month's captures. */
export function listObservations(data: BalanceData, wallet: Draft<Wallet>, interval: Interval): Observation[] {
  const getStartAt = (group: readonly Observation[] = []): Instant =>
    group.findLast(({ kind, observedAt }) => kind !== 'assumed' && observedAt <= interval.startAt)?.observedAt ??
    -Infinity;
  const recorded = listRecordedObservations(data, wallet);
  let startAt = getStartAt(recorded);
  const readMonth = findMonthReader(data, wallet, startAt - DAY_MS);
  const isStatedByBank = readMonth !== undefined || recorded.some(isBankObservation);

  const groups = [recorded.filter(({ kind }) => kind !== 'assumed' || !isStatedByBank)];
  for (const partition of listTextPartitions(data, wallet)) {
    if (!readMonth || !mayHoldLaterText(partition, startAt - DAY_MS)) continue;
    groups.unshift(selectInterval(readMonth(partition), interval));
    startAt = Math.max(startAt, getStartAt(groups[0]));
  }

  const observations = groups.flat().sort(compareObservations);
  return selectInterval(
    observations.filter((observation) => !isOutranked(observation, observations)),
    interval,
  );
}

/** Returns the observation that the balance at `instant` follows: the latest one up to it, else the first one after. */
export function findObservation(
  data: BalanceData,
  wallet: Draft<Wallet>,
  instant: Instant = Infinity,
): Observation | undefined {
  return (
    listObservations(data, wallet, { startAt: instant, endAt: instant })[0] ??
    listObservations(data, wallet, { startAt: instant, endAt: Infinity })[0]
  );
}
