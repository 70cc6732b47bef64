import type { AccountData, Category } from '@safi/core/records';
import { listCategories } from '@safi/core/reference';

import { useCategoryOptions, type PickerOption } from '@/components';

/** Offers the categories of `kinds`, and `currentId` whatever its kind. */
export function useCategoryKindOptions(
  data: Pick<AccountData, 'categories'>,
  kinds: readonly (Category['kind'] | undefined)[],
  currentId?: string,
): PickerOption[] {
  const categories = listCategories(data).filter(({ id, kind }) => kinds.includes(kind) || id === currentId);
  return useCategoryOptions(categories, currentId);
}
