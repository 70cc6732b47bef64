import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function DiagnosticsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ItemRow
      icon={Stethoscope}
      tint="teal"
      title={t('settings.diagnostics.title')}
      subtitle={t('settings.diagnostics.hint')}
      hasChevron
      onPress={() => navigation.navigate('Diagnostics')}
    />
  );
}
