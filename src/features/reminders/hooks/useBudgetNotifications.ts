import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useAccountData, usePersonalAccountData } from '@/storage';
import { notifyBudgetChanges } from '../services/budgetNotifications';
import { runNotificationTask } from '../services/runNotificationTask';
import { useNotificationContext } from './useNotificationContext';
import { useNotificationPermission } from './useNotificationPermission';

/** Watches the personal ledger too while a shared one is active, because bank texts post there. */
export function useBudgetNotifications(): void {
  const services = useServices();
  const messageContext = useNotificationContext();
  const data = useAccountData();
  const personalData = usePersonalAccountData();
  const today = useToday();
  const { permission } = useNotificationPermission();

  useEffect(
    () =>
      runNotificationTask(async (signal) => {
        await notifyBudgetChanges(services, personalData, messageContext, signal);
        if (data.ledger.id !== personalData.ledger.id)
          await notifyBudgetChanges(services, data, messageContext, signal);
      }),
    [services, messageContext, data, personalData, today, permission],
  );
}
