import type { BudgetOverview } from '@safi/core/budgets';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, GradientCard, Icon, ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { SetTargetPrompt } from './SetTargetPrompt';

interface TargetCardProps {
  overview: BudgetOverview;
  currency: string;
  onPress: (() => void) | undefined;
}

/** The monthly target, and how much of it the category limits take. */
export function TargetCard({ overview, currency, onPress }: TargetCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { target, categoryLimitTotalMinor } = overview;
  const allocatedRatio = target ? categoryLimitTotalMinor / target.limitMinor : 0;
  const allocation = t(allocatedRatio > 1 ? 'budgets.editor.overAllocated' : 'budgets.editor.allocated', {
    amount: formatMoney(categoryLimitTotalMinor, currency),
  });

  return (
    <GradientCard onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <Text color="onPrimary">{t('budgets.target')}</Text>
        {onPress && <Icon icon={Pencil} size={18} color="onPrimary" />}
      </View>
      {target ? (
        <View className="gap-2">
          <AmountText
            amountMinor={target.limitMinor}
            currency={currency}
            size="large"
            color="onPrimary"
            hasCurrencyLabel
          />
          <ProgressBar ratio={allocatedRatio} tint="onPrimary" accessibilityLabel={t('budgets.editor.categories')} />
          <Text variant="label" color="onPrimary">
            {allocation}
          </Text>
        </View>
      ) : (
        <SetTargetPrompt />
      )}
    </GradientCard>
  );
}
