import type { ReactNode } from 'react';

import { useBudgetNotifications } from '../hooks/useBudgetNotifications';
import { useNotificationSetup } from '../hooks/useNotificationPermission';
import { useReminderSchedule } from '../hooks/useReminderSchedule';

export function ReminderTasks(): ReactNode {
  useNotificationSetup();
  useReminderSchedule();
  useBudgetNotifications();
  return null;
}
