import type { RepeatingPayment } from '@safi/core/plans';
import { getCategory } from '@safi/core/reference';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, CategoryAvatar, ItemRow, StatusPill, Text, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

export function SubscriptionRow({ subscription }: { subscription: RepeatingPayment }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const isStacked = useIsStacked();
  const { id, merchant, categoryId, status, amountMinor, currency, charges } = subscription;
  const isActive = status === 'active';

  return (
    <ItemRow
      leading={<CategoryAvatar category={getCategory(data, categoryId)} />}
      title={merchant}
      subtitle={
        isActive
          ? t('recurring.subscriptions.nextOn', { date: formatDate(subscription.nextChargeDate, 'short') })
          : t('recurring.subscriptions.lastOn', { date: formatDate(charges[0].localDate, 'short') })
      }
      trailing={
        <View className={isStacked ? 'items-start' : 'items-end'}>
          <AmountText
            amountMinor={amountMinor}
            currency={currency}
            color={isActive ? 'foreground' : 'secondary'}
            hasCurrencyLabel={currency !== data.ledger.currency}
          />
          {isActive && (
            <Text variant="caption">
              {t('recurring.subscriptions.yearlyCost', {
                amount: formatAmount(subscription.yearlyCostMinor, currency),
              })}
            </Text>
          )}
        </View>
      }
      onPress={() => navigation.navigate('SubscriptionDetail', { subscriptionId: id })}
    >
      {isActive && subscription.hasPriceRise && (
        <View className="flex-row">
          <StatusPill
            tint="amber"
            icon={TrendingUp}
            label={t('recurring.subscriptions.priceRise', {
              amount: formatAmount(subscription.previousAmountMinor, currency),
            })}
          />
        </View>
      )}
    </ItemRow>
  );
}
