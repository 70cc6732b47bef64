import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import type { LinkDestination } from '@/navigation/deepLinks';
import { navigationRef } from '@/navigation/navigationRef';
import { useRecordStore } from '@/storage';
import type { RecordStore } from '@/storage/recordStore';
import { openQuickAdd, useQuickAddStore } from '../../quickAddStore';
import { usePendingLink } from '../pendingLink';

async function openDestination(store: RecordStore, destination: LinkDestination): Promise<void> {
  if ('quickAdd' in destination) return openQuickAdd(destination.quickAdd);
  // The Quick Add sheet would cover the destination. Its draft is kept.
  useQuickAddStore.setState({ isOpen: false, dictation: undefined });

  const ledger = store.state.getState().data?.ledgers.find(({ id }) => id === destination.ledgerId);
  if (ledger) await store.setActiveLedger(ledger.id);

  const [name, params] = destination.route;
  if (name === 'Tabs') return navigationRef.dispatch(StackActions.popTo(name, params));
  // `navigate` would replace the parameters of an open screen of the same name, such as a form in mid-edit.
  navigationRef.dispatch(params ? StackActions.push(name, params) : CommonActions.navigate(name));
}

export function useOpenPendingLink(isLocked: boolean): void {
  const { t } = useTranslation();
  const store = useRecordStore();
  const destination = usePendingLink((state) => state.destination);

  useEffect(() => {
    if (!destination || isLocked) return;
    usePendingLink.setState({ destination: undefined });
    openDestination(store, destination).catch((error: unknown) => {
      reportError('openLinkDestination', error);
      showToast({ message: t('common.errors.actionFailed'), kind: 'error' });
    });
  }, [store, t, destination, isLocked]);
}
