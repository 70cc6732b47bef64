import type { ReactNode } from 'react';

import { SignInScreen } from '@/features/account';
import { useSession } from '@/session';
import { AccountGate } from './AccountGate';
import { StandaloneScreen } from './StandaloneScreen';

export function SessionGate(): ReactNode {
  const { user } = useSession();
  // The key discards every piece of component state when the account changes.
  if (user) return <AccountGate key={user.id} userId={user.id} />;
  return (
    <StandaloneScreen name="SignIn">
      <SignInScreen />
    </StandaloneScreen>
  );
}
