import { usePreferences } from '@/preferences';
import { useLock } from './useLock';

/** True when widgets, Siri and notifications must hold no amount. The app lock does not cover them. */
export function useAreExternalAmountsHidden(): boolean {
  const { isEnabled } = useLock();
  return usePreferences(
    ({ areAmountsHidden, areAmountsShownWithLock }) => areAmountsHidden || (isEnabled && !areAmountsShownWithLock),
  );
}
