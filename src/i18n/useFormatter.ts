import { createContext, useContext, useMemo } from 'react';

import { usePreferences } from '@/preferences';
import { useServices } from '@/services/services';
import { createFormatter, type Formatter } from './formatter';

/** The time zone in which dates are shown. Without a provider it is the device's. */
export const TimeZoneContext = createContext<string | undefined>(undefined);

export function useTimeZone(): string {
  const { deviceInfo } = useServices();
  const providedTimeZone = useContext(TimeZoneContext);
  return useMemo(() => providedTimeZone ?? deviceInfo.getTimeZone(), [providedTimeZone, deviceInfo]);
}

export function useFormatter(): Formatter {
  const { clock } = useServices();
  const { language, areAmountsHidden } = usePreferences();
  const timeZone = useTimeZone();
  return useMemo(
    () => createFormatter({ language, areAmountsHidden, timeZone, getNow: clock.getNow }),
    [language, areAmountsHidden, timeZone, clock],
  );
}
