import { hasPro } from '@safi/core/account';
import { addDays, getInstant, getLocalDate } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';
import { getPurchaseName, listWarranties } from '@safi/core/transactions';

import { createDeepLinkUrl } from '@/navigation/deepLinks';
import type { ScheduledNotification } from '@/services/pushService';
import type { ReminderContext } from './reminder';

const LEAD_DAY_COUNTS = [30, 7, 1];
const REMINDER_TIME = '10:00';

function listLedgerReminders(data: AccountData, { now, t, formatter }: ReminderContext): ScheduledNotification[] {
  const { id: ledgerId, timeZone } = data.ledger;
  return listWarranties(data, getLocalDate(now, timeZone))
    .filter(({ status }) => status !== 'expired')
    .flatMap(({ transaction, endDate }) =>
      LEAD_DAY_COUNTS.map((dayCount): ScheduledNotification => ({
        id: `warranty_${transaction.id}_${dayCount}`,
        channelId: 'reminders',
        title: t('receipts.warranty.reminderTitle', { name: formatter.formatName(getPurchaseName(data, transaction)) }),
        body: t('receipts.warranty.reminderBody', { date: formatter.formatDate(endDate) }),
        url: createDeepLinkUrl({ target: 'warranties', ledgerId }),
        deliverAt: getInstant(addDays(endDate, -dayCount), REMINDER_TIME, timeZone),
      })),
    )
    .filter(({ deliverAt }) => deliverAt > now);
}

export function listWarrantyReminders(context: ReminderContext): ScheduledNotification[] {
  const { data, personalData, now } = context;
  if (!hasPro(personalData, now)) return [];
  const ledgers = data.ledger.isShared ? [personalData, data] : [personalData];
  return ledgers.flatMap((ledgerData) => listLedgerReminders(ledgerData, context));
}
