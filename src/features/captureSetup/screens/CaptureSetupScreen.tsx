import { useState, type ReactNode } from 'react';

import { Button, Notice, Screen, SegmentedControl, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { AutomationGuide } from '../components/guide/AutomationGuide';
import { IntakeCard } from '../components/IntakeCard';
import { StatusCard } from '../components/StatusCard';
import { listAutomationSteps, needsConfirmationPerText, type CaptureMethod } from '../guides';
import { useIntakeToken } from '../hooks/useIntakeToken';
import { useOpenShortcuts } from '../hooks/useOpenShortcuts';

export function CaptureSetupScreen({ navigation }: ScreenProps<'CaptureSetup'>): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const intakeToken = useIntakeToken();
  const openShortcuts = useOpenShortcuts();
  const [method, setMethod] = useState<CaptureMethod>('url');

  return (
    <Screen
      title={t('captureSetup.title')}
      hasOfflineBanner={false}
      footer={
        <>
          {deviceInfo.platform === 'ios' && <Button {...openShortcuts} />}
          <Button label={t('captureSetup.later')} variant="plain" size="small" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Text variant="callout" color="secondary">
        {t('captureSetup.intro')}
      </Text>
      <StatusCard sendTest={intakeToken.sendTest} />
      <SegmentedControl
        accessibilityLabel={t('captureSetup.methods.label')}
        options={[{ value: 'url', label: t('captureSetup.methods.url') }]}
        value={method}
        onChange={setMethod}
      />
      {needsConfirmationPerText(deviceInfo) && <Notice tint="amber" message={t('captureSetup.guide.oldIos')} />}
      <IntakeCard {...intakeToken} />
      <AutomationGuide stepIds={listAutomationSteps(deviceInfo, method)} token={intakeToken.token} />
    </Screen>
  );
}
