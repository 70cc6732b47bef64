import type { Category } from '@safi/core/records';

import { SortScreen } from '../sort/screens/SortScreen';
import { CategoriesScreen } from './screens/CategoriesScreen';
import { CategoryFormScreen } from './screens/CategoryFormScreen';

export type CategoriesParamList = {
  Categories: undefined;
  Sort: undefined;
  /** `categoryId` edits that category, and `kind` prefills a new one. */
  CategoryForm: { categoryId?: string; kind?: Category['kind'] } | undefined;
};

export const categoriesScreens = { Categories: CategoriesScreen, CategoryForm: CategoryFormScreen, Sort: SortScreen };
