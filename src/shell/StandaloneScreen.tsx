import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { OverlayProvider } from '@/components';
import type { StandaloneScreenName } from '@/navigation/routes';
import { useServices } from '@/services/services';

/** Hosts a screen that comes before the navigator. */
export function StandaloneScreen({ name, children }: PropsWithChildren<{ name: StandaloneScreenName }>): ReactNode {
  const { analytics, systemUi } = useServices();

  useEffect(() => {
    systemUi.hideSplash();
    analytics.trackScreenView(name);
  }, [analytics, systemUi, name]);

  return <OverlayProvider>{children}</OverlayProvider>;
}
