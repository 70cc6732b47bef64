import { addDays, getInstant, getLocalDate } from '@safi/core/calendar';
import { getNextLunarAnniversary, getWorksheet } from '@safi/core/wallets';

import { createDeepLinkUrl } from '@/navigation/deepLinks';
import type { ScheduledNotification } from '@/services/pushService';
import type { ReminderContext } from './reminder';

const DELIVERY_TIME = '10:00';

/** Only the personal ledger has a reminder, because zakat is due on one person's wealth. */
export function listZakatReminders({ personalData, now, t }: ReminderContext): ScheduledNotification[] {
  const { reminderStartDate } = getWorksheet(personalData);
  if (reminderStartDate === undefined) return [];
  const { id: ledgerId, timeZone } = personalData.ledger;
  const today = getLocalDate(now, timeZone);
  const minDate = now < getInstant(today, DELIVERY_TIME, timeZone) ? today : addDays(today, 1);
  return [
    {
      id: 'zakat',
      channelId: 'reminders',
      title: t('zakat.reminder.notificationTitle'),
      body: t('zakat.reminder.notificationBody'),
      url: createDeepLinkUrl({ target: 'zakat', ledgerId }),
      deliverAt: getInstant(getNextLunarAnniversary(reminderStartDate, minDate), DELIVERY_TIME, timeZone),
    },
  ];
}
