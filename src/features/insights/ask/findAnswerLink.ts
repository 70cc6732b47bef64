import type { Answer, Measure, Query } from '@safi/core/insights';

import type { StackRoute } from '@/features/home';

interface AnswerLink {
  name: 'transactions' | 'ahead' | 'limits' | 'wallets' | 'bills' | 'subscriptions' | 'recurring' | 'plans';
  route: StackRoute;
}

const WALLETS_LINK: AnswerLink = { name: 'wallets', route: ['Tabs', { screen: 'Wallets' }] };
const BILLS_LINK: AnswerLink = { name: 'bills', route: ['Bills'] };
const AHEAD_LINK: AnswerLink = { name: 'ahead', route: ['Ahead'] };
const SUBSCRIPTIONS_LINK: AnswerLink = { name: 'subscriptions', route: ['Recurring', { tab: 'subscriptions' }] };
const PLANS_LINK: AnswerLink = { name: 'plans', route: ['Plans'] };
const LINK_BY_MEASURE: Partial<Record<Measure, AnswerLink>> = {
  balance: WALLETS_LINK,
  netWorth: WALLETS_LINK,
  paydayBalance: AHEAD_LINK,
  monthEndBalance: AHEAD_LINK,
  largestBill: BILLS_LINK,
  bills: BILLS_LINK,
  dueInstallments: BILLS_LINK,
  nextPayment: BILLS_LINK,
  nextIncome: { name: 'recurring', route: ['Recurring'] },
  subscriptions: SUBSCRIPTIONS_LINK,
  largestSubscription: SUBSCRIPTIONS_LINK,
  owedToMe: PLANS_LINK,
  iOwe: PLANS_LINK,
  totalOwed: PLANS_LINK,
  goals: PLANS_LINK,
  installments: PLANS_LINK,
  nextInstallment: PLANS_LINK,
  lastInstallment: PLANS_LINK,
  monthlyInstallments: PLANS_LINK,
  circles: PLANS_LINK,
  circlePayout: PLANS_LINK,
};

export function findAnswerLink(
  { measure, merchants, member, categoryIds }: Query,
  { outcome, filter }: Answer,
): AnswerLink | undefined {
  if (outcome === 'noTarget' || outcome === 'noLimit') return { name: 'limits', route: ['BudgetLimits'] };
  // A list of transactions has one category at most, so each of `categoryIds` links from its own row.
  if (!filter || categoryIds || outcome === 'noTransactions') return LINK_BY_MEASURE[measure];
  const title = merchants?.length === 1 ? merchants[0]?.name : member?.name;
  return { name: 'transactions', route: ['TransactionList', { ...filter, title }] };
}
