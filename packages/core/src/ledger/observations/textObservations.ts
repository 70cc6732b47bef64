import type { Instant } from '@safi/core/calendar';
import {
  getPartitionMonth,
  memoizeByPartition,
  type Capture,
  type Draft,
  type MonthPartition,
  type Wallet,
} from '@safi/core/records';

import { getAmountIn, type BankText } from './bankText';
import { listCardStatements } from './cardStatements';
import { getCreditLimit, getStatedKind, getTextCreditLimit, type StatedKind } from './credit';
import { holdsSeveralAccounts } from './holdsSeveralAccounts';
import { isCardKindUnknown } from './isCardKindUnknown';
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

const createObservationReader = memoizeByPartition((wallet: Draft<Wallet>, statedKind: StatedKind) =>
  memoizeByPartition((texts: readonly BankText[]): Observation[] =>
    texts.flatMap((text) => {
      const amountMinor = readBalance(wallet, text, statedKind);
      if (amountMinor === undefined) return [];
      return { id: text.capture.id, kind: 'text', amountMinor, observedAt: text.occurredAt };
    }),
  ),
);

/** A reminder repeats its statement's total, so each statement gives one observation. */
function createStatementReader(data: BalanceData, wallet: Draft<Wallet>): MonthReader {
  return ({ month }) =>
    listCardStatements(data, wallet).flatMap(({ capture, isDated, totalMinor, issuedAt }) =>
      isDated && totalMinor !== undefined && getPartitionMonth(capture) === month
        ? { id: capture.id, kind: 'cardStatement', amountMinor: 0 - totalMinor, observedAt: issuedAt }
        : [],
    );
}

/**
 * Returns undefined when no month since `startAt` gives the wallet's balance. A card's statement totals serve only when
 * no other text does, because a statement leaves out what was spent since it closed.
 */
export function findMonthReader(data: BalanceData, wallet: Draft<Wallet>, startAt: Instant): MonthReader | undefined {
  if (holdsSeveralAccounts(data, wallet) || isCardKindUnknown(data, wallet)) return undefined;
  const statedKind = getStatedKind(data, wallet);
  const readTexts: MonthReader = (partition) =>
    createObservationReader(wallet, statedKind)(getMonthTexts(data, wallet, partition));
  const readers = statedKind === 'funds' ? [readTexts] : [readTexts, createStatementReader(data, wallet)];
  return readers.find((readMonth) =>
    listTextPartitions(data, wallet, startAt).some((partition) => readMonth(partition).length > 0),
  );
}
