import type { InstallmentProgress } from '@safi/core/plans';
import { getCategory } from '@safi/core/reference';
import type { ReactNode } from 'react';

import { AmountText, Card, CategoryAvatar, ItemRow, Span } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { InstallmentTrack } from './InstallmentTrack';

/** One plan of the active ledger. A tap opens its schedule. */
export function InstallmentCard({ progress }: { progress: InstallmentProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const today = useToday();
  const { plan, status, nextInstallment, totalMinor } = progress;

  function renderStatus(): ReactNode {
    if (!nextInstallment) return t(`installments.card.${status === 'active' ? 'completed' : status}`);
    const date = formatDate(nextInstallment.dueDate, 'short');
    if (nextInstallment.dueDate >= today) return t('installments.card.next', { date });
    return (
      <Span color="warning" weight="semibold">
        {t('installments.card.overdue', { date })}
      </Span>
    );
  }

  return (
    <Card className="gap-3" onPress={() => navigation.navigate('InstallmentDetail', { planId: plan.id })}>
      <ItemRow
        isFlush
        leading={<CategoryAvatar category={getCategory(data, plan.categoryId)} />}
        title={plan.name}
        subtitle={renderStatus()}
        trailing={
          <AmountText
            amountMinor={nextInstallment?.amountMinor ?? totalMinor}
            currency={plan.currency}
            hasCurrencyLabel={plan.currency !== data.ledger.currency}
          />
        }
      />
      <InstallmentTrack progress={progress} />
    </Card>
  );
}
