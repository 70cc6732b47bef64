import { useState, type ReactNode } from 'react';

import { Button, Notice, Screen, SegmentedControl, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { AutomationGuide } from '../components/guide/AutomationGuide';
import { IntakeCard } from '../components/IntakeCard';
import { NotificationCaptureLink } from '../components/notifications/NotificationCaptureLink';
import { ShortcutGuide } from '../components/ShortcutGuide';
import { SmsGuide } from '../components/sms/SmsGuide';
import { StatusCard } from '../components/StatusCard';
import { hasEditorTriggers, listAutomationSteps, needsConfirmationPerText, type CaptureMethod } from '../guides';
import { useCaptureHealth } from '../hooks/useCaptureHealth';
import { useIntakeToken } from '../hooks/useIntakeToken';
import { useOpenShortcuts } from '../hooks/useOpenShortcuts';
import { useQueueTest } from '../hooks/useQueueTest';

const METHODS: CaptureMethod[] = ['phone', 'url'];

export function CaptureSetupScreen({ navigation }: ScreenProps<'CaptureSetup'>): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo, bankCapture } = useServices();
  const intakeToken = useIntakeToken();
  const sendQueueTest = useQueueTest();
  const openShortcuts = useOpenShortcuts();
  const exitLabel = t(useCaptureHealth() === 'working' ? 'common.actions.done' : 'captureSetup.later');

  const isIos = deviceInfo.platform === 'ios';
  const hasPhoneMethod = isIos || bankCapture.sms !== undefined;
  const canCaptureNotifications = bankCapture.notificationAccess !== undefined || hasEditorTriggers(deviceInfo);
  const [method, setMethod] = useState<CaptureMethod>(hasPhoneMethod ? 'phone' : 'url');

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
      <StatusCard key={method} sendTest={method === 'url' ? intakeToken.sendTest : sendQueueTest} />
      {hasPhoneMethod && (
        <SegmentedControl
          accessibilityLabel={t('captureSetup.methods.label')}
          options={METHODS.map((value) => ({ value, label: t(`captureSetup.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      )}
      {needsConfirmationPerText(deviceInfo) && <Notice tint="amber" message={t('captureSetup.guide.oldIos')} />}
      {method === 'phone' && (isIos ? <ShortcutGuide /> : <SmsGuide />)}
      {method === 'url' && (
        <>
          <IntakeCard {...intakeToken} />
          <AutomationGuide stepIds={listAutomationSteps(deviceInfo, 'url')} token={intakeToken.token} />
        </>
      )}
      {canCaptureNotifications && <NotificationCaptureLink />}
    </Screen>
  );
}
