import { getCategory } from '@safi/core/reference';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Icon, Text, Touchable, type SheetAction } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';

export function CategoryButton({ categoryId, action }: { categoryId: string; action: SheetAction }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const category = formatName(getCategory(usePersonalAccountData(), categoryId));
  return (
    <>
      <Touchable
        accessibilityLabel={t('inbox.category.change', { category })}
        className="-my-[13px] min-h-11 min-w-11 max-w-full flex-row items-center gap-0.5 py-[13px]"
        onPress={action.onPress}
      >
        <Text variant="caption" weight="semibold" color="link" numberOfLines={1} className="shrink">
          {category}
        </Text>
        <Icon icon={ChevronDown} size={14} color="link" strokeWidth={2.4} />
      </Touchable>
      {action.sheet}
    </>
  );
}
