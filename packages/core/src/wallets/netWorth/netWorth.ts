import { hasPro } from '@safi/core/account';
import { addDays, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import { getPayMonth } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { getCurrentCutoff, getEndOfDayCutoff } from '../valuation';
import { listMonthlyCutoffs, type TrendPoint } from '../walletHistory';
import type { Holding } from './holding';
import { NET_WORTH_PARTS, type NetWorthPartName } from './parts';

/** Amounts are in the ledger's currency. */
export interface NetWorth {
  totalMinor: number;
  /** The total if `lockedHoldings` were counted. */
  proTotalMinor: number;
  /** The counted parts, which add up to `totalMinor`. `share` compares their magnitudes, from 0 to 1. */
  parts: { name: NetWorthPartName; amountMinor: number; share: number }[];
  /** Left out because the plan is free. An empty holding is not listed. */
  lockedHoldings: Holding[];
  /** Left out only because a rate or price is missing. */
  unpricedHoldings: Holding[];
}

export interface NetWorthTrend {
  /** The end of each of the last five months, then today. */
  points: TrendPoint[];
  /** Since the start of the current pay month. */
  changeMinor: number;
}

/** A shared ledger counts everything, so that all its members see the same total. */
export function countsProHoldings(data: AccountData, now: Instant): boolean {
  return data.ledger.isShared || hasPro(data, now);
}

function sumHoldings(holdings: readonly Holding[]): number {
  return sumBy(holdings, ({ ledgerMinor = 0 }) => ledgerMinor);
}

/** Returns net worth at the end of `date` (default: today), under the plan that the account has at `now`. */
export function getNetWorth(data: AccountData, now: Instant, date?: LocalDate): NetWorth {
  const { timeZone } = data.ledger;
  const today = getLocalDate(now, timeZone);
  const cutoff = date !== undefined && date < today ? getEndOfDayCutoff(date, timeZone) : getCurrentCutoff(today);
  const isLocked = ({ requiresPro = false }: Holding): boolean => requiresPro && !countsProHoldings(data, now);

  const allParts = NET_WORTH_PARTS.map(({ name, listHoldings }) => ({ name, holdings: listHoldings(data, cutoff) }));
  const allHoldings = allParts.flatMap(({ holdings }) => holdings);
  const parts = allParts.flatMap(({ name, holdings }) => {
    const countedHoldings = holdings.filter((holding) => !isLocked(holding) && !holding.missingRate);
    return countedHoldings.length === 0 ? [] : { name, amountMinor: sumHoldings(countedHoldings) };
  });
  const grossMinor = sumBy(parts, ({ amountMinor }) => Math.abs(amountMinor));
  return {
    totalMinor: sumBy(parts, ({ amountMinor }) => amountMinor),
    proTotalMinor: sumHoldings(allHoldings),
    parts: parts.map((part) => ({ ...part, share: grossMinor === 0 ? 0 : Math.abs(part.amountMinor) / grossMinor })),
    lockedHoldings: allHoldings.filter((holding) => isLocked(holding) && holding.amountMinor !== 0),
    unpricedHoldings: allHoldings.filter((holding) => !isLocked(holding) && holding.missingRate),
  };
}

export function getNetWorthTrend(data: AccountData, now: Instant): NetWorthTrend {
  const { timeZone } = data.ledger;
  const today = getLocalDate(now, timeZone);
  const points = listMonthlyCutoffs(today, timeZone).map(({ date }) => ({
    date,
    amountMinor: getNetWorth(data, now, date).totalMinor,
  }));
  const getAmount = (date: LocalDate): number =>
    points.find((point) => point.date === date)?.amountMinor ?? getNetWorth(data, now, date).totalMinor;
  return { points, changeMinor: getAmount(today) - getAmount(addDays(getPayMonth(data, today).startDate, -1)) };
}
