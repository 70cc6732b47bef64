import { memoizeByPartition, type AccountData, type Category } from '@safi/core/records';

export type CategoryDefinition = Pick<Category, 'id' | 'name' | 'nameAr' | 'icon' | 'tint' | 'kind' | 'archived'>;

const OTHER_CATEGORY = {
  id: 'other',
  name: 'Other',
  nameAr: 'أخرى',
  icon: 'shapes',
  tint: 'neutral',
  kind: 'expense',
} as const;

export const BUILT_IN_CATEGORIES = [
  { id: 'food', name: 'Food', nameAr: 'طعام', icon: 'utensils', tint: 'amber', kind: 'expense' },
  { id: 'groceries', name: 'Groceries', nameAr: 'بقالة', icon: 'shopping-basket', tint: 'green', kind: 'expense' },
  { id: 'transport', name: 'Transport', nameAr: 'مواصلات', icon: 'car-taxi-front', tint: 'orange', kind: 'expense' },
  { id: 'fuel', name: 'Fuel', nameAr: 'وقود', icon: 'fuel', tint: 'rose', kind: 'expense' },
  { id: 'shopping', name: 'Shopping', nameAr: 'تسوّق', icon: 'shopping-bag', tint: 'rose', kind: 'expense' },
  { id: 'bills', name: 'Bills', nameAr: 'فواتير', icon: 'receipt', tint: 'teal', kind: 'expense' },
  { id: 'housing', name: 'Housing', nameAr: 'سكن', icon: 'house', tint: 'blue', kind: 'expense' },
  { id: 'health', name: 'Health', nameAr: 'صحة', icon: 'heart-pulse', tint: 'teal', kind: 'expense' },
  { id: 'education', name: 'Education', nameAr: 'تعليم', icon: 'graduation-cap', tint: 'blue', kind: 'expense' },
  { id: 'entertainment', name: 'Entertainment', nameAr: 'ترفيه', icon: 'popcorn', tint: 'purple', kind: 'expense' },
  { id: 'travel', name: 'Travel', nameAr: 'سفر', icon: 'plane', tint: 'teal', kind: 'expense' },
  { id: 'personal', name: 'Personal', nameAr: 'عناية شخصية', icon: 'scissors', tint: 'purple', kind: 'expense' },
  { id: 'gifts', name: 'Gifts', nameAr: 'هدايا وتبرعات', icon: 'gift', tint: 'orange', kind: 'expense' },
  {
    id: 'paymentPlans',
    name: 'Payment plans',
    nameAr: 'أقساط وجمعيات',
    icon: 'calendar-clock',
    tint: 'orange',
    kind: 'expense',
  },
  { id: 'fees', name: 'Fees', nameAr: 'رسوم', icon: 'percent', tint: 'neutral', kind: 'expense' },
  OTHER_CATEGORY,
  { id: 'salary', name: 'Salary', nameAr: 'راتب', icon: 'briefcase', tint: 'green', kind: 'income' },
  { id: 'otherIncome', name: 'Other income', nameAr: 'دخل آخر', icon: 'hand-coins', tint: 'green', kind: 'income' },
] as const satisfies readonly CategoryDefinition[];

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORIES)[number]['id'];

const indexCategories = memoizeByPartition(
  (categories: readonly Category[]) =>
    new Map<string, CategoryDefinition>(
      [...BUILT_IN_CATEGORIES, ...categories].map((category) => [category.id, category]),
    ),
);

/** Returns the built-in categories with the user's edits, then the user's own. Archived ones are included. */
export function listCategories(data: Pick<AccountData, 'categories'>): CategoryDefinition[] {
  return [...indexCategories(data.categories).values()];
}

/** Returns "Other" for an unknown `categoryId`. */
export function getCategory(data: Pick<AccountData, 'categories'>, categoryId: string): CategoryDefinition {
  return indexCategories(data.categories).get(categoryId) ?? OTHER_CATEGORY;
}
