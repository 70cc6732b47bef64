import type { Ledger } from '@safi/core/records';

import { useTranslation } from '@/i18n';

export function useLedgerName(): (ledger: Ledger) => string {
  const { t } = useTranslation();
  return ({ isShared, name }) => (isShared ? name : t('sharedLedger.personal'));
}
