import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components';
import { useTranslation } from '@/i18n';
import { usePreferences, useSavePreferences } from '@/preferences';

/** A row for a `RowGroup`. It has an effect only while the app lock is on. */
export function ExternalAmountsRow(): ReactNode {
  const { t } = useTranslation();
  const areAmountsShown = usePreferences(({ areAmountsShownWithLock }) => areAmountsShownWithLock === true);
  const savePreferences = useSavePreferences();
  return (
    <SwitchRow
      icon={LayoutGrid}
      tint="teal"
      title={t('lock.externalAmounts.title')}
      subtitle={t('lock.externalAmounts.hint')}
      value={areAmountsShown}
      onChange={(areAmountsShownWithLock) => savePreferences({ areAmountsShownWithLock })}
    />
  );
}
