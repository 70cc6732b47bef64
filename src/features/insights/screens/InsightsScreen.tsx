import { findFirstTransactionDate } from '@safi/core/budgets';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyMessage, Icon, Screen, Text, Touchable } from '@/components';
import { openQuickAdd } from '@/features/quickAdd';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { InsightSections } from '../components/InsightSections';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const hasTransactions = findFirstTransactionDate(useAccountData()) !== undefined;

  return (
    <Screen
      title={t('insights.title')}
      onRefresh={syncNow}
      actions={
        <Touchable className="min-h-11 justify-center" onPress={() => navigation.navigate('Ask')}>
          <View className="flex-row items-center gap-1.5 rounded-full bg-primarySoft px-3.5 py-2">
            <Icon icon={Sparkles} size={15} color="link" />
            <Text variant="label" color="link">
              {t('ask.title')}
            </Text>
          </View>
        </Touchable>
      }
    >
      {hasTransactions ? (
        <InsightSections />
      ) : (
        <EmptyMessage
          icon={ChartPie}
          scene="chart"
          title={t('insights.empty.title')}
          message={t('insights.empty.message')}
          action={{ label: t('insights.empty.action'), onPress: () => openQuickAdd({}) }}
        />
      )}
    </Screen>
  );
}
