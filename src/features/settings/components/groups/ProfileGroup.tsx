import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';

import { RowGroup, useCountryOptions } from '@/components';
import { PlanRow, useSaveProfile } from '@/features/account';
import { useTranslation } from '@/i18n';
import { LANGUAGE_OPTIONS } from '@/i18n/languageNames';
import { useSavePreferences } from '@/preferences';
import { useAccountData } from '@/storage';
import { NameSheet } from '../NameSheet';
import { PickerRow } from '../PickerRow';
import { ProfileCard } from '../ProfileCard';

export function ProfileGroup(): ReactNode {
  const { t, language: appLanguage } = useTranslation();
  const { profile } = useAccountData();
  const saveProfile = useSaveProfile();
  const savePreferences = useSavePreferences();
  const countryOptions = useCountryOptions(profile.country);
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <ProfileCard displayName={profile.displayName} email={profile.email} onEdit={() => setIsEditingName(true)} />
      {isEditingName && <NameSheet profile={profile} onClose={() => setIsEditingName(false)} />}
      <RowGroup>
        <PlanRow />
        <PickerRow
          icon={Languages}
          tint="purple"
          title={t('settings.profile.language')}
          options={LANGUAGE_OPTIONS}
          value={appLanguage}
          // The server words its banners and emails in the profile's language.
          onSelect={(language) => Promise.all([savePreferences({ language }), saveProfile({ language })])}
        />
        <PickerRow
          icon={Globe}
          tint="teal"
          title={t('settings.profile.country')}
          hint={t('settings.profile.countryHint')}
          options={countryOptions}
          value={profile.country}
          onSelect={(country) => saveProfile({ country })}
        />
      </RowGroup>
    </>
  );
}
