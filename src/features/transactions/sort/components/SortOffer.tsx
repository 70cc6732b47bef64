import type { DateRange } from '@safi/core/calendar';
import { findSortOffer } from '@safi/core/transactions';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, type ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

/** Links to Sort. Renders nothing while little of the spending is in Other. */
export function SortOffer({ period }: { period: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const offer = useMemo(() => findSortOffer(data, period), [data, period]);
  if (!offer) return null;

  return (
    <RowGroup>
      <ItemRow
        icon={Tags}
        tint="purple"
        title={t('categories.sort.offer')}
        subtitle={t('categories.sort.offerAmount', { amount: formatMoney(offer.amountMinor, data.ledger.currency) })}
        hasChevron
        onPress={() => navigation.navigate('Sort')}
      />
    </RowGroup>
  );
}
