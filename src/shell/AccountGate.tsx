import { useState, type ReactNode } from 'react';

import { RestoreScreen, SessionTasks, StorageErrorScreen } from '@/features/account';
import { OnboardingScreen } from '@/features/onboarding';
import { RecordStoreProvider, useOpenRecordStore, useRecordStoreState } from '@/storage';
import { SyncProvider } from '@/sync';
import { AccountApp } from './AccountApp';
import { StandaloneScreen } from './StandaloneScreen';

function OnboardingGate(): ReactNode {
  const isOnboarded = useRecordStoreState(({ data }) => data !== undefined);
  const [isNewAccount] = useState(!isOnboarded);
  if (isOnboarded) return <AccountApp isNewAccount={isNewAccount} />;
  return (
    <StandaloneScreen name="Onboarding">
      <OnboardingScreen />
    </StandaloneScreen>
  );
}

/** Before the first complete pull, missing records mean "not restored yet" and must not start onboarding. */
function RestoreGate(): ReactNode {
  if (useRecordStoreState((state) => state.hasCompletedFirstPull)) return <OnboardingGate />;
  return (
    <StandaloneScreen name="Restore">
      <RestoreScreen />
    </StandaloneScreen>
  );
}

/** Opens the records of `userId`, then leads through restore and onboarding to the app. */
export function AccountGate({ userId }: { userId: string }): ReactNode {
  const result = useOpenRecordStore(userId);
  if (result.status === 'opening') return null;
  if (result.status === 'failed') {
    return (
      <StandaloneScreen name="StorageError">
        <StorageErrorScreen isNewerFormat={result.isNewerFormat} onRetry={result.retryOpen} />
      </StandaloneScreen>
    );
  }
  return (
    <RecordStoreProvider store={result.store}>
      <SyncProvider>
        <SessionTasks />
        <RestoreGate />
      </SyncProvider>
    </RecordStoreProvider>
  );
}
