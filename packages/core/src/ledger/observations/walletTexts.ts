import { DAY_MS } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
  type Wallet,
} from '@safi/core/records';

import { isInInterval, type Interval } from '../balanceChanges';
import { isAssetWallet } from '../wallets';
import type { BankText } from './bankText';
import { orderBankTexts } from './orderBankTexts';

export type BalanceData = Pick<
  AccountData,
  'transactions' | 'captures' | 'observations' | 'ledger' | 'profile' | 'wallets'
>;

/** How far a transaction's date can be from its text's for the text's time to be found. */
export const MAX_TEXT_DISTANCE_MS = 31 * DAY_MS;

/** A merged copy belongs to the wallet of its original. */
const groupByWallet = memoizeByPartition(({ records }: MonthPartition<Capture>) => {
  const captures = records.filter(({ isSenderUnconfirmed }) => !isSenderUnconfirmed);
  const originalIds = new Set(captures.map(({ duplicateOfId }) => duplicateOfId));
  const originals = new Map(captures.filter(({ id }) => originalIds.has(id)).map((capture) => [capture.id, capture]));
  return groupBy(captures, ({ state, duplicateOfId = '', walletId }) =>
    state === 'merged' ? originals.get(duplicateOfId)?.walletId : walletId,
  );
});

const createTextReader = memoizeByPartition((wallet: Draft<Wallet>, timeZone: string) =>
  memoizeByPartition((partition: MonthPartition<Capture>) =>
    orderBankTexts(groupByWallet(partition).get(wallet.id) ?? [], wallet, timeZone),
  ),
);

/** Returns the wallet's texts that arrived in one month, oldest first. The list serves as a memoization key. */
export function getMonthTexts(
  { ledger }: Pick<AccountData, 'ledger'>,
  wallet: Draft<Wallet>,
  partition: MonthPartition<Capture>,
): readonly BankText[] {
  return createTextReader(wallet, ledger.timeZone)(partition);
}

/** True when `partition` may hold a text that is later than `instant`. A text is never later than its arrival. */
export function mayHoldLaterText({ records }: MonthPartition<Capture>, instant: number): boolean {
  return (records[0]?.receivedAt ?? -Infinity) + DAY_MS > instant;
}

/** Newest first. Bank texts describe no cash, no asset and no wallet of a shared ledger. */
export function listTextPartitions(
  data: BalanceData,
  wallet: Draft<Wallet>,
  startAt = -Infinity,
): MonthPartition<Capture>[] {
  if (data.ledger.isShared || wallet.type === 'cash' || isAssetWallet(wallet)) return [];
  return data.captures.filter((partition) => mayHoldLaterText(partition, startAt));
}

/** Returns the stored texts and statement rows of `wallet` in the interval, oldest first. */
export function listBankTexts(
  data: BalanceData,
  wallet: Draft<Wallet>,
  startAt: Interval['startAt'],
  endAt: Interval['endAt'] = Infinity,
): BankText[] {
  return listTextPartitions(data, wallet, startAt)
    .reverse()
    .flatMap((partition) => getMonthTexts(data, wallet, partition))
    .filter(({ occurredAt }) => isInInterval(occurredAt, { startAt, endAt }))
    .sort((first, second) => first.occurredAt - second.occurredAt);
}

/** Returns by transaction id the text that dates that transaction in the wallet: its first one, else its statement row. */
export function indexByTransaction(texts: readonly BankText[]): Map<string, BankText> {
  const textByTransactionId = new Map<string, BankText>();
  for (const text of texts) {
    const { state, transactionId, channel } = text.capture;
    if (state !== 'posted' || transactionId === undefined) continue;
    const previous = textByTransactionId.get(transactionId);
    if (!previous || (previous.capture.channel === 'import' && channel !== 'import'))
      textByTransactionId.set(transactionId, text);
  }
  return textByTransactionId;
}
