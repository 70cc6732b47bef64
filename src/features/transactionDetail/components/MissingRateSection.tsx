import { getCurrencyLabel } from '@safi/core/reference';
import { canChangeTransaction, findMissingRate } from '@safi/core/transactions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';

import { Notice } from '@/components';
import { RateSheet } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { SectionProps } from './sectionProps';

export function MissingRateSection({ transaction }: SectionProps): ReactNode {
  const { t, language } = useTranslation();
  const data = useAccountData();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const missingRate = findMissingRate(data, transaction);
  if (!missingRate) return null;

  const enterRateAction = { label: t('transactions.detail.enterRate'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <Notice
        tint="amber"
        icon={CircleAlert}
        title={t('transactions.detail.rateMissingTitle')}
        message={t('transactions.detail.rateMissingMessage', {
          asset: getCurrencyLabel(missingRate.asset, language),
          currency: getCurrencyLabel(missingRate.currency, language),
        })}
        action={canChangeTransaction(data, transaction) ? enterRateAction : undefined}
      />
      {isSheetOpen && <RateSheet {...missingRate} date={transaction.localDate} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
