import type { ReactNode } from 'react';

import { IncomingShareReceiver } from './src/features/incomingShare/components/IncomingShareReceiver';
import { DeepLinkListener } from './src/features/shortcuts/components/DeepLinkListener';
import type { Services } from './src/services/services';
import { AppProviders } from './src/session/AppProviders';
import { SessionProvider } from './src/session/SessionProvider';
import { SessionGate } from './src/shell/SessionGate';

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
