import type { CategoryProgress } from '@safi/core/budgets';
import { getCategory } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryAvatar, Icon, ItemRow, ProgressBar, Text, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { BUDGET_STATE_STYLES } from '../budgetStateStyles';

interface CategoryBudgetRowProps {
  budget: CategoryProgress;
  /** Undefined for a period that has ended. */
  paceRatio: number | undefined;
  onPress: () => void;
}

export function CategoryBudgetRow({ budget, paceRatio, onPress }: CategoryBudgetRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatName, formatPercent } = useFormatter();
  const isNarrow = useIsStacked(375);
  const data = useAccountData();
  const { currency } = data.ledger;
  const { state, remainingMinor, spentRatio } = budget;
  const category = getCategory(data, budget.categoryId);
  const { tint, color, icon } = BUDGET_STATE_STYLES[state];

  function formatStatus(): string {
    if (remainingMinor === 0) return t('budgets.categories.exhausted');
    const amount = formatAmount(remainingMinor, currency, { sign: 'never' });
    if (paceRatio === undefined && state !== 'over') return t('budgets.categories.unspent', { amount });
    return t(`budgets.categories.${state}`, { amount });
  }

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
          {t('budgets.categories.spentOfLimit', {
            spent: formatAmount(budget.spentMinor, currency),
            limit: formatAmount(budget.limitMinor, currency),
          })}
        </Text>
        {isNarrow && statusLabel}
      </View>
    </ItemRow>
  );
}
