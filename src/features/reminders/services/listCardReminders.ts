import { addDays, getInstant, getLocalDate, type LocalDate } from '@safi/core/calendar';
import { listUnpaidCardBills, type CardBill } from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';

import { createDeepLinkUrl } from '@/navigation/deepLinks';
import type { ScheduledNotification } from '@/services/pushService';
import type { MessageContext, ReminderContext } from './reminder';

const REMINDERS = [
  { leadDayCount: 3, titleKey: 'cards.reminder.earlyTitle' },
  { leadDayCount: 0, titleKey: 'cards.reminder.dueTitle' },
] as const;
const REMINDER_TIME = '10:00';

function formatBody(bill: CardBill, dueDate: LocalDate, { t, formatter, areAmountsHidden }: MessageContext): string {
  const date = formatter.formatDate(dueDate);
  if (areAmountsHidden) return t('cards.reminder.hiddenBody', { date });
  const amount = formatter.formatMoney(bill.remainingMinor, bill.wallet.currency);
  if (bill.isEstimate) return t('cards.reminder.estimateBody', { amount, date });
  if (bill.remainingMinimumMinor === 0) return t('cards.reminder.body', { amount, date });
  const minimum = formatter.formatMoney(bill.remainingMinimumMinor, bill.wallet.currency);
  return t('cards.reminder.minimumBody', { amount, minimum, date });
}

function listLedgerReminders(data: AccountData, context: ReminderContext): ScheduledNotification[] {
  const { id: ledgerId, timeZone } = data.ledger;
  return listUnpaidCardBills(data, getLocalDate(context.now, timeZone)).flatMap((bill) =>
    REMINDERS.map(({ leadDayCount, titleKey }): ScheduledNotification => ({
      id: `cardBill_${bill.wallet.id}_${leadDayCount}`,
      channelId: 'reminders',
      title: context.t(titleKey, { name: bill.wallet.name }),
      body: formatBody(bill, bill.dueDate, context),
      url: createDeepLinkUrl({ target: 'wallet', walletId: bill.wallet.id, ledgerId }),
      deliverAt: getInstant(addDays(bill.dueDate, -leadDayCount), REMINDER_TIME, timeZone),
    })),
  );
}

/** The user's own cards keep their reminders while a shared ledger is active. */
export function listCardReminders(context: ReminderContext): ScheduledNotification[] {
  const { data, personalData, now } = context;
  return (data.ledger.isShared ? [personalData, data] : [personalData])
    .flatMap((ledgerData) => listLedgerReminders(ledgerData, context))
    .filter(({ deliverAt }) => deliverAt > now);
}
