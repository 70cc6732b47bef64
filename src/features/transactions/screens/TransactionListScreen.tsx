import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { TransactionBrowser } from '../components/list/TransactionBrowser';

export function TransactionListScreen({ route }: ScreenProps<'TransactionList'>): ReactNode {
  const { t } = useTranslation();
  const { title = t('transactions.title'), ...filter } = route.params;
  // Navigating to the open screen replaces its params, and the key then resets the filter.
  return (
    <TransactionBrowser key={JSON.stringify(filter)} title={title} initialFilter={filter} defaultPreset="allTime" />
  );
}
