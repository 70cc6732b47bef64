import type { PropsWithChildren, ReactNode } from 'react';

import { ScreenBannerContext } from '@/components/layout/Screen';
import { navigationRef } from '@/navigation/navigationRef';
import { useRecordStoreState } from '@/storage';
import { LedgerSwitcher } from './LedgerSwitcher';

const SWITCHER = <LedgerSwitcher onManage={() => navigationRef.navigate('SharedLedgers')} />;

/** Puts the switcher under a tab's header. A switch remounts the tab, whose filters hold ids of one ledger. */
export function LedgerTabLayout({ children }: PropsWithChildren): ReactNode {
  const ledgerId = useRecordStoreState(({ data }) => data?.ledger.id);
  const hasSharedLedger = useRecordStoreState(({ data }) => data?.ledgers.some(({ isShared }) => isShared));
  return (
    <ScreenBannerContext key={ledgerId} value={hasSharedLedger && SWITCHER}>
      {children}
    </ScreenBannerContext>
  );
}
