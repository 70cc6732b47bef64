import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';

import { DateTimeInput, Notice, RowGroup, SectionHeader, showToast, SwitchRow } from '@/components';
import { reportError } from '@/diagnostics';
import { useSaveProfile } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useAccountData } from '@/storage';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** A group of Settings, with its header. Each part is a direct child of the parent's column. */
export function BriefSettings(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const saveProfile = useSaveProfile();
  const { isBriefEnabled, briefTime } = useAccountData().profile;
  const { permission, requestPermission } = useNotificationPermission();

  async function setBriefEnabled(isEnabled: boolean): Promise<void> {
    await saveProfile({ isBriefEnabled: isEnabled });
    if (isEnabled) await requestPermission();
  }

  function setBriefTime(time: string): void {
    saveProfile({ briefTime: time }).catch((error: unknown) => {
      reportError('saveBriefTime', error);
      showToast({ message: t('common.errors.actionFailed'), kind: 'error' });
    });
  }

  return (
    <>
      <SectionHeader title={t('reminders.settings.title')} />
      <RowGroup>
        <SwitchRow
          icon={Sunrise}
          tint="amber"
          title={t('reminders.settings.brief')}
          subtitle={t('reminders.settings.briefHint')}
          value={isBriefEnabled}
          onChange={setBriefEnabled}
        />
        {isBriefEnabled && (
          <DateTimeInput
            mode="time"
            label={t('reminders.settings.time')}
            value={briefTime}
            onChange={setBriefTime}
            isRow
          />
        )}
      </RowGroup>
      {permission === 'undetermined' && (
        <Notice
          tint="blue"
          icon={BellRing}
          message={t('reminders.settings.undetermined')}
          action={{ label: t('reminders.settings.allow'), onPress: requestPermission }}
        />
      )}
      {permission === 'denied' && (
        <Notice
          icon={BellOff}
          message={t('reminders.settings.denied')}
          action={{ label: t('common.actions.openSettings'), onPress: links.openAppSettings }}
        />
      )}
    </>
  );
}
