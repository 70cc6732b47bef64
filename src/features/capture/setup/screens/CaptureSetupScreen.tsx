import { useState, type ReactNode } from 'react';

import { Button, Notice, RowGroup, Screen, SegmentedControl, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { usePersonalAccountData } from '@/storage';
import { AutomationGuide } from '../components/guide/AutomationGuide';
import { IntakeCard } from '../components/IntakeCard';
import { NotificationCaptureLink } from '../components/notifications/NotificationCaptureLink';
import { PastTextShortcutRow } from '../components/pastTexts/PastTextShortcutRow';
import { ShortcutGuide } from '../components/ShortcutGuide';
import { SmsGuide } from '../components/sms/SmsGuide';
import { StatusCard } from '../components/StatusCard';
import {
  hasEditorTriggers,
  hasFindMessages,
  isBankPushCountry,
  listAutomationSteps,
  listCaptureMethods,
  needsConfirmationPerText,
} from '../guides';
import { useCaptureHealth } from '../hooks/useCaptureHealth';
import { useIntakeToken } from '../hooks/useIntakeToken';
import { useOpenShortcuts } from '../hooks/useOpenShortcuts';
import { useQueueTest } from '../hooks/useQueueTest';

export function CaptureSetupScreen({ navigation }: ScreenProps<'CaptureSetup'>): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo, bankCapture } = useServices();
  const intakeToken = useIntakeToken();
  const sendQueueTest = useQueueTest();
  const openShortcuts = useOpenShortcuts();
  const { country } = usePersonalAccountData().profile;
  const health = useCaptureHealth();
  const exitLabel = t(health === 'working' ? 'common.actions.done' : 'captureSetup.later');

  const isIos = deviceInfo.platform === 'ios';
  const methods = listCaptureMethods(deviceInfo, country, bankCapture.sms !== undefined);
  const canCaptureNotifications = bankCapture.notificationAccess !== undefined || hasEditorTriggers(deviceInfo);
  const areNotificationsFirst = canCaptureNotifications && !isIos && isBankPushCountry(country);
  const [method, setMethod] = useState(methods[0]);

  return (
    <Screen
      title={t('captureSetup.title')}
      hasOfflineBanner={false}
      footer={
        <>
          {isIos && <Button {...openShortcuts} />}
          <Button label={exitLabel} variant="plain" size="small" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Text variant="callout" color="secondary">
        {t('captureSetup.intro')}
      </Text>
      <StatusCard
        key={method}
        sendTest={method === 'url' ? intakeToken.sendTest : sendQueueTest}
        needsAutomation={isIos || method === 'url'}
      />
      {health === 'emptyRun' && (
        <Notice
          tint="amber"
          title={t('captureSetup.hints.emptyRun.title')}
          message={t('captureSetup.hints.emptyRun.message')}
        />
      )}
      {areNotificationsFirst && <NotificationCaptureLink isRecommended />}
      {methods.length > 1 && (
        <SegmentedControl
          accessibilityLabel={t('captureSetup.methods.label')}
          options={methods.map((value) => ({ value, label: t(`captureSetup.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      )}
      {needsConfirmationPerText(deviceInfo) && <Notice tint="amber" message={t('captureSetup.guide.oldIos')} />}
      {method === 'phone' && (isIos ? <ShortcutGuide /> : <SmsGuide />)}
      {method === 'applePay' && (
        <>
          <AutomationGuide stepIds={listAutomationSteps(deviceInfo, 'applePay')} />
          <Text variant="caption" className="px-0.5">
            {t('captureSetup.applePay')}
          </Text>
        </>
      )}
      {method === 'url' && (
        <>
          <IntakeCard {...intakeToken} />
          <AutomationGuide stepIds={listAutomationSteps(deviceInfo, 'url')} token={intakeToken.token} />
        </>
      )}
      {hasFindMessages(deviceInfo) && (
        <RowGroup>
          <PastTextShortcutRow />
        </RowGroup>
      )}
      {canCaptureNotifications && !areNotificationsFirst && <NotificationCaptureLink />}
    </Screen>
  );
}
