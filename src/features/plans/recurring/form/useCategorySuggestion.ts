import { suggestCategoryId } from '@safi/core/transactions';
import { useEffect } from 'react';

import { useAccountData } from '@/storage';
import { DEFAULT_CATEGORY_IDS, type RuleForm } from './ruleForm';

/** Sets the category after a change of kind and, while `followsName` is true, after a change of name. */
export function useCategorySuggestion({ subscribe, setValue }: RuleForm, followsName: boolean): void {
  const data = useAccountData();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name: fieldName, values: { kind, name } }) => {
          if (fieldName !== 'kind' && !(fieldName === 'name' && followsName)) return;
          const suggestedId = suggestCategoryId(data, kind, name);
          const isRecognized = suggestedId !== suggestCategoryId(data, kind, '');
          setValue('categoryId', isRecognized ? suggestedId : DEFAULT_CATEGORY_IDS[kind]);
        },
      }),
    [data, followsName, setValue, subscribe],
  );
}
