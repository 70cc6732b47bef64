import type { LucideIcon } from 'lucide-react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, ItemRow, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import type { Tint } from '@/theme';

type GuideName = 'iosHome' | 'iosLock' | 'control' | 'actionButton' | 'androidHome' | 'tile';

const GUIDES: Record<GuideName, { icon: LucideIcon; tint: Tint; minIosVersion?: number }> = {
  iosHome: { icon: LayoutGrid, tint: 'blue', minIosVersion: 17 },
  iosLock: { icon: Lock, tint: 'purple', minIosVersion: 17 },
  control: { icon: ToggleRight, tint: 'teal', minIosVersion: 18 },
  actionButton: { icon: Smartphone, tint: 'orange', minIosVersion: 17 },
  androidHome: { icon: LayoutGrid, tint: 'blue' },
  tile: { icon: ToggleRight, tint: 'teal' },
};
const STEP_NUMBERS = [1, 2, 3] as const;

export function GuideCard({ name }: { name: GuideName }): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const { icon, tint, minIosVersion = 0 } = GUIDES[name];
  const isUnsupported = Number.parseInt(deviceInfo.osVersion, 10) < minIosVersion;

  return (
    <Card className="gap-2.5">
      <ItemRow
        isFlush
        icon={icon}
        tint={tint}
        title={t(`widgets.guides.${name}.title`)}
        subtitle={isUnsupported ? t('widgets.guides.requiresIos', { version: minIosVersion }) : undefined}
      />
      {!isUnsupported &&
        STEP_NUMBERS.map((stepNumber) => (
          <View key={stepNumber} className="flex-row gap-3">
            <Text variant="callout" weight="bold" color="secondary" align="center" className="w-[38px]">
              {stepNumber}
            </Text>
            <Text variant="callout" className="flex-1">
              {t(`widgets.guides.${name}.step${stepNumber}`)}
            </Text>
          </View>
        ))}
    </Card>
  );
}
