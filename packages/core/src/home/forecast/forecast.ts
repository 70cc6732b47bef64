import { addDays, countDaysBetween, type LocalDate } from '@safi/core/calendar';
import { previewWaitingTexts } from '@safi/core/capture';
import { getPayPeriod, getTransactionsInRange, isEditableBy } from '@safi/core/ledger';
import { groupBy, sumBy } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type Transaction, type Wallet } from '@safi/core/records';

import { listCardFlows, type CardCharge } from './cardFlows';
import type { CashFlow } from './cashFlow';
import { classifyWallets } from './forecastWallets';
import { listScheduledFlows, listScheduledPayments, type ScheduledPayment } from './scheduledFlows';
import { estimateDailySpending } from './usualSpending';

export const MAX_FORECAST_DAY_COUNT = 90;
/** A later salary, such as a yearly bonus, is not the next payday. */
const MAX_PAYDAY_DISTANCE_DAY_COUNT = 38;

/** The expected money in accounts and cash at the end of `date`. */
export interface DayBalance {
  date: LocalDate;
  balanceMinor: number;
  /** The part of the day's change that its cash flows make. */
  flowMinor: number;
}

export interface ForecastEvent extends CashFlow {
  /** What is left after it. */
  balanceMinor: number;
}

/** Amounts are in the ledger's currency. */
export interface Forecast {
  /** The money in accounts and cash now. */
  openingMinor: number;
  /** From today. */
  days: DayBalance[];
  events: ForecastEvent[];
  lowestDay: DayBalance;
  /** The first of `days` that ends below 0. Without scheduled income, only a day before payday. */
  shortfallDate?: LocalDate;
  payday: LocalDate;
  beforePaydayMinor: number;
  /** The usual daily spending from accounts and cash. Undefined when the history is too short. */
  dailyMinor?: number;
  /** The usual daily spending on credit cards, which leaves with their bills. */
  cardDailyMinor: number;
  /** False when no account or cash wallet has a known balance, or when a shared ledger holds no money itself. */
  hasBalance: boolean;
  hasScheduledIncome: boolean;
  unknownWallets: Wallet[];
  isRateMissing: boolean;
}

/** Accounts and cash run out on `date`, and lack up to `amountMinor` until payday. */
export interface Shortfall {
  date: LocalDate;
  amountMinor: number;
}

function findPayday(data: AccountData, today: LocalDate, payments: readonly ScheduledPayment[]): LocalDate {
  const [salaryDate] = payments
    .filter(({ direction, categoryId }) => direction === 'credit' && categoryId === 'salary')
    .map(({ date }) => date)
    .filter((date) => date > today && countDaysBetween(today, date) <= MAX_PAYDAY_DISTANCE_DAY_COUNT)
    .sort();
  return salaryDate ?? addDays(getPayPeriod(data, today).endDate, 1);
}

function listScheduledCharges(payments: readonly ScheduledPayment[], card: Wallet): CardCharge[] {
  return payments
    .filter(({ walletId }) => walletId === card.id)
    .map(({ date, direction, ledgerMinor = 0 }) => ({
      date,
      amountMinor: direction === 'debit' ? ledgerMinor : -ledgerMinor,
    }));
}

/** Usual spending starts on the second of `dates`, because the balance holds today's. A day's income comes first. */
function accumulateFlows(
  openingMinor: number,
  dailyMinor: number,
  flows: readonly CashFlow[],
  dates: readonly LocalDate[],
): Pick<Forecast, 'days' | 'events'> {
  const flowsByDate = groupBy(
    [...flows].sort((first, second) => second.changeMinor - first.changeMinor),
    ({ date }) => date,
  );
  const events: ForecastEvent[] = [];
  let balanceMinor = openingMinor;
  const days = dates.map((date, index) => {
    const dayFlows = flowsByDate.get(date) ?? [];
    if (index > 0) balanceMinor -= dailyMinor;
    for (const flow of dayFlows) {
      balanceMinor += flow.changeMinor;
      events.push({ ...flow, balanceMinor });
    }
    return { date, balanceMinor, flowMinor: sumBy(dayFlows, ({ changeMinor }) => changeMinor) };
  });
  return { days, events };
}

