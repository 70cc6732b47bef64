import { useEffect } from 'react';

import { useTranslation } from '@/i18n';
import type { PermissionStatus } from '@/services/permission';
import type { PushService } from '@/services/pushService';
import { useServices } from '@/services/services';
import { createAccountStore } from '@/session';
import { runNotificationTask } from '../services/runNotificationTask';

interface NotificationPermission {
  /** Undefined until the channels are configured and the status is read. */
  permission: PermissionStatus | undefined;
  /** Prompts only while the status is `undetermined`. */
  requestPermission: () => Promise<void>;
}

const usePermissionStore = createAccountStore<Pick<NotificationPermission, 'permission'>>(() => ({
  permission: undefined,
}));

async function refreshPermission(push: PushService): Promise<void> {
  usePermissionStore.setState({ permission: await push.getPermission() });
}

/** Names the channels in the app language, and reads the permission again after each prompt or visit to the settings. */
export function useNotificationSetup(): void {
  const { t } = useTranslation();
  const { push, appLifecycle } = useServices();

  useEffect(() => {
    async function configureNotifications(): Promise<void> {
      await push.configureChannels({
        captures: t('reminders.channels.captures'),
        brief: t('reminders.channels.brief'),
        budgets: t('reminders.channels.budgets'),
        reminders: t('reminders.channels.reminders'),
      });
      await refreshPermission(push);
    }
    runNotificationTask(configureNotifications);
    return appLifecycle.subscribeToState((state) => {
      if (state === 'active') runNotificationTask(configureNotifications);
    });
  }, [push, appLifecycle, t]);
}

export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const permission = usePermissionStore((state) => state.permission);

  async function requestPermission(): Promise<void> {
    await push.requestPermission();
    await refreshPermission(push);
  }

  return { permission, requestPermission };
}
