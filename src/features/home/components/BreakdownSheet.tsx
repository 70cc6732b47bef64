import type { HomeFigures } from '@safi/core/home';
import type { ReactNode } from 'react';

import { Button, Card, Sheet } from '@/components';
import { SafeToSpendBreakdown } from '@/features/budgets';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

interface BreakdownSheetProps {
  figures: HomeFigures;
  onEditTarget: () => void;
  onClose: () => void;
}

export function BreakdownSheet({ figures, onEditTarget, onClose }: BreakdownSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const data = useAccountData();
  const { currency } = data.ledger;
  const { safeToSpend } = figures;

  return (
    <Sheet
      isOpen
      title={t('home.breakdown.title')}
      subtitle={t('home.breakdown.subtitle', { date: formatDate(safeToSpend.period.endDate) })}
      onClose={onClose}
      footer={<Button variant="tonal" label={t('home.breakdown.editTarget')} onPress={onEditTarget} />}
    >
      <Card>
        <SafeToSpendBreakdown safeToSpend={safeToSpend} currency={currency} />
      </Card>
    </Sheet>
  );
}