const projectBalances = memoizeByPartition((data: AccountData, today: LocalDate) => {
  const dates = Array.from({ length: MAX_FORECAST_DAY_COUNT + 1 }, (_, index) => addDays(today, index));
  const wallets = classifyWallets(data, today);
  const { balanceById, creditCards, unknownWallets } = wallets;
  const payments = listScheduledPayments(data, { startDate: today, endDate: addDays(today, MAX_FORECAST_DAY_COUNT) });
  const dailyByWalletId = estimateDailySpending(data, today, payments);
  const getDailyAmount = (walletId: string | undefined): number => dailyByWalletId?.get(walletId) ?? 0;

  const cardFlows = creditCards.flatMap((card) => {
    const usualCharges = dates.slice(1).map((date) => ({ date, amountMinor: getDailyAmount(card.id) }));
    return listCardFlows(data, card, [...usualCharges, ...listScheduledCharges(payments, card)], today);
  });
  const openingMinor = sumBy([...balanceById.values()], (balanceMinor) => balanceMinor);
  const dailyMinor = sumBy([...balanceById.keys()], getDailyAmount);
  return {
    ...accumulateFlows(openingMinor, dailyMinor, [...listScheduledFlows(payments, wallets), ...cardFlows], dates),
    openingMinor,
    payday: findPayday(data, today, payments),
    dailyMinor: dailyByWalletId && dailyMinor,
    cardDailyMinor: sumBy(creditCards, ({ id }) => getDailyAmount(id)),
    hasBalance: data.ledger.isShared
      ? openingMinor > 0
      : balanceById.size > 0 && (openingMinor !== 0 || unknownWallets.length === 0),
    hasScheduledIncome: payments.some(({ kind, direction }) => kind === 'rule' && direction === 'credit'),
    unknownWallets,
    isRateMissing: wallets.isRateMissing || payments.some(({ ledgerMinor }) => ledgerMinor === undefined),
  };
});

/** Returns the forecast for today and `dayCount` more days, at most 90. By default it ends on payday. */
export function getForecast(data: AccountData, today: LocalDate, dayCount?: number): Forecast {
  const projection = projectBalances(previewWaitingTexts(data, today), today);
  const paydayIndex = countDaysBetween(today, projection.payday);
  const endDate = addDays(today, dayCount ?? paydayIndex);
  const days = projection.days.filter(({ date }) => date <= endDate);
  return {
    ...projection,
    days,
    events: projection.events.filter(({ date }) => date <= endDate),
    lowestDay: days.reduce((lowest, day) => (day.balanceMinor < lowest.balanceMinor ? day : lowest)),
    shortfallDate: days.find(
      ({ date, balanceMinor }) => balanceMinor < 0 && (projection.hasScheduledIncome || date < projection.payday),
    )?.date,
    beforePaydayMinor: projection.days[paydayIndex - 1]?.balanceMinor ?? projection.openingMinor,
  };
}

export function findShortfall({ days, shortfallDate, payday }: Forecast): Shortfall | undefined {
  if (shortfallDate === undefined || shortfallDate >= payday) return undefined;
  const balances = days.filter(({ date }) => date < payday).map(({ balanceMinor }) => balanceMinor);
  return { date: shortfallDate, amountMinor: -Math.min(...balances) };
}

/** Returns the shortfall to warn of: none while money may lie in an unknown balance, or once it has run out. */
export function findShortfallWarning(data: AccountData, today: LocalDate): Shortfall | undefined {
  const forecast = getForecast(data, today);
  return forecast.unknownWallets.length === 0 && forecast.openingMinor > 0 ? findShortfall(forecast) : undefined;
}

/** Returns the latest recent salary, from which a rule can be prefilled. */
export function findRecentSalary(data: AccountData, today: LocalDate): Transaction | undefined {
  const range = { startDate: addDays(today, -MAX_PAYDAY_DISTANCE_DAY_COUNT), endDate: today };
  return getTransactionsInRange(data, range).find(
    (transaction) => transaction.categoryId === 'salary' && isEditableBy(transaction, data.profile.id),
  );
}
