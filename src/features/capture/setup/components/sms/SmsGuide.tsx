import { useState, type ReactNode } from 'react';

import { Button, Text } from '@/components';
import { useCaptureChoices } from '@/features/capture/ingestion/hooks/useCaptureChoices';
import { useNotificationPermission } from '@/features/reminders';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSmsCapture } from '../../hooks/useSmsCapture';
import { StepList, type Step } from '../guide/StepList';
import { BannerStep } from './BannerStep';
import { SmsPermissionStep } from './SmsPermissionStep';

function useSmsSteps(): Step[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCapturing = useSmsCapture().status === 'on';
  const hasBanner = useNotificationPermission().permission === 'granted';
  const { hasReadPastTexts = false } = useCaptureChoices().choices;
  return [
    {
      title: t('captureSetup.sms.step'),
      description: t('captureSetup.sms.description'),
      isDone: isCapturing,
      content: <SmsPermissionStep />,
    },
    {
      title: t('captureSetup.banner.step'),
      description: t('captureSetup.banner.description'),
      isDone: hasBanner,
      content: <BannerStep />,
    },
    {
      title: t('captureSetup.pastTexts.step'),
      description: t('captureSetup.pastTexts.description'),
      isDone: hasReadPastTexts,
      content: (
        <Button
          label={t('captureSetup.pastTexts.open')}
          variant={hasReadPastTexts ? 'outline' : 'primary'}
          size="small"
          onPress={() => navigation.navigate('PastTexts')}
        />
      ),
    },
  ];
}

/** Expands the first unfinished step. A step that the user selects stays expanded until any step changes state. */
export function SmsGuide(): ReactNode {
  const { t } = useTranslation();
  const steps = useSmsSteps();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const [selection, setSelection] = useState<{ index: number; doneCount: number }>();
  const defaultIndex = doneCount === steps.length ? steps.length - 1 : steps.findIndex(({ isDone }) => !isDone);
  return (
    <>
      <StepList
        steps={steps}
        currentIndex={selection?.doneCount === doneCount ? selection.index : defaultIndex}
        onSelect={(index) => setSelection({ index, doneCount })}
      />
      <Text variant="caption" className="px-0.5">
        {t('captureSetup.sms.rcs')}
      </Text>
    </>
  );
}
