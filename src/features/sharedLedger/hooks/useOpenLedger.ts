import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecordStore } from '@/storage';

/** Returns a function that activates a shared ledger and shows its Home, or its detail while it has not arrived. */
export function useOpenLedger(): (ledgerId: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setActiveLedger, getLedgerData } = useRecordStore();

  return async (ledgerId) => {
    const data = getLedgerData(ledgerId);
    if (!data) return navigation.replace('SharedLedgerDetail', { ledgerId });
    await setActiveLedger(ledgerId);
    navigation.popTo('Tabs', { screen: 'Home' });
    showToast({ message: t('sharedLedger.switcher.switched', { name: data.ledger.name }) });
  };
}
