import type { GoalProgress } from '@safi/core/plans';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { AmountText, Card, CategoryAvatar, ItemRow, Span, StatusPill, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ProgressFooter, useFormatDueMonth } from '@/shared';

export function GoalCard({ progress }: { progress: GoalProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const formatDueMonth = useFormatDueMonth();
  const navigation = useAppNavigation();
  const { goal, status, savedMinor, remainingMinor, monthlyMinor, ratio, isSpent } = progress;
  const { currency, dueDate } = goal;

  function renderSubtitle(): ReactNode {
    if (status === 'reached') return undefined;
    if (dueDate === undefined) return t('goals.card.remaining', { amount: formatAmount(remainingMinor, currency) });
    if (monthlyMinor !== undefined)
      return t('goals.card.monthly', { amount: formatAmount(monthlyMinor, currency), month: formatDueMonth(dueDate) });
    return <Span color="warning">{t('plans.wasDue', { date: formatDate(dueDate) })}</Span>;
  }

  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}>
      <ItemRow
        isFlush
        leading={<CategoryAvatar category={goal} />}
        title={goal.name}
        subtitle={renderSubtitle()}
        trailing={status === 'reached' && <StatusPill icon={Check} tint="green" label={t('goals.reached')} />}
      />
      <ProgressFooter ratio={ratio} tint={goal.tint} totalMinor={goal.targetMinor} currency={currency}>
        {isSpent ? (
          <Text variant="label">{t('goals.spent')}</Text>
        ) : (
          <AmountText amountMinor={savedMinor} currency={currency} fraction="auto" />
        )}
      </ProgressFooter>
    </Card>
  );
}
