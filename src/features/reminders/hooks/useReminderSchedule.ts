import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useAccountData, usePersonalAccountData } from '@/storage';
import { REMINDER_SOURCES } from '../services/reminderSources';
import { runNotificationTask } from '../services/runNotificationTask';
import { applySchedule, listReminders } from '../services/scheduler';
import { useNotificationContext } from './useNotificationContext';
import { useNotificationPermission } from './useNotificationPermission';

/** Updates the dated notifications after each change of the records, the preferences, the permission or the date. */
export function useReminderSchedule(): void {
  const { push, clock } = useServices();
  const { permission } = useNotificationPermission();
  const messageContext = useNotificationContext();
  const data = useAccountData();
  const personalData = usePersonalAccountData();
  const today = useToday();

  useEffect(() => {
    if (permission === undefined) return undefined;
    return runNotificationTask(async (signal) => {
      const context = { ...messageContext, data, personalData, now: clock.getNow() };
      await applySchedule(push, permission === 'granted' ? listReminders(REMINDER_SOURCES, context) : [], signal);
    });
  }, [push, clock, permission, messageContext, data, personalData, today]);
}
