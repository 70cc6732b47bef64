import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { SettingsGroup } from '../SettingsGroup';
import { ThemePicker } from '../ThemePicker';

export function AppearanceGroup(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('settings.appearance.title')}>
      <ThemePicker />
    </SettingsGroup>
  );
}
