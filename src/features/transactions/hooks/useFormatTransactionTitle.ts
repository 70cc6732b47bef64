import type { AccountData, Draft, Transaction } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';

import { useFormatter, useTranslation } from '@/i18n';

/** Returns a function that titles a payment or an income by its payee, else by its note, else by what it is. */
export function useFormatTransactionTitle(
  data: Pick<AccountData, 'categories'>,
): (transaction: Draft<Transaction>) => string {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  return ({ merchant, note, type, categoryId }) => {
    const kindName = type === 'transfer' ? t('transactions.kinds.transfer') : formatName(getCategory(data, categoryId));
    return merchant ?? (note?.split('\n')[0] || kindName);
  };
}
