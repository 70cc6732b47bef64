import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { BriefSettings } from '@/features/reminders';
import { useTranslation } from '@/i18n';
import { AccountGroup } from '../components/groups/AccountGroup';
import { AppearanceGroup } from '../components/groups/AppearanceGroup';
import { CaptureGroup } from '../components/groups/CaptureGroup';
import { DataGroup } from '../components/groups/DataGroup';
import { HomeGroup } from '../components/groups/HomeGroup';
import { MoneyGroup } from '../components/groups/MoneyGroup';
import { PrivacyGroup } from '../components/groups/PrivacyGroup';
import { ProfileGroup } from '../components/groups/ProfileGroup';
import { VersionFooter } from '../components/VersionFooter';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ProfileGroup />
      <MoneyGroup />
      <CaptureGroup />
      <AppearanceGroup />
      <HomeGroup />
      <BriefSettings />
      <PrivacyGroup />
      <DataGroup />
      <AccountGroup />
      <VersionFooter />
    </Screen>
  );
}
