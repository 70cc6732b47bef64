import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';
import type { SocialProvider } from '@/services/socialSignIn';

/** Returns the providers that this phone offers, or undefined until they are known. */
export function useSocialProviders(): SocialProvider[] | undefined {
  const { socialSignIn } = useServices();
  const [providers, setProviders] = useState<SocialProvider[]>();

  useEffect(() => {
    socialSignIn.getAvailableProviders().then(setProviders, () => setProviders([]));
  }, [socialSignIn]);

  return providers;
}
