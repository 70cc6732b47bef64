import Briefcase from 'lucide-react-native/icons/briefcase';
import Landmark from 'lucide-react-native/icons/landmark';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, Notice, RowGroup } from '@/components';
import {
  DEFAULT_MONTH_COUNT,
  FindTextsButton,
  PasteForm,
  useCountryBankPatterns,
  type SetupSource,
} from '@/features/capture';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { StepScreen } from './StepScreen';

const FINDINGS = [
  { key: 'accounts', icon: Landmark, tint: 'blue' },
  { key: 'salary', icon: Briefcase, tint: 'green' },
  { key: 'bills', icon: Repeat, tint: 'purple' },
  { key: 'target', icon: Target, tint: 'amber' },
] as const;

interface StartStepProps {
  country: string;
  onSelect: (source: SetupSource) => void;
  onImport: () => Promise<void>;
  onType: () => void;
}

export function StartStep({ country, onSelect, onImport, onType }: StartStepProps): ReactNode {
  const { t } = useTranslation();
  const { sms } = useServices().bankCapture;
  const [isPasting, setIsPasting] = useState(false);
  // Fetches the patterns while the user reads this step.
  useCountryBankPatterns(country);

  function submitPaste(text: string): void {
    setIsPasting(false);
    onSelect({ kind: 'paste', text });
  }

  const footer = (
    <>
      {sms ? (
        <FindTextsButton onAllowed={() => onSelect({ kind: 'inbox', monthCount: DEFAULT_MONTH_COUNT })} />
      ) : (
        <Button label={t('moneySetup.sources.find')} onPress={() => setIsPasting(true)} />
      )}
      <Button label={t('onboarding.start.statement')} variant="tonal" onPress={onImport} />
      <Button label={t('onboarding.start.type')} variant="plain" size="small" onPress={onType} />
    </>
  );

  return (
    <StepScreen step="start" footer={footer}>
      <RowGroup>
        {FINDINGS.map(({ key, icon, tint }) => (
          <ItemRow
            key={key}
            icon={icon}
            tint={tint}
            title={t(`onboarding.start.${key}`)}
            subtitle={t(`onboarding.start.${key}Hint`)}
          />
        ))}
      </RowGroup>
      <Notice icon={ShieldCheck} tint="green" message={t('moneySetup.reading.message')} />
      {isPasting && (
        <PasteForm
          subtitle={t('moneySetup.sources.pasteSubtitle')}
          onSubmit={submitPaste}
          onClose={() => setIsPasting(false)}
        />
      )}
    </StepScreen>
  );
}
