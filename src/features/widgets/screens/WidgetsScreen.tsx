import { useState, type ReactNode } from 'react';

import { Screen, SegmentedControl } from '@/components';
import { useTranslation } from '@/i18n';
import { getCurrentEntry } from '@/services/widgetSnapshot';
import { useNow } from '@/session';
import { ShortcutGallery } from '../components/ShortcutGallery';
import { WidgetGallery } from '../components/WidgetGallery';
import { useWidgetSnapshot } from '../hooks/useWidgetSnapshot';

const TABS = ['widgets', 'shortcuts'] as const;

export function WidgetsScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('widgets');
  const entry = getCurrentEntry(useWidgetSnapshot(), useNow());

  return (
    <Screen title={t('widgets.title')}>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`widgets.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        accessibilityLabel={t('widgets.title')}
      />
      {tab === 'widgets' ? (
        <WidgetGallery contents={entry.widgets} />
      ) : (
        <ShortcutGallery spokenAnswer={entry.spokenAnswer} />
      )}
    </Screen>
  );
}
