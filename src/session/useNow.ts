import { getLocalDate, MINUTE_MS, type Instant, type LocalDate } from '@safi/core/calendar';
import { useCallback, useSyncExternalStore } from 'react';

import { useTimeZone } from '@/i18n';
import { useServices } from '@/services/services';
import { subscribeToMinutes } from './subscribeToMinutes';

/** Returns `selectValue(now)`, and renders again when it differs after a minute or a return to the foreground. */
export function useClockValue<Value extends string | number | boolean>(selectValue: (now: Instant) => Value): Value {
  const { clock, appLifecycle } = useServices();
  const subscribeToTicks = useCallback(
    (listener: () => void) => {
      const unsubscribeFromMinutes = subscribeToMinutes(clock.getNow, listener);
      const unsubscribeFromLifecycle = appLifecycle.subscribeToState(listener);
      return () => {
        unsubscribeFromMinutes();
        unsubscribeFromLifecycle();
      };
    },
    [clock, appLifecycle],
  );
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow()));
}

/** Returns the start of the current minute, for rendering. A handler reads `clock.getNow()` instead. */
export function useNow(): Instant {
  return useClockValue((now) => now - (now % MINUTE_MS));
}

/** Returns the current date in the ledger's time zone. */
export function useToday(): LocalDate {
  const timeZone = useTimeZone();
  return useClockValue((now) => getLocalDate(now, timeZone));
}
