import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Columns, ProPill, RowGroup, SectionHeader, showToast, SwitchRow, Text } from '@/components';
import { ExternalAmountsRow, useLock, useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { usePreferences, useSavePreferences } from '@/preferences';
import { useServices } from '@/services/services';
import type { WidgetEntry, WidgetKind } from '@/services/widgetSnapshot';
import { getSampleBody } from '../sampleBodies';
import { GuideCard } from './GuideCard';
import { WidgetPreview } from './WidgetPreview';

export function WidgetGallery({ contents }: { contents: WidgetEntry['widgets'] }): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo, widgets } = useServices();
  const { isUnlocked, openPro } = useProFeature('proWidgets');
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  const lock = useLock();
  const savePreferences = useSavePreferences();
  const isAndroid = deviceInfo.platform === 'android';

  async function pinWidget(name: WidgetKind): Promise<void> {
    if (!(await widgets.requestPin(name))) showToast({ message: t('widgets.gallery.pinUnsupported'), kind: 'info' });
  }

  function renderPreview(name: WidgetKind, isAvailable: boolean): ReactNode {
    return (
      <View className="grow">
        <WidgetPreview content={contents[name]} sample={isAvailable ? undefined : getSampleBody(t, name)} />
        {isAndroid && isAvailable && (
          <View className="-mb-2 items-center">
            <Button variant="plain" size="small" label={t('widgets.gallery.pin')} onPress={() => pinWidget(name)} />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <SectionHeader title={t('widgets.gallery.free')} />
      <Columns>
        {renderPreview('SafeToSpend', true)}
        {renderPreview('SpentToday', true)}
      </Columns>
      <Text variant="caption">{t('widgets.gallery.freshness')}</Text>

      <SectionHeader title={t('widgets.gallery.pro')} trailing={<ProPill />} />
      <View className="gap-3">
        {renderPreview('Budgets', isUnlocked)}
        {renderPreview('Goals', isUnlocked)}
        {renderPreview('QuickLog', isUnlocked)}
      </View>
      {!isUnlocked && <Button label={t('common.actions.seePro')} onPress={openPro} />}

      <SectionHeader title={t('widgets.gallery.setUp')} />
      <GuideCard name={isAndroid ? 'androidHome' : 'iosHome'} />
      {!isAndroid && <GuideCard name="iosLock" />}
      <RowGroup>
        <SwitchRow
          icon={EyeOff}
          tint="neutral"
          title={t('widgets.gallery.hideAmounts')}
          subtitle={t('widgets.gallery.hideAmountsHint')}
          value={areAmountsHidden}
          onChange={(value) => savePreferences({ areAmountsHidden: value })}
        />
        {lock.isEnabled && !areAmountsHidden && <ExternalAmountsRow />}
      </RowGroup>
    </>
  );
}
