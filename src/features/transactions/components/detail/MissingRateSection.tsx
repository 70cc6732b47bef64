import { getCurrencyLabel } from '@safi/core/countries';
import { findMissingRate } from '@safi/core/transactions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Notice } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useAccountData } from '../../../../storage';
import type { SectionProps } from './sectionProps';

export function MissingRateSection({ transaction }: SectionProps): ReactNode {
  const { t, language } = useTranslation();
  const navigation = useAppNavigation();
  const missingRate = findMissingRate(useAccountData(), transaction);
  if (!missingRate) return null;
  return (
    <Notice
      tint="amber"
      icon={CircleAlert}
      title={t('transactions.detail.rateMissingTitle')}
      message={t('transactions.detail.rateMissingMessage', {
        asset: getCurrencyLabel(missingRate.asset, language),
        currency: getCurrencyLabel(missingRate.currency, language),
      })}
      action={{
        label: t('transactions.detail.enterRate'),
        onPress: () => navigation.navigate('TransactionForm', { transactionId: transaction.id }),
      }}
    />
  );
}
