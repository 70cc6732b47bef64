import { getPeriodUnit } from '@safi/core/calendar';
import { getPaySchedule } from '@safi/core/ledger';
import type { ReactNode } from 'react';

import { OverlayProvider } from '@/components';
import { AccountTasks, AppLock, PurchaseProvider, RepairTasks, useLockSetting } from '@/features/account';
import { getFirstRouteName, InboxTasks, IncomingShareTasks, NativeCaptureTasks } from '@/features/capture';
import { DoubleTapGuard } from '@/features/onboarding';
import { RecurringTasks } from '@/features/plans';
import { QuickAddHost, ShortcutTasks } from '@/features/quickAdd';
import { ReceiptTasks } from '@/features/receipts';
import { ReminderTasks } from '@/features/reminders';
import { SharedLedgerTasks } from '@/features/sharedLedger';
import { WidgetTasks } from '@/features/widgets';
import { PeriodUnitContext, TimeZoneContext } from '@/i18n';
import { useRecordStoreState } from '@/storage';
import { NavigationRoot } from './NavigationRoot';
import { StackNavigator } from './StackNavigator';

/** The app of an onboarded account. Each `…Tasks` component runs a feature's work that belongs to no screen. */
export function AccountApp({ isNewAccount }: { isNewAccount: boolean }): ReactNode {
  const timeZone = useRecordStoreState(({ data }) => data?.ledger.timeZone);
  const periodUnit = useRecordStoreState(({ data }) => data && getPeriodUnit(getPaySchedule(data.ledger)));
  const lockSetting = useLockSetting();
  if (!lockSetting) return null;
  const firstRouteName = isNewAccount ? getFirstRouteName() : undefined;
  return (
    <TimeZoneContext value={timeZone}>
      <PeriodUnitContext value={periodUnit}>
        <NavigationRoot firstRouteName={firstRouteName}>
          <AppLock setting={lockSetting}>
            {(isLocked) => (
              <OverlayProvider isHidden={isLocked}>
                <PurchaseProvider>
                  <StackNavigator />
                </PurchaseProvider>
                {firstRouteName === 'CaptureSetup' && <DoubleTapGuard />}
                <QuickAddHost />
                <AccountTasks />
                <RepairTasks />
                <InboxTasks />
                <IncomingShareTasks isLocked={isLocked} />
                <NativeCaptureTasks />
                <RecurringTasks />
                <ReceiptTasks />
                <ReminderTasks />
                <SharedLedgerTasks />
                <WidgetTasks />
                <ShortcutTasks isLocked={isLocked} />
              </OverlayProvider>
            )}
          </AppLock>
        </NavigationRoot>
      </PeriodUnitContext>
    </TimeZoneContext>
  );
}
