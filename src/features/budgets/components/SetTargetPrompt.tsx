import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components';
import { useTranslation } from '@/i18n';

/** The call to action inside a tappable `GradientCard` while there is no monthly target. */
export function SetTargetPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mt-2 min-h-11 flex-row items-center justify-center gap-2 rounded-full bg-onPrimary px-4 py-1">
      <Icon icon={Target} size={18} color="primary" />
      <Text variant="bodyStrong" color="primary" className="shrink">
        {t('budgets.setTarget')}
      </Text>
    </View>
  );
}
