import { getLocalTime } from '@safi/core/calendar';
import { getGivenName } from '@safi/core/home';

import { useTranslation } from '../../../i18n';
import { useClockValue } from '../../../session';
import { usePersonalAccountData } from '../../../storage';

function getDayPart(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '17:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function useGreeting(): string {
  const { t } = useTranslation();
  const { profile, ledger } = usePersonalAccountData();
  const dayPart = useClockValue((now) => getDayPart(getLocalTime(now, ledger.timeZone)));
  const greeting = t(`home.greeting.${dayPart}`);
  const name = getGivenName(profile.displayName);
  return name ? t('home.greeting.withName', { greeting, name }) : greeting;
}
