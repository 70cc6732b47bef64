import { categorySchema, type Category } from '@safi/core/records';

import type { PickerOption } from '@/components';
import { useTranslation } from '@/i18n';

export function useKindOptions(): PickerOption<Category['kind']>[] {
  const { t } = useTranslation();
  return categorySchema.shape.kind.options.map((value) => ({ value, label: t(`categories.kinds.${value}`) }));
}
