import BellRing from 'lucide-react-native/icons/bell-ring';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { Button, ItemRow, Notice, RowGroup } from '@/components';
import { useNotificationPermission } from '@/features/reminders';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { hasEditorTriggers, listAutomationSteps } from '../guides';
import { useOpenSettings } from '../hooks/useOpenSettings';
import { AutomationGuide } from './guide/AutomationGuide';

/** The on-phone method of an iPhone: an automation that runs the "Save bank text" intent. */
export function ShortcutGuide(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo, links, bankCapture } = useServices();
  const { shortcutUrl } = bankCapture;
  const openSettings = useOpenSettings();
  const { permission, requestPermission } = useNotificationPermission();
  return (
    <>
      {shortcutUrl !== undefined && hasEditorTriggers(deviceInfo) && (
        <Button
          label={t('captureSetup.guide.addShortcut')}
          icon={Download}
          variant="outline"
          onPress={() => links.openUrl(shortcutUrl)}
        />
      )}
      <AutomationGuide stepIds={listAutomationSteps(deviceInfo, 'phone')} />
      {permission === 'undetermined' && (
        <RowGroup>
          <ItemRow
            icon={BellRing}
            tint="blue"
            title={t('captureSetup.banner.step')}
            subtitle={t('captureSetup.banner.optional')}
            control={
              <Button label={t('captureSetup.banner.allow')} variant="tonal" size="small" onPress={requestPermission} />
            }
          />
        </RowGroup>
      )}
      {permission === 'denied' && <Notice message={t('captureSetup.banner.denied')} action={openSettings} />}
    </>
  );
}
