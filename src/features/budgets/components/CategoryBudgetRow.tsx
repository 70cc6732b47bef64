import type { CategoryProgress } from '@safi/core/budgets';
import { getCategory } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryAvatar, Icon, ItemRow, ProgressBar, Text, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { BUDGET_STATE_STYLES } from '@/shared';
import { useAccountData } from '@/storage';

interface CategoryBudgetRowProps {
  budget: CategoryProgress;
  paceRatio: number | undefined;
  hasEnded: boolean;
  onPress: () => void;
}

export function CategoryBudgetRow({ budget, paceRatio, hasEnded, onPress }: CategoryBudgetRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDetails, formatName, formatPercent } = useFormatter();
  const isNarrow = useIsStacked(375);
  const data = useAccountData();
  const { currency } = data.ledger;
  const { state, remainingMinor, carriedMinor, spentRatio } = budget;
  const category = getCategory(data, budget.categoryId);
  const { tint, color, icon } = BUDGET_STATE_STYLES[state];

  function formatStatus(): string {
    if (remainingMinor === 0) return t('budgets.categories.exhausted');
    const amount = formatAmount(remainingMinor, currency, { sign: 'never' });
    if (hasEnded && state !== 'over') return t('budgets.categories.unspent', { amount });
    return t(`budgets.categories.${state}`, { amount });
  }

  const carriedLabel = t(carriedMinor > 0 ? 'budgets.categories.carriedOver' : 'budgets.categories.overspentBefore', {
    amount: formatAmount(carriedMinor, currency, { sign: 'never' }),
  });
  const statusLabel = (
    <View className="flex-row items-center gap-1">
      {state !== 'ok' && <Icon icon={icon} size={14} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {formatStatus()}
      </Text>
    </View>
  );

  return (
    <ItemRow
      leading={<CategoryAvatar category={category} />}
      title={formatName(category)}
      onPress={onPress}
      trailing={!isNarrow && statusLabel}
    >
      <ProgressBar
        ratio={spentRatio}
        paceRatio={paceRatio}
        tint={tint}
        accessibilityLabel={formatPercent(spentRatio)}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption">
          {formatDetails(
            t('budgets.categories.spentOfLimit', {
              spent: formatAmount(budget.spentMinor, currency),
              limit: formatAmount(budget.limitMinor, currency),
            }),
            carriedMinor !== 0 && carriedLabel,
          )}
        </Text>
        {isNarrow && statusLabel}
      </View>
    </ItemRow>
  );
}
