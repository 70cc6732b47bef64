import { addMonths, countDaysBetween, type LocalDate } from '@safi/core/calendar';
import { findShortfall, getForecast } from '@safi/core/home';
import { roundEstimate } from '@safi/core/money';
import type { AccountData } from '@safi/core/records';

import type { Query } from '../query';
import type { Answer } from './answer';

const LAST_DAY_OF_MONTH = 31;

export function answerPaydayBalance(data: AccountData, _query: Query, today: LocalDate): Answer {
  const forecast = getForecast(data, today);
  const { hasBalance, unknownWallets, dailyMinor, beforePaydayMinor, payday, isRateMissing } = forecast;
  if (!hasBalance || unknownWallets.length > 0) return { outcome: 'paydayUnknownBalance', wallets: unknownWallets };

  const shortfall = findShortfall(forecast);
  const detailMinor = roundEstimate(shortfall?.amountMinor ?? beforePaydayMinor, data.ledger.currency);
  if (shortfall) return { outcome: 'paydayShortfall', detailMinor, date: shortfall.date, isRateMissing };
  const outcome = dailyMinor === undefined ? 'paydayShortHistory' : 'paydaySurplus';
  return { outcome, detailMinor, date: payday, isRateMissing };
}

/** Forecasts the last day of the calendar month. */
export function answerMonthEndBalance(data: AccountData, _query: Query, today: LocalDate): Answer {
  const dayCount = countDaysBetween(today, addMonths(today, 0, LAST_DAY_OF_MONTH));
  const { hasBalance, unknownWallets, dailyMinor, days, isRateMissing } = getForecast(data, today, dayCount);
  const lastDay = days.at(-1);
  if (!lastDay || !hasBalance || unknownWallets.length > 0)
    return { outcome: 'paydayUnknownBalance', wallets: unknownWallets };

  const { date } = lastDay;
  const amountMinor = roundEstimate(lastDay.balanceMinor, data.ledger.currency);
  return dailyMinor === undefined
    ? { outcome: 'paydayShortHistory', detailMinor: amountMinor, date, isRateMissing }
    : { outcome: 'monthEndBalance', amountMinor, date, isRateMissing };
}
