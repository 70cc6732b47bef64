import type { ProFeature } from '@safi/core/account';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Illustration, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { BenefitList } from './BenefitList';

export function WelcomeView({ feature, onContinue }: { feature?: ProFeature; onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      backButton="close"
      hasOfflineBanner={false}
      footer={<Button label={t('pro.welcome.continue')} onPress={onContinue} />}
    >
      <View aria-live="polite" className="items-center gap-2 pb-4 pt-6">
        <Illustration icon={Crown} tint="amber" scene="card" />
        <Text role="heading" variant="display" align="center">
          {t('pro.welcome.title')}
        </Text>
        <Text variant="callout" color="secondary" align="center">
          {t('pro.welcome.message')}
        </Text>
      </View>
      <Card>
        <BenefitList leadingFeature={feature} />
      </Card>
    </Screen>
  );
}
