import { calculateYearlySaving } from '@safi/core/account';
import type { BillingPeriod } from '@safi/core/records';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';

import { Button, Card, ItemRow, Notice, StatusPill, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePurchases } from '../hooks/usePurchases';
import { useStoreProducts } from '../hooks/useStoreProducts';
import { isInProgress } from '../services/purchaseController';
import { OutcomeCard } from './OutcomeCard';

/** Offers the other billing period. Draws nothing without the store's prices. */
export function SwitchPeriodCard({ currentPeriod }: { currentPeriod: BillingPeriod }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { products } = useStoreProducts();
  const { operation, outcome, switchProduct } = usePurchases();
  const current = products.find(({ period }) => period === currentPeriod);
  const other = products.find(({ period }) => period !== currentPeriod);

  if (outcome === 'succeeded') return <Notice tint="green" message={t('pro.switchPeriod.done')} />;
  if (!current || !other) return null;

  const savingRatio = other.period === 'yearly' ? calculateYearlySaving(current.priceMicros, other.priceMicros) : 0;
  return (
    <>
      {outcome && <OutcomeCard outcome={outcome} />}
      <Card className="gap-3">
        <ItemRow
          isFlush
          icon={CalendarSync}
          tint="blue"
          title={t(`pro.periods.${other.period}`)}
          subtitle={t(`pro.switchPeriod.price.${other.period}`, { price: other.displayPrice })}
          trailing={
            savingRatio > 0 && (
              <StatusPill label={t('pro.saving', { percent: formatPercent(savingRatio) })} tint="green" />
            )
          }
        />
        <Button
          label={t(`pro.switchPeriod.action.${other.period}`)}
          variant="tonal"
          isBusy={operation === 'switch'}
          isDisabled={isInProgress(outcome)}
          onPress={() => switchProduct(other.id)}
        />
        <Text variant="caption" align="center">
          {t('pro.switchPeriod.terms')}
        </Text>
      </Card>
    </>
  );
}
