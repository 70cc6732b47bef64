import { getBudgetOverview, suggestLimit, type BudgetOverview, type BudgetProgress } from '@safi/core/budgets';
import type { LocalDate } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import type { CoachStep } from './coachStep';

/** A limit does not help with these: their amounts are fixed, or they have no common subject. */
const UNLIMITABLE_CATEGORY_IDS = ['housing', 'bills', 'education', 'paymentPlans', 'fees', 'other'];

function listProgressSteps({ period, current }: BudgetOverview, progress: BudgetProgress): CoachStep[] {
  const { categoryId, state, spentRatio } = progress;
  const { remainingMinor } = categoryId === undefined && current ? current.safeToSpend : progress;
  const action = { type: 'listTransactions', filter: { range: period, categoryId, scope: 'budget' } } as const;
  if (remainingMinor < 0) {
    return [
      { kind: categoryId === undefined ? 'overTarget' : 'overLimit', amountMinor: -remainingMinor, categoryId, action },
    ];
  }
  if (state === 'ok' || categoryId === undefined || !current) return [];
  if (spentRatio <= (current.paceRatioByCategory.get(categoryId) ?? 1)) return [];
  return [
    {
      kind: 'nearLimit',
      amountMinor: remainingMinor,
      categoryId,
      count: current.safeToSpend.remainingDayCount,
      action,
    },
  ];
}

function listSetupSteps(data: AccountData, overview: BudgetOverview, today: LocalDate): CoachStep[] {
  if (!overview.target)
    return [{ kind: 'missingTarget', amountMinor: overview.spentMinor, action: { type: 'editLimit' } }];

  const categoryId = overview.unlimitedCategories
    .map((category) => category.categoryId)
    .find((id) => !UNLIMITABLE_CATEGORY_IDS.includes(id));
  const suggestion = categoryId === undefined ? undefined : suggestLimit(data, today, categoryId);
  if (!suggestion) return [];
  return [
    { kind: 'missingLimit', amountMinor: suggestion.limitMinor, categoryId, action: { type: 'editLimit', categoryId } },
  ];
}

export function listBudgetSteps(data: AccountData, today: LocalDate): CoachStep[] {
  const overview = getBudgetOverview(data, today);
  const budgets = overview.target ? [overview.target, ...overview.categories] : overview.categories;
  return [
    ...budgets.flatMap((progress) => listProgressSteps(overview, progress)),
    ...listSetupSteps(data, overview, today),
  ];
}
