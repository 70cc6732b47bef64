import type { MemberSpending } from '@safi/core/account';
import type { BudgetProgress } from '@safi/core/budgets';
import type { WidgetFigures, WidgetGoal } from '@safi/core/home';
import { getCategory } from '@safi/core/reference';

import { clampRatio } from '@/components/charts/chartGeometry';
import { listQuickActions } from '@/features/quickAdd';
import { getMemberName } from '@/features/sharedLedger';
import { createDeepLinkUrl } from '@/navigation/deepLinks';
import { buildMessageContent } from '@/services/widgetMessages';
import type { WidgetContent, WidgetRow } from '@/services/widgetSnapshot';
import {
  addLedgerName,
  describeCardBill,
  describeRemainingDays,
  findRateWarning,
  type ContentContext,
} from './content';

const MAX_ROW_COUNT = 12;
const SUMMARY_ROW_COUNT = 3;

function summarizeRows({ formatter }: ContentContext, rows: WidgetRow[]): string {
  return formatter.formatDetails(...rows.slice(0, SUMMARY_ROW_COUNT).flatMap(({ name, value }) => [name, value]));
}

function buildBudgetRow({ t, formatter, data }: ContentContext, budget: BudgetProgress): WidgetRow {
  const { categoryId, remainingMinor, spentRatio, state } = budget;
  const amount = formatter.formatMoney(remainingMinor, data.ledger.currency, { sign: 'never' });
  return {
    name: categoryId === undefined ? t('widgets.monthlyTarget') : formatter.formatName(getCategory(data, categoryId)),
    value: remainingMinor === 0 ? t('budgets.categories.exhausted') : t(`budgets.categories.${state}`, { amount }),
    ratio: clampRatio(spentRatio),
    tone: state,
  };
}

function buildSpenderRow({ t, formatter, data }: ContentContext, spender: MemberSpending): WidgetRow {
  return {
    name: getMemberName(t, data, spender.userId),
    value: t('widgets.spentAmount', { amount: formatter.formatMoney(spender.spentMinor, data.ledger.currency) }),
    ratio: spender.ratio,
    tone: 'accent',
  };
}

export function buildBudgetsContent(context: ContentContext, figures: WidgetFigures): WidgetContent {
  if (figures.budgets.length === 0) return buildMessageContent(context.t, 'Budgets', 'noBudget');
  const rows = [
    ...figures.budgets.map((budget) => buildBudgetRow(context, budget)),
    ...figures.periodSpenders.map((spender) => buildSpenderRow(context, spender)),
  ].slice(0, MAX_ROW_COUNT);
  return {
    title: addLedgerName(context, context.t('widgets.titles.Budgets')),
    subtitle:
      findRateWarning(context, figures) ??
      describeCardBill(context, figures) ??
      describeRemainingDays(context, figures),
    summary: summarizeRows(context, rows),
    url: createDeepLinkUrl({ target: 'budgets' }),
    rows,
  };
}

function buildGoalRow({ t, formatter }: ContentContext, goal: WidgetGoal): WidgetRow {
  const { name, savedMinor, targetMinor, currency } = goal;
  if (savedMinor >= targetMinor) return { name, value: t('widgets.goalReached'), ratio: 1, tone: 'ok' };
  const value = t('widgets.goalProgress', {
    saved: formatter.formatAmount(savedMinor, currency),
    target: formatter.formatMoney(targetMinor, currency),
  });
  return { name, value, ratio: clampRatio(savedMinor / targetMinor), tone: 'accent' };
}

export function buildGoalsContent(context: ContentContext, goals: readonly WidgetGoal[]): WidgetContent {
  if (goals.length === 0) return buildMessageContent(context.t, 'Goals', 'noGoal');
  const rows = goals.slice(0, MAX_ROW_COUNT).map((goal) => buildGoalRow(context, goal));
  return {
    title: addLedgerName(context, context.t('widgets.titles.Goals')),
    summary: summarizeRows(context, rows),
    url: createDeepLinkUrl({ target: 'goals' }),
    rows,
  };
}

export function buildQuickLogContent({ t }: ContentContext): WidgetContent {
  return {
    title: t('widgets.titles.QuickLog'),
    summary: t('widgets.actions.add.title'),
    url: createDeepLinkUrl({ target: 'add' }),
    actions: listQuickActions(t),
  };
}
