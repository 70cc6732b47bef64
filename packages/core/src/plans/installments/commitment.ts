import { getMonth, getPeriod, shiftPeriod, type LocalDate, type Month } from '@safi/core/calendar';
import { convertOnDate, getPayMonth, getRangeTotals } from '@safi/core/ledger';
import { getCurrencyExponent, scaleAmount, type Money } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { getMonthlyRuleTotals } from '../recurring/ruleSummary';
import { listInstallmentOccurrences, listInstallmentProgress } from './installmentProgress';

const FORECAST_MONTH_COUNT = 6;
const INCOME_PERIOD_OFFSETS = [-1, -2, -3];

export interface MonthCommitment {
  month: Month;
  amountMinor: number;
  /** `amountMinor ÷ monthlyIncomeMinor`; undefined without income. */
  incomeRatio: number | undefined;
}

/** In the ledger's currency. */
export interface InstallmentCommitment {
  remainingMinor: number;
  monthlyIncomeMinor: number;
  /** Six calendar months, from the first that still has a payment to make. */
  months: MonthCommitment[];
  /** The month of the last payment of any plan. */
  endMonth?: Month;
  isRateMissing: boolean;
}

/** Returns the rounded mean of the last three periods that had income, else the income rules, else the current period. */
export function estimateMonthlyIncome(data: AccountData, today: LocalDate): number {
  const period = getPayMonth(data, today);
  const incomes = INCOME_PERIOD_OFFSETS.map((offset) => getRangeTotals(data, getPayMonth(data, today, offset))).filter(
    ({ incomeMinor }) => incomeMinor > 0,
  );
  if (incomes.length === 0)
    return getMonthlyRuleTotals(data, today).incomeMinor || getRangeTotals(data, period).incomeMinor;
  const totalMinor = sumBy(incomes, ({ incomeMinor }) => incomeMinor);
  const unitMinor = 10 ** getCurrencyExponent(data.ledger.currency);
  return scaleAmount(totalMinor, 1, incomes.length * unitMinor) * unitMinor;
}

export function getInstallmentCommitment(data: AccountData, today: LocalDate): InstallmentCommitment {
  const convertToLedger = (money: Money): number | undefined => convertOnDate(data, money, data.ledger.currency, today);
  const remainingAmounts = listInstallmentProgress(data)
    .filter(({ status }) => status === 'active')
    .map(({ plan, remainingMinor }) => convertToLedger({ amountMinor: remainingMinor, currency: plan.currency }));
  const monthlyIncomeMinor = estimateMonthlyIncome(data, today);

  const currentMonth = getPeriod(today, 1);
  const firstOffset = listInstallmentOccurrences(data, currentMonth).some(({ isOpen }) => isOpen) ? 0 : 1;
  const months = Array.from({ length: FORECAST_MONTH_COUNT }, (_, index) => {
    const range = shiftPeriod(currentMonth, firstOffset + index);
    const amountMinor = sumBy(
      listInstallmentOccurrences(data, range),
      (occurrence) => convertToLedger(occurrence) ?? 0,
    );
    const incomeRatio = monthlyIncomeMinor > 0 ? amountMinor / monthlyIncomeMinor : undefined;
    return { month: getMonth(range.startDate), amountMinor, incomeRatio };
  });

  const unpaidMonths = listInstallmentProgress(data).flatMap(({ installments }) =>
    installments.filter(({ isPaid }) => !isPaid).map(({ dueDate }) => getMonth(dueDate)),
  );
  return {
    endMonth: unpaidMonths.sort().at(-1),
    remainingMinor: sumBy(remainingAmounts, (amountMinor) => amountMinor ?? 0),
    monthlyIncomeMinor,
    months,
    isRateMissing: remainingAmounts.includes(undefined),
  };
}
