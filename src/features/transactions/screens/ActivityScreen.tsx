import type { ReactNode } from 'react';

import { useTranslation } from '../../../i18n';
import { TransactionBrowser } from '../components/list/TransactionBrowser';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  return <TransactionBrowser title={t('common.tabs.activity')} defaultPreset="thisMonth" />;
}
