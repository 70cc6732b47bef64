import type { LocalDate } from '@safi/core/calendar';
import { convertOnDate, getWalletBalance, listPaymentWallets } from '@safi/core/ledger';
import type { Money } from '@safi/core/money';
import {
  listCircleProgress,
  listDebtProgress,
  listGoalProgress,
  listInstallmentProgress,
  type DebtProgress,
  type InstallmentProgress,
} from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import type { Query } from '../query';
import type { Answer } from './answer';

type Total = Required<Pick<Answer, 'amountMinor' | 'currency' | 'isRateMissing'>>;

/** Amounts of one currency keep it. Mixed ones are converted to the ledger's at the rate of `today`. */
export function sumAmounts(data: AccountData, amounts: readonly Money[], today: LocalDate): Total {
  const [firstCurrency, otherCurrency] = new Set(amounts.map(({ currency }) => currency));
  const currency = firstCurrency && !otherCurrency ? firstCurrency : data.ledger.currency;
  const converted = amounts.map((money) => convertOnDate(data, money, currency, today));
  return {
    amountMinor: sumBy(converted, (amountMinor) => amountMinor ?? 0),
    currency,
    isRateMissing: converted.includes(undefined),
  };
}

function listOpenDebts(data: AccountData, { planName }: Query, today: LocalDate): DebtProgress[] {
  return listDebtProgress(data, today).filter(
    ({ status, debt }) => status !== 'settled' && (planName === undefined || debt.name === planName),
  );
}

/** Has no total, because the list holds both directions. */
export function answerDebts(data: AccountData, query: Query, today: LocalDate): Answer {
  const debts = listOpenDebts(data, query, today);
  return { outcome: debts.length === 0 ? 'noDebts' : 'debts', debts };
}

export function answerDebtTotal(data: AccountData, query: Query, today: LocalDate): Answer {
  const direction = query.measure === 'owedToMe' ? 'owedToMe' : 'iOwe';
  const debts = listOpenDebts(data, query, today).filter((progress) => progress.direction === direction);
  if (debts.length === 0) {
    const settledDebts = listDebtProgress(data, today).filter(
      ({ status, debt }) => status === 'settled' && debt.name === query.planName,
    );
    return { outcome: settledDebts.length === 0 ? 'noDebts' : 'settledDebts', debts: settledDebts };
  }
  const amounts = debts.map(({ debt, remainingMinor }) => ({ amountMinor: remainingMinor, currency: debt.currency }));
  return { ...sumAmounts(data, amounts, today), outcome: direction, debts };
}

export function answerGoals(data: AccountData, { planName }: Query, today: LocalDate): Answer {
  const goals = listGoalProgress(data, today).filter(({ goal }) => planName === undefined || goal.name === planName);
  if (goals.length === 0) return { outcome: 'noGoals' };
  const saved = goals.map(({ goal, savedMinor }) => ({ amountMinor: savedMinor, currency: goal.currency }));
  const remaining = goals.map(({ goal, remainingMinor }) => ({ amountMinor: remainingMinor, currency: goal.currency }));
  const detailMinor = sumAmounts(data, remaining, today).amountMinor;
  return { ...sumAmounts(data, saved, today), outcome: 'goals', detailMinor, goals };
}

function listQueriedInstallments(data: AccountData, { planName }: Query): InstallmentProgress[] {
  return listInstallmentProgress(data).filter(({ plan }) => planName === undefined || plan.name === planName);
}

export function answerInstallments(data: AccountData, query: Query, today: LocalDate): Answer {
  const installments = listQueriedInstallments(data, query).filter(({ status }) => status === 'active');
  if (installments.length === 0) return { outcome: 'noInstallments' };
  const amounts = installments.map(({ plan, remainingMinor }) => ({
    amountMinor: remainingMinor,
    currency: plan.currency,
  }));
  const count = sumBy(installments, (progress) => progress.installments.length - progress.paidCount);
  return { ...sumAmounts(data, amounts, today), outcome: 'installments', count, installments };
}

export function answerTotalOwed(data: AccountData, query: Query, today: LocalDate): Answer {
  const debts = listOpenDebts(data, query, today).filter(({ direction }) => direction === 'iOwe');
  const { installments = [] } = answerInstallments(data, query, today);
  const cards = listPaymentWallets(data)
    .filter(({ cardKind }) => cardKind === 'credit')
    .map((wallet) => ({ wallet, currency: wallet.currency, amountMinor: -(getWalletBalance(data, wallet) ?? 0) }))
    .filter(({ amountMinor }) => amountMinor > 0);
  const amounts = [
    ...cards,
    ...debts.map(({ debt, remainingMinor }) => ({ amountMinor: remainingMinor, currency: debt.currency })),
    ...installments.map(({ plan, remainingMinor }) => ({ amountMinor: remainingMinor, currency: plan.currency })),
  ];
  const wallets = cards.map(({ wallet }) => wallet);
  return { ...sumAmounts(data, amounts, today), outcome: 'totalOwed', wallets, debts, installments };
}

export function answerNextInstallment(data: AccountData, query: Query): Answer {
  const [next] = listQueriedInstallments(data, query)
    .flatMap((progress) => (progress.nextInstallment ? { ...progress.nextInstallment, progress } : []))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  if (!next) return { outcome: 'noInstallments' };
  const { amountMinor, dueDate, progress } = next;
  return {
    outcome: 'nextPayment',
    amountMinor,
    currency: progress.plan.currency,
    date: dueDate,
    installments: [progress],
  };
}

export function answerLastInstallment(data: AccountData, query: Query, today: LocalDate): Answer {
  const { amountMinor, ...answer } = answerInstallments(data, query, today);
  if (!answer.installments) return answer;
  const dueDates = answer.installments.flatMap(({ installments }) => installments.map(({ dueDate }) => dueDate));
  return { ...answer, outcome: 'lastInstallment', detailMinor: amountMinor, date: dueDates.sort().at(-1) };
}

export function answerMonthlyInstallments(data: AccountData, query: Query, today: LocalDate): Answer {
  const installments = listQueriedInstallments(data, query).filter(({ status }) => status === 'active');
  if (installments.length === 0) return { outcome: 'noInstallments' };
  const amounts = installments.map(({ plan, nextInstallment }) => ({
    amountMinor: nextInstallment?.amountMinor ?? 0,
    currency: plan.currency,
  }));
  return { ...sumAmounts(data, amounts, today), outcome: 'monthlyInstallments', installments };
}

export function answerCircles(data: AccountData, _query: Query, today: LocalDate): Answer {
  const circles = listCircleProgress(data).filter(({ isCompleted }) => !isCompleted);
  if (circles.length === 0) return { outcome: 'noCircles' };
  const amounts = circles.map(({ circle, remainingMinor }) => ({
    amountMinor: remainingMinor,
    currency: circle.currency,
  }));
  return { ...sumAmounts(data, amounts, today), outcome: 'circles', circles };
}

export function answerCirclePayout(data: AccountData): Answer {
  const [next] = listCircleProgress(data)
    .filter(({ payout }) => !payout.isSettled)
    .sort((first, second) => first.payout.dueDate.localeCompare(second.payout.dueDate));
  if (!next) return { outcome: 'noCirclePayout' };
  const { amountMinor, dueDate } = next.payout;
  return { outcome: 'circlePayout', amountMinor, currency: next.circle.currency, date: dueDate, circles: [next] };
}
