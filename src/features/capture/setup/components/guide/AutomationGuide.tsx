import { listPaymentWallets } from '@safi/core/ledger';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { usePersonalAccountData } from '@/storage';
import type { AutomationStepId } from '../../guides';
import { useCopyText } from '../../hooks/useCopyText';
import { listTriggerWords } from '../../triggerWords';
import { buildPreviewRows } from './previewRows';
import { SettingsPreview } from './SettingsPreview';
import { StepList } from './StepList';

const TRIGGER_STEP_IDS: AutomationStepId[] = ['chooseMessage', 'chooseSmsTrigger'];

function TriggerWordChips({ words }: { words: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <View className="-mt-1">
      <ChipRow>
        {words.map((word) => (
          <Chip key={word} label={word} icon={Copy} onPress={() => copyText(word)} />
        ))}
      </ChipRow>
      {words.length > 1 && <Text variant="caption">{t('captureSetup.guide.severalWords')}</Text>}
    </View>
  );
}

/** No app can inspect another app's automation, so a step counts as done once the user moves past it. */
export function AutomationGuide({ stepIds, token }: { stepIds: AutomationStepId[]; token?: string }): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo, serverFunctions } = useServices();
  const data = usePersonalAccountData();
  const triggerWords = listTriggerWords(listPaymentWallets(data), data.profile.country, data.ledger.currency);
  const [currentIndex, setCurrentIndex] = useState(0);

  const rowsByStepId = buildPreviewRows(t, {
    triggerWord: triggerWords[0],
    messageVariable: t(
      deviceInfo.platform === 'ios' ? 'captureSetup.labels.shortcutInput' : 'captureSetup.labels.smsText',
    ),
    intakeUrl: serverFunctions.intakeUrl,
    token,
  });
  const steps = stepIds.map((stepId, index) => ({
    title: t(`captureSetup.steps.${stepId}.title`),
    description: t(`captureSetup.steps.${stepId}.description`),
    isDone: index < currentIndex,
    content: (
      <>
        <SettingsPreview rows={rowsByStepId[stepId]} />
        {TRIGGER_STEP_IDS.includes(stepId) && <TriggerWordChips words={triggerWords} />}
      </>
    ),
  }));

  return <StepList steps={steps} currentIndex={currentIndex} onSelect={setCurrentIndex} />;
}
