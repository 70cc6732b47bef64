import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { NearbyAtms } from '../components/NearbyAtms';

export function NearbyAtmsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('atms.title')} hasOfflineBanner={false}>
      <NearbyAtms />
    </Screen>
  );
}
