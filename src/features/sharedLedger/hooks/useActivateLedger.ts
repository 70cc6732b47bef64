import type { Ledger } from '@safi/core/records';

import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData, useRecordStore } from '@/storage';

/** Returns a function to call before opening a screen that shows only the active ledger. */
export function useActivateLedger({ id, name }: Ledger): () => Promise<void> {
  const { t } = useTranslation();
  const { setActiveLedger } = useRecordStore();
  const isActive = useAccountData().ledger.id === id;

  return async () => {
    if (isActive) return;
    await setActiveLedger(id);
    showToast({ message: t('sharedLedger.switcher.switched', { name }), kind: 'info' });
  };
}
