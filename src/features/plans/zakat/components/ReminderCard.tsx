import type { LocalDate } from '@safi/core/calendar';
import { getNextLunarAnniversary, getWorksheet, planUpdateWorksheet } from '@safi/core/wallets';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { DateTimeInput, Notice, RowGroup, SwitchRow } from '@/components';
import { useNotificationPermission } from '@/features/reminders';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useAccountData, useRecordStore } from '@/storage';

export function ReminderCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { links } = useServices();
  const { commitChanges } = useRecordStore();
  const { permission, requestPermission } = useNotificationPermission();
  const today = useToday();
  const { reminderStartDate } = getWorksheet(useAccountData());
  const isEnabled = reminderStartDate !== undefined;

  function saveStartDate(date: LocalDate | undefined): Promise<unknown> {
    return commitChanges((data) => planUpdateWorksheet(data, { reminderStartDate: date }));
  }

  async function toggleReminder(shouldEnable: boolean): Promise<void> {
    await saveStartDate(shouldEnable ? today : undefined);
    if (shouldEnable) await requestPermission();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          tint="green"
          title={t('zakat.reminder.title')}
          subtitle={formatDate(getNextLunarAnniversary(reminderStartDate ?? today, today))}
          value={isEnabled}
          onChange={toggleReminder}
        />
      </RowGroup>
      {isEnabled && (
        <DateTimeInput
          mode="date"
          label={t('zakat.reminder.startDate')}
          value={reminderStartDate}
          maximumDate={today}
          onChange={saveStartDate}
        />
      )}
      {isEnabled && permission === 'denied' && (
        <Notice
          tint="amber"
          message={t('zakat.reminder.denied')}
          action={{ label: t('common.actions.openSettings'), onPress: () => links.openAppSettings() }}
        />
      )}
    </>
  );
}
