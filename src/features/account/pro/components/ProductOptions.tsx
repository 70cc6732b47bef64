import { calculateYearlySaving } from '@safi/core/account';
import type { BillingPeriod } from '@safi/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, SelectionMark, StatusPill, Text, Touchable, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { StoreProduct } from '@/services/billing';

interface SelectionProps {
  selectedPeriod: BillingPeriod;
  isDisabled: boolean;
  onSelect: (period: BillingPeriod) => void;
}

interface ProductOptionProps extends SelectionProps {
  product: StoreProduct;
  savingRatio?: number;
}

function ProductOption({
  product,
  savingRatio = 0,
  selectedPeriod,
  isDisabled,
  onSelect,
}: ProductOptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { period, displayPrice, displayPricePerMonth } = product;
  const isSelected = period === selectedPeriod;
  const isStacked = useIsStacked();
  const savingPill = savingRatio > 0 && (
    <StatusPill label={t('pro.saving', { percent: formatPercent(savingRatio) })} tint="green" />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} isDisabled={isDisabled} onPress={() => onSelect(period)}>
      <Card isSelected={isSelected} className="flex-row items-center gap-3">
        <SelectionMark isSelected={isSelected} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="shrink">
            <Text variant="bodyStrong">{t(`pro.periods.${period}`)}</Text>
            <Text variant="caption">
              {displayPricePerMonth ? t('pro.pricePerMonth', { price: displayPricePerMonth }) : t('pro.cancelAnyTime')}
            </Text>
          </View>
          <Text variant="bodyStrong" weight="bold">
            {displayPrice}
          </Text>
          {isStacked && savingPill}
        </View>
      </Card>
      {!isStacked && <View className="absolute -top-3.5 end-3 rounded-full bg-background">{savingPill}</View>}
    </Touchable>
  );
}

export function ProductOptions({ products, ...selection }: SelectionProps & { products: StoreProduct[] }): ReactNode {
  const yearly = products.find(({ period }) => period === 'yearly');
  const monthly = products.find(({ period }) => period === 'monthly');
  const savingRatio = yearly && monthly && calculateYearlySaving(monthly.priceMicros, yearly.priceMicros);
  return (
    <View role="radiogroup" className="mt-2 gap-2.5">
      {yearly && <ProductOption product={yearly} savingRatio={savingRatio} {...selection} />}
      {monthly && <ProductOption product={monthly} {...selection} />}
    </View>
  );
}
