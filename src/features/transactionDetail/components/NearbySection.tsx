import type { ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useComparePricesAction, useNearbyAtmsAction } from '@/features/places';
import { useTranslation } from '@/i18n';
import type { SectionProps } from './sectionProps';

export function NearbySection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const atmsAction = useNearbyAtmsAction(transaction);
  const pricesAction = useComparePricesAction(transaction.categoryId);
  const action = atmsAction ?? pricesAction;
  if (!action) return null;
  return (
    <>
      <RowGroup>
        <ItemRow
          icon={action.icon}
          tint="teal"
          title={action.label}
          subtitle={t(atmsAction ? 'atms.hint' : 'prices.hint')}
          hasChevron
          onPress={action.onPress}
        />
      </RowGroup>
      {atmsAction?.sheet}
    </>
  );
}
