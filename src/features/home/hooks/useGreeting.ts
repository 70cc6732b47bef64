import { getLocalTime } from '@safi/core/calendar';
import { getGivenName } from '@safi/core/home';
import { useWindowDimensions } from 'react-native';

import { useTranslation } from '@/i18n';
import { useClockValue } from '@/session';
import { usePersonalAccountData } from '@/storage';

/** The width that the margins, the streak and the avatar take from the header. */
const HEADER_ACTIONS_WIDTH = 186;
const AVERAGE_CHARACTER_WIDTH = 11;

function getDayPart(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '17:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** Returns a shorter greeting when the one for the time of day would not fit on one line. */
export function useGreeting(): string {
  const { t } = useTranslation();
  const { profile, ledger } = usePersonalAccountData();
  const { width, fontScale } = useWindowDimensions();
  const dayPart = useClockValue((now) => getDayPart(getLocalTime(now, ledger.timeZone)));
  const greeting = t(`home.greeting.${dayPart}`);
  const name = getGivenName(profile.displayName);
  if (!name) return greeting;

  const textWidth = `${greeting}, ${name}`.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  const isTooWide = textWidth > width - HEADER_ACTIONS_WIDTH;
  return t('home.greeting.withName', { greeting: isTooWide ? t('home.greeting.short') : greeting, name });
}
