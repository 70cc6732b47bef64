import type { ReactNode } from 'react';

import { OverlayProvider } from '../components';
import { AccountTasks } from '../features/account/components/AccountTasks';
import { InboxTasks } from '../features/inbox/components/InboxTasks';
import { IncomingShareTasks } from '../features/incomingShare/components/IncomingShareTasks';
import { AppLock } from '../features/lock/components/AppLock';
import { NativeCaptureTasks } from '../features/nativeCapture/components/NativeCaptureTasks';
import { DoubleTapGuard } from '../features/onboarding/components/DoubleTapGuard';
import { PurchaseProvider } from '../features/pro/components/PurchaseProvider';
import { QuickAddHost } from '../features/quickAdd/components/QuickAddHost';
import { ReceiptTasks } from '../features/receipts/components/ReceiptTasks';
import { RecurringTasks } from '../features/recurring/components/RecurringTasks';
import { ReminderTasks } from '../features/reminders/components/ReminderTasks';
import { SharedLedgerTasks } from '../features/sharedLedger/components/SharedLedgerTasks';
import { ShortcutTasks } from '../features/shortcuts/components/ShortcutTasks';
import { WidgetTasks } from '../features/widgets/components/WidgetTasks';
import { TimeZoneContext } from '../i18n';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { StackNavigator } from '../navigation/StackNavigator';
import { useRecordStoreState } from '../storage';

/** The app of an onboarded account. Each `…Tasks` component runs a feature's work that belongs to no screen. */
export function AccountApp({ isNewAccount }: { isNewAccount: boolean }): ReactNode {
  const timeZone = useRecordStoreState(({ data }) => data?.ledger.timeZone);
  return (
    <TimeZoneContext value={timeZone}>
      <NavigationRoot startsWithCaptureSetup={isNewAccount}>
        <AppLock>
          {(isLocked) => (
            <OverlayProvider isHidden={isLocked}>
              <PurchaseProvider>
                <StackNavigator />
              </PurchaseProvider>
              {isNewAccount && <DoubleTapGuard />}
              <QuickAddHost />
              <AccountTasks />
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
    </TimeZoneContext>
  );
}
