import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SettingsGroup } from '../SettingsGroup';

export function HomeGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <SettingsGroup title={t('settings.home.title')}>
      <ItemRow
        icon={Pin}
        tint="blue"
        title={t('home.tools.pinned')}
        subtitle={t('settings.home.pinnedHint')}
        hasChevron
        onPress={() => navigation.navigate('PinnedTools')}
      />
      <ItemRow
        icon={LayoutDashboard}
        tint="purple"
        title={t('widgets.title')}
        subtitle={t('widgets.settingsHint')}
        hasChevron
        onPress={() => navigation.navigate('Widgets')}
      />
    </SettingsGroup>
  );
}
