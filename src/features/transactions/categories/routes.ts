import type { Category } from '@safi/core/records';

import { CategoriesScreen } from './screens/CategoriesScreen';
import { CategoryFormScreen } from './screens/CategoryFormScreen';

export type CategoriesParamList = {
  Categories: undefined;
  /** `categoryId` edits that category, and `kind` prefills a new one. */
  CategoryForm: { categoryId?: string; kind?: Category['kind'] } | undefined;
};

export const categoriesScreens = { Categories: CategoriesScreen, CategoryForm: CategoryFormScreen };
