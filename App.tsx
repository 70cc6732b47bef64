import type { ReactNode } from 'react';

import { IncomingShareReceiver } from '@/features/capture';
import { DeepLinkListener } from '@/features/quickAdd';
import type { Services } from '@/services/services';
import { AppProviders } from '@/session/AppProviders';
import { SessionProvider } from '@/session/SessionProvider';
import { SessionGate } from '@/shell/SessionGate';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <IncomingShareReceiver />
      <DeepLinkListener />
      <SessionProvider>
        <SessionGate />
      </SessionProvider>
    </AppProviders>
  );
}
