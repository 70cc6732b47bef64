import type { AccountData, Transaction } from '@safi/core/records';

import { useTranslation } from '@/i18n';
import { useFormatTransactionTitle } from '../../hooks/useFormatTransactionTitle';

/** Returns a function that titles a group of Sort by its latest transaction. */
export function useFormatGroupTitle(data: AccountData): (latest: Transaction) => string {
  const { t } = useTranslation();
  const formatTitle = useFormatTransactionTitle(data);
  return (latest) =>
    latest.type === 'expense' && latest.merchant === undefined && !latest.note
      ? t('categories.sort.unnamedPurchases')
      : formatTitle(latest);
}
