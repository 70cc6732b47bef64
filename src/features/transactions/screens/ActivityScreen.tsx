import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { TransactionBrowser } from '../components/list/TransactionBrowser';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { ledger } = useAccountData();
  // The key resets the filter, whose wallet and category belong to one ledger.
  return <TransactionBrowser key={ledger.id} title={t('common.tabs.activity')} defaultPreset="thisMonth" />;
}
