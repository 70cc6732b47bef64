import type { Instant } from '@safi/core/calendar';
import { memoizeByPartition, type Capture, type Draft, type MonthPartition, type Wallet } from '@safi/core/records';

import { getAmountIn, type BankText } from './bankText';
import { getCreditLimit, getStatedKind, getTextCreditLimit, type StatedKind } from './credit';
import { holdsSeveralAccounts } from './holdsSeveralAccounts';
import type { Observation } from './observation';
import { getMonthTexts, listTextPartitions, type BalanceData } from './walletTexts';

/** Returns the observations among one month's captures, oldest first. */
type MonthReader = (partition: MonthPartition<Capture>) => readonly Observation[];

function readAvailableCredit(wallet: Draft<Wallet>, text: BankText, statedMinor: number): number | undefined {
  const { balance, availableLimit } = text.capture.parsed ?? text.capture.notice ?? {};
  const balanceMinor = getAmountIn(wallet, balance);
  if (!availableLimit && statedMinor < 0) return statedMinor;
  const limitMinor = getTextCreditLimit(wallet, text);
  // Credit above the limit shows an outdated limit, and must not become wealth.
  if (limitMinor !== undefined) return statedMinor > limitMinor ? undefined : statedMinor - limitMinor;
  // A different balance beside the available credit is the debt.
  return balanceMinor === undefined || balanceMinor === statedMinor ? undefined : 0 - Math.abs(balanceMinor);
}

function readBalance(wallet: Draft<Wallet>, text: BankText, statedKind: StatedKind): number | undefined {
  const { statedMinor, occurredAt } = text;
  if (statedMinor === undefined) return undefined;
  if (statedKind === 'debt') return 0 - Math.abs(statedMinor);
  if (statedKind === 'availableCredit') return readAvailableCredit(wallet, text, statedMinor);
  const overdraftMinor = wallet.type === 'card' ? undefined : getCreditLimit(wallet, occurredAt);
  return statedMinor - (overdraftMinor ?? 0);
}

function readStatementTotal(wallet: Draft<Wallet>, { capture: { notice, channel } }: BankText): number | undefined {
  if (notice?.kind !== 'cardStatement' || (channel === 'share' && notice.occurredAt === undefined)) return undefined;
  const totalMinor = getAmountIn(wallet, notice.total);
  return totalMinor === undefined ? undefined : 0 - totalMinor;
}

const createObservationReader = memoizeByPartition((wallet: Draft<Wallet>, source: StatedKind | 'cardStatement') =>
  memoizeByPartition((texts: readonly BankText[]): Observation[] =>
    texts.flatMap((text) => {
      const isStatement = source === 'cardStatement';
      const amountMinor = isStatement ? readStatementTotal(wallet, text) : readBalance(wallet, text, source);
      if (amountMinor === undefined) return [];
      return { id: text.capture.id, kind: isStatement ? source : 'text', amountMinor, observedAt: text.occurredAt };
    }),
  ),
);

/**
 * Returns undefined when no month since `startAt` gives the wallet's balance. A card's statement totals serve only when
 * no other text does, because a statement leaves out what was spent since it closed.
 */
export function findMonthReader(data: BalanceData, wallet: Draft<Wallet>, startAt: Instant): MonthReader | undefined {
  if (holdsSeveralAccounts(data, wallet)) return undefined;
  const statedKind = getStatedKind(data, wallet);
  const sources = statedKind === 'funds' ? [statedKind] : [statedKind, 'cardStatement' as const];
  return sources
    .map((source): MonthReader => {
      const readObservations = createObservationReader(wallet, source);
      return (partition) => readObservations(getMonthTexts(data, wallet, partition));
    })
    .find((readMonth) =>
      listTextPartitions(data, wallet, startAt).some((partition) => readMonth(partition).length > 0),
    );
}
