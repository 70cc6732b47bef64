import { categorySchema, type AccountData } from '@safi/core/records';
import { findDuplicateCategory, type CategoryInput } from '@safi/core/transactions';
import { z } from 'zod';

import { toErrorMessage } from '@/components';

export const MAX_CATEGORY_NAME_LENGTH = 40;

export function createCategoryFormSchema(data: AccountData): z.ZodType<CategoryInput, CategoryInput> {
  const nameSchema = z.string().trim().min(1, toErrorMessage('categories.errors.name')).max(MAX_CATEGORY_NAME_LENGTH);
  return categorySchema
    .pick({ id: true, icon: true, tint: true, kind: true })
    .extend({ name: nameSchema })
    .superRefine((input, context) => {
      const duplicate = findDuplicateCategory(data, input);
      if (!duplicate) return;
      const message = toErrorMessage(`categories.errors.${duplicate.archived ? 'archivedDuplicate' : 'duplicate'}`);
      context.addIssue({ code: 'custom', path: ['name'], message });
    });
}
