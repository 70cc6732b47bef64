import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { AutoPostRow } from '@/features/capture';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SettingsGroup } from '../SettingsGroup';

export function CaptureGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <SettingsGroup title={t('settings.capture.title')}>
      <ItemRow
        icon={MessageSquareText}
        tint="green"
        title={t('captureSetup.title')}
        subtitle={t('settings.capture.setupHint')}
        hasChevron
        onPress={() => navigation.navigate('CaptureSetup')}
      />
      <ItemRow
        icon={ScanSearch}
        tint="teal"
        title={t('moneySetup.sources.title')}
        subtitle={t('moneySetup.sources.hint')}
        hasChevron
        onPress={() => navigation.navigate('PastTexts')}
      />
      <AutoPostRow />
      <ItemRow
        icon={GraduationCap}
        tint="purple"
        title={t('inbox.rules.title')}
        subtitle={t('settings.capture.rulesHint')}
        hasChevron
        onPress={() => navigation.navigate('LearnedRules')}
      />
    </SettingsGroup>
  );
}
