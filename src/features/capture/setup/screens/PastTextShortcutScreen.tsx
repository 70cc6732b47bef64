import type { ReactNode } from 'react';

import { Button, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { AutomationGuide } from '../components/guide/AutomationGuide';
import { PAST_TEXT_STEPS } from '../guides';
import { useOpenShortcuts } from '../hooks/useOpenShortcuts';

export function PastTextShortcutScreen({ navigation }: ScreenProps<'PastTextShortcut'>): ReactNode {
  const { t } = useTranslation();
  const openShortcuts = useOpenShortcuts();
  return (
    <Screen
      title={t('captureSetup.pastTexts.title')}
      hasOfflineBanner={false}
      footer={
        <>
          <Button {...openShortcuts} />
          <Button
            label={t('captureSetup.pastTexts.review')}
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('MoneySetup', { source: { kind: 'shortcut' } })}
          />
        </>
      }
    >
      <Text variant="callout" color="secondary">
        {t('captureSetup.pastTexts.shortcutIntro')}
      </Text>
      <AutomationGuide stepIds={PAST_TEXT_STEPS} />
      <Text variant="caption" className="px-0.5">
        {t('captureSetup.pastTexts.free')}
      </Text>
    </Screen>
  );
}
