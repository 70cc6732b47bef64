import type { LocalDate } from '@safi/core/calendar';
import { getPayPeriod } from '@safi/core/ledger';
import type { AccountData, RecordChange } from '@safi/core/records';
import { listCategories, type CategoryDefinition } from '@safi/core/reference';

import { listLimits, planBudget } from './limits';
import { suggestLimit } from './suggestLimit';

interface CategoryLimit {
  category: CategoryDefinition;
  limitMinor: number | undefined;
  suggestedMinor: number | undefined;
}

/** Returns the expense categories, those with a limit first. An archived one is listed only while it has a limit. */
export function listCategoryLimits(data: AccountData, today: LocalDate): CategoryLimit[] {
  const limits = listLimits(data, getPayPeriod(data, today));
  const rows = listCategories(data)
    .filter(({ kind }) => kind === 'expense')
    .map((category) => ({
      category,
      limitMinor: limits.find(({ categoryId }) => categoryId === category.id)?.limitMinor,
      suggestedMinor: suggestLimit(data, today, category.id)?.limitMinor,
    }));
  return [
    ...rows.filter(({ limitMinor }) => limitMinor !== undefined),
    ...rows.filter(({ limitMinor, category }) => limitMinor === undefined && !category.archived),
  ];
}

/** Sets the suggested limit of each category that has none. */
export function planSuggestedLimits(data: AccountData, today: LocalDate): RecordChange[] {
  return listCategoryLimits(data, today).flatMap(({ category, limitMinor, suggestedMinor }) =>
    limitMinor === undefined && suggestedMinor !== undefined
      ? planBudget(data, { categoryId: category.id, limitMinor: suggestedMinor }, today)
      : [],
  );
}
