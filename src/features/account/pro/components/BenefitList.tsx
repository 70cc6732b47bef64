import { listProBenefits, type ProBenefit, type ProFeature } from '@safi/core/account';
import { FREE_CAPTURE_LIMIT } from '@safi/core/capture';
import type { LucideIcon } from 'lucide-react-native';
import FileDown from 'lucide-react-native/icons/file-down';
import Gem from 'lucide-react-native/icons/gem';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tint } from '@/theme';

const BENEFIT_ICONS: Record<ProBenefit, { icon: LucideIcon; tint: Tint }> = {
  capture: { icon: Zap, tint: 'blue' },
  assets: { icon: Gem, tint: 'amber' },
  insights: { icon: Sparkles, tint: 'purple' },
  sharing: { icon: Users, tint: 'teal' },
  records: { icon: FileDown, tint: 'green' },
};

export function BenefitList({ leadingFeature }: { leadingFeature?: ProFeature }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      {listProBenefits(leadingFeature).map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-3">
          <IconCircle {...BENEFIT_ICONS[benefit]} />
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`pro.benefits.${benefit}`)}</Text>
            {benefit === 'sharing' && (
              <Text variant="caption">{t('household.freeMembers', { limit: FREE_CAPTURE_LIMIT })}</Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
