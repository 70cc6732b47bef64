import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { ItemRow, SwitchRow } from '@/components';
import { DiagnosticsRow, ExternalAmountsRow, LockRow, useLock } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePreferences, useSavePreferences } from '@/preferences';
import { SettingsGroup } from '../SettingsGroup';

export function PrivacyGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  const lock = useLock();
  const savePreferences = useSavePreferences();

  return (
    <SettingsGroup title={t('settings.privacy.title')}>
      <LockRow />
      {lock.isEnabled && !areAmountsHidden && <ExternalAmountsRow />}
      <SwitchRow
        icon={EyeOff}
        tint="purple"
        title={t('settings.privacy.hideAmounts')}
        subtitle={t('settings.privacy.hideAmountsHint')}
        value={areAmountsHidden}
        onChange={(isHidden) => savePreferences({ areAmountsHidden: isHidden })}
      />
      <ItemRow
        icon={ShieldCheck}
        tint="blue"
        title={t('account.privacy.title')}
        subtitle={t('settings.privacy.privacyHint')}
        hasChevron
        onPress={() => navigation.navigate('Privacy')}
      />
      <DiagnosticsRow />
    </SettingsGroup>
  );
}
